import type { ReactNode } from 'react'
import { Text, type TextProps } from 'react-native'
import { COLORS, TEXT_STYLES } from '@/constants/theme'

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES
  color?: string
}

export function AppText({
  variant = 'body',
  color = COLORS.text,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return <Text style={[TEXT_STYLES[variant], { color }, style]} {...textProps} />
}
