import { getRequestListener } from '@hono/node-server'
import { modelIdSchema } from '@southerly/core'
import { startWithCleanup } from '@/lib/cleanup-stack'
import type { Database } from '@/lib/db/client'
import { selectSourceStates } from '@/lib/db/source-states'
import { createHttpClient } from '@/lib/http/client'
import { pollSource, type PollOptions, type PollResult } from '@/lib/ingest/poll-source'
import { logger } from '@/lib/logger'
import { startWorker, type WorkerOptions } from '@/worker/start-worker'
import { listenOnLoopback } from './listen'
import { makeNewerRunDue } from './providers/forecast/newer-run'
import { createLocalPushChannel, type SentPush } from './push/local-channel'
import { waitUntil } from './wait-until'

export interface DevWorkerOptions extends Omit<WorkerOptions, 'pushChannel'> {
  /** A pool on `databaseUrl`. The caller closes it. */
  sql: Database
  /** Port 0 selects a free port. */
  pushPort: number
}

export interface DevWorker {
  /** The base URL of the local push channel. */
  pushUrl: string
  /** Every push that the channel accepted, oldest first. The array grows in place. */
  sentPushes: SentPush[]
  /** Resolves once each source's start-up poll has succeeded or failed. */
  waitForFirstPolls(sourceIds: string[]): Promise<void>
  /** Polls the sources in order, then waits for their pushes. A model is downloaded again. */
  pollSources(sourceIds: string[]): Promise<PollResult[]>
  stop(): Promise<void>
}

/** Repeats a skipped poll, because the scheduled poll that holds the lock may have fetched earlier data. */
async function pollWhenUnlocked(options: PollOptions): Promise<PollResult> {
  const model = modelIdSchema.safeParse(options.sourceId).data
  let result: PollResult = { status: 'skipped' }
  await waitUntil(`the lock of ${options.sourceId}`, async () => {
    if (model) await makeNewerRunDue(options.sql, model, options.getNow())
    result = await pollSource(options)
    return result.status !== 'skipped' || !options.provider.isConfigured
  })
  return result
}

function waitForDuePushes(sql: Database, now: Date): Promise<void> {
  return waitUntil('the due pushes to be sent', async () => {
    const dueRows = await sql`select from outbox where due_at <= ${now} limit 1`
    return dueRows.count === 0
  })
}

/** Resolves once each source is recorded as not configured or has an attempt at or after `since`. */
function waitForPolls(sql: Database, sourceIds: string[], since: Date): Promise<void> {
  return waitUntil(`polls of ${sourceIds.join(', ')}`, async () => {
    const polledIds = (await selectSourceStates(sql))
      .filter(
        (state) => !state.isConfigured || (state.lastAttemptAt && state.lastAttemptAt >= since),
      )
      .map((state) => state.sourceId)
    return sourceIds.every((sourceId) => polledIds.includes(sourceId))
  })
}

/** Starts the product's worker in this process, with the local push channel handed in. */
export function startDevWorker({
  sql,
  pushPort,
  ...workerOptions
}: DevWorkerOptions): Promise<DevWorker> {
  // At the info level the worker logs every poll.
  logger.level = process.env.LOG_LEVEL || 'warn'
  const { providers, getNow, httpOptions } = workerOptions
  const sendRequest = createHttpClient(httpOptions)

  async function pollSources(sourceIds: string[]): Promise<PollResult[]> {
    const results: PollResult[] = []
    for (const sourceId of sourceIds) {
      const provider = providers[sourceId]
      if (!provider) throw new Error(`Source "${sourceId}" is not among this worker's sources`)
      results.push(await pollWhenUnlocked({ sql, sourceId, provider, sendRequest, getNow }))
    }
    await waitForDuePushes(sql, getNow())
    return results
  }

  return startWithCleanup(async (cleanups) => {
    const pushChannel = createLocalPushChannel()
    const pushListener = getRequestListener(pushChannel.app.fetch, { overrideGlobalObjects: false })
    const pushServer = await listenOnLoopback(pushListener, pushPort)
    cleanups.add(() => pushServer.close())

    const startedAt = getNow()
    const worker = await startWorker({ ...workerOptions, pushChannel })
    cleanups.add(() => worker.stop())

    return {
      pushUrl: pushServer.url,
      sentPushes: pushChannel.sentPushes,
      waitForFirstPolls: (sourceIds) => waitForPolls(sql, sourceIds, startedAt),
      pollSources,
      stop: () => cleanups.runAll(),
    }
  })
}
