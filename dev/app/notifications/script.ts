import type { PushPayload } from '@southerly/core'

/** The `localStorage` key of the script. Tests write it to control the stand-ins. */
export const NOTIFICATION_SCRIPT_KEY = 'dev.notificationScript'

/** The state that a phone's system would hold, which outlives a launch of the app. */
export interface NotificationScript {
  permission: 'granted' | 'prompt' | 'denied'
  /** The permission after the simulated prompt. */
  promptResult: 'granted' | 'prompt' | 'denied'
  registration: 'succeeds' | 'refused' | 'fails'
  /** False simulates a build without a push channel. */
  hasPushChannel: boolean
  /** The push whose tap starts the next launch. */
  launchPush: PushPayload | null
}

declare global {
  /** Delivers a push as the push service would, for tests and the browser's console. */
  var deliverPush: (payload: PushPayload) => void
}

const DEFAULT_SCRIPT: NotificationScript = {
  permission: 'granted',
  promptResult: 'granted',
  registration: 'succeeds',
  hasPushChannel: true,
  launchPush: null,
}

export function readScript(): NotificationScript {
  return { ...DEFAULT_SCRIPT, ...JSON.parse(localStorage.getItem(NOTIFICATION_SCRIPT_KEY) ?? '{}') }
}

export function updateScript(changes: Partial<NotificationScript>): void {
  localStorage.setItem(NOTIFICATION_SCRIPT_KEY, JSON.stringify({ ...readScript(), ...changes }))
}
