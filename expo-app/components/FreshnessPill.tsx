import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from './AppText'

/** The age of a card's data. The dot is never green, because green means good air. */
export function FreshnessPill({
  label,
  isStale = false,
}: {
  label: string
  isStale?: boolean
}): ReactNode {
  return (
    <View style={styles.pill}>
      <View style={[styles.dot, isStale ? styles.staleDot : styles.freshDot]} />
      <AppText variant="caption" color={COLORS.muted} style={styles.label}>
        {isStale ? `stale · ${label}` : label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADII.card,
    backgroundColor: COLORS.raised,
  },
  dot: { width: 7, height: 7, borderRadius: CORNER_RADII.pill },
  freshDot: { backgroundColor: COLORS.accent },
  staleDot: { borderWidth: 1, borderColor: COLORS.muted },
  label: { flexShrink: 1 },
})
