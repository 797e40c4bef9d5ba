import { CATEGORIES, CATEGORY_COLORS, CATEGORY_LABELS } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'

/** The key to the forecast layer, which is clear where the category is good. */
export function ForecastScale(): ReactNode {
  return (
    <View accessible style={styles.scale}>
      {CATEGORIES.map((category) => (
        <View key={category} style={styles.entry}>
          <View
            style={[
              styles.swatch,
              category === 'good'
                ? styles.clearSwatch
                : { backgroundColor: CATEGORY_COLORS[category] },
            ]}
          />
          <AppText variant="footnote">{CATEGORY_LABELS[category]}</AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  clearSwatch: { borderWidth: 1, borderColor: COLORS.muted },
  swatch: { width: 9, height: 9, borderRadius: CORNER_RADII.pill },
})
