import type { PushPayload } from '@southerly/core'
import { useQueryClient, type QueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect } from 'react'
import { useRuntime } from '../contexts/RuntimeContext'
import { useServices } from '../contexts/ServicesContext'
import { showToast } from '../toast'
import { getAlertRoute } from './alert-route'
import { recordPushId } from './alert-state'

/** The resources that a new fire or reading makes outdated. */
const AFFECTED_PATHS = ['/alerts', '/conditions', '/fires', '/map/features', '/readings']

function invalidateAffectedQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      AFFECTED_PATHS.some((path) => String(queryKey[0]).startsWith(path)),
  })
}

/** Presents each incoming push once, refreshes the data behind it, and opens it when it is tapped. */
export function usePushHandling(): void {
  const { pushChannel, notifications } = useServices()
  const { alertState, userData } = useRuntime()
  const queryClient = useQueryClient()

  useEffect(() => {
    async function handlePush(payload: PushPayload): Promise<void> {
      const isNew = await recordPushId(alertState, payload.id)
      if (!isNew) return
      invalidateAffectedQueries(queryClient)
      await notifications.presentPush(payload).catch(() => showToast(payload.title))
    }
    return pushChannel?.onReceive((payload) => void handlePush(payload))
  }, [pushChannel, notifications, alertState, queryClient])

  useEffect(() => {
    function handleTap({ id, eventId, placeIds }: PushPayload): void {
      // A notification can outlive a reset, after which only First run is available.
      if (!userData.getState().hasAcceptedNotice) return
      void recordPushId(alertState, id)
      invalidateAffectedQueries(queryClient)
      router.push(getAlertRoute(eventId, placeIds[0]), { withAnchor: true })
    }
    return notifications.onTap(handleTap)
  }, [notifications, alertState, userData, queryClient])
}
