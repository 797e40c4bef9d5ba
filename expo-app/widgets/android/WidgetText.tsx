import type { ReactElement } from 'react'
import { TextWidget, type HexColor, type TextWidgetStyle } from 'react-native-android-widget'
import { COLORS } from '@/constants/theme'

const TEXT_STYLES = {
  value: { fontSize: 34, fontWeight: '300' },
  longValue: { fontSize: 26, fontWeight: '300' },
  title: { fontSize: 15, fontWeight: '600' },
  heading: { fontSize: 13, fontWeight: '600' },
  body: { fontSize: 13 },
  label: { fontSize: 12, fontWeight: '600' },
  caption: { fontSize: 11 },
  footnote: { fontSize: 10 },
} satisfies Record<string, TextWidgetStyle>

interface WidgetTextProps {
  text: string
  variant?: keyof typeof TEXT_STYLES
  color?: HexColor
  maxLines?: number
  style?: TextWidgetStyle
}

export function WidgetText({
  text,
  variant = 'caption',
  color = COLORS.muted,
  maxLines = 1,
  style,
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // A widget cannot grow or scroll, so scaled text would clip the time and the "stale" label.
      allowFontScaling={false}
      style={{ ...TEXT_STYLES[variant], color, ...style }}
    />
  )
}
