import '@/lib/load-env-file'
import { parseArgs } from 'node:util'
import { CleanupStack } from '@/lib/cleanup-stack'
import { connectDatabase } from '@/lib/db/client'
import { waitForShutdownSignal } from '@/worker/run-process'
import { runCommand } from '../scripts/run-command'
import { precompileRoutes, startApiServer } from './api-server'
import { buildFirstBundle, startAppServer } from './app-server'
import { prepareDevDatabase } from './database'
import { DEFAULT_PROVIDER_PORT, readFreePort } from './ports'
import { startLiveData, startSampleData } from './start-data'

/** Starts everything, prints the addresses, and rejects when a server exits. */
async function runServers(isLive: boolean, cleanups: CleanupStack): Promise<never> {
  // Each origin has its own browser storage, which keeps cached sample data out of the live app.
  const appPort = await readFreePort('DEV_APP_PORT', isLive ? 8082 : 8081)
  const apiPort = await readFreePort('DEV_API_PORT', 3000)
  const providerPort = await readFreePort('DEV_PROVIDER_PORT', DEFAULT_PROVIDER_PORT)
  const pushPort = await readFreePort('DEV_PUSH_PORT', 4011)

  const databaseUrl = await prepareDevDatabase(isLive)
  const sql = connectDatabase(databaseUrl)
  cleanups.add(() => sql.end({ timeout: 1 }))
  console.log('Starting Southerly. The first start takes about a minute.')

  const api = await startApiServer({ mode: 'dev', databaseUrl, port: apiPort })
  cleanups.add(() => api.stop())
  const app = await startAppServer({
    port: appPort,
    apiUrl: api.url,
    pushUrl: `http://127.0.0.1:${pushPort}`,
    hasSampleData: !isLive,
  })
  cleanups.add(() => app.stop())

  const dataOptions = { databaseUrl, sql, pushPort }
  const [controlUrl] = await Promise.all([
    isLive
      ? startLiveData(dataOptions, cleanups)
      : startSampleData(dataOptions, providerPort, cleanups),
    buildFirstBundle(app.url),
    precompileRoutes(api.url),
  ])

  console.log(`\nSoutherly is running with ${isLive ? 'live' : 'sample'} data. Ctrl-C stops it.\n`)
  console.log(`  App           ${app.url}`)
  console.log(`  Widgets       ${app.url}/dev/widgets`)
  if (controlUrl) console.log(`  Control page  ${controlUrl}`)
  console.log(`  API           ${api.url}\n`)

  await Promise.race([api.exited, app.exited])
  throw new Error('A development server exited unexpectedly.')
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { live: { type: 'boolean', default: false } } })
  const cleanups = new CleanupStack()
  try {
    await Promise.race([waitForShutdownSignal(), runServers(values.live, cleanups)])
  } finally {
    await cleanups.runAll()
  }
})

// Ends a start-up that a signal interrupted, and with it any child process that was starting.
process.exit()
