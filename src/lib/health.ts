import { MINUTE_MS } from '@southerly/core'
import { LRUCache } from 'lru-cache'
import { listSources } from './conditions/source-health'
import type { Database } from './db/client'
import { selectOutboxBacklog, type OutboxBacklog } from './db/outbox'
import {
  HEARTBEAT_INTERVAL_MS,
  selectWorkerStatus,
  type WorkerStatus,
} from './db/worker-heartbeats'

const WORKER_TIMEOUT_MS = 4 * HEARTBEAT_INTERVAL_MS
const MAX_PUSH_DELAY_MINUTES = 5

/** In descending order of severity. */
const PROBLEMS = [
  {
    code: 'worker_down',
    severity: 'failing',
    message: `No worker has sent a heartbeat in the last ${WORKER_TIMEOUT_MS / 1000} s, so no source is polled`,
  },
  {
    code: 'outbox_delayed',
    severity: 'failing',
    message: `A push has been in the outbox for over ${MAX_PUSH_DELAY_MINUTES} minutes`,
  },
  { code: 'no_fire_source', severity: 'failing', message: 'Every source of fires is unavailable' },
  {
    code: 'sources_unavailable',
    severity: 'degraded',
    message: 'The sources in unavailableSourceIds are unavailable',
  },
  {
    code: 'no_push_channel',
    severity: 'degraded',
    message: 'No worker has a push channel, so no push is sent',
  },
] as const

type Problem = (typeof PROBLEMS)[number]

interface Health {
  /** The highest severity among `problems`. */
  status: 'ok' | Problem['severity']
  problems: Problem[]
  worker: WorkerStatus
  outbox: OutboxBacklog
  unavailableSourceIds: string[]
}

/** Counting a large outbox takes about 100 ms, and anyone may call `/health`. */
const backlogCache = new LRUCache<Database, OutboxBacklog, Date>({
  max: 1,
  ttl: 1000,
  fetchMethod: (sql, _previous, { context: now }) => selectOutboxBacklog(sql, now),
})

export async function getHealth(sql: Database, now: Date): Promise<Health> {
  const [sources, worker, outbox] = await Promise.all([
    listSources(sql, now),
    selectWorkerStatus(sql),
    backlogCache.forceFetch(sql, { context: now }),
  ])
  const unavailableSourceIds = sources.filter((source) => !source.isAvailable).map(({ id }) => id)
  const heartbeatAgeMs = worker.lastSeenAt ? now.getTime() - worker.lastSeenAt.getTime() : Infinity
  const pushDelayMs = now.getTime() - (outbox.oldestCreatedAt ?? now).getTime()

  const isPresent: Record<Problem['code'], boolean> = {
    worker_down: heartbeatAgeMs > WORKER_TIMEOUT_MS,
    // Without a channel, pushes stay in the outbox until they expire.
    outbox_delayed: worker.hasPushChannel && pushDelayMs > MAX_PUSH_DELAY_MINUTES * MINUTE_MS,
    no_fire_source: !sources.some(({ kind, isAvailable }) => kind === 'fires' && isAvailable),
    sources_unavailable: unavailableSourceIds.length > 0,
    no_push_channel: !worker.hasPushChannel,
  }
  const problems = PROBLEMS.filter(({ code }) => isPresent[code])
  return {
    status: problems.at(0)?.severity ?? 'ok',
    problems,
    worker,
    outbox,
    unavailableSourceIds,
  }
}
