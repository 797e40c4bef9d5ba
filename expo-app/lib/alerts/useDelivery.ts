import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query'
import { useRuntime } from '../contexts/RuntimeContext'
import { useServices } from '../contexts/ServicesContext'
import { useSyncState } from '../sync/useSync'
import type { NotificationPermission } from './notifications'
import { PUSH_FAILURE_CAUSES, getPushStatus, type PushStatus } from './push-status'

const PERMISSION_KEY = ['notificationPermission']

export interface Delivery {
  /** Undefined until it has been read, and while the system's prompt is open. */
  permission: NotificationPermission | undefined
  pushStatus: PushStatus
  /** True if an alert would not appear as a notification, whatever the cause. */
  isBlocked: boolean
  requestPermission(): void
}

/** Whether alerts can appear as notifications. The permission is read again on each return to the app. */
export function useDelivery(): Delivery {
  const { notifications, pushChannel } = useServices()
  const { syncEngine } = useRuntime()
  const { installation } = useSyncState()
  const { data, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
  })
  const { mutate } = useMutation({
    mutationKey: PERMISSION_KEY,
    mutationFn: () => notifications.requestPermission(),
    networkMode: 'always',
    // A push channel may have refused to register without the permission.
    onSuccess: () => void syncEngine.revalidate(),
    onSettled: () => refetch(),
  })
  const isPrompting = useIsMutating({ mutationKey: PERMISSION_KEY }) > 0

  const permission = isPrompting ? undefined : data
  const pushStatus = getPushStatus(pushChannel !== null, installation)
  return {
    permission,
    pushStatus,
    isBlocked:
      permission === 'denied' || permission === 'prompt' || pushStatus in PUSH_FAILURE_CAUSES,
    requestPermission: () => {
      if (permission !== 'granted' && permission !== 'denied') mutate()
    },
  }
}
