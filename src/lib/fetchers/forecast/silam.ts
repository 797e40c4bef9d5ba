import { addHours } from 'date-fns/addHours'
import { differenceInHours } from 'date-fns/differenceInHours'
import { z } from 'zod'
import type { ForecastGrid } from '../../forecast/grid'
import { mergeGrids } from '../../forecast/pack-grid'
import { isNewerRun } from '../../forecast/run-schedule'
import type { FetchContext } from '../types'
import { DOWNLOAD_TIMEOUT_MS, FORECAST_AREA, splitStepRange, type StepRange } from './download'
import { decodeNewestSilamDataset, decodeNewestSilamRun, type SilamRunInfo } from './silam-catalog'
import { SILAM_VARIABLE, decodeSilamGrid } from './silam-decoder'
import type { ForecastFetcher } from './types'

const DEFAULT_DATASET = 'silam_glob_v6_1_sfc'
const CATALOG_TIMEOUT_MS = 60_000
const STEPS_PER_REQUEST = 24

/** Keeps the 48 hours covered until the next run, and for a day more if that run is missed. */
const FETCHED_HOUR_COUNT = 96

const checkpointSchema = z.object({ dataset: z.string() }).catch({ dataset: DEFAULT_DATASET })

interface LocatedRun extends SilamRunInfo {
  dataset: string
}

/** The dataset's name holds the model version. Once it is withdrawn, its successor is looked up and saved. */
async function findNewestRun({
  sendRequest,
  baseUrl,
  checkpoint,
}: FetchContext): Promise<LocatedRun> {
  const buildRunsUrl = (name: string): string => `${baseUrl}/catalog/${name}/runs/catalog.xml`
  const timeoutMs = CATALOG_TIMEOUT_MS

  let { dataset } = checkpointSchema.parse(checkpoint.value)
  let runs = await sendRequest({ url: buildRunsUrl(dataset), timeoutMs, acceptedStatuses: [404] })
  if (runs.status === 404) {
    const root = await sendRequest({ url: `${baseUrl}/catalog/catalog.xml`, timeoutMs })
    dataset = decodeNewestSilamDataset(root)
    runs = await sendRequest({ url: buildRunsUrl(dataset), timeoutMs })
    await checkpoint.save({ dataset })
  }
  return { dataset, ...decodeNewestSilamRun(runs) }
}

function formatTime(instant: Date): string {
  return instant.toISOString().replace('.000Z', 'Z')
}

function buildSubsetUrl(baseUrl: string, { dataset, runAt }: LocatedRun, range: StepRange): string {
  const query = new URLSearchParams({
    var: SILAM_VARIABLE,
    north: String(FORECAST_AREA.north),
    south: String(FORECAST_AREA.south),
    west: String(FORECAST_AREA.west),
    east: String(FORECAST_AREA.east),
    horizStride: '1',
    time_start: formatTime(addHours(runAt, range.first)),
    time_end: formatTime(addHours(runAt, range.last)),
    accept: 'netcdf',
  })
  return `${baseUrl}/ncss/grid/${dataset}/runs/${dataset}_RUN_${formatTime(runAt)}?${query}`
}

/** Fetches FMI SILAM from its THREDDS server, one day per request. */
export const fetchSilam: ForecastFetcher = async (context, heldRunAt) => {
  const run = await findNewestRun(context)
  if (!isNewerRun(run.runAt, heldRunAt)) return null

  // Step n is the hour that ends n hours after the run's time.
  const first = Math.max(0, differenceInHours(context.now, run.runAt)) + 1
  const last = Math.min(first + FETCHED_HOUR_COUNT - 1, run.hourCount)
  const grids: ForecastGrid[] = []
  for (const range of splitStepRange({ first, last }, STEPS_PER_REQUEST)) {
    const url = buildSubsetUrl(context.baseUrl, run, range)
    const { body } = await context.sendRequest({ url, timeoutMs: DOWNLOAD_TIMEOUT_MS })
    grids.push(await decodeSilamGrid(body))
  }
  return { model: 'silam', runAt: run.runAt, grid: mergeGrids(grids) }
}
