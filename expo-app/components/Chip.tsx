import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

/** Leaves part of the next chip in view beside a long place name. */
const MAX_WIDTH = 240

interface ChipProps {
  label: string
  isSelected: boolean
  icon?: IconName
  /** Shares the width of its row with the other chips. */
  isStretched?: boolean
  onPress(): void
}

/** One option of a `radiogroup`. */
export function Chip({
  label,
  isSelected,
  icon,
  isStretched = false,
  onPress,
}: ChipProps): ReactNode {
  const color = isSelected ? COLORS.onLight : COLORS.muted
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.touchArea, isStretched && styles.stretchedTouchArea]}
    >
      <View
        style={[styles.chip, isStretched && styles.stretchedChip, isSelected && styles.selected]}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: MAX_WIDTH,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: COLORS.raised,
  },
  stretchedTouchArea: { flexGrow: 1 },
  stretchedChip: { paddingHorizontal: SPACING.sm },
  selected: { backgroundColor: COLORS.accent },
  label: { flexShrink: 1 },
})
