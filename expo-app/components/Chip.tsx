import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'style'> {
  label: string
  /** `radio` for one of a set (wrap the set in a `radiogroup`), `checkbox` for a toggle. */
  role: 'radio' | 'checkbox'
  isSelected: boolean
  icon?: IconName
  count?: number | string
  /** Defaults to the visible text. */
  accessibilityLabel?: string
}

export function Chip({
  label,
  isSelected,
  icon,
  count,
  accessibilityLabel,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const color = isSelected ? COLORS.onLight : COLORS.muted
  const text = count === undefined ? label : `${label} ${count}`
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? text}
      aria-checked={isSelected}
      style={[styles.touchArea, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {text}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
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
  selected: { backgroundColor: COLORS.accent },
  label: { flexShrink: 1 },
})
