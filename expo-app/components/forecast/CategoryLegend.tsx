import { CATEGORIES, CATEGORY_COLORS, CATEGORY_LABELS } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'

interface CategoryLegendProps {
  /** The map's forecast layer is clear where the category is good. */
  isGoodClear?: boolean
}

/** Names the category colours. It is hidden from screen readers, which hear the category words. */
export function CategoryLegend({ isGoodClear = false }: CategoryLegendProps): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {CATEGORIES.map((category) => (
        <View key={category} style={styles.key}>
          <View
            style={[
              styles.swatch,
              isGoodClear && category === 'good'
                ? styles.clearSwatch
                : { backgroundColor: CATEGORY_COLORS[category] },
            ]}
          />
          <AppText variant="footnote" color={COLORS.muted}>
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
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 8, height: 8, borderRadius: CORNER_RADII.pill },
  clearSwatch: { borderWidth: 1, borderColor: COLORS.muted },
})
