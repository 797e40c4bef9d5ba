import type { PushPayload } from '@southerly/core'

/** `prompt` means that the system will still ask. `denied` can be changed only in its settings. */
export type NotificationPermission = 'granted' | 'prompt' | 'denied'

/** The system's notification centre. The transport of pushes is `PushChannel`. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>
  /** Shows the system's prompt if the permission is `prompt`. */
  requestPermission(): Promise<NotificationPermission>
  presentPush(payload: PushPayload): Promise<void>
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  onTap(handler: (payload: PushPayload) => void): () => void
}
