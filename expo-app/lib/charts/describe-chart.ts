import {
  CATEGORY_LABELS,
  PM25_UNIT,
  findPeak,
  formatCount,
  formatLocalTime,
  getCategory,
  type TimeContext,
} from '@southerly/core'
import type { ChartHour } from './chart-hours'

/** Formats as "Fri 06:00 · 120 µg/m³ · Very poor" or "Fri 06:00 · No data". */
export function describeHour({ validAt, pm25 }: ChartHour, time: TimeContext): string {
  const value =
    pm25 === null ? 'No data' : `${pm25} ${PM25_UNIT} · ${CATEGORY_LABELS[getCategory(pm25)]}`
  return `${formatLocalTime(validAt, time)} · ${value}`
}

/** Returns a chart's spoken label: its highest hour, its hours above `threshold` and its gaps. */
export function describeChart(
  { title, hours, threshold }: { title: string; hours: ChartHour[]; threshold?: number },
  time: TimeContext,
): string {
  const values = hours.flatMap(({ pm25 }) => pm25 ?? [])
  const aboveCount = values.filter((pm25) => threshold !== undefined && pm25 > threshold).length
  const missingCount = hours.length - values.length
  const peak = findPeak(hours)

  const sentences = [title]
  if (peak) {
    const value = `${peak.pm25} ${PM25_UNIT}, ${CATEGORY_LABELS[peak.category]}`
    sentences.push(`Highest ${value}, at ${formatLocalTime(peak.validAt, time)}`)
  }
  if (aboveCount > 0) {
    sentences.push(`${formatCount(aboveCount, 'hour')} above your threshold of ${threshold}`)
  }
  if (missingCount > 0) sentences.push(`No data for ${formatCount(missingCount, 'hour')}`)
  return sentences.join('. ')
}
