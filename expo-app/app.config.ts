import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const APPLICATION_ID = 'au.southerly.app'
const BACKGROUND_COLOR = '#14100d'

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY

const config: ExpoConfig = {
  name: 'Southerly',
  slug: 'southerly',
  scheme: 'southerly',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Southerly shows the air and the fires where you are.' },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: { hasMapsKey: { android: Boolean(androidMapsKey), ios: Boolean(iosMapsKey) } },
}

export default config
