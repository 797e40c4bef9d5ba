import { useQueryClient, type QueryCacheNotifyEvent, type QueryKey } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useRuntime } from '@/lib/contexts/RuntimeContext'
import { useServices } from '@/lib/contexts/ServicesContext'
import { publishWidgets } from './publish'

/** Changes within this interval share one write, which also runs after the first screen has rendered. */
export const PUBLISH_DELAY_MS = 2000

function isConditionsQuery({ queryKey }: { queryKey: QueryKey }): boolean {
  return String(queryKey[0]).startsWith('/conditions')
}

function isConditionsResult(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated' || !isConditionsQuery(event.query)) return false
  return event.action.type === 'success' || event.action.type === 'error'
}

/** Publishes the widgets after launch, a change to the user's data and each refresh of the conditions. */
export function useWidgetPublishing(): void {
  const runtime = useRuntime()
  const { widgetHost } = useServices()
  const queryClient = useQueryClient()

  useEffect(() => {
    let pendingTimer: ReturnType<typeof setTimeout> | undefined

    function publishNow(): void {
      clearTimeout(pendingTimer)
      pendingTimer = undefined
      publishWidgets(runtime, widgetHost).catch((error) =>
        console.warn('Failed to reload the widgets', error),
      )
    }

    function schedulePublish(): void {
      // Timers do not run in the background, so there the last request of a refresh triggers the write.
      const isRefreshing = queryClient.isFetching({ predicate: isConditionsQuery }) > 0
      if (AppState.currentState === 'background' && !isRefreshing) publishNow()
      else pendingTimer ??= setTimeout(publishNow, PUBLISH_DELAY_MS)
    }

    schedulePublish()
    const unsubscribeFromUserData = runtime.userData.subscribe(schedulePublish)
    const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
      if (isConditionsResult(event)) schedulePublish()
    })
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active' && pendingTimer !== undefined) publishNow()
    })

    return () => {
      clearTimeout(pendingTimer)
      unsubscribeFromUserData()
      unsubscribeFromQueries()
      appStateSubscription.remove()
    }
  }, [runtime, widgetHost, queryClient])
}
