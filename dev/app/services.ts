import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Services } from '@/lib/services'
import { showToast } from '@/lib/toast'
import { browserCacheFiles } from './cache-files'
import { LeafletSurface } from './map/LeafletSurface'
import { browserNotifications } from './notifications/service'
import { createBrowserPushChannel } from './push-channel'
import { DEV_SETTINGS } from './settings'
import { browserWidgetHost } from './widgets/host'

export function createBrowserServices(): Services {
  return {
    apiUrl: DEV_SETTINGS.apiUrl,
    keyValueStorage: AsyncStorage,
    cacheFiles: browserCacheFiles,
    pushChannel: createBrowserPushChannel(DEV_SETTINGS.pushUrl),
    widgetHost: browserWidgetHost,
    readDeviceId: async () => 'browser',
    notifications: browserNotifications,
    MapSurface: DEV_SETTINGS.hasMapsKey ? LeafletSurface : null,
    focusView: (view) => (view as unknown as HTMLElement).focus({ preventScroll: true }),
    openSystemSettings: async () => showToast('On a phone, this opens the system settings.'),
    shareText: async (text) => {
      await navigator.clipboard.writeText(text)
      showToast('Copied. On a phone, this opens the share sheet.')
    },
  }
}
