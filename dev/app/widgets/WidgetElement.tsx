import { Children, type CSSProperties, type ReactElement, type ReactNode } from 'react'
import {
  FlexWidget,
  TextWidget,
  type CommonStyleProps,
  type FlexWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget'

/** Roboto's metrics in an Android TextView, which pads the first and last line. */
const LINE_HEIGHT = 1.17
const FONT_PADDING = '0.08em'

function convertSize(size: CommonStyleProps['width']): CSSProperties['width'] {
  if (size === 'wrap_content') return undefined
  return size === 'match_parent' ? '100%' : size
}

function convertBoxStyle(style: CommonStyleProps): CSSProperties {
  const { width, height, padding = 0, paddingHorizontal, paddingVertical, ...cssStyle } = style
  return {
    ...cssStyle,
    boxSizing: 'border-box',
    flexShrink: 0,
    maxWidth: '100%',
    width: convertSize(width),
    height: convertSize(height),
    paddingInline: paddingHorizontal ?? padding,
    paddingBlock: paddingVertical ?? padding,
  }
}

function TextElement({ text, maxLines, style = {} }: TextWidgetProps): ReactNode {
  const truncationStyle: CSSProperties =
    maxLines === 1
      ? { whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
      : {
          whiteSpace: 'pre-line',
          display: '-webkit-box',
          WebkitBoxOrient: 'vertical',
          WebkitLineClamp: maxLines,
        }
  return (
    <div style={{ ...convertBoxStyle(style), lineHeight: LINE_HEIGHT }}>
      <div style={{ ...truncationStyle, overflow: 'hidden', marginBlock: FONT_PADDING }}>
        {text}
      </div>
    </div>
  )
}

function FlexElement(props: FlexWidgetProps): ReactNode {
  const { flex = 0, flexGap, ...boxStyle } = props.style ?? {}
  const style: CSSProperties = {
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'flex-start',
    ...convertBoxStyle(boxStyle),
    flexGrow: flex,
    flexShrink: flex,
    gap: flexGap,
    overflow: 'hidden',
    textDecoration: 'none',
  }
  const children = Children.map(
    props.children,
    (child) => child && <WidgetElement element={child} />,
  )
  if (!props.clickAction) return <div style={style}>{children}</div>

  const href = String(props.clickActionData?.uri ?? '/').replace('southerly://', '/')
  return (
    <a href={href} aria-label={props.accessibilityLabel} style={style}>
      {children}
    </a>
  )
}

/** Draws an Android widget's element tree with CSS, in place of the library's native views. */
export function WidgetElement({ element }: { element: ReactElement }): ReactNode {
  const { type, props } = element
  if (type === TextWidget) return <TextElement {...(props as TextWidgetProps)} />
  if (type === FlexWidget) return <FlexElement {...(props as FlexWidgetProps)} />
  const renderComponent = type as (componentProps: unknown) => ReactElement
  return <WidgetElement element={renderComponent(props)} />
}
