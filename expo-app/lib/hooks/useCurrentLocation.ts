import { MINUTE_MS } from '@southerly/core'
import { useQuery } from '@tanstack/react-query'
import { useRuntime } from '../contexts/RuntimeContext'
import { refreshCurrentLocation, requestPosition } from '../current-location'
import { setCurrentLocation } from '../storage/user-data-changes'
import { showToast } from '../toast'
import { useSaveUserData, useUserData } from './useUserData'

const POSITION_REFRESH_MS = 5 * MINUTE_MS

export const POSITION_FAILURE_MESSAGES = {
  denied: 'Location is off for Southerly in system settings.',
  unavailable: 'Your location could not be found.',
} as const

/** Keeps the current-location place at the phone's position while the app is in the foreground. */
export function useLocationTracking(): { isPositionOutdated: boolean } {
  const { userData } = useRuntime()
  const { isLocationEnabled } = useUserData()
  const { data: position } = useQuery({
    queryKey: ['position'],
    queryFn: () => refreshCurrentLocation(userData),
    enabled: isLocationEnabled,
    refetchInterval: POSITION_REFRESH_MS,
  })
  return { isPositionOutdated: position === 'unavailable' }
}

/** Returns a function that turns the current-location card on. It resolves to false after showing why it could not. */
export function useEnableLocation(): () => Promise<boolean> {
  const saveUserData = useSaveUserData()
  return async () => {
    const position = await requestPosition()
    if (typeof position === 'string') {
      showToast(POSITION_FAILURE_MESSAGES[position])
      return false
    }
    return saveUserData((userData, now) =>
      setCurrentLocation({ ...userData, isLocationEnabled: true }, position, now),
    )
  }
}
