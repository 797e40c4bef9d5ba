import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { getHotspotAppearance } from '@/lib/map/appearance'
import { AppText } from '../AppText'
import { MarkerView } from './MarkerView'

export function HotspotNote(): ReactNode {
  return (
    <View style={styles.note}>
      <MarkerView appearance={getHotspotAppearance(1)} />
      <AppText variant="caption" style={styles.text}>
        {WORDING.hotspotNote}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: SPACING.lg,
    backgroundColor: COLORS.raised,
  },
  text: { flexShrink: 1 },
})
