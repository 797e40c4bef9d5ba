import { installationSchema, instantSchema, watchInputSchema, type Watch } from '@southerly/core'
import { z } from 'zod'
import type { DocumentDefinition } from '../storage/document-store'

const serverWatchSchema = z.object({
  /** What the server holds. Null if that is unknown, because a write has not been confirmed. */
  confirmed: watchInputSchema.nullable(),
  /** The server's reason for refusing the last PUT that it answered. */
  refusal: z.string().nullable(),
})
type ServerWatch = z.infer<typeof serverWatchSchema>

const syncStateSchema = z.object({
  /** The installation that this state describes. Null until a watch is first switched on. */
  installId: z.uuid().nullable(),
  /** By place id: every watch that the server holds or may hold. */
  watches: z.record(z.string(), serverWatchSchema),
  /** When the server last confirmed a watch or listed them all. */
  confirmedAt: instantSchema.nullable(),
  /** The response of the last `PUT /installation`. */
  installation: installationSchema
    .pick({ pushToken: true, isPushChannelConfigured: true })
    .nullable(),
})

/** What the phone knows of its data on the server. */
export type SyncState = z.infer<typeof syncStateSchema>

export const EMPTY_SYNC_STATE: SyncState = {
  installId: null,
  watches: {},
  confirmedAt: null,
  installation: null,
}

export const SYNC_STATE_DOCUMENT: DocumentDefinition<SyncState> = {
  key: 'southerly.syncState',
  version: 1,
  schema: syncStateSchema,
  createInitialValue: () => EMPTY_SYNC_STATE,
}

export function hasUnansweredWrite({ watches }: SyncState): boolean {
  return Object.values(watches).some(
    ({ confirmed, refusal }) => confirmed === null && refusal === null,
  )
}

export function updateServerWatch(
  state: SyncState,
  placeId: string,
  changes: Partial<ServerWatch>,
): SyncState {
  const previous = state.watches[placeId] ?? { confirmed: null, refusal: null }
  return { ...state, watches: { ...state.watches, [placeId]: { ...previous, ...changes } } }
}

export function removeServerWatch(state: SyncState, placeId: string): SyncState {
  const { [placeId]: removed, ...watches } = state.watches
  return { ...state, watches }
}

/** Applies the server's full list. A known watch that it lacks becomes unconfirmed, so it is written again. */
export function applyWatchList(state: SyncState, listedWatches: Watch[]): SyncState {
  let result = state
  for (const placeId of Object.keys(state.watches)) {
    result = updateServerWatch(result, placeId, { confirmed: null })
  }
  for (const watch of listedWatches) {
    result = updateServerWatch(result, watch.placeId, { confirmed: watch })
  }
  return result
}
