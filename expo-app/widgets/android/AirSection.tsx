import type { ReactElement } from 'react'
import { FlexWidget } from 'react-native-android-widget'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import type { WidgetReading } from '../snapshot/schema'
import type { ConditionsContent } from '../snapshot/select-content'
import { WidgetText } from './WidgetText'

/** A longer value needs a smaller font to fit beside its unit. */
const MAX_FULL_SIZE_LENGTH = 4

function Reading({ reading, unit }: { reading: WidgetReading; unit: string }): ReactElement {
  const { value, category } = reading
  const valueVariant = value.text.length > MAX_FULL_SIZE_LENGTH ? 'longValue' : 'value'
  return (
    <FlexWidget style={{ marginBottom: SPACING.xs }}>
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 5 }}>
        <WidgetText {...value} variant={valueVariant} />
        <WidgetText text={unit} variant="footnote" maxLines={2} />
      </FlexWidget>
      <WidgetText
        text={category.label}
        variant="label"
        color={category.textColor}
        style={{
          paddingHorizontal: SPACING.sm,
          paddingVertical: 2,
          borderRadius: CORNER_RADII.tile,
          backgroundColor: category.fillColor,
        }}
      />
    </FlexWidget>
  )
}

export function AirSection({ content }: { content: ConditionsContent }): ReactElement {
  const { reading, headline, captions } = content.air
  return (
    <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
      <WidgetText text={content.place.name} variant="heading" color={COLORS.text} />
      <FlexWidget style={{ flex: 1, justifyContent: 'center' }}>
        {reading && <Reading reading={reading} unit={content.labels.unit} />}
        {headline !== null && (
          <WidgetText text={headline} variant="body" color={COLORS.text} maxLines={4} />
        )}
      </FlexWidget>
      {captions.map((caption) => (
        <WidgetText key={caption.text} {...caption} />
      ))}
    </FlexWidget>
  )
}
