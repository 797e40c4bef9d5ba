import type { Queryable } from './client'

export const HEARTBEAT_INTERVAL_MS = 15_000

/** A heartbeat deletes the rows of workers that have been silent for this long. */
const HEARTBEAT_RETENTION_MS = 4 * HEARTBEAT_INTERVAL_MS

export interface Heartbeat {
  workerId: string
  seenAt: Date
  hasPushChannel: boolean
}

export interface WorkerStatus {
  /** The latest heartbeat of any worker. Null if no worker has ever run. */
  lastSeenAt: Date | null
  /** True if a worker that was running at `lastSeenAt` has a push channel. */
  hasPushChannel: boolean
}

export async function recordHeartbeat(sql: Queryable, heartbeat: Heartbeat): Promise<void> {
  await sql`
    insert into worker_heartbeats ${sql(heartbeat)}
    on conflict (worker_id) do update set seen_at = excluded.seen_at`
  await sql`
    delete from worker_heartbeats
    where seen_at < ${new Date(heartbeat.seenAt.getTime() - HEARTBEAT_RETENTION_MS)}`
}

export async function selectWorkerStatus(sql: Queryable): Promise<WorkerStatus> {
  const [status] = await sql<WorkerStatus[]>`
    select max(seen_at) as last_seen_at,
      coalesce(bool_or(has_push_channel), false) as has_push_channel
    from worker_heartbeats`
  return status
}
