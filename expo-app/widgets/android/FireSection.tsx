import type { ReactElement } from 'react'
import { FlexWidget } from 'react-native-android-widget'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import type { FireEntry } from '../snapshot/schema'
import { WidgetText } from './WidgetText'

export function FireSection({ fires }: { fires: FireEntry }): ReactElement {
  const { warning, headline, notes } = fires
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        padding: SPACING.sm,
        borderRadius: CORNER_RADII.tile,
        backgroundColor: COLORS.raised,
      }}
    >
      {warning && (
        <WidgetText
          text={`▲ ${warning.label}`}
          variant="label"
          color={warning.textColor}
          style={{
            marginBottom: SPACING.xs,
            paddingHorizontal: 6,
            paddingVertical: 1,
            borderRadius: CORNER_RADII.badge,
            backgroundColor: warning.fillColor,
          }}
        />
      )}
      <WidgetText {...headline} variant="label" maxLines={2} />
      {notes.map((note) => (
        <WidgetText key={note} text={note} maxLines={2} />
      ))}
    </FlexWidget>
  )
}
