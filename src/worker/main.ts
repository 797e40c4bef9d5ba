import '@/lib/load-env-file'
import { loadPushChannel } from '@/lib/alerts/load-push-channel'
import { readAllProviderSettings, readDatabaseUrl } from '@/lib/config'
import { runWorkerProcess } from './run-process'

await runWorkerProcess(async () => ({
  databaseUrl: readDatabaseUrl(process.env),
  providers: readAllProviderSettings(process.env),
  pushChannel: await loadPushChannel(process.env),
  getNow: () => new Date(),
}))
