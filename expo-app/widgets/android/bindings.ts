import { z } from 'zod'
import type { DocumentDefinition } from '@/lib/storage/document-store'

/** Place ids by Android widget id. A binding outlives its place, so the widget can say "Place removed". */
export type WidgetBindings = Partial<Record<string, string>>

export const WIDGET_BINDINGS_DOCUMENT: DocumentDefinition<WidgetBindings> = {
  key: 'southerly.widgetBindings',
  version: 1,
  schema: z.record(z.string(), z.string()),
  createInitialValue: () => ({}),
}

export function deleteBinding(bindings: WidgetBindings, widgetId: number): WidgetBindings {
  const { [widgetId]: deletedPlaceId, ...remainingBindings } = bindings
  return remainingBindings
}
