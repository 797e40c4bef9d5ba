import { MINUTE_MS } from '@southerly/core'
import { focusManager, onlineManager, useQueryClient, type QueryKey } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useRuntime } from '../contexts/RuntimeContext'
import { useUserData } from '../hooks/useUserData'
import { listPlaceTargets, type PlaceTarget } from './place-targets'
import { prefetchDetails, refreshConditions, type PrefetchClients } from './prefetch'

const CHECK_INTERVAL_MS = MINUTE_MS

/** Refreshes old conditions while the app is in the foreground. Returns a function that stops it. */
function startConditionsRefresh(clients: PrefetchClients, targets: PlaceTarget[]): () => void {
  function refreshIfFocused(): void {
    if (focusManager.isFocused()) refreshConditions(clients, targets)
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
}

/**
 * Prefetches details each time the last pending `/conditions` request ends, and aborts when the
 * next one starts. Returns a function that stops it.
 */
function startDetailsPrefetch(clients: PrefetchClients, targets: PlaceTarget[]): () => void {
  const { api, queryClient } = clients
  let controller = new AbortController()

  function isConditionsQuery({ queryKey }: { queryKey: QueryKey }): boolean {
    return targets.some(({ conditionsResource }) => conditionsResource.path === queryKey[0])
  }

  function restartPrefetch(): void {
    controller.abort()
    if (queryClient.isFetching({ predicate: isConditionsQuery }) > 0) return
    controller = new AbortController()
    void prefetchDetails(clients, targets, api.clock.getNow(), controller.signal)
  }

  restartPrefetch()
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated' && isConditionsQuery(query)) restartPrefetch()
  })
  return () => {
    unsubscribe()
    controller.abort()
  }
}

/** Keeps every place's conditions current on any tab, then caches its details for offline use. */
export function useOfflinePrefetch(): void {
  const { api } = useRuntime()
  const queryClient = useQueryClient()
  const userData = useUserData()
  useEffect(() => {
    const clients = { api, queryClient }
    const targets = listPlaceTargets(userData)
    const stopConditionsRefresh = startConditionsRefresh(clients, targets)
    const stopDetailsPrefetch = startDetailsPrefetch(clients, targets)
    return () => {
      stopConditionsRefresh()
      stopDetailsPrefetch()
    }
  }, [api, queryClient, userData])
}
