import {
  FORECAST_HOUR_COUNT,
  HOUR_MS,
  floorToHour,
  type Coordinates,
  type ForecastSeries,
  type ModelForecast,
} from '@southerly/core'
import type { Database } from '../db/client'
import { readSeries } from './grid'
import { getHeldForecasts } from './held-forecasts'

/** A day more than the app shows, so that a cached series still fills the window as it ages. */
const SERIES_HOUR_COUNT = FORECAST_HOUR_COUNT + 24

/** Returns each model's series at `point` from the current hour. An unavailable model has no values. */
export async function getForecastSeries(
  sql: Database,
  point: Coordinates,
  now: Date,
): Promise<ForecastSeries[]> {
  const currentHour = floorToHour(now)
  const startAt = currentHour.toISOString()
  const forecasts = await getHeldForecasts(sql)
  return forecasts.map(({ model, runAt, grid }) => ({
    model,
    runAt: runAt?.toISOString() ?? null,
    startAt,
    values: grid ? readSeries(grid, point, currentHour, SERIES_HOUR_COUNT) : [],
  }))
}

/** Returns each model's 48 hours at `point` from the current hour. Missing hours are omitted. */
export async function getModelForecasts(
  sql: Database,
  point: Coordinates,
  now: Date,
): Promise<ModelForecast[]> {
  const series = await getForecastSeries(sql, point, now)
  const startMs = floorToHour(now).getTime()
  const validTimes = Array.from({ length: FORECAST_HOUR_COUNT }, (_, hourIndex) =>
    new Date(startMs + hourIndex * HOUR_MS).toISOString(),
  )
  return series.map(({ model, runAt, values }) => ({
    model,
    runAt,
    lat: point.lat,
    lon: point.lon,
    hours: validTimes.flatMap((validAt, hourIndex) => {
      const pm25 = values.at(hourIndex) ?? null
      return pm25 === null ? [] : { validAt, pm25 }
    }),
  }))
}
