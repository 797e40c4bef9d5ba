import type { Coordinates, WatchSettings } from '@southerly/core'
import type { Fragment } from 'postgres'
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

/** Takes the matching lock in shared mode until commit. Returns false if a poll holds it or is waiting for it. */
export async function tryLockForWatchWrite(transaction: Transaction): Promise<boolean> {
  const [{ isLocked }] = await transaction<{ isLocked: boolean }[]>`
    select set_config('idle_in_transaction_session_timeout', '10s', true),
      pg_try_advisory_xact_lock_shared(hashtext('alert matching')) as is_locked`
  return isLocked
}

/** A text expression that differs between databases and after a restart, failover or restore. */
function buildServerEpoch(sql: Queryable): Fragment {
  return sql`concat_ws(' ', current_database(), pg_postmaster_start_time(), 'watches'::regclass::oid)`
}

/** Under `lockForMatching`, every revision up to the returned one is committed and no later one is assigned. */
export async function selectWatchCursor(transaction: Transaction): Promise<WatchCursor> {
  const [cursor] = await transaction<WatchCursor[]>`
    select ${buildServerEpoch(transaction)} as server_epoch,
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

/** Returns a value that changes whenever a poll commits a change to the fire events. */
export async function selectFireEventsVersion(sql: Queryable): Promise<string> {
  const [{ version }] = await sql<{ version: string }[]>`
    select concat_ws(' ', ${buildServerEpoch(sql)}, max(version)) as version
    from dataset_versions where dataset = 'fires'`
  return version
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
