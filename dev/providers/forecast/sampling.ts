import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import type { ModelId } from '@southerly/core'
import { LRUCache } from 'lru-cache'
import type { ForecastField, Scenario } from '../scenario'
import { SAMPLE_MODEL_FIELDS } from './model-fields'

export type ResponseBody = Uint8Array<ArrayBuffer>

export interface GridCoordinates {
  latitudes: number[]
  longitudes: number[]
  /** The start of each hour. */
  validTimes: Date[]
}

export interface SampledGrid extends GridCoordinates {
  /** In µg/m³, ordered by hour, latitude and longitude. NaN is a missing value. */
  values: Float64Array
}

const bodyCache = new LRUCache<string, ResponseBody>({
  maxSize: 64 * 1024 * 1024,
  sizeCalculation: (body) => body.byteLength,
})

/** Lists values from `first` to the one nearest to `last`. */
export function listSteps(first: number, last: number, step: number): number[] {
  const count = Math.round((last - first) / step) + 1
  return Array.from({ length: count }, (_, index) => first + index * step)
}

export async function sampleField(
  field: ForecastField,
  coordinates: GridCoordinates,
): Promise<SampledGrid> {
  const { latitudes, longitudes, validTimes } = coordinates
  const points = latitudes.flatMap((lat) => longitudes.map((lon) => ({ lat, lon })))
  const values = new Float64Array(validTimes.length * points.length)
  let valueIndex = 0
  for (const validAt of validTimes) {
    for (const point of points) values[valueIndex++] = field(point, validAt)
    // The other sources' stand-ins share this process.
    await yieldToEventLoop()
  }
  return { ...coordinates, values }
}

/** Encodes the model's scripted field if it has one, else its sample field, whose result is cached. */
export async function renderModelGrid(
  scenario: Scenario,
  run: { model: ModelId; runAt: Date },
  coordinates: GridCoordinates,
  encodeGrid: (grid: SampledGrid, runAt: Date) => ResponseBody | Promise<ResponseBody>,
): Promise<ResponseBody> {
  const renderField = async (field: ForecastField): Promise<ResponseBody> =>
    encodeGrid(await sampleField(field, coordinates), run.runAt)

  const scriptedField = scenario.forecastFields.get(run.model)
  if (scriptedField) return renderField(scriptedField)

  const cacheKey = JSON.stringify([run, coordinates])
  const body = bodyCache.get(cacheKey) ?? (await renderField(SAMPLE_MODEL_FIELDS[run.model]))
  bodyCache.set(cacheKey, body)
  return body
}
