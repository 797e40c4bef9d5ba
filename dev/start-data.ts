import type { CleanupStack } from '@/lib/cleanup-stack'
import { readAllProviderSettings } from '@/lib/config'
import { SOURCES } from '@/lib/sources/catalog'
import { createControlApp } from './providers/control'
import { Scenario } from './providers/scenario'
import { buildStandInProviders, startProviderServer } from './providers/server'
import { ALL_STAND_INS } from './providers/stand-ins'
import type { StandInRegistry } from './providers/types'
import { seedSampleHistory } from './sample-history'
import { startAlertHistorySeeder } from './sample-history/alerts'
import { seedTasAirSamples } from './sample-history/tas-air'
import { startDevWorker, type DevWorkerOptions } from './worker'

type DataOptions = Pick<DevWorkerOptions, 'databaseUrl' | 'sql' | 'pushPort'>

/** Starts the stand-ins and a worker on them, and waits for data. Returns the control page's URL. */
export async function startSampleData(
  options: DataOptions,
  providerPort: number,
  cleanups: CleanupStack,
): Promise<string> {
  const { sql } = options
  const scenario = new Scenario()
  const routes: StandInRegistry = {
    ...ALL_STAND_INS,
    control: () => createControlApp({ scenario, sql, getWorker: () => worker }),
  }
  const providerServer = await startProviderServer(scenario, routes, providerPort)
  cleanups.add(() => providerServer.close())

  await seedTasAirSamples(sql, scenario)
  const sourceIds = SOURCES.map((source) => source.id)
  const providers = buildStandInProviders(providerServer.url, sourceIds)
  const worker = await startDevWorker({ ...options, providers, getNow: scenario.getNow })
  cleanups.add(() => worker.stop())

  await worker.waitForFirstPolls(sourceIds)
  await seedSampleHistory(sql, scenario.getNow())
  cleanups.add(startAlertHistorySeeder(sql, scenario.getNow))
  return `${providerServer.url}/control`
}

/** Starts a worker on the real providers. It does not wait for the models, which can take many minutes. */
export async function startLiveData(options: DataOptions, cleanups: CleanupStack): Promise<void> {
  const providers = readAllProviderSettings(process.env)
  const worker = await startDevWorker({ ...options, providers, getNow: () => new Date() })
  cleanups.add(() => worker.stop())

  const awaitedSources = SOURCES.filter((source) => source.kind !== 'forecast')
  await worker.waitForFirstPolls(awaitedSources.map((source) => source.id))
}
