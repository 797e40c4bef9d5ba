import { CATEGORY_COLORS, CATEGORY_LABELS, type Category } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII } from '@/constants/theme'
import { AppText } from '../AppText'

interface CategoryProps {
  category: Category
  isStale?: boolean
}

/** A stale reading is grey, whatever its category. */
export function getReadingColor({ category, isStale }: CategoryProps): string {
  return isStale ? COLORS.muted : CATEGORY_COLORS[category]
}

export function CategoryChip(props: CategoryProps): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: getReadingColor(props) }]}>
      <AppText variant="label" color={COLORS.onLight}>
        {CATEGORY_LABELS[props.category]}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 2,
    borderRadius: CORNER_RADII.card,
  },
})
