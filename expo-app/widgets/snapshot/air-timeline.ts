import {
  CATEGORY_COLORS,
  CATEGORY_LABELS,
  EXPIRED_AFTER_MS,
  PM25_UNIT,
  STALE_AFTER_MS,
  formatDistance,
  summarizeAir,
  type AirConditions,
  type NearbyMonitor,
  type ReadingSummary,
  type TimeContext,
} from '@southerly/core'
import { COLORS } from '@/constants/theme'
import { buildChart, removeChartColors } from './chart'
import type { AirEntry, ColoredText, WidgetChart, WidgetReading } from './schema'
import { LIMIT_MARGIN_MS, buildTimeline, formatWeekdayTime, type EntryContent } from './timeline'

function formatValue({ category, pm25 }: ReadingSummary): string {
  return `${CATEGORY_LABELS[category]}, ${pm25} ${PM25_UNIT}`
}

function formatObservationTime({ monitor, isStale }: ReadingSummary, time: TimeContext): string {
  return `${isStale ? 'stale, ' : ''}${formatWeekdayTime(monitor.latest.observedAt, time)}`
}

/** The name is last, so that truncation keeps the distance and the "indicative" label. */
function formatMonitorCaption({ name, distanceKm, isIndicative }: NearbyMonitor): string {
  return `${formatDistance(distanceKm)} away, ${isIndicative ? 'indicative, ' : ''}${name}`
}

function describeReading(reading: ReadingSummary, time: TimeContext): string {
  return `${formatValue(reading)} at ${reading.monitorLabel}, ${formatObservationTime(reading, time)}`
}

function buildReading({ pm25, category, isStale }: ReadingSummary): WidgetReading {
  return {
    value: { text: String(pm25), color: isStale ? COLORS.muted : COLORS.text },
    category: {
      label: CATEGORY_LABELS[category],
      fillColor: isStale ? COLORS.separator : CATEGORY_COLORS[category],
      textColor: isStale ? COLORS.muted : COLORS.onLight,
    },
  }
}

function listSourceCaptions(reading: ReadingSummary, time: TimeContext): ColoredText[] {
  return [
    { text: formatObservationTime(reading, time), color: COLORS.text },
    { text: formatMonitorCaption(reading.monitor), color: COLORS.muted },
  ]
}

/** Lists the captions for a monitor that does not represent the place. Only its value is coloured. */
function listSecondaryCaptions(reading: ReadingSummary, time: TimeContext): ColoredText[] {
  const color = reading.isStale ? COLORS.muted : CATEGORY_COLORS[reading.category]
  return [{ text: formatValue(reading), color }, ...listSourceCaptions(reading, time)]
}

function buildAirContent(
  air: AirConditions,
  chart: WidgetChart | null,
  time: TimeContext,
): EntryContent<AirEntry> {
  const summary = summarizeAir(air, time)
  const { secondary, notice } = summary
  const notices = notice === null ? [] : [notice]
  const notes = secondary ? [describeReading(secondary, time), ...notices] : notices

  if (summary.status === 'reading') {
    const { primary } = summary
    return {
      spokenLabel: [describeReading(primary, time), ...notes].join('. '),
      reading: buildReading(primary),
      headline: null,
      captions: listSourceCaptions(primary, time),
      notes,
      chart: chart && primary.isStale ? removeChartColors(chart) : chart,
    }
  }
  const monitorCaptions =
    summary.monitorLabel === null ? [] : [{ text: summary.monitorLabel, color: COLORS.muted }]
  return {
    spokenLabel: [summary.headline, ...notes].join('. '),
    reading: null,
    headline: summary.headline,
    captions: secondary ? listSecondaryCaptions(secondary, time) : monitorCaptions,
    notes: notices,
    chart: null,
  }
}

/** The air changes when a monitor's reading becomes stale, and again when it expires. */
export function buildAirTimeline(air: AirConditions, time: TimeContext): AirEntry[] {
  const changeTimesMs = [...air.monitors, air.nearestFreshMonitor]
    .filter((monitor) => monitor !== null)
    .flatMap(({ latest }) =>
      [STALE_AFTER_MS, EXPIRED_AFTER_MS].map(
        (maxAgeMs) => Date.parse(latest.observedAt) + maxAgeMs + LIMIT_MARGIN_MS,
      ),
    )
  const chart = buildChart(air.history, time)
  return buildTimeline(time, changeTimesMs, (entryTime) => buildAirContent(air, chart, entryTime))
}
