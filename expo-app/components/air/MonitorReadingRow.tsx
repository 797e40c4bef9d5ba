import { PM25_UNIT, type ReadingSummary } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'
import { CategoryChip } from './CategoryChip'

/** The line for a monitor that is not the place's own: a fresh alternative or a far one. */
export function MonitorReadingRow({ reading }: { reading: ReadingSummary }): ReactNode {
  const { category, isStale, pm25, monitorLabel, age } = reading
  return (
    <View style={styles.row}>
      <CategoryChip category={category} isStale={isStale} />
      <AppText variant="detail" color={COLORS.muted} style={styles.text}>
        {`${pm25} ${PM25_UNIT} at ${monitorLabel} · ${isStale ? 'stale · ' : ''}${age}`}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 10,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: COLORS.raised,
  },
  text: { flexGrow: 1, flexBasis: 150 },
})
