import { HOUR_MS, roundToTenth } from '@southerly/core'
import { subHours } from 'date-fns/subHours'
import { computeSamplePm25 } from '../sample-smoke'
import type { Scenario, ScriptedReading } from '../scenario'
import { floorToNetworkHour } from './network-time'
import type { SampleMonitor } from './sample-monitors'

export type MonitorSite = Pick<SampleMonitor, 'name' | 'state' | 'lat' | 'lon'>

/** This monitor is always several hours behind, unless a scenario scripts it. */
const STALE_MONITOR = { name: 'Bathurst', lagHours: 5 }
/** This monitor has no value for one hour of each day. */
const DAILY_GAP = { name: 'Penrith', utcHour: 16 }
const NOISE_FRACTION = 0.08

function computeSampleValue(monitor: MonitorSite, observedAt: Date): number | null {
  if (monitor.name === DAILY_GAP.name && observedAt.getUTCHours() === DAILY_GAP.utcHour) return null
  const middleOfHour = new Date(observedAt.getTime() - HOUR_MS / 2)
  // A squared phase makes the sine irregular from hour to hour, while it stays deterministic.
  const noise = Math.sin((observedAt.getTime() / HOUR_MS + monitor.lon) ** 2)
  return roundToTenth(computeSamplePm25(monitor, middleOfHour) * (1 + NOISE_FRACTION * noise))
}

/** Returns the scripted values by hour end. Wire formats have only whole hours, so times round down. */
function getScriptedValues(scenario: Scenario, monitor: MonitorSite): Map<number, number | null> {
  const readings = scenario.readings.get(monitor.name.toLowerCase()) ?? []
  return new Map(
    readings.map(({ observedAt, pm25 }) => [
      floorToNetworkHour(observedAt, monitor.state).getTime(),
      pm25,
    ]),
  )
}

/** Returns the last `hourCount` hours that the monitor has reported by `now`, newest first. */
export function listSampleReadings(
  scenario: Scenario,
  monitor: MonitorSite,
  hourCount: number,
  now: Date = scenario.getNow(),
): ScriptedReading[] {
  const scriptedValues = getScriptedValues(scenario, monitor)
  let newestHourMs = floorToNetworkHour(now, monitor.state).getTime()
  if (scriptedValues.size > 0) {
    newestHourMs = Math.min(newestHourMs, Math.max(...scriptedValues.keys()))
  } else if (monitor.name === STALE_MONITOR.name) {
    newestHourMs -= STALE_MONITOR.lagHours * HOUR_MS
  }

  return Array.from({ length: hourCount }, (_, index) => {
    const observedAt = subHours(newestHourMs, index)
    const scriptedValue = scriptedValues.get(observedAt.getTime())
    const pm25 =
      scriptedValue === undefined ? computeSampleValue(monitor, observedAt) : scriptedValue
    return { observedAt, pm25 }
  })
}

/** The value of every 24-hour mean, index and other pollutant. A fetcher must never report it. */
export const OTHER_SERIES_VALUE = 777
