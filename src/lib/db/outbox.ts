import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { getExpiryCutoff, getRetentionCutoff } from '../alerts/retention'
import type { Database, Queryable, Transaction } from './client'
import { pruneRateLimits } from './rate-limits'

const NOTIFY_CHANNEL = 'outbox_changed'
const COPY_CHUNK_LENGTH = 64 * 1024

/** Index i of the three arrays is one match. */
export interface MatchColumns {
  watchIds: number[]
  snapshotIds: number[]
  distancesMetres: number[]
}

export interface NewOutboxRow extends Record<keyof MatchColumns, Int32Array> {
  installationId: number
  priority: number
}

export interface OutboxBacklog {
  /** Unsent, unexpired pushes of installations that have a token. */
  pendingCount: number
  oldestCreatedAt: Date | null
}

/** Yields COPY's text format. Every value is a number or a timestamp, so none needs escaping. */
function* formatCopyChunks(rows: Iterable<NewOutboxRow>, now: Date): Generator<string> {
  const createdAt = now.toISOString()
  let chunk = ''
  for (const { installationId, priority, watchIds, snapshotIds, distancesMetres } of rows) {
    chunk += `${installationId}\t${createdAt}\t${priority}\t{${watchIds}}\t{${snapshotIds}}\t{${distancesMetres}}\n`
    if (chunk.length >= COPY_CHUNK_LENGTH) {
      yield chunk
      chunk = ''
    }
  }
  yield chunk
}

export async function insertOutboxRows(
  transaction: Transaction,
  rows: Iterable<NewOutboxRow>,
  now: Date,
): Promise<void> {
  const copyStream = await transaction`
    copy outbox (installation_id, created_at, priority, watch_ids, snapshot_ids, distances_metres)
    from stdin`.writable()
  await pipeline(Readable.from(formatCopyChunks(rows, now)), copyStream)
  await notifyOutboxListeners(transaction)
}

async function notifyOutboxListeners(sql: Queryable): Promise<void> {
  await sql`select pg_notify(${NOTIFY_CHANNEL}, '')`
}

/** Calls `onChange` when a transaction that made pushes due commits. Returns the unsubscribe function. */
export async function listenToOutbox(
  sql: Database,
  onChange: () => void,
): Promise<() => Promise<void>> {
  const subscription = await sql.listen(NOTIFY_CHANNEL, onChange)
  return () => subscription.unlisten()
}

/** Makes an installation's unsent pushes due at once, for when it has a new token. */
export async function resumePushes(sql: Queryable, installationId: number): Promise<void> {
  const { count } = await sql`
    update outbox set due_at = default, failure_count = 0 where installation_id = ${installationId}`
  if (count > 0) await notifyOutboxListeners(sql)
}

/** Removes a watch's matches from the installation's unsent pushes, and the pushes that have no other. */
export async function dropUnsentMatches(
  sql: Queryable,
  installationId: number,
  watchId: number,
): Promise<void> {
  await sql`
    delete from outbox where installation_id = ${installationId} and ${watchId} = all(watch_ids)`
  await sql`
    update outbox set (watch_ids, snapshot_ids, distances_metres) = (
      select array_agg(watch_id), array_agg(snapshot_id), array_agg(distance)
      from unnest(watch_ids, snapshot_ids, distances_metres) as item (watch_id, snapshot_id, distance)
      where watch_id <> ${watchId}
    )
    where installation_id = ${installationId} and ${watchId} = any(watch_ids)`
}

export async function selectOutboxBacklog(sql: Queryable, now: Date): Promise<OutboxBacklog> {
  const [backlog] = await sql<OutboxBacklog[]>`
    select count(*)::integer as pending_count, min(outbox.created_at) as oldest_created_at
    from outbox join installations on installations.id = outbox.installation_id
    where push_token is not null and outbox.created_at > ${getExpiryCutoff(now)}`
  return backlog
}

/** Moves expired pushes to the history, and deletes all alert data that is past its retention. */
export async function pruneAlerts(sql: Queryable, now: Date): Promise<void> {
  await sql`
    with expired as (delete from outbox where created_at <= ${getExpiryCutoff(now)} returning *)
    insert into alert_history (installation_id, id, created_at, watch_ids, snapshot_ids, distances_metres)
    select installation_id, id, created_at, watch_ids, snapshot_ids, distances_metres from expired`
  const cutoff = getRetentionCutoff(now)
  await sql`delete from alert_history where created_at <= ${cutoff}`
  await sql`delete from alert_snapshots where created_at <= ${cutoff}`
  await sql`delete from former_watches where deleted_at <= ${cutoff}`
  await sql`delete from watch_tombstones where deleted_at <= ${cutoff}`
  await pruneRateLimits(sql, now)
}
