import type { Coordinates } from '@southerly/core'
import { max } from 'date-fns/max'
import { readProviderSettings, type Environment } from '@/lib/config'
import { AIR_FETCHERS } from '@/lib/fetchers/air'
import { FIRE_FETCHERS } from '@/lib/fetchers/fire'
import { createMemoryCheckpoint, createSavedResponseContext } from '@/lib/fetchers/saved-responses'
import type {
  AirFetchResult,
  FetchContext,
  FireFetchResult,
  FireRecord,
} from '@/lib/fetchers/types'
import { measureProximity, prepareGeometry } from '@/lib/geo/distance'
import { createHttpClient } from '@/lib/http/client'
import { redactError } from '@/lib/ingest/describe-failure'
import type { SourceDefinition } from '@/lib/sources/types'
import { parseCaptureTime, readCapture } from './capture-files'
import {
  readNationalSource,
  type NationalSourceInput,
  type NationalSourceOutput,
} from './read-national-source'

interface FireSourceOutput extends Pick<FireFetchResult, 'builtAt' | 'rejected'> {
  /** With no database to assign one, an event's `id` is its feed key. */
  events: (FireRecord & { id: string; distanceKm?: number })[]
}

export type SourceOutput = AirFetchResult | FireSourceOutput | NationalSourceOutput

/** The order of the files, for the sources that need several. */
const FILE_ORDERS: Record<string, string> = {
  'nsw-air': 'the site list, then the observations',
  'qld-air': 'the station list, then the measurements of each open station',
  'nt-fires': 'layers 0, 1 and 2',
  geoscf: 'the .das file, then the .ascii files',
  silam: 'catalog.xml, then the netCDF files',
}

async function runFetcher(input: NationalSourceInput): Promise<SourceOutput> {
  const { source, context, near } = input
  if (source.kind === 'air') return AIR_FETCHERS[source.id](context)
  if (source.kind === 'forecast' || source.kind === 'hotspots') return readNationalSource(input)

  const { builtAt, events, rejected } = await FIRE_FETCHERS[source.id](context)
  // A file of another source can have the same root shape, but none of its records has a key.
  const hasNoKey = rejected.length > 0 && rejected.every(({ feedKey }) => feedKey === null)
  if (events.length === 0 && hasNoKey) {
    throw new Error(
      `Expected records of ${source.id}, but ${rejected.length} had no identifier (${rejected[0].reason})`,
    )
  }
  return {
    builtAt,
    events: events.map((event) => ({
      id: event.feedKey,
      ...event,
      ...(near && {
        distanceKm: measureProximity(prepareGeometry(event.geometry), near).distanceKm,
      }),
    })),
    rejected,
  }
}

/** Runs the source's fetcher against the address that `environment` configures. */
export async function readLiveSource(
  source: SourceDefinition,
  environment: Environment,
  near: Coordinates | null,
): Promise<SourceOutput> {
  const { baseUrl, credential, isConfigured } = readProviderSettings(environment, source)
  if (!isConfigured) {
    throw new Error(`${source.id} is not configured: set ${source.credentialVariable}`)
  }
  const context: FetchContext = {
    sendRequest: createHttpClient(),
    baseUrl,
    credential,
    now: new Date(),
    checkpoint: createMemoryCheckpoint(),
  }
  try {
    return await runFetcher({ source, context, savedBodies: [], near })
  } catch (error) {
    throw new Error(redactError(error, credential).message)
  }
}

/** Each Tasmanian file is one poll, and an hourly reading takes at least four. */
async function readTasAirFiles(bodies: Uint8Array[], now: Date): Promise<AirFetchResult> {
  const context = createSavedResponseContext(bodies, now)
  let result = await AIR_FETCHERS['tas-air'](context)
  while (context.countUnreadBodies() > 0) result = await AIR_FETCHERS['tas-air'](context)
  return result
}

async function readSavedBodies(
  source: SourceDefinition,
  bodies: Uint8Array[],
  now: Date,
  near: Coordinates | null,
): Promise<SourceOutput> {
  if (source.id === 'tas-air') return readTasAirFiles(bodies, now)

  // The NT home page is requested only for its cookie, so its file is optional.
  const lacksHomePage = source.id === 'nt-air' && bodies.length === 1
  const savedBodies = lacksHomePage ? [new Uint8Array(), ...bodies] : bodies
  const context = createSavedResponseContext(savedBodies, now)
  const output = await runFetcher({ source, context, savedBodies, near })

  // A model's files are decoded without requests.
  const unreadCount = source.kind === 'forecast' ? 0 : context.countUnreadBodies()
  if (unreadCount > 0) {
    throw new Error(
      `Too many files: expected ${bodies.length - unreadCount}, received ${bodies.length}`,
    )
  }
  return output
}

/** Runs the source's fetcher on saved responses. The latest UTC time in their names sets the clock. */
export async function readSavedSource(
  source: SourceDefinition,
  filePaths: string[],
  near: Coordinates | null,
): Promise<SourceOutput> {
  const bodies = await Promise.all(filePaths.map(readCapture))
  const captureTimes = filePaths.flatMap((filePath) => parseCaptureTime(filePath) ?? [])
  const now = captureTimes.length > 0 ? max(captureTimes) : new Date()
  try {
    return await readSavedBodies(source, bodies, now, near)
  } catch (cause) {
    const fileOrder = FILE_ORDERS[source.id]
    if (!fileOrder) throw cause
    throw new Error(`${(cause as Error).message}. ${source.id} reads ${fileOrder}.`, { cause })
  }
}
