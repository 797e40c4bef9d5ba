import { getCategory } from './bands'
import { CATEGORIES, type Category } from './schemas/air'
import type { ForecastSeries, ModelForecast, ModelId } from './schemas/forecast'
import { HOUR_MS, floorToHour, formatLocalTime, type TimeContext } from './time'

export const FORECAST_HOUR_COUNT = 48

const MIN_DISAGREEMENT_GAP = 2

export interface ForecastHour {
  validAt: Date
  pm25: number | null
}

export interface ForecastPeak {
  validAt: Date
  pm25: number
  category: Category
}

/** One model over the 48 hours that start at the current hour. */
export interface ForecastSummary {
  model: ModelId
  runAt: string | null
  /** Always 48 items. A missing hour has a null value. */
  hours: ForecastHour[]
  coveredHourCount: number
  /** Null if the model has no value in the window. */
  peak: ForecastPeak | null
}

/** Returns the highest hour. The earliest hour wins a tie. */
export function findPeak(hours: ForecastHour[]): ForecastPeak | null {
  let peak: ForecastPeak | null = null
  for (const { validAt, pm25 } of hours) {
    if (pm25 !== null && (peak === null || pm25 > peak.pm25)) {
      peak = { validAt, pm25, category: getCategory(pm25) }
    }
  }
  return peak
}

function listHours(forecast: ForecastSeries | ModelForecast): ForecastHour[] {
  if ('hours' in forecast) {
    return forecast.hours.map(({ validAt, pm25 }) => ({ validAt: new Date(validAt), pm25 }))
  }
  const startMs = Date.parse(forecast.startAt)
  return forecast.values.map((pm25, index) => ({
    validAt: new Date(startMs + index * HOUR_MS),
    pm25,
  }))
}

export function summarizeForecast(
  forecast: ForecastSeries | ModelForecast,
  now: Date,
): ForecastSummary {
  // A value stamped within a UTC hour fills that hour and keeps its own time.
  const hoursByStartMs = new Map(
    listHours(forecast).map((hour) => [floorToHour(hour.validAt).getTime(), hour]),
  )
  const startMs = floorToHour(now).getTime()
  const hours = Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => {
    const validAtMs = startMs + index * HOUR_MS
    return hoursByStartMs.get(validAtMs) ?? { validAt: new Date(validAtMs), pm25: null }
  })
  return {
    model: forecast.model,
    runAt: forecast.runAt,
    hours,
    coveredHourCount: hours.filter(({ pm25 }) => pm25 !== null).length,
    peak: findPeak(hours),
  }
}

/** True if the peak categories of two models with data are 2 or more levels apart. */
export function hasModelDisagreement(summaries: ForecastSummary[]): boolean {
  const indexes = summaries.flatMap(({ peak }) => (peak ? CATEGORIES.indexOf(peak.category) : []))
  return indexes.length >= 2 && Math.max(...indexes) - Math.min(...indexes) >= MIN_DISAGREEMENT_GAP
}

/** Formats as "Unavailable – last run 20:00" or "Unavailable – no run yet". */
export function describeUnavailableModel(runAt: string | null, time: TimeContext): string {
  return `Unavailable – ${runAt === null ? 'no run yet' : `last run ${formatLocalTime(runAt, time)}`}`
}

/** Formats as "covers 31 of 48 h". Returns null for a complete or an unavailable forecast. */
export function describePartialCoverage({ coveredHourCount }: ForecastSummary): string | null {
  const isPartial = coveredHourCount > 0 && coveredHourCount < FORECAST_HOUR_COUNT
  return isPartial ? `covers ${coveredHourCount} of ${FORECAST_HOUR_COUNT} h` : null
}
