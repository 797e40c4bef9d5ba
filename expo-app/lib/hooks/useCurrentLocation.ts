import { MINUTE_MS } from '@southerly/core'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useRuntime } from '../contexts/RuntimeContext'
import { refreshCurrentLocation, requestPosition } from '../current-location'
import { setCurrentLocation } from '../storage/user-data-changes'
import { showToast } from '../toast'
import { useSaveUserData, useUserData } from './useUserData'

const POSITION_KEY = ['position']
const POSITION_REFRESH_MS = 5 * MINUTE_MS
const POSITION_MAX_AGE_MS = POSITION_REFRESH_MS + MINUTE_MS

export const POSITION_FAILURE_MESSAGES = {
  denied: 'Location is off for Southerly in system settings.',
  unavailable: 'Your location could not be found.',
} as const

/**
 * Keeps the current-location place at the phone's position while the app is in the foreground.
 * The stored position is outdated until a recent read confirms it.
 */
export function useLocationTracking(): { isPositionOutdated: boolean } {
  const runtime = useRuntime()
  const { isLocationEnabled } = useUserData()
  const { data: position, isStale } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => refreshCurrentLocation(runtime),
    enabled: isLocationEnabled,
    refetchInterval: POSITION_REFRESH_MS,
    staleTime: POSITION_MAX_AGE_MS,
  })
  return { isPositionOutdated: isStale || position === 'unavailable' }
}

/** Returns a function that turns the current-location card on. It resolves to false after showing why it could not. */
export function useEnableLocation(): () => Promise<boolean> {
  const saveUserData = useSaveUserData()
  const queryClient = useQueryClient()
  return async () => {
    const position = await requestPosition()
    if (typeof position === 'string') {
      showToast(POSITION_FAILURE_MESSAGES[position])
      return false
    }
    queryClient.setQueryData(POSITION_KEY, position)
    return saveUserData((userData, now) =>
      setCurrentLocation({ ...userData, isLocationEnabled: true }, position, now),
    )
  }
}
