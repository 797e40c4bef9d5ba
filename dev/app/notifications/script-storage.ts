import { NOTIFICATION_SCRIPT_KEY, type NotificationScript } from './script'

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
