import { MINUTE_MS } from '@southerly/core'
import { focusManager, onlineManager, useIsFetching, useQueryClient } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { useRuntime } from '../contexts/RuntimeContext'
import { useUserData } from '../hooks/useUserData'
import { listPlaceTargets } from './place-targets'
import { prefetchDetails, refreshConditions } from './prefetch'

const CHECK_INTERVAL_MS = MINUTE_MS

/** Keeps every place's conditions current in the foreground, then caches its details for offline use. */
export function useOfflinePrefetch(): void {
  const { api } = useRuntime()
  const queryClient = useQueryClient()
  const userData = useUserData()
  const targets = useMemo(() => listPlaceTargets(userData), [userData])

  useEffect(() => {
    function refreshIfFocused(): void {
      if (focusManager.isFocused()) refreshConditions({ api, queryClient }, targets)
    }

    refreshIfFocused()
    const timer = setInterval(refreshIfFocused, CHECK_INTERVAL_MS)
    const unsubscribeFromFocus = focusManager.subscribe(refreshIfFocused)
    const unsubscribeFromNetwork = onlineManager.subscribe(refreshIfFocused)
    return () => {
      clearInterval(timer)
      unsubscribeFromFocus()
      unsubscribeFromNetwork()
    }
  }, [api, queryClient, targets])

  const pendingConditionsCount = useIsFetching({
    predicate: ({ queryKey }) =>
      targets.some(({ conditionsResource }) => conditionsResource.path === queryKey[0]),
  })
  const areConditionsSettled = pendingConditionsCount === 0

  // Runs after each refresh of the conditions, and is aborted when the next one starts.
  useEffect(() => {
    if (!areConditionsSettled) return
    const controller = new AbortController()
    void prefetchDetails({ api, queryClient }, targets, new Date(), controller.signal)
    return () => controller.abort()
  }, [api, queryClient, targets, areConditionsSettled])
}
