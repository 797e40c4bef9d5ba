import type { Database } from '@/lib/db/client'
import { AIR_FETCHERS } from '@/lib/fetchers/air'
import { FIRE_FETCHERS } from '@/lib/fetchers/fire'
import { FORECAST_FETCHERS } from '@/lib/fetchers/forecast'
import { fetchHotspots } from '@/lib/fetchers/hotspots/firms'
import { createMemoryCheckpoint } from '@/lib/fetchers/saved-responses'
import type { FetchContext, HttpClient, ProviderResponse } from '@/lib/fetchers/types'
import { pollSource } from '@/lib/ingest/poll-source'
import { SOURCES } from '@/lib/sources/catalog'
import { createForecastStandIns } from '../../dev/providers/forecast'
import { Scenario } from '../../dev/providers/scenario'
import { STAND_IN_CREDENTIAL } from '../../dev/providers/server'
import { ALL_STAND_INS } from '../../dev/providers/stand-ins'
import { runFetcherOnStandIn } from './stand-in'

export const SOURCE_IDS = SOURCES.map(({ id }) => id)

/** Coarse forecast grids keep the tests that cover every source quick. */
export const SMALL_STAND_INS = { ...ALL_STAND_INS, ...createForecastStandIns({ stepDegrees: 5 }) }

const FETCHERS = {
  ...AIR_FETCHERS,
  ...FIRE_FETCHERS,
  ...FORECAST_FETCHERS,
  hotspots: fetchHotspots,
}

/** The made-up responses to one poll of a source. */
export interface Recording {
  sourceId: string
  baseUrl: string
  now: Date
  /** The last response from each URL, so that a queued job is already complete on replay. */
  responses: (ProviderResponse & { url: string })[]
}

function runFetcher(sourceId: string, context: FetchContext) {
  const heldRunAt = null
  return FETCHERS[sourceId](context, heldRunAt)
}

export function recordResponses(sourceId: string, now: Date): Promise<Recording> {
  async function recordPoll(context: FetchContext) {
    const responsesByUrl = new Map()
    const sendRequest: HttpClient = async (request) => {
      const response = await context.sendRequest(request)
      responsesByUrl.set(request.url, {
        ...response,
        url: request.url,
        body: Buffer.from(response.body),
      })
      return response
    }
    await runFetcher(sourceId, { ...context, sendRequest })
    return { sourceId, baseUrl: context.baseUrl, now, responses: [...responsesByUrl.values()] }
  }
  const scenario = new Scenario({ getNow: () => now })
  return runFetcherOnStandIn(sourceId, recordPoll, SMALL_STAND_INS, scenario)
}

/** A URL that was not recorded, such as one with a mutated job id, gets a 404. */
function createReplayClient({ responses }: Recording): HttpClient {
  return async (request) => {
    const response = responses.find(({ url }) => url.toLowerCase() === request.url.toLowerCase())
    if (response) return { ...response, body: new Uint8Array(response.body) }
    if (!request.acceptedStatuses?.includes(404)) throw new Error('The URL was not recorded')
    return { status: 404, headers: new Headers(), body: Buffer.from('{"title":"Not found"}') }
  }
}

/** Runs the source's fetcher on `recording`. Returns its result and the checkpoint that it saved. */
export async function fetchRecording(recording: Recording) {
  const checkpoint = createMemoryCheckpoint()
  const result = await runFetcher(recording.sourceId, {
    sendRequest: createReplayClient(recording),
    baseUrl: recording.baseUrl,
    credential: STAND_IN_CREDENTIAL,
    now: recording.now,
    checkpoint,
  })
  return { result, checkpoint: checkpoint.value }
}

/** Runs a whole poll, storage included, on `recording`. */
export function pollRecording(sql: Database, recording: Recording) {
  return pollSource({
    sql,
    sourceId: recording.sourceId,
    provider: { baseUrl: recording.baseUrl, credential: STAND_IN_CREDENTIAL, isConfigured: true },
    sendRequest: createReplayClient(recording),
    getNow: () => recording.now,
  })
}
