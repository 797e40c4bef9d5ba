import { watchInputSchema, type WatchInput } from '@southerly/core'
import type { UserData } from '../storage/user-data'
import type { SyncState } from './sync-state'

export type PendingWrite =
  | { type: 'deleteInstallation'; installId: string }
  | { type: 'deleteWatch'; installId: string; placeId: string }
  | { type: 'putWatch'; installId: string; placeId: string; input: WatchInput }

export type WatchStatus =
  { type: 'off' | 'pending' | 'active' } | { type: 'refused'; reason: string }

const WATCH_FIELDS = watchInputSchema.keyof().options

/** Returns, by place id, the watches that the server is meant to hold. */
export function getEnabledWatches({ places, watches }: UserData): Map<string, WatchInput> {
  const inputs = new Map<string, WatchInput>()
  for (const { placeId, ...settings } of watches) {
    const place = places.find(({ id }) => id === placeId)
    if (!place || !settings.enabled) continue
    const { name, lat, lon, isCurrentLocation } = place
    inputs.set(placeId, { ...settings, name, lat, lon, isCurrentLocation })
  }
  return inputs
}

function isConfirmed(state: SyncState, placeId: string, input: WatchInput): boolean {
  const confirmed = state.watches[placeId]?.confirmed
  return WATCH_FIELDS.every((field) => confirmed?.[field] === input[field])
}

/** Returns the writes that make the server match the phone. Deletes come first, to stay within its watch limit. */
export function listPendingWrites(userData: UserData, state: SyncState): PendingWrite[] {
  const { installId, retiredInstallIds } = userData
  const enabledWatches = getEnabledWatches(userData)
  const writes: PendingWrite[] = []
  for (const retiredId of retiredInstallIds) {
    writes.push({ type: 'deleteInstallation', installId: retiredId })
  }
  for (const placeId of Object.keys(state.watches)) {
    if (!enabledWatches.has(placeId)) writes.push({ type: 'deleteWatch', installId, placeId })
  }
  for (const [placeId, input] of enabledWatches) {
    if (!isConfirmed(state, placeId, input)) {
      writes.push({ type: 'putWatch', installId, placeId, input })
    }
  }
  return writes
}

export function getWatchStatus(userData: UserData, state: SyncState, placeId: string): WatchStatus {
  const input = getEnabledWatches(userData).get(placeId)
  if (!input) return { type: 'off' }
  if (state.installId !== userData.installId) return { type: 'pending' }
  if (isConfirmed(state, placeId, input)) return { type: 'active' }
  const reason = state.watches[placeId]?.refusal
  return reason ? { type: 'refused', reason } : { type: 'pending' }
}
