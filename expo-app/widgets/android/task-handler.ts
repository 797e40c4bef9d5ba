import type { WidgetTaskHandlerProps } from 'react-native-android-widget'
import { listPlaceTargets } from '@/lib/offline/place-targets'
import { loadRuntime, type Runtime } from '@/lib/runtime'
import type { DataServices } from '@/lib/services'
import { readSnapshot, rebuildSnapshot } from '../snapshot/snapshot-file'
import { deleteBinding } from './bindings'
import { renderBoundWidget } from './render-widget'

/** Never rejects: after a failed request, the cached response stays in use. */
async function refreshBoundPlace(runtime: Runtime, widgetId: number): Promise<void> {
  const placeId = runtime.widgetBindings.getState()[widgetId]
  const targets = listPlaceTargets(runtime.userData.getState())
  const target = targets.find(({ place }) => place.id === placeId)
  if (target) await runtime.api.fetchResource(target.conditionsResource).catch(() => null)
}

/** Handles an event for one Android widget. It runs without a screen, also while the app is closed. */
export async function handleWidgetTask(
  services: DataServices,
  { widgetInfo, widgetAction, renderWidget }: WidgetTaskHandlerProps,
): Promise<void> {
  const runtime = await loadRuntime(services).catch(() => null)
  if (runtime === null) {
    renderWidget(renderBoundWidget(widgetInfo, null, {}))
    return
  }

  const { widgetBindings } = runtime
  if (widgetAction === 'WIDGET_DELETED') {
    await widgetBindings.update((bindings) => deleteBinding(bindings, widgetInfo.widgetId))
    return
  }

  // Drawing before the request ages the widget even if the system ends the task during it.
  const storedSnapshot = readSnapshot(services.widgetHost)
  renderWidget(renderBoundWidget(widgetInfo, storedSnapshot, widgetBindings.getState()))

  if (widgetAction === 'WIDGET_ADDED' || widgetAction === 'WIDGET_UPDATE') {
    await refreshBoundPlace(runtime, widgetInfo.widgetId)
    const snapshot = rebuildSnapshot(runtime, services.widgetHost)
    renderWidget(renderBoundWidget(widgetInfo, snapshot, widgetBindings.getState()))
  }
}
