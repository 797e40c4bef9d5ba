import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'style' | 'ref'> {
  label: string
  variant?: 'primary' | 'secondary'
  icon?: IconName
  isBusy?: boolean
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const color = variant === 'primary' ? COLORS.onLight : COLORS.accent
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="heading" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADII.card,
  },
  primary: { backgroundColor: COLORS.accent },
  secondary: { backgroundColor: COLORS.raised },
  label: { flexShrink: 1, textAlign: 'center' },
})
