import {
  computeDistanceKm,
  modelIdSchema,
  type Coordinates,
  type FireEvent,
  type ModelForecast,
  type ModelId,
} from '@southerly/core'
import { decodeText } from '@/lib/fetchers/decode'
import { FORECAST_FETCHERS } from '@/lib/fetchers/forecast'
import { decodeCamsRun } from '@/lib/fetchers/forecast/cams-decoder'
import { decodeGeosCfAscii, decodeGeosCfDas } from '@/lib/fetchers/forecast/geoscf-decoder'
import { decodeNewestSilamRun } from '@/lib/fetchers/forecast/silam-catalog'
import { decodeSilamGrid } from '@/lib/fetchers/forecast/silam-decoder'
import { fetchHotspots } from '@/lib/fetchers/hotspots/firms'
import type { Hotspot } from '@/lib/fetchers/hotspots/types'
import type { FetchContext, ProviderResponse, RejectedRecord } from '@/lib/fetchers/types'
import { listHoursAtPoint, type ForecastRun, type GridAxis } from '@/lib/forecast/grid'
import { mergeGrids } from '@/lib/forecast/pack-grid'
import type { SourceDefinition } from '@/lib/sources/types'

export interface NationalSourceInput {
  source: SourceDefinition
  context: FetchContext
  /** Empty for a live read. */
  savedBodies: Uint8Array[]
  near: Coordinates | null
}

type PrintedForecast = ModelForecast & { latAxis: GridAxis; lonAxis: GridAxis }

type PrintedHotspot = Pick<FireEvent, 'kind' | 'warningLevel' | 'geometry' | 'updatedAt'> &
  Pick<Hotspot, 'satellite' | 'powerMw' | 'confidence'> & { distanceKm?: number }

export type NationalSourceOutput = { rejected: RejectedRecord[] } & (
  { forecast: PrintedForecast } | { events: PrintedHotspot[]; satelliteErrors: string[] }
)

/** A model's requests depend on the time of the capture, so its saved responses bypass the fetcher. */
async function decodeSavedRun(model: ModelId, bodies: Uint8Array[]): Promise<ForecastRun> {
  if (model === 'cams') return decodeCamsRun(bodies[bodies.length - 1])

  const [index, ...subsets] = bodies.map((body): ProviderResponse => ({
    status: 200,
    headers: new Headers(),
    body,
  }))
  const { runAt } =
    model === 'geoscf' ? decodeGeosCfDas(decodeText(index)) : decodeNewestSilamRun(index)
  if (subsets.length === 0) throw new Error('Expected a file of values after the first file')
  const grids = subsets.map((subset) =>
    model === 'geoscf' ? decodeGeosCfAscii(decodeText(subset)) : decodeSilamGrid(subset.body),
  )
  return { model, runAt, grid: mergeGrids(await Promise.all(grids)) }
}

function getCentralCoordinate({ start, step, count }: GridAxis): number {
  return start + step * Math.floor(count / 2)
}

async function readForecast(input: NationalSourceInput): Promise<PrintedForecast> {
  const model = modelIdSchema.parse(input.source.id)
  const run =
    input.savedBodies.length > 0
      ? await decodeSavedRun(model, input.savedBodies)
      : await FORECAST_FETCHERS[model](input.context, null)
  if (run === null) throw new Error('The provider has no run ready yet')

  const { latAxis, lonAxis } = run.grid
  const point = input.near ?? {
    lat: getCentralCoordinate(latAxis),
    lon: getCentralCoordinate(lonAxis),
  }
  const hours = listHoursAtPoint(run.grid, point)
  return { model, runAt: run.runAt.toISOString(), ...point, hours, latAxis, lonAxis }
}

function toPrintedHotspot(hotspot: Hotspot, near: Coordinates | null): PrintedHotspot {
  const { lat, lon, detectedAt, ...details } = hotspot
  return {
    kind: 'hotspot',
    warningLevel: 'none',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    updatedAt: detectedAt.toISOString(),
    ...details,
    ...(near && { distanceKm: computeDistanceKm(near, hotspot) }),
  }
}

/** Reads the hotspots, or a model's hours at `near` (by default, at the centre of its grid). */
export async function readNationalSource(
  input: NationalSourceInput,
): Promise<NationalSourceOutput> {
  if (input.source.kind === 'forecast') return { forecast: await readForecast(input), rejected: [] }

  const { hotspots, rejected, satelliteErrors } = await fetchHotspots(input.context)
  const events = hotspots.map((hotspot) => toPrintedHotspot(hotspot, input.near))
  return { events, rejected, satelliteErrors }
}
