import { createMemoryCheckpoint } from '@/lib/fetchers/saved-responses'
import type { FetchContext } from '@/lib/fetchers/types'
import { createHttpClient } from '@/lib/http/client'
import { Scenario } from '../../dev/providers/scenario'
import { STAND_IN_CREDENTIAL, startProviderServer } from '../../dev/providers/server'
import type { StandInRegistry } from '../../dev/providers/types'

/** Runs `fetcher` against its stand-in through the real HTTP client, at the scenario's time. */
export async function runFetcherOnStandIn<Result>(
  sourceId: string,
  fetcher: (context: FetchContext) => Promise<Result>,
  standIns: StandInRegistry,
  scenario = new Scenario(),
) {
  const server = await startProviderServer(scenario, standIns)
  try {
    return await fetcher({
      sendRequest: createHttpClient({ retryDelayMs: 1 }),
      baseUrl: `${server.url}/${sourceId}`,
      credential: STAND_IN_CREDENTIAL,
      now: scenario.getNow(),
      checkpoint: createMemoryCheckpoint(),
    })
  } finally {
    await server.close()
  }
}
