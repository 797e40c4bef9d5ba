import { HOUR_MS, type Observation, type Reading } from '@southerly/core'
import type { ChartHour } from './chart-hours'

const READING_HOUR_COUNT = 24

/**
 * Lays a monitor's readings out over the 24 hours before `now`. The slots align with `latest`,
 * because hours end on the UTC half hour in some states. `latest` also fills its own slot, because
 * it is refreshed more often than `readings`.
 */
export function buildReadingHours(
  readings: Pick<Reading, 'observedAt' | 'pm25'>[],
  latest: Observation,
  now: Date,
): ChartHour[] {
  const valuesByTime = new Map(
    [...readings, latest].map(({ observedAt, pm25 }) => [Date.parse(observedAt), pm25]),
  )
  const latestMs = Date.parse(latest.observedAt)
  const elapsedHourCount = Math.max(0, Math.floor((now.getTime() - latestMs) / HOUR_MS))
  const startMs = latestMs + (elapsedHourCount - READING_HOUR_COUNT + 1) * HOUR_MS
  return Array.from({ length: READING_HOUR_COUNT }, (_, index) => {
    const timeMs = startMs + index * HOUR_MS
    return { validAt: new Date(timeMs), pm25: valuesByTime.get(timeMs) ?? null }
  })
}
