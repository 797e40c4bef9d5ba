import type { AppPushChannel } from '@southerly/core'
import type { View } from 'react-native'
import type { WidgetHost } from '@/widgets/host'
import type { NotificationService } from './alerts/notifications'
import type { MapSurface } from './map/surface'

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

/** A directory of cache files. Reads are synchronous, so a screen's first render has its data. */
export interface CacheFiles {
  readText(name: string): string | null
  /** Replaces the file atomically. Throws if storage is full. */
  writeText(name: string, text: string): void
  /** Returns null if the file does not exist. */
  getImageUri(name: string): string | null
  writeImage(name: string, pngBytes: Uint8Array): void
  deleteFile(name: string): void
  listFiles(): { name: string; modifiedAtMs: number }[]
}

/** The services that load and store data. Background tasks use them without a screen. */
export interface DataServices {
  apiUrl: string
  keyValueStorage: KeyValueStorage
  cacheFiles: CacheFiles
  /** Null if the build has none, in which case alerts reach only the in-app history. */
  pushChannel: AppPushChannel | null
  widgetHost: WidgetHost
  /** An id that differs between phones and is never sent. Null while the system withholds it. */
  readDeviceId(): Promise<string | null>
}

/** Everything platform-specific. The entry point passes an implementation to `Root`. */
export interface Services extends DataServices {
  /** Null if the build has no Maps key. */
  MapSurface: MapSurface | null
  notifications: NotificationService
  /** Moves the screen reader's focus. */
  focusView(view: View): void
  openSystemSettings(): Promise<void>
  shareText(text: string): Promise<void>
}
