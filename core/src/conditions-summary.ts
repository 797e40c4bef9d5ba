import { summarizeAir, type AirSummary, type ReadingSummary } from './air-summary'
import { summarizeFires, type FireSummary } from './fire-summary'
import {
  describePartialCoverage,
  summarizeForecast,
  type ForecastSummary,
} from './forecast-summary'
import { CATEGORY_LABELS, MODEL_LABELS, PM25_UNIT, WARNING_LEVEL_LABELS } from './labels'
import type { CoveredConditions } from './schemas/conditions'
import type { TimeContext } from './time'

/** What a card or widget shows for a place at one instant. */
export interface ConditionsSummary {
  air: AirSummary
  forecasts: ForecastSummary[]
  fires: FireSummary
}

export function summarizeConditions(
  conditions: CoveredConditions,
  time: TimeContext,
  cacheToleranceMs?: number,
): ConditionsSummary {
  return {
    air: summarizeAir(conditions.air, time),
    forecasts: conditions.forecasts.map((forecast) => summarizeForecast(forecast, time.now)),
    fires: summarizeFires(conditions.fires, time, cacheToleranceMs),
  }
}

function describeReading({ category, pm25, monitorLabel, age, isStale }: ReadingSummary): string {
  return `${CATEGORY_LABELS[category]}, PM2.5 ${pm25} ${PM25_UNIT} at ${monitorLabel}, ${age}${isStale ? ', stale' : ''}`
}

function describePeak(forecast: ForecastSummary): string {
  const category = forecast.peak ? CATEGORY_LABELS[forecast.peak.category] : 'unavailable'
  const partialCoverage = describePartialCoverage(forecast)
  return `${MODEL_LABELS[forecast.model]} ${category}${partialCoverage ? ` (${partialCoverage})` : ''}`
}

export function describeAir(air: AirSummary): string[] {
  const lead =
    air.status === 'reading'
      ? [describeReading(air.primary), air.trend?.label ?? null]
      : [air.headline]
  return [...lead, air.secondary && describeReading(air.secondary), air.notice].filter(
    (sentence) => sentence !== null,
  )
}

export function describePeaks(forecasts: ForecastSummary[]): string {
  return `48-hour forecast peak: ${forecasts.map(describePeak).join(', ')}`
}

export function describeFires({
  highestLevel,
  headline,
  otherReports,
  notice,
}: FireSummary): string[] {
  const lead =
    highestLevel === 'none'
      ? headline
      : `${headline}, highest level ${WARNING_LEVEL_LABELS[highestLevel]}`
  return [lead, otherReports, notice].filter((sentence) => sentence !== null)
}

/** Returns the summary as sentences without final full stops. A fire warning comes first. */
export function describeConditions({ air, forecasts, fires }: ConditionsSummary): string[] {
  const airSentences = [...describeAir(air), describePeaks(forecasts)]
  const fireSentences = describeFires(fires)
  return fires.highestLevel === 'none'
    ? [...airSentences, ...fireSentences]
    : [...fireSentences, ...airSentences]
}
