import { floorToHour, HOUR_MS } from '@southerly/core'
import type { Database } from '@/lib/db/client'
import { createHttpClient } from '@/lib/http/client'
import { pollSource } from '@/lib/ingest/poll-source'
import { AIR_STAND_INS } from '../providers/air'
import { TAS_SAMPLE_INTERVAL_MS } from '../providers/air/tas'
import { Scenario } from '../providers/scenario'
import { buildStandInProviders, startProviderServer } from '../providers/server'

const SOURCE_ID = 'tas-air'

/**
 * Polls the Tasmanian stand-in as if the worker had run since the previous hour began, because an
 * hourly reading takes four 10-minute samples. Call it before the worker starts.
 */
export async function seedTasAirSamples(sql: Database, scenario: Scenario): Promise<void> {
  const now = scenario.getNow()
  let pollTimeMs = floorToHour(now).getTime() - HOUR_MS + TAS_SAMPLE_INTERVAL_MS
  const getNow = (): Date => new Date(pollTimeMs)
  const earlierScenario = new Scenario({ getNow })
  for (const [name, readings] of scenario.readings) earlierScenario.readings.set(name, readings)

  const server = await startProviderServer(earlierScenario, AIR_STAND_INS)
  const provider = buildStandInProviders(server.url, [SOURCE_ID])[SOURCE_ID]
  const sendRequest = createHttpClient()
  try {
    while (pollTimeMs <= now.getTime()) {
      const { error } = await pollSource({
        sql,
        sourceId: SOURCE_ID,
        provider,
        sendRequest,
        getNow,
      })
      if (error) throw new Error(`Seeding ${SOURCE_ID} failed: ${error}`)
      pollTimeMs += TAS_SAMPLE_INTERVAL_MS
    }
  } finally {
    await server.close()
  }
}
