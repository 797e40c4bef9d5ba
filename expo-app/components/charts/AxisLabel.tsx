import type { ReactNode } from 'react'
import type { TextProps } from 'react-native'
import { COLORS } from '@/constants/theme'
import { AppText } from '../AppText'

export function AxisLabel(textProps: TextProps): ReactNode {
  return (
    <AppText variant="footnote" color={COLORS.muted} maxFontSizeMultiplier={2} {...textProps} />
  )
}
