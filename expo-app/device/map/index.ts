import Constants from 'expo-constants'
import { Platform } from 'react-native'
import type { MapSurface } from '@/lib/map/surface'
import { GoogleMapSurface } from './GoogleMapSurface'

/** Returns null if the build has no Maps key for this platform, because mounting the view would crash. */
export function getMapSurface(): MapSurface | null {
  return Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] ? GoogleMapSurface : null
}
