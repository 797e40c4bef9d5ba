import type { PushPayload } from '@southerly/core'
import { createStore } from 'zustand/vanilla'
import type { NotificationService } from '@/lib/alerts/notifications'
import { readScript, updateScript } from './script'

const tapHandlers = new Set<(payload: PushPayload) => void>()

/** The push that `NotificationBanner` displays. */
export const bannerStore = createStore<PushPayload | null>(() => null)

export function dismissBanner(): void {
  bannerStore.setState(null, true)
}

export function tapBanner(payload: PushPayload): void {
  dismissBanner()
  for (const handler of tapHandlers) handler(payload)
}

export const browserNotifications: NotificationService = {
  getPermission: async () => readScript().permission,
  requestPermission: async () => {
    const { permission, promptResult } = readScript()
    if (permission === 'prompt') updateScript({ permission: promptResult })
    return readScript().permission
  },
  presentPush: async (payload) => {
    if (readScript().permission === 'granted') bannerStore.setState(payload, true)
  },
  onTap: (handler) => {
    tapHandlers.add(handler)
    const { launchPush } = readScript()
    if (launchPush) {
      updateScript({ launchPush: null })
      handler(launchPush)
    }
    return () => tapHandlers.delete(handler)
  },
}
