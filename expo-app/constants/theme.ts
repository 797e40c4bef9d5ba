import type { WarningLevel } from '@southerly/core'
import type { TextStyle } from 'react-native'

/** Yellow, orange and red are reserved for data. Category colours are `CATEGORY_COLORS` in core. */
export const COLORS = {
  background: '#14100d',
  card: '#211a15',
  raised: '#2e251e',
  bar: '#1a1410',
  separator: '#3a2f27',
  outline: '#7d7064',
  text: '#f3ebe1',
  muted: '#b0a396',
  accent: '#6cc3e0',
  /** Text on the accent, a category colour or any other light fill. */
  onLight: '#14100d',
  scrim: '#000000',
} as const

export const WARNING_COLORS: Record<
  Exclude<WarningLevel, 'none'>,
  { fill: `#${string}`; text: `#${string}` }
> = {
  advice: { fill: '#fbe032', text: COLORS.onLight },
  watchAndAct: { fill: '#ff7900', text: COLORS.onLight },
  emergency: { fill: '#d6001c', text: '#ffffff' },
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const CORNER_RADII = { badge: 4, tile: 10, card: 12, pill: 999 } as const

export const MIN_TOUCH_SIZE = 44

export const TEXT_STYLES = {
  hero: { fontSize: 76, lineHeight: 86, fontWeight: '300', letterSpacing: -1 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 21, lineHeight: 27, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  footnote: { fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>
