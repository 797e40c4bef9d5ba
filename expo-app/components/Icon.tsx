import Ionicons from '@expo/vector-icons/Ionicons'
import type { ComponentProps, ReactNode } from 'react'
import type { ColorValue } from 'react-native'
import { COLORS } from '@/constants/theme'

export type IconName = ComponentProps<typeof Ionicons>['name']

interface IconProps {
  name: IconName
  size?: number
  color?: ColorValue
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 18, color = COLORS.text }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />
}
