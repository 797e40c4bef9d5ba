import { onlineManager, useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useRuntime } from '../contexts/RuntimeContext'
import { useOnForeground } from '../hooks/useOnForeground'
import { useUserData } from '../hooks/useUserData'
import { getWatchStatus, type WatchStatus } from './pending-writes'
import type { SyncState } from './sync-state'

/** Runs the sync engine, and revalidates on reconnecting and on returning to the foreground. */
export function useSyncEngine(): void {
  const { syncEngine } = useRuntime()
  useEffect(() => syncEngine.start(), [syncEngine])
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void syncEngine.revalidate()
      }),
    [syncEngine],
  )
  useOnForeground(() => void syncEngine.revalidate())
}

/** Revalidates when the calling screen gains focus or is pulled to refresh. */
export function useSyncRevalidation(): void {
  const { syncEngine } = useRuntime()
  useQuery({
    queryKey: ['syncRevalidation'],
    queryFn: () => syncEngine.revalidate().then(() => null),
    subscribed: useIsFocused(),
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  })
}

export function useSyncState(): SyncState {
  return useStore(useRuntime().syncState)
}

export function useWatchStatus(placeId: string): WatchStatus {
  return getWatchStatus(useUserData(), useSyncState(), placeId)
}
