import type { ReactElement } from 'react'
import type { WidgetInfo } from 'react-native-android-widget'

/** The snapshot file and the system's widgets. */
export interface WidgetHost {
  /** Returns null if no snapshot has been written. */
  readSnapshotText(): string | null
  /** Replaces the file atomically. Throws if storage is full. */
  writeSnapshotText(text: string): void
  /** Android draws each widget with `renderAndroidWidget`. On iOS the extension reads the file. */
  reloadWidgets(renderAndroidWidget: (widgetInfo: WidgetInfo) => ReactElement): Promise<void>
}
