import { version } from '@southerly/app/package.json'
import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Southerly',
  slug: 'southerly-dev',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../expo-app/assets/icon.png' },
}

export default config
