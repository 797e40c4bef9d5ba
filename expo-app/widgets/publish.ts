import { listPlaceTargets } from '@/lib/offline/place-targets'
import type { Runtime } from '@/lib/runtime'
import { renderBoundWidget } from './android/render-widget'
import type { WidgetHost } from './host'
import { rebuildSnapshot } from './snapshot/snapshot-file'

/** Writes a new snapshot and reloads every widget. */
export async function publishWidgets(runtime: Runtime, host: WidgetHost): Promise<void> {
  const snapshot = rebuildSnapshot(runtime, host)
  await host.reloadWidgets((widgetInfo) =>
    renderBoundWidget(widgetInfo, snapshot, runtime.widgetBindings.getState()),
  )
}

/** Fetches every place's conditions, then publishes. A failed request leaves its cached response in use. */
export async function refreshWidgets(runtime: Runtime, host: WidgetHost): Promise<void> {
  await Promise.allSettled(
    listPlaceTargets(runtime.userData.getState()).map(({ conditionsResource }) =>
      runtime.api.fetchResource(conditionsResource),
    ),
  )
  await publishWidgets(runtime, host)
}
