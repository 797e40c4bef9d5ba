import {
  CATEGORY_COLORS,
  CATEGORY_LABELS,
  FORECAST_HOUR_COUNT,
  HOUR_MS,
  MODEL_LABELS,
  findPeak,
  floorToHour,
  type ForecastPeak,
  type ForecastSeries,
  type TimeContext,
} from '@southerly/core'
import { COLORS } from '@/constants/theme'
import type { PeakEntry } from './schema'
import { buildTimeline, formatWeekdayTime, type EntryContent } from './timeline'

function buildPeakContent(modelLabel: string, peak: ForecastPeak | null): EntryContent<PeakEntry> {
  const text = peak ? `${CATEGORY_LABELS[peak.category]}, ${peak.pm25}` : 'Unavailable'
  return {
    spokenLabel: `${modelLabel}: ${text}`,
    modelLabel,
    peak: { text, color: peak ? CATEGORY_COLORS[peak.category] : COLORS.muted },
  }
}

/**
 * Follows a model's 48-hour peak hour by hour, until its last value has passed. It slices one array
 * of hours, because `summarizeForecast` would rebuild that array for each hour.
 */
export function buildPeakTimeline(forecast: ForecastSeries, time: TimeContext): PeakEntry[] {
  const modelName = MODEL_LABELS[forecast.model]
  const startMs = floorToHour(new Date(forecast.startAt)).getTime()
  const hourCount = forecast.values.findLastIndex((pm25) => pm25 !== null) + 1
  const hours = forecast.values
    .slice(0, hourCount)
    .map((pm25, index) => ({ validAt: new Date(startMs + index * HOUR_MS), pm25 }))
  const endMs = startMs + hourCount * HOUR_MS
  const shortRunLabel = `${modelName} to ${formatWeekdayTime(endMs, time)}`
  const changeTimesMs = [...hours.map(({ validAt }) => validAt.getTime()), endMs]

  return buildTimeline(time, changeTimesMs, ({ now }) => {
    const startIndex = Math.floor((now.getTime() - startMs) / HOUR_MS)
    const endIndex = startIndex + FORECAST_HOUR_COUNT
    const windowHours = hours.slice(Math.max(0, startIndex), Math.max(0, endIndex))
    const peak = findPeak(windowHours)
    if (peak === null) return buildPeakContent(modelName, null)
    if (endIndex > hourCount) return buildPeakContent(shortRunLabel, peak)
    const hasGaps = startIndex < 0 || windowHours.some(({ pm25 }) => pm25 === null)
    return buildPeakContent(hasGaps ? `${modelName}, with gaps` : modelName, peak)
  })
}
