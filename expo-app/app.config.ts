import type { ExpoConfig } from 'expo/config'
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins'
import type { Widget } from 'react-native-android-widget'
import { version } from './package.json'

const APPLICATION_ID = 'au.southerly.app'
/** targets/widgets/SnapshotFile.swift names the same group. */
const APP_GROUP = `group.${APPLICATION_ID}`
const BACKGROUND_COLOR = '#14100d'

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY

const SHARED_WIDGET_OPTIONS = {
  resizeMode: 'horizontal|vertical',
  widgetFeatures: 'reconfigurable',
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60 * 1000,
} satisfies Partial<Widget>

const ANDROID_WIDGETS: Widget[] = [
  {
    ...SHARED_WIDGET_OPTIONS,
    name: 'Small',
    label: 'Air now',
    description: 'The latest PM2.5 reading near a place',
    previewImage: './assets/widgets/small.png',
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
  },
  {
    ...SHARED_WIDGET_OPTIONS,
    name: 'Medium',
    label: 'Air and forecast',
    description: 'The latest reading and the 48-hour forecast peaks',
    previewImage: './assets/widgets/medium.png',
    minWidth: '250dp',
    minHeight: '110dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
  },
  {
    ...SHARED_WIDGET_OPTIONS,
    name: 'Large',
    label: 'Air, forecast and fires',
    description: 'Readings, forecast peaks and nearby fires',
    previewImage: './assets/widgets/large.png',
    minWidth: '250dp',
    minHeight: '250dp',
    targetCellWidth: 4,
    targetCellHeight: 4,
  },
]

/** expo-task-manager always adds the `fetch` mode, but the background refresh uses only `processing`. */
const withoutFetchBackgroundMode: ConfigPlugin = (baseConfig) =>
  withInfoPlist(baseConfig, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes as string[]
    plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch')
    return plistConfig
  })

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
  },
  android: {
    package: APPLICATION_ID,
    // The project template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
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
      {
        locationWhenInUsePermission: 'Southerly shows the air and the fires where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // device/notifications.ts creates the channel.
    ['expo-notifications', { icon: './assets/notification-icon.png', defaultChannel: 'alerts' }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey },
    ],
    'expo-background-task',
    '@bacons/apple-targets',
    ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
  ],
  experiments: { typedRoutes: true },
  extra: {
    appGroup: APP_GROUP,
    hasMapsKey: { android: Boolean(androidMapsKey), ios: Boolean(iosMapsKey) },
  },
}

export default withoutFetchBackgroundMode(config)
