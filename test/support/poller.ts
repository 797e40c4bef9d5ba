import { MINUTE_MS } from '@southerly/core'
import { afterEach, beforeEach } from 'vitest'
import { selectSourceStates } from '@/lib/db/source-states'
import { createHttpClient } from '@/lib/http/client'
import { pollSource, type PollOptions } from '@/lib/ingest/poll-source'
import type { TemporaryDatabase } from '../../dev/database'
import type { RunningServer } from '../../dev/listen'
import { AIR_STAND_INS } from '../../dev/providers/air'
import { FIRE_STAND_INS } from '../../dev/providers/fire'
import { Scenario } from '../../dev/providers/scenario'
import { buildStandInProviders, startProviderServer } from '../../dev/providers/server'

/** Gives each test a scenario without sample fires, a fixed clock, and real polls of one source. */
export function setUpPoller(database: TemporaryDatabase, sourceId: string) {
  let server: RunningServer
  let now: Date
  const getNow = () => now
  const poller = {
    scenario: new Scenario(),
    getNow,
    advanceMinutes(minutes: number) {
      now = new Date(now.getTime() + minutes * MINUTE_MS)
    },
    runPoll: (overrides: Partial<PollOptions> = {}) =>
      pollSource({
        sql: database.sql,
        sourceId,
        provider: buildStandInProviders(server.url, [sourceId])[sourceId],
        sendRequest: createHttpClient({ retryDelayMs: 1 }),
        getNow,
        ...overrides,
      }),
    selectState: async () =>
      (await selectSourceStates(database.sql)).find((state) => state.sourceId === sourceId),
  }

  beforeEach(async () => {
    now = new Date('2027-01-08T03:20:00Z')
    poller.scenario = new Scenario({ getNow, hasSampleFires: false })
    server = await startProviderServer(poller.scenario, { ...AIR_STAND_INS, ...FIRE_STAND_INS })
  })
  afterEach(() => server.close())
  return poller
}
