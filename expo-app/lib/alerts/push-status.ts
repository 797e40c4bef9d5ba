import type { SyncState } from '../sync/sync-state'

/** Whether a push can reach this phone. The permission to display it is separate. */
export type PushStatus =
  'registered' | 'pending' | 'noAppChannel' | 'noServerChannel' | 'registrationFailed'

/** The statuses in which no push arrives, each with its cause. */
export const PUSH_FAILURE_CAUSES: Partial<Record<PushStatus, string>> = {
  noAppChannel: 'This version of the app has no push service.',
  noServerChannel: 'Southerly’s server has no push service.',
  registrationFailed: 'This phone could not register with the push service.',
}

export function getPushStatus(
  hasAppChannel: boolean,
  installation: SyncState['installation'],
): PushStatus {
  if (!hasAppChannel) return 'noAppChannel'
  if (installation === null) return 'pending'
  if (installation.pushToken === null) return 'registrationFailed'
  return installation.isPushChannelConfigured ? 'registered' : 'noServerChannel'
}
