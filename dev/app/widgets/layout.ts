import type { CSSProperties } from 'react'
import { SPACING } from '@/constants/theme'
import type { WidgetSize } from '@/widgets/android/sizes'

/** Typical sizes on a phone that is 390 points wide. */
export const WIDGET_DIMENSIONS: Record<WidgetSize, { width: number; height: number }> = {
  Small: { width: 158, height: 158 },
  Medium: { width: 338, height: 158 },
  Large: { width: 338, height: 354 },
}

export const WIDGET_ROW_STYLE: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  gap: SPACING.xl,
  fontFamily: 'Roboto, system-ui, sans-serif',
}
