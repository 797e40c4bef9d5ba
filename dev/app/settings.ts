export interface DevSettings {
  apiUrl: string
  /** The base URL of the local push channel. Empty if there is none. */
  pushUrl: string
  hasSampleData: boolean
  /** False simulates a build without a Google Maps key. */
  hasMapsKey: boolean
}

declare global {
  /** Set by browser tests, which run one export against many servers. */
  var devSettingsOverride: DevSettings | undefined
}

export const DEV_SETTINGS: DevSettings = globalThis.devSettingsOverride ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  pushUrl: process.env.EXPO_PUBLIC_PUSH_URL ?? '',
  hasSampleData: process.env.EXPO_PUBLIC_HAS_SAMPLE_DATA !== 'false',
  hasMapsKey: true,
}
