import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import getPort from 'get-port'
import { test as baseTest } from 'vitest'
import { hashInstallId } from '@/lib/alerts/installation-scope'
import { saveInstallation } from '@/lib/alerts/installations'
import { saveWatch } from '@/lib/alerts/watches'
import { CleanupStack } from '@/lib/cleanup-stack'
import { requestPoll } from '@/lib/db/poll-jobs'
import { startApiServer } from '../../../dev/api-server'
import { createTemporaryDatabase } from '../../../dev/database'
import { Scenario } from '../../../dev/providers/scenario'
import { buildProviderEnvironment, startProviderServer } from '../../../dev/providers/server'
import { ALL_STAND_INS } from '../../../dev/providers/stand-ins'
import { buildApi } from '../../../dev/stack/build-api'
import { waitUntil } from '../../../dev/wait-until'
import { buildWatchInput } from '../phone'
import { startDatabaseProxy } from './database-proxy'
import { startPushService } from './push-service'
import { readSharedClock, writeClockOffset } from './shared-clock'
import { spawnWorker } from './worker-process'

async function createClock(cleanups: CleanupStack) {
  const directory = await mkdtemp(path.join(tmpdir(), 'southerly-clock-'))
  cleanups.add(() => rm(directory, { recursive: true }))
  const filePath = path.join(directory, 'offset')
  writeClockOffset(filePath, 0)
  return {
    filePath,
    getNow: () => readSharedClock(filePath),
    setOffset: (offsetMs: number) => writeClockOffset(filePath, offsetMs),
  }
}

async function createDeployment(cleanups: CleanupStack) {
  const clock = await createClock(cleanups)
  const { url, sql, drop } = await createTemporaryDatabase()
  cleanups.add(drop)
  const proxy = await startDatabaseProxy(url)
  cleanups.add(proxy.close)
  const scenario = new Scenario({ getNow: clock.getNow, hasSampleFires: false })
  const providerServer = await startProviderServer(scenario, ALL_STAND_INS)
  cleanups.add(providerServer.close)
  const pushService = await startPushService()
  cleanups.add(pushService.close)

  /** A crashed worker's job loses its key when the next one for that source is added. */
  function waitForPollJobs() {
    return waitUntil('the poll jobs', async () => {
      const jobs = await sql`select from graphile_worker.jobs where key like 'poll:%'`
      const locks = await sql`
        select from pg_locks join pg_database on pg_database.oid = database
        where locktype = 'advisory' and datname = current_database()`
      return jobs.count + locks.count === 0
    })
  }

  async function startWorkerEntry(command: string[], variables = {}) {
    const worker = spawnWorker(command, {
      ...buildProviderEnvironment(providerServer.url),
      DATABASE_URL: proxy.url,
      PUSH_CHANNEL_MODULE: 'test/support/deployment/http-push-channel.ts',
      PUSH_SERVICE_URL: pushService.url,
      ...variables,
    })
    cleanups.add(() => worker.sendSignal('SIGKILL'))
    await waitUntil('the worker to start', () => {
      if (worker.hasExited) throw new Error(`The worker exited during start-up: ${worker.log}`)
      return worker.log.includes('Worker started')
    })
    await waitForPollJobs()
    return worker
  }

  return {
    sql,
    proxy,
    clock,
    scenario,
    pushService,
    waitForPollJobs,

    /** Starts the entry of `npm run worker`: every source, in real time. Resolves after the first polls. */
    startProductionWorker: (variables = {}) => startWorkerEntry(['src/worker/main.ts'], variables),

    /** Starts a worker process that follows `clock`. Resolves after the first polls. */
    startWorker: (sourceIds = ['vic-fires']) =>
      startWorkerEntry([
        'test/support/deployment/shared-clock-worker.ts',
        clock.filePath,
        ...sourceIds,
      ]),

    /** Starts the production API, which uses real time. Returns a function that requests a path. */
    async startApi() {
      await buildApi()
      const port = await getPort({ host: '127.0.0.1' })
      const api = await startApiServer({ mode: 'start', databaseUrl: proxy.url, port })
      cleanups.add(api.stop)
      return async (requestPath: string, options?: RequestInit) => {
        const response = await fetch(api.url + requestPath, options)
        return { status: response.status, body: await response.json() }
      }
    },

    /** Registers an installation with one watch, and returns its push token. */
    async addWatch(watchOverrides: object) {
      const token = `token-${randomUUID()}`
      const scope = { sql, installIdHash: hashInstallId(randomUUID()), now: clock.getNow() }
      await saveInstallation(scope, { pushToken: token, platform: 'ios' })
      await saveWatch(scope, 'home', buildWatchInput(watchOverrides))
      return token
    },

    /** Has a running worker poll the sources, and waits for it. */
    async pollSources(sourceIds = ['vic-fires']) {
      // A request is skipped if a scheduled poll, which may have fetched earlier data, is running.
      await waitForPollJobs()
      for (const sourceId of sourceIds) await requestPoll(sql, sourceId)
      await waitForPollJobs()
    },

    waitForEmptyOutbox: () =>
      waitUntil('an empty outbox', async () => (await sql`select from outbox`).count === 0),
  }
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>

/** `it` with a `deployment` fixture: a database, providers and a push service for real processes. */
export const test = baseTest.extend<{ deployment: Deployment }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  deployment: async ({}, use) => {
    const cleanups = new CleanupStack()
    try {
      await use(await createDeployment(cleanups))
    } finally {
      await cleanups.runAll()
    }
  },
})
