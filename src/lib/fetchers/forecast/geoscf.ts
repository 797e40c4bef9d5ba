import { differenceInHours } from 'date-fns/differenceInHours'
import type { ForecastGrid } from '../../forecast/grid'
import { mergeGrids } from '../../forecast/pack-grid'
import { isNewerRun } from '../../forecast/run-schedule'
import { decodeText } from '../decode'
import { DOWNLOAD_TIMEOUT_MS, FORECAST_AREA, splitStepRange, type StepRange } from './download'
import { GEOSCF_VARIABLE, decodeGeosCfAscii, decodeGeosCfDas } from './geoscf-decoder'
import type { ForecastFetcher } from './types'

const COLLECTION = 'aqc_tavg_1hr_glo_L1440x721_slv'
const CELLS_PER_DEGREE = 4
const STEPS_PER_REQUEST = 12

/** The server reports a missing run with status 200 and this text. */
const MISSING_RUN_TEXT = 'is not an available dataset'

/** Formats the inclusive index range that covers two offsets from an axis's origin, in degrees. */
function formatIndexRange(fromDegrees: number, toDegrees: number): string {
  return `[${Math.floor(fromDegrees * CELLS_PER_DEGREE)}:1:${Math.ceil(toDegrees * CELLS_PER_DEGREE)}]`
}

/** Uses the dated name, because `.latest` can move to the next run between two requests. */
function buildSubsetUrl(baseUrl: string, runAt: Date, { first, last }: StepRange): string {
  const { north, south, west, east } = FORECAST_AREA
  const runName = runAt.toISOString().slice(0, 13).replaceAll('-', '').replace('T', '_')
  const latRange = formatIndexRange(south + 90, north + 90)
  const lonRange = formatIndexRange(west + 180, east + 180)
  const constraint = `${GEOSCF_VARIABLE}[${first}:1:${last}][0:1:0]${latRange}${lonRange}`
  return `${baseUrl}/${COLLECTION}/${COLLECTION}.${runName}z.ascii?${constraint}`
}

/** Fetches NASA GEOS-CF over OPeNDAP, from the current hour to the end of the run. */
export const fetchGeosCf: ForecastFetcher = async ({ sendRequest, baseUrl, now }, heldRunAt) => {
  const fetchText = async (url: string): Promise<string> =>
    decodeText(await sendRequest({ url, timeoutMs: DOWNLOAD_TIMEOUT_MS }))

  const das = await fetchText(`${baseUrl}/${COLLECTION}.latest.das`)
  const { runAt, stepCount } = decodeGeosCfDas(das)
  if (!isNewerRun(runAt, heldRunAt)) return null

  const steps = { first: Math.max(0, differenceInHours(now, runAt)), last: stepCount - 1 }
  const grids: ForecastGrid[] = []
  for (const range of splitStepRange(steps, STEPS_PER_REQUEST)) {
    const text = await fetchText(buildSubsetUrl(baseUrl, runAt, range))
    if (text.includes(MISSING_RUN_TEXT)) return null
    grids.push(await decodeGeosCfAscii(text))
  }
  return { model: 'geoscf', runAt, grid: mergeGrids(grids) }
}
