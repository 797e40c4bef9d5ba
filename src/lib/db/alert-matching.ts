import type { Coordinates, WatchSettings } from '@southerly/core'
import type { Queryable, Transaction } from './client'

const WATCH_BATCH_SIZE = 10_000

/** The part of a watch that matching needs. */
export interface MatchableWatch extends Coordinates, Omit<WatchSettings, 'enabled'> {
  id: number
  installationId: number
}

/** A position in the sequence of watch changes. */
export interface WatchCursor {
  /** Changes on a restart, failover or restore, after which revisions may be reused. */
  serverEpoch: string
  revision: number
}

/**
 * Takes the matching lock until commit. It waits for watch writes in progress and holds back new ones,
 * so either a poll sees a watch, or that watch's write sees the poll's events.
 */
export async function lockForMatching(transaction: Transaction): Promise<void> {
  // A frozen or unreachable worker must not hold the lock indefinitely.
  await transaction`set local idle_in_transaction_session_timeout = '60s'`
  await transaction`select pg_advisory_xact_lock(hashtext('alert matching'))`
}

/** Takes the matching lock in shared mode. Every transaction that writes `watches` calls this first. */
export async function lockForWatchWrite(transaction: Transaction): Promise<void> {
  await transaction`set local idle_in_transaction_session_timeout = '10s'`
  await transaction`select pg_advisory_xact_lock_shared(hashtext('alert matching'))`
}

/** Under `lockForMatching`, every revision up to the returned one is committed and no later one is assigned. */
export async function selectWatchCursor(transaction: Transaction): Promise<WatchCursor> {
  const [cursor] = await transaction<WatchCursor[]>`
    select pg_postmaster_start_time()::text || 'watches'::regclass::oid as server_epoch,
      nextval('watch_revisions')::double precision as revision`
  return cursor
}

export function selectWatchBatches(
  sql: Queryable,
  afterRevision: number,
): AsyncIterable<MatchableWatch[]> {
  return sql<MatchableWatch[]>`
    select id, installation_id, lat, lon, fire_mode, include_planned_burns, radius_km, pm25_threshold
    from watches where revision > ${afterRevision}`.cursor(WATCH_BATCH_SIZE)
}

export async function selectDeletedWatchIds(
  sql: Queryable,
  afterRevision: number,
): Promise<number[]> {
  const rows = await sql<{ watchId: number }[]>`
    select watch_id from watch_tombstones where revision > ${afterRevision}`
  return rows.map(({ watchId }) => watchId)
}

export interface WarningVersion {
  id: string
  contentHash: string
  escalatedAt: Date
}

export async function selectActiveWarningVersions(sql: Queryable): Promise<WarningVersion[]> {
  return sql<WarningVersion[]>`
    select id, content_hash, escalated_at from fire_events
    where retired_at is null and kind = 'warning' and not is_finished`
}
