import {
  CATEGORY_COLORS,
  CATEGORY_LOWER_BOUNDS,
  HOUR_MS,
  PM25_UNIT,
  getCategory,
  type Observation,
  type TimeContext,
} from '@southerly/core'
import { COLORS } from '@/constants/theme'
import type { WidgetChart } from './schema'
import { formatWeekdayTime } from './timeline'

const BAR_COUNT = 12

/** The scale extends at least this far, so that low values draw as short bars. */
const MIN_SCALE_PM25 = CATEGORY_LOWER_BOUNDS.poor

/** Distinguishes a value of 0 from a missing hour. */
const MIN_HEIGHT_PERCENT = 4

function buildBar(pm25: number | null, scalePm25: number): WidgetChart['bars'][number] {
  if (pm25 === null) return { heightPercent: 0, color: COLORS.outline }
  return {
    heightPercent: Math.max(MIN_HEIGHT_PERCENT, Math.round((100 * pm25) / scalePm25)),
    color: CATEGORY_COLORS[getCategory(pm25)],
  }
}

/** Charts the 12 hours before `time.now`. Returns null if `history` has no value in them. */
export function buildChart(history: Observation[], time: TimeContext): WidgetChart | null {
  const latest = history.at(-1)
  if (!latest) return null

  // The hours are counted from `latest`, because some networks report on the UTC half hour.
  const latestMs = Date.parse(latest.observedAt)
  const elapsedHourCount = Math.max(0, Math.floor((time.now.getTime() - latestMs) / HOUR_MS))
  const endMs = latestMs + elapsedHourCount * HOUR_MS
  const startMs = endMs - (BAR_COUNT - 1) * HOUR_MS
  if (latestMs < startMs) return null

  const valuesByIndex = new Map(
    history.map(({ observedAt, pm25 }) => [
      Math.round((Date.parse(observedAt) - startMs) / HOUR_MS),
      pm25,
    ]),
  )
  const values = Array.from({ length: BAR_COUNT }, (_, index) => valuesByIndex.get(index) ?? null)
  const peakPm25 = Math.max(...values.filter((pm25) => pm25 !== null))
  return {
    title: `${BAR_COUNT} h of readings`,
    peakLabel: `Highest ${peakPm25} ${PM25_UNIT}`,
    startLabel: formatWeekdayTime(startMs, time),
    endLabel: formatWeekdayTime(endMs, time),
    bars: values.map((pm25) => buildBar(pm25, Math.max(peakPm25, MIN_SCALE_PM25))),
  }
}

export function removeChartColors(chart: WidgetChart): WidgetChart {
  return { ...chart, bars: chart.bars.map((bar) => ({ ...bar, color: COLORS.outline })) }
}
