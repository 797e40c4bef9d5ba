import { useQueryClient, type QueryCacheNotifyEvent } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useRuntime } from '@/lib/contexts/RuntimeContext'
import { useServices } from '@/lib/contexts/ServicesContext'
import { publishWidgets } from './publish'

/** Changes within this interval share one write, which also runs after the first screen has rendered. */
export const PUBLISH_DELAY_MS = 2000

function isConditionsResponse(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'updated' &&
    event.action.type === 'success' &&
    String(event.query.queryKey[0]).startsWith('/conditions')
  )
}

/** Publishes the widgets after launch, a change to the user's data and each response with conditions. */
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
      // Timers do not run while the app is in the background.
      if (AppState.currentState === 'background') publishNow()
      else pendingTimer ??= setTimeout(publishNow, PUBLISH_DELAY_MS)
    }

    schedulePublish()
    const unsubscribeFromUserData = runtime.userData.subscribe(schedulePublish)
    const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
      if (isConditionsResponse(event)) schedulePublish()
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
