// The library calls widget components as plain functions: they cannot use hooks or fragments, or return null.
import type { ReactElement } from 'react'
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget'
import { COLORS, SPACING } from '@/constants/theme'
import type { ConditionsContent, WidgetContent } from '../snapshot/select-content'
import { AirSection } from './AirSection'
import { ChartSection } from './ChartSection'
import { FireSection } from './FireSection'
import { MessageLayout } from './MessageLayout'
import { PeakSection } from './PeakSection'
import type { WidgetSize } from './sizes'
import { buildSpokenLabel } from './spoken-label'
import { WidgetText } from './WidgetText'

const FULL_SIZE: FlexWidgetStyle = { width: 'match_parent', height: 'match_parent' }

/** The height of the air and forecast row in the large widget. */
const SUMMARY_HEIGHT = 120

interface LayoutProps<Content> {
  size: WidgetSize
  content: Content
}

function SummaryRow({ size, content }: LayoutProps<ConditionsContent>): ReactElement {
  const height = size === 'Large' ? SUMMARY_HEIGHT : 'match_parent'
  return (
    <FlexWidget
      style={{ width: 'match_parent', height, flexDirection: 'row', flexGap: SPACING.sm }}
    >
      <AirSection content={content} />
      {size !== 'Small' && <PeakSection title={content.labels.peaksTitle} peaks={content.peaks} />}
    </FlexWidget>
  )
}

function ConditionsLayout({ size, content }: LayoutProps<ConditionsContent>): ReactElement {
  if (size !== 'Large') return <SummaryRow size={size} content={content} />
  const { labels, air, fires } = content
  return (
    <FlexWidget style={{ ...FULL_SIZE, flexGap: SPACING.sm }}>
      <SummaryRow size={size} content={content} />
      {air.notes.length > 0 && <WidgetText text={air.notes.join('. ')} maxLines={2} />}
      <FireSection fires={fires} />
      <ChartSection chart={air.chart} emptyLabel={labels.noChart} />
      <WidgetText text={labels.disclaimer} variant="footnote" maxLines={2} />
    </FlexWidget>
  )
}

export function PlaceWidget({ size, content }: LayoutProps<WidgetContent>): ReactElement {
  const { place } = content
  const title = place?.name ?? 'Southerly'
  return (
    <FlexWidget
      accessibilityLabel={buildSpokenLabel(title, content, size)}
      clickAction={place ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={place && { uri: place.url }}
      style={{ ...FULL_SIZE, padding: 14, borderRadius: 22, backgroundColor: COLORS.card }}
    >
      {content.kind === 'message' ? (
        <MessageLayout title={title} message={content.message} />
      ) : (
        <ConditionsLayout size={size} content={content} />
      )}
    </FlexWidget>
  )
}
