import {
  FORECAST_HOUR_COUNT,
  HOUR_MS,
  MODEL_IDS,
  MODEL_LABELS,
  clampNumber,
  describeUnavailableModel,
  floorToHour,
  type Bounds,
  type MapForecast,
  type ModelId,
  type TimeContext,
} from '@southerly/core'
import type { MapView } from './saved-view'

/** More hours ahead than behind, because playback and the clock both move forwards. */
const PREFETCH_HOUR_OFFSETS = [1, -1, 2, 3, 4, 5, 6]

export interface ImageSource {
  imagePath: string
  bounds: Bounds
}

/** One model at one hour of the slider. */
export interface ForecastFrame {
  model: ModelId
  /** From 0, the current hour, to 48. */
  hourOffset: number
  validAt: Date
  source: ImageSource | null
  neighborSources: ImageSource[]
  /** Why there is no `source`. Null if there is one, or if `forecasts` have not loaded. */
  problem: string | null
}

function findImageSource(forecast: MapForecast | undefined, validAtMs: number): ImageSource | null {
  const hour = forecast?.hours.find(({ validAt }) => Date.parse(validAt) === validAtMs)
  return hour && forecast?.bounds ? { imagePath: hour.imagePath, bounds: forecast.bounds } : null
}

function hasCurrentHours({ hours }: MapForecast, now: Date): boolean {
  return hours.some(({ validAt }) => Date.parse(validAt) + HOUR_MS > now.getTime())
}

function describeMissingImage(forecast: MapForecast, time: TimeContext): string {
  const label = MODEL_LABELS[forecast.model]
  return hasCurrentHours(forecast, time.now)
    ? `${label} has no forecast for this hour`
    : `${label}: ${describeUnavailableModel(forecast.runAt, time)}`
}

/** Until the user picks a model, the frame is of the first one that is available. */
export function selectForecastFrame(
  forecasts: MapForecast[] | undefined,
  view: Pick<MapView, 'model' | 'validAtMs'>,
  time: TimeContext,
): ForecastFrame {
  const model =
    view.model ??
    forecasts?.find((forecast) => hasCurrentHours(forecast, time.now))?.model ??
    MODEL_IDS[0]
  const forecast = forecasts?.find((candidate) => candidate.model === model)
  const startMs = floorToHour(time.now).getTime()
  const hourOffset = clampNumber((view.validAtMs - startMs) / HOUR_MS, 0, FORECAST_HOUR_COUNT)
  const validAtMs = startMs + hourOffset * HOUR_MS
  const source = findImageSource(forecast, validAtMs)
  return {
    model,
    hourOffset,
    validAt: new Date(validAtMs),
    source,
    neighborSources: PREFETCH_HOUR_OFFSETS.filter((offset) => hourOffset + offset >= 0).flatMap(
      (offset) => findImageSource(forecast, validAtMs + offset * HOUR_MS) ?? [],
    ),
    problem: forecast && !source ? describeMissingImage(forecast, time) : null,
  }
}
