import { MINUTE_MS, alertLogSchema, type AlertLog } from '@southerly/core'
import { useQuery } from '@tanstack/react-query'
import { useFocusEffect, useIsFocused } from 'expo-router'
import { useCallback, useState } from 'react'
import { useStore } from 'zustand'
import type { Resource } from '../api/client'
import { createResourceQuery } from '../api/queries'
import { useRuntime } from '../contexts/RuntimeContext'
import { toResourceState, type ResourceState } from '../hooks/useResource'
import { useUserData } from '../hooks/useUserData'
import { useSyncState } from '../sync/useSync'
import { listUnreadAlerts, markAlertsRead } from './alert-state'

const ALERTS_RESOURCE: Resource<AlertLog[]> = {
  path: '/alerts',
  schema: alertLogSchema.array(),
  refreshIntervalMs: MINUTE_MS,
}

const NO_ALERTS: AlertLog[] = []

/** The last 30 days of alerts, newest first. Nothing is requested until a watch has been switched on. */
export function useAlerts(): ResourceState<AlertLog[]> {
  const { api } = useRuntime()
  const enabled = useSyncState().installId === useUserData().installId
  const subscribed = useIsFocused()
  const state = toResourceState(
    useQuery({ ...createResourceQuery(api, ALERTS_RESOURCE), staleTime: 0, enabled, subscribed }),
  )
  return enabled ? state : { ...state, data: NO_ALERTS, fetchedAt: null, failure: null }
}

export function useUnreadCount(): number {
  const { data: alerts = NO_ALERTS } = useAlerts()
  return listUnreadAlerts(useStore(useRuntime().alertState), alerts).length
}

/** Marks `alerts` read while the screen is focused. Returns the ids that were unread when it opened. */
export function useMarkAlertsRead(alerts: AlertLog[]): Set<string> {
  const { alertState } = useRuntime()
  const [initialState] = useState(alertState.getState)
  useFocusEffect(
    useCallback(() => {
      // If storage is full, the alerts stay unread.
      alertState.update((state) => markAlertsRead(state, alerts)).catch(() => {})
    }, [alertState, alerts]),
  )
  return new Set(listUnreadAlerts(initialState, alerts).map(({ id }) => id))
}
