import type { Place, WatchSettings } from '@southerly/core'
import { useCallback } from 'react'
import { useStore } from 'zustand'
import { WORDING } from '@/constants/wording'
import { useRuntime } from '../contexts/RuntimeContext'
import { getWatchSettings, type UserData } from '../storage/user-data'
import { PlaceLimitError } from '../storage/user-data-changes'
import { showToast } from '../toast'

export function useUserData(): UserData {
  return useStore(useRuntime().userData)
}

export function usePlace(placeId: string | undefined): Place | undefined {
  return useUserData().places.find((place) => place.id === placeId)
}

export function useWatchSettings(placeId: string): WatchSettings {
  return getWatchSettings(useUserData(), placeId)
}

/** Stores a change. Resolves to false, after telling the user why, if it could not be stored. */
export type SaveUserData = (
  applyChange: (userData: UserData, now: Date) => UserData,
) => Promise<boolean>

export function useSaveUserData(): SaveUserData {
  const { api, userData } = useRuntime()
  return useCallback(
    async (applyChange) => {
      try {
        await userData.update((current) => applyChange(current, api.clock.getNow()))
        return true
      } catch (error) {
        showToast(
          error instanceof PlaceLimitError
            ? WORDING.placeLimit
            : 'Not saved. The phone’s storage may be full.',
        )
        return false
      }
    },
    [api, userData],
  )
}
