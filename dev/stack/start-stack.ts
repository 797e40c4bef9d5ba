import getPort from 'get-port'
import { startWithCleanup } from '@/lib/cleanup-stack'
import type { Database } from '@/lib/db/client'
import { SOURCES } from '@/lib/sources/catalog'
import { startApiServer } from '../api-server'
import { createTemporaryDatabase } from '../database'
import { Scenario } from '../providers/scenario'
import { buildStandInProviders, startProviderServer } from '../providers/server'
import { ALL_STAND_INS } from '../providers/stand-ins'
import { seedSampleHistory } from '../sample-history'
import { startAlertHistorySeeder } from '../sample-history/alerts'
import { seedTasAirSamples } from '../sample-history/tas-air'
import { startDevWorker, type DevWorker } from '../worker'

export interface StackOptions {
  /** The sources to poll. The others have no data and read as unavailable. Defaults to all. */
  sourceIds?: string[]
  /** The stand-ins' state at the first poll. Defaults to the sample data. */
  scenario?: Scenario
  /** Whether to add past readings, forecasts and alerts. Defaults to false. */
  hasSampleHistory?: boolean
  /** Caps the timeout of provider requests, for tests of the `hang` fault. */
  providerTimeoutMs?: number
  /** Extra environment variables for the API process. */
  apiVariables?: Record<string, string>
}

export interface Stack extends Pick<DevWorker, 'pushUrl' | 'sentPushes' | 'pollSources'> {
  apiUrl: string
  scenario: Scenario
  sql: Database
  /** Stops every server and drops the database. */
  stop(): Promise<void>
}

/**
 * Starts the stand-in providers, the worker and the production API on a temporary database, and
 * resolves after each source's first poll. `buildApi` must have run.
 */
export function startStack({
  sourceIds = SOURCES.map((source) => source.id),
  scenario = new Scenario(),
  hasSampleHistory = false,
  providerTimeoutMs,
  apiVariables,
}: StackOptions = {}): Promise<Stack> {
  return startWithCleanup(async (cleanups) => {
    const { url: databaseUrl, sql, drop } = await createTemporaryDatabase()
    cleanups.add(drop)

    const providerServer = await startProviderServer(scenario, ALL_STAND_INS)
    cleanups.add(() => providerServer.close())

    if (sourceIds.includes('tas-air')) await seedTasAirSamples(sql, scenario)
    const worker = await startDevWorker({
      databaseUrl,
      sql,
      providers: buildStandInProviders(providerServer.url, sourceIds),
      getNow: scenario.getNow,
      httpOptions: { retryDelayMs: 1, maxTimeoutMs: providerTimeoutMs },
      pushPort: 0,
    })
    cleanups.add(() => worker.stop())

    const port = await getPort({ host: '127.0.0.1' })
    const api = await startApiServer({ mode: 'start', databaseUrl, port, variables: apiVariables })
    cleanups.add(() => api.stop())

    await worker.waitForFirstPolls(sourceIds)
    if (hasSampleHistory) {
      await seedSampleHistory(sql, scenario.getNow())
      cleanups.add(startAlertHistorySeeder(sql, scenario.getNow))
    }

    return {
      apiUrl: api.url,
      pushUrl: worker.pushUrl,
      sentPushes: worker.sentPushes,
      pollSources: worker.pollSources,
      scenario,
      sql,
      stop: () => cleanups.runAll(),
    }
  })
}
