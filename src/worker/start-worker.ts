import type { ServerPushChannel } from '@southerly/core'
import { run, type TaskList } from 'graphile-worker'
import { z } from 'zod'
import { startDeliveryLoop } from '@/lib/alerts/delivery-loop'
import { warmWatchCache } from '@/lib/alerts/watch-cache'
import { startWithCleanup } from '@/lib/cleanup-stack'
import type { ProviderSettings } from '@/lib/config'
import { connectDatabase, listenForReconnect, type Database } from '@/lib/db/client'
import { POLL_TASK, requestPoll } from '@/lib/db/poll-jobs'
import { createHttpClient, type HttpClientOptions } from '@/lib/http/client'
import { pollSource } from '@/lib/ingest/poll-source'
import { jobQueueLogger } from '@/lib/job-queue-logger'
import { logger } from '@/lib/logger'
import { getSource } from '@/lib/sources/catalog'
import { startHeartbeat } from './heartbeat'
import { pruneExpiredData, pruneFailedJobs } from './prune'
import { buildSchedule, PRUNE_TASK } from './schedule'

export interface WorkerOptions {
  databaseUrl: string
  /** The sources to poll, keyed by source id. */
  providers: Record<string, ProviderSettings>
  /** With null, alerts reach the history and no push is sent. */
  pushChannel: ServerPushChannel | null
  getNow: () => Date
  httpOptions?: Omit<HttpClientOptions, 'signal'>
}

export interface RunningWorker {
  /** Settles when the job queue stops, because of `stop()` or an unrecoverable error. */
  stopped: Promise<void>
  /** Cancels downloads, finishes the writes and sends in progress, and closes all connections. */
  stop(): Promise<void>
}

/** Job slots and connections beyond one per source, for pruning, skipped polls and checkpoints. */
const SPARE_CAPACITY = 2

/** Delivery has its own pool, so polls cannot delay a push. */
const DELIVERY_POOL_SIZE = 10

/** The job queue uses its connections only to claim and complete jobs. */
const JOB_QUEUE_POOL_SIZE = 4

/** In seconds. It ends a query whose connection has become unresponsive. */
const POOL_OPTIONS = { query_timeout: 60 }

const POOL_CLOSE_TIMEOUT_SECONDS = 5

function buildTaskList(sql: Database, options: WorkerOptions, signal: AbortSignal): TaskList {
  const { databaseUrl, providers, getNow, httpOptions } = options
  const sendRequest = createHttpClient({ ...httpOptions, signal })
  const payloadSchema = z.object({ sourceId: z.enum(Object.keys(providers)) })
  return {
    [POLL_TASK]: async (payload): Promise<void> => {
      const { sourceId } = payloadSchema.parse(payload)
      const provider = providers[sourceId]
      const startTime = performance.now()
      const { status } = await pollSource({ sql, sourceId, provider, sendRequest, getNow, signal })
      const durationMs = Math.round(performance.now() - startTime)
      logger.info({ sourceId, status, durationMs }, 'Poll finished')
    },
    [PRUNE_TASK]: async (): Promise<void> => {
      await pruneExpiredData(sql, getNow())
      await pruneFailedJobs(databaseUrl)
      logger.info('Pruning finished')
    },
  }
}

/** Requests a poll of each source now, and again after each database outage. */
async function requestPollsOnConnect(sql: Database, sourceIds: string[]): Promise<void> {
  async function requestPolls(): Promise<void> {
    for (const sourceId of sourceIds) await requestPoll(sql, sourceId)
  }

  await listenForReconnect(sql, () => {
    requestPolls().catch((error: unknown) => logger.error({ err: error }, 'Poll request failed'))
  })
  await requestPolls()
}

/** Starts polling, pruning, delivery and the heartbeat. Any number of workers can share a database. */
export function startWorker(options: WorkerOptions): Promise<RunningWorker> {
  const { databaseUrl, providers, pushChannel, getNow } = options
  const sources = Object.keys(providers).map(getSource)
  // A source has one poll at a time, so with a slot for each, no source waits for another.
  const concurrency = sources.length + SPARE_CAPACITY

  return startWithCleanup(async (cleanups) => {
    const pollSql = connectDatabase(databaseUrl, concurrency, POOL_OPTIONS)
    cleanups.add(() => pollSql.end({ timeout: POOL_CLOSE_TIMEOUT_SECONDS }))
    const deliverySql = connectDatabase(databaseUrl, DELIVERY_POOL_SIZE, POOL_OPTIONS)
    cleanups.add(() => deliverySql.end({ timeout: POOL_CLOSE_TIMEOUT_SECONDS }))

    const heartbeat = await startHeartbeat(deliverySql, pushChannel !== null, getNow)
    cleanups.add(() => heartbeat.stop())

    if (pushChannel) {
      const deliveryLoop = startDeliveryLoop({ sql: deliverySql, channel: pushChannel, getNow })
      cleanups.add(() => deliveryLoop.stop())
    }

    await warmWatchCache(pollSql)

    const downloadController = new AbortController()
    const runner = await run({
      connectionString: databaseUrl,
      concurrency,
      maxPoolSize: JOB_QUEUE_POOL_SIZE,
      noHandleSignals: true,
      logger: jobQueueLogger,
      taskList: buildTaskList(pollSql, options, downloadController.signal),
      parsedCronItems: buildSchedule(sources),
    })
    cleanups.add(() => runner.stop())
    cleanups.add(() => downloadController.abort())

    await requestPollsOnConnect(pollSql, Object.keys(providers))
    return { stopped: runner.promise, stop: () => cleanups.runAll() }
  })
}
