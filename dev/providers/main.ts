import { runCommand } from '../../scripts/run-command'
import { DEFAULT_PROVIDER_PORT, readFreePort } from '../ports'
import { Scenario } from './scenario'
import { buildProviderEnvironment, startProviderServer } from './server'
import { ALL_STAND_INS } from './stand-ins'

await runCommand(async () => {
  const port = await readFreePort('DEV_PROVIDER_PORT', DEFAULT_PROVIDER_PORT)
  const { url } = await startProviderServer(new Scenario(), ALL_STAND_INS, port)
  console.log('The stand-in providers are serving sample data. Start a worker with:')
  for (const [name, value] of Object.entries(buildProviderEnvironment(url))) {
    console.log(`${name}=${value}`)
  }
})
