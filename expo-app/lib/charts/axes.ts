import { CATEGORY_LOWER_BOUNDS, HOUR_MS, formatClock, formatWeekday } from '@southerly/core'
import type { ChartHour } from './chart-hours'

const MAX_VALUE_INTERVAL_COUNT = 3
const VALUE_STEP_FACTORS = [1, 2, 2.5, 4, 5]
const TIME_STEPS_HOURS = [6, 12]
const HOURS_PER_DAY = 24

/**
 * Returns evenly spaced round values from 0 to at least the highest of `hours` and `threshold`.
 * They always span the lowest category, so that a variation of 1 or 2 µg/m³ is not drawn as a spike.
 */
export function computeValueTicks(hours: ChartHour[], threshold: number = 0): number[] {
  const values = hours.map(({ pm25 }) => pm25 ?? 0)
  const maxValue = Math.max(CATEGORY_LOWER_BOUNDS.fair, threshold, ...values)
  const minStep = maxValue / MAX_VALUE_INTERVAL_COUNT
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  const step =
    magnitude * (VALUE_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10)
  return Array.from({ length: Math.ceil(maxValue / step) + 1 }, (_, index) => index * step)
}

export interface TimeTick {
  /** Hours since `startMs`. It is fractional if `startMs` is not on a local hour. */
  offsetHours: number
  clock: string
  /** Null if the previous tick is on the same day. */
  weekday: string | null
}

interface TimeTickOptions {
  startMs: number
  hourCount: number
  timeZone: string
  /** The width of one label, in hours of the axis. */
  labelWidthHours: number
}

/** Returns ticks at round local times, spaced so that no label overlaps another or the end of the axis. */
export function computeTimeTicks({
  startMs,
  hourCount,
  timeZone,
  labelWidthHours,
}: TimeTickOptions): TimeTick[] {
  const stepHours = TIME_STEPS_HOURS.find((step) => step >= labelWidthHours) ?? HOURS_PER_DAY
  const maxOffsetHours = hourCount - labelWidthHours / 2
  const ticks: TimeTick[] = []
  let previousWeekday: string | null = null
  for (let index = 0; index < hourCount; index += 1) {
    const instant = new Date(startMs + index * HOUR_MS)
    const [hour, minute] = formatClock(instant, timeZone).split(':')
    const offsetHours = index - Number(minute) / 60
    if (Number(hour) % stepHours !== 0 || offsetHours < 0 || offsetHours > maxOffsetHours) continue

    const weekday = formatWeekday(instant, timeZone)
    ticks.push({
      offsetHours,
      clock: `${hour}:00`,
      weekday: weekday === previousWeekday ? null : weekday,
    })
    previousWeekday = weekday
  }
  return ticks
}
