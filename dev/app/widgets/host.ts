import type { WidgetHost } from '@/widgets/host'

export const SNAPSHOT_KEY = 'dev.widgetSnapshot'

/** Stands in for the snapshot file and the system's widgets. */
export const browserWidgetHost: WidgetHost = {
  readSnapshotText: () => localStorage.getItem(SNAPSHOT_KEY),
  writeSnapshotText: (text) => localStorage.setItem(SNAPSHOT_KEY, text),
  // The preview page redraws on the `storage` event that the write sends to other tabs.
  reloadWidgets: async () => {},
}
