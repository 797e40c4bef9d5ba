import * as Location from 'expo-location'
import type { DocumentStore } from './storage/document-store'
import type { UserData } from './storage/user-data'
import { hideCurrentLocation, setCurrentLocation } from './storage/user-data-changes'
import type { Coordinates } from '@southerly/core'

const POSITION_TIMEOUT_MS = 15_000

/** `unavailable` means that the permission is granted but the phone returned no position. */
export type PositionResult = Coordinates | 'denied' | 'unavailable'

function readPosition(): Promise<Coordinates | 'unavailable'> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve('unavailable'), POSITION_TIMEOUT_MS)
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }))
      .catch(() => resolve('unavailable'))
      .finally(() => clearTimeout(timer))
  })
}

/** Asks for the foreground permission if necessary, then reads the position once. */
export async function requestPosition(): Promise<PositionResult> {
  const { granted } = await Location.requestForegroundPermissionsAsync()
  return granted ? readPosition() : 'denied'
}

/** Moves the current-location place to the phone's position, or hides it if the permission is gone. */
export async function refreshCurrentLocation(
  store: DocumentStore<UserData>,
): Promise<PositionResult> {
  const { granted } = await Location.getForegroundPermissionsAsync()
  const position = granted ? await readPosition() : 'denied'
  if (position === 'denied') await store.update(hideCurrentLocation)
  else if (position !== 'unavailable')
    await store.update((userData) => setCurrentLocation(userData, position, new Date()))
  return position
}
