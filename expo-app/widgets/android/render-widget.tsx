import type { ReactElement } from 'react'
import type { WidgetInfo } from 'react-native-android-widget'
import type { Snapshot } from '../snapshot/schema'
import { selectContent } from '../snapshot/select-content'
import type { WidgetBindings } from './bindings'
import { PlaceWidget } from './PlaceWidget'
import { widgetSizeSchema } from './sizes'

/** Renders a widget as of the current time, with the place that `bindings` holds for it. */
export function renderBoundWidget(
  { widgetId, widgetName }: WidgetInfo,
  snapshot: Snapshot | null,
  bindings: WidgetBindings,
): ReactElement {
  const content = selectContent(snapshot, bindings[widgetId], new Date())
  return <PlaceWidget size={widgetSizeSchema.parse(widgetName)} content={content} />
}
