import type { FireSummary } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { Icon } from '../Icon'
import { FireOverview } from './FireOverview'

/** The fire overview with a chevron, for a card that opens a screen. */
export function FireOverviewRow({ fires }: { fires: FireSummary }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.overview}>
        <FireOverview fires={fires} />
      </View>
      <Icon name="chevron-forward" color={COLORS.muted} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
  },
  overview: { flex: 1 },
})
