import { getCategory } from './bands'
import { formatDistance } from './format'
import { getFreshness } from './freshness'
import type { Category, NearbyMonitor, Observation } from './schemas/air'
import type { AirConditions } from './schemas/conditions'
import { describeOutage } from './source-availability'
import { HOUR_MS, formatAge, type TimeContext } from './time'

/** A monitor beyond this distance does not represent a place. */
export const MONITOR_RANGE_KM = 50

const TREND_HOURS = 3
const NO_RECENT_READING = 'No recent reading'

/** A monitor's latest value, ready for display. */
export interface ReadingSummary {
  monitor: NearbyMonitor
  pm25: number
  category: Category
  isStale: boolean
  /** "42 min ago". */
  age: string
  /** "Caversham, 19 km away". */
  monitorLabel: string
}

export interface ReadingTrend {
  direction: 'up' | 'down' | 'steady'
  /** "Up 22 in 3 h". */
  label: string
}

/** `secondary` is a monitor shown on its own line: a fresh alternative, or the nearest far monitor. */
export type AirSummary =
  | {
      status: 'reading'
      primary: ReadingSummary
      trend: ReadingTrend | null
      secondary: ReadingSummary | null
      /** The outage of the state's air source, if any. */
      notice: string | null
    }
  | {
      status: 'noRecentReading' | 'noMonitor' | 'unavailable'
      headline: string
      /** The nearest monitor within range, whose reading has expired. */
      monitorLabel: string | null
      secondary: ReadingSummary | null
      notice: string | null
    }

/** Formats as "Dubbo (indicative), 4 km away". */
export function formatMonitorLabel(
  monitor: Pick<NearbyMonitor, 'name' | 'isIndicative' | 'distanceKm'>,
): string {
  const indicativeSuffix = monitor.isIndicative ? ' (indicative)' : ''
  return `${monitor.name}${indicativeSuffix}, ${formatDistance(monitor.distanceKm)} away`
}

/** Returns null if the monitor's latest value has expired. */
export function summarizeReading(monitor: NearbyMonitor, now: Date): ReadingSummary | null {
  const { observedAt, pm25 } = monitor.latest
  const freshness = getFreshness(observedAt, now)
  if (freshness === 'expired') return null
  return {
    monitor,
    pm25,
    category: getCategory(pm25),
    isStale: freshness === 'stale',
    age: formatAge(observedAt, now),
    monitorLabel: formatMonitorLabel(monitor),
  }
}

/** Compares the last value of `history` with the one exactly 3 h earlier. Returns null if either is missing. */
export function computeTrend(history: Observation[]): ReadingTrend | null {
  const latest = history.at(-1)
  if (!latest) return null
  const earlierMs = Date.parse(latest.observedAt) - TREND_HOURS * HOUR_MS
  const earlier = history.find(({ observedAt }) => Date.parse(observedAt) === earlierMs)
  if (!earlier) return null

  const magnitude = Math.round(Math.abs(latest.pm25 - earlier.pm25))
  if (magnitude === 0) return { direction: 'steady', label: `Same as ${TREND_HOURS} h earlier` }
  return latest.pm25 > earlier.pm25
    ? { direction: 'up', label: `Up ${magnitude} in ${TREND_HOURS} h` }
    : { direction: 'down', label: `Down ${magnitude} in ${TREND_HOURS} h` }
}

function findFreshReadingInRange(air: AirConditions, now: Date): ReadingSummary | null {
  const candidates = air.nearestFreshMonitor
    ? [...air.monitors, air.nearestFreshMonitor]
    : air.monitors
  const monitor = candidates.find(
    ({ distanceKm, latest }) =>
      distanceKm <= MONITOR_RANGE_KM && getFreshness(latest.observedAt, now) === 'fresh',
  )
  return monitor ? summarizeReading(monitor, now) : null
}

/** Decides what a card, detail screen or widget says about the air at `time.now`. */
export function summarizeAir(air: AirConditions, time: TimeContext): AirSummary {
  const nearest = air.monitors.at(0)
  const outage = air.source.isAvailable ? null : describeOutage([air.source], 'air', time)
  const reading = nearest ? summarizeReading(nearest, time.now) : null

  if (!nearest || nearest.distanceKm > MONITOR_RANGE_KM) {
    return {
      status: outage === null ? 'noMonitor' : 'unavailable',
      headline: outage ?? `No monitor within ${MONITOR_RANGE_KM} km`,
      monitorLabel: null,
      secondary: reading,
      notice: null,
    }
  }
  if (reading === null) {
    return {
      status: 'noRecentReading',
      headline: NO_RECENT_READING,
      monitorLabel: formatMonitorLabel(nearest),
      secondary: findFreshReadingInRange(air, time.now),
      notice: outage,
    }
  }
  return {
    status: 'reading',
    primary: reading,
    trend: reading.isStale ? null : computeTrend(air.history),
    secondary: reading.isStale ? findFreshReadingInRange(air, time.now) : null,
    notice: outage,
  }
}
