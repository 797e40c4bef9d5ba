import AsyncStorage from '@react-native-async-storage/async-storage'
import { getAndroidId, getIosIdForVendorAsync } from 'expo-application'
import { openSettings } from 'expo-linking'
import { AccessibilityInfo, Platform, Share } from 'react-native'
import type { Services } from '@/lib/services'
import { createCacheFiles } from './cache-files'
import { getMapSurface } from './map'
import { createNotificationService } from './notifications'
import { deviceWidgetHost } from './widget-host'

export function createDeviceServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built')
  return {
    apiUrl,
    keyValueStorage: AsyncStorage,
    cacheFiles: createCacheFiles(),
    // PUSH CHANNEL: replace null with the operator's AppPushChannel. See docs/alerts.md.
    pushChannel: null,
    widgetHost: deviceWidgetHost,
    readDeviceId: async () => (Platform.OS === 'ios' ? getIosIdForVendorAsync() : getAndroidId()),
    notifications: createNotificationService(),
    MapSurface: getMapSurface(),
    focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    openSystemSettings: openSettings,
    shareText: async (text) => {
      await Share.share({ message: text })
    },
  }
}
