import { PM25_UNIT, type ReadingSummary } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'
import { Icon } from '../Icon'
import { getReadingColor } from './CategoryChip'

const RING_SIZE = 76

/** The concentration in a ring of its category's colour, or a dashed grey ring if there is no reading. */
export function ReadingRing({ reading }: { reading: ReadingSummary | null }): ReactNode {
  if (reading === null) {
    return (
      <View style={[styles.ring, styles.emptyRing]}>
        <Icon name="help" size={26} color={COLORS.muted} />
      </View>
    )
  }
  const color = getReadingColor(reading)
  return (
    <View style={[styles.ring, { borderColor: color }]}>
      <AppText variant="title" color={color} maxFontSizeMultiplier={1.2}>
        {reading.pm25}
      </AppText>
      <AppText variant="footnote" color={COLORS.muted} maxFontSizeMultiplier={1.2}>
        {PM25_UNIT}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: {
    minWidth: RING_SIZE,
    minHeight: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: COLORS.raised,
  },
  emptyRing: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.outline,
    backgroundColor: COLORS.card,
  },
})
