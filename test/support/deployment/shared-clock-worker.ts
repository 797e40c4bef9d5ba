import { readAllProviderSettings, readDatabaseUrl } from '@/lib/config'
import { runWorkerProcess } from '@/worker/run-process'
import pushChannel from './http-push-channel'
import { readSharedClock } from './shared-clock'

// A worker entry that hands in the test's clock and polls only the test's sources.
const [clockPath, ...sourceIds] = process.argv.slice(2)
const providers = readAllProviderSettings(process.env)

await runWorkerProcess(async () => ({
  databaseUrl: readDatabaseUrl(process.env),
  providers: Object.fromEntries(sourceIds.map((sourceId) => [sourceId, providers[sourceId]])),
  pushChannel,
  getNow: () => readSharedClock(clockPath),
}))
