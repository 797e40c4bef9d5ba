import { getEffectiveLevel, getFireLabel, type FireEvent } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING, WARNING_COLORS } from '@/constants/theme'
import { AppText } from '../AppText'
import { Icon } from '../Icon'

interface FireBadgeProps extends Pick<FireEvent, 'kind' | 'warningLevel'> {
  /** Greys the badge of a finished or retired event. */
  isMuted?: boolean
}

/** Square and marked with a triangle, so that a warning level is never read as an air category. */
export function FireBadge({ kind, warningLevel, isMuted = false }: FireBadgeProps): ReactNode {
  const level = getEffectiveLevel({ kind, warningLevel })
  const hasLevel = level !== 'none'
  const neutralColors = { fill: COLORS.raised, text: isMuted ? COLORS.muted : COLORS.text }
  const { fill, text } = hasLevel && !isMuted ? WARNING_COLORS[level] : neutralColors
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {hasLevel && <Icon name="warning" size={14} color={text} />}
      <AppText variant="label" color={text} style={styles.label}>
        {getFireLabel({ kind, warningLevel })}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: CORNER_RADII.badge,
  },
  label: { flexShrink: 1 },
})
