import type { Coordinates } from '@southerly/core'
import * as Location from 'expo-location'
import { AppState } from 'react-native'
import type { Runtime } from './runtime'
import { CURRENT_LOCATION_ID } from './storage/user-data'
import { hideCurrentLocation, setCurrentLocation } from './storage/user-data-changes'
import { getEnabledWatches } from './sync/pending-writes'
import { showToast } from './toast'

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
export async function refreshCurrentLocation({ api, userData }: Runtime): Promise<PositionResult> {
  // iOS also mounts the screens when it launches the app for a background task.
  if (AppState.currentState === 'background') return 'unavailable'

  const { granted } = await Location.getForegroundPermissionsAsync()
  const position = granted ? await readPosition() : 'denied'
  if (position === 'denied') {
    const wasWatched = getEnabledWatches(userData.getState()).has(CURRENT_LOCATION_ID)
    await userData.update(hideCurrentLocation)
    // A one-time permission expires without any action by the user.
    if (wasWatched) showToast('Location is off, so alerts for your current location have stopped.')
  } else if (position !== 'unavailable') {
    await userData.update((current) => setCurrentLocation(current, position, api.clock.getNow()))
  }
  return position
}
