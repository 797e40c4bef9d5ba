import {
  summarizeForecast,
  type ForecastHour,
  type ForecastSeries,
  type ForecastSummary,
  type ModelForecast,
} from '@southerly/core'
import type { ResourceState } from '../hooks/useResource'

/** Returns the highest value among the models for each hour. An hour that no model has stays null. */
export function listHighestHours(forecasts: ForecastSummary[]): ForecastHour[] {
  return forecasts[0].hours.map(({ validAt }, index) => {
    const values = forecasts.flatMap(({ hours }) => hours[index].pm25 ?? [])
    return { validAt, pm25: values.length > 0 ? Math.max(...values) : null }
  })
}

/** A null instant is earlier than any other. */
export function isLater(first: string | null, second: string | null): boolean {
  return first !== null && (second === null || Date.parse(first) > Date.parse(second))
}

/**
 * Summarizes each model from `GET /forecasts`, unless the series in `GET /conditions`, which Home
 * shows, was fetched later, has a newer run, or has more hours of the same run.
 */
export function selectLatestForecasts(
  conditions: { series: ForecastSeries[]; fetchedAt: string | null },
  response: Pick<ResourceState<ModelForecast[]>, 'data' | 'fetchedAt'>,
  now: Date,
): ForecastSummary[] {
  return conditions.series.map((series) => {
    const fromConditions = summarizeForecast(series, now)
    const forecast = response.data?.find(({ model }) => model === series.model)
    if (!forecast || isLater(conditions.fetchedAt, response.fetchedAt)) return fromConditions

    const fromResponse = summarizeForecast(forecast, now)
    const hasModelFailed = forecast.hours.length === 0
    if (hasModelFailed) return fromResponse

    const hasMoreHours =
      series.runAt === forecast.runAt &&
      fromConditions.coveredHourCount > fromResponse.coveredHourCount
    return hasMoreHours || isLater(series.runAt, forecast.runAt) ? fromConditions : fromResponse
  })
}
