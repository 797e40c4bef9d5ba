import { CATEGORIES, CATEGORY_COLORS, CATEGORY_LABELS } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'

/** Names the colours of the bars. It is hidden from screen readers, which hear the category words. */
export function CategoryLegend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {CATEGORIES.map((category) => (
        <View key={category} style={styles.key}>
          <View style={[styles.swatch, { backgroundColor: CATEGORY_COLORS[category] }]} />
          <AppText variant="caption" color={COLORS.muted}>
            {CATEGORY_LABELS[category]}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 8, height: 8, borderRadius: CORNER_RADII.pill },
})
