import type { AppPushChannel, WatchInput } from '@southerly/core'
import type { CorrectedClock } from '../api/corrected-clock'
import type { DocumentStore } from '../storage/document-store'
import type { UserData } from '../storage/user-data'
import { getEnabledWatches, type PendingWrite } from './pending-writes'
import type { SyncApi } from './sync-api'
import {
  EMPTY_SYNC_STATE,
  applyWatchList,
  removeServerWatch,
  updateServerWatch,
  type SyncState,
} from './sync-state'

const REGISTRATION_TIMEOUT_MS = 10_000

export interface SyncContext {
  userData: DocumentStore<UserData>
  syncState: DocumentStore<SyncState>
  api: SyncApi
  clock: CorrectedClock
  pushChannel: AppPushChannel | null
  platform: string
}

/** Erases the state of an installation that was reset, and starts a new one once a watch is on. */
export async function prepareSyncState(
  { syncState }: SyncContext,
  userData: UserData,
): Promise<void> {
  const storedId = syncState.getState().installId
  if (storedId === userData.installId) return
  if (storedId !== null) {
    await syncState.deleteBackup()
    await syncState.update(() => EMPTY_SYNC_STATE)
  }
  if (getEnabledWatches(userData).size > 0) {
    await syncState.update(() => ({ ...EMPTY_SYNC_STATE, installId: userData.installId }))
  }
}

export async function fetchWatchList(
  { api, clock, syncState }: SyncContext,
  installId: string,
): Promise<void> {
  const watches = await api.listWatches(installId)
  const confirmedAt = clock.getNow().toISOString()
  await syncState.update((state) => ({ ...applyWatchList(state, watches), confirmedAt }))
}

/** Stored before each write, because the server may apply a write whose response never arrives. */
function markUnconfirmed({ syncState }: SyncContext, placeId: string): Promise<void> {
  return syncState.update((state) => updateServerWatch(state, placeId, { confirmed: null }))
}

async function putWatch(
  context: SyncContext,
  installId: string,
  placeId: string,
  input: WatchInput,
): Promise<void> {
  await markUnconfirmed(context, placeId)
  const { refusal } = await context.api.putWatch(installId, placeId, input)
  const confirmed = refusal === null ? input : null
  await context.syncState.update((state) => ({
    ...updateServerWatch(state, placeId, { confirmed, refusal }),
    confirmedAt: confirmed ? context.clock.getNow().toISOString() : state.confirmedAt,
  }))
}

async function deleteWatch(
  context: SyncContext,
  installId: string,
  placeId: string,
): Promise<void> {
  await markUnconfirmed(context, placeId)
  await context.api.deleteWatch(installId, placeId)
  await context.syncState.update((state) => removeServerWatch(state, placeId))
}

export async function removeRetiredId({ userData }: SyncContext, installId: string): Promise<void> {
  await userData.update((current) => ({
    ...current,
    retiredInstallIds: current.retiredInstallIds.filter((id) => id !== installId),
  }))
}

export function sendWrite(context: SyncContext, write: PendingWrite): Promise<void> {
  switch (write.type) {
    case 'deleteInstallation':
      return context.api.deleteInstallation(write.installId)
    case 'deleteWatch':
      return deleteWatch(context, write.installId, write.placeId)
    case 'putWatch':
      return putWatch(context, write.installId, write.placeId, write.input)
  }
}

/** Times out, because a system's push registration can stay pending for as long as it has no network. */
function requestPushToken({ pushChannel }: SyncContext, installId: string): Promise<string | null> {
  if (pushChannel === null) return Promise.resolve(null)
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PushChannel.register timed out after ${REGISTRATION_TIMEOUT_MS} ms`)),
      REGISTRATION_TIMEOUT_MS,
    )
    pushChannel
      .register(installId)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })
}

/** A failed registration sends the previous token, which may still be valid, and then rejects. */
export async function sendPushToken(context: SyncContext, installId: string): Promise<void> {
  const { api, syncState, platform } = context
  const [registration] = await Promise.allSettled([requestPushToken(context, installId)])
  const previousToken = syncState.getState().installation?.pushToken ?? null
  const pushToken = registration.status === 'fulfilled' ? registration.value : previousToken
  const installation = await api.putInstallation(installId, { pushToken, platform })
  await syncState.update((state) => ({ ...state, installation }))
  if (registration.status === 'rejected') throw registration.reason
}
