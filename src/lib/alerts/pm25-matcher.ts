import {
  MONITOR_RANGE_KM,
  RADII_KM,
  computeDistanceKm,
  type ActiveMonitor,
  type Bounds,
} from '@southerly/core'
import type { MatchableWatch } from '../db/alert-matching'
import {
  computeChord,
  convertChordToKm,
  expandBounds,
  toUnitVector,
  type Vector,
} from '../geo/sphere'
import type { WatchIndex } from './watch-index'

const REARM_PERCENT = 80
const MAX_RANGE_KM = Math.max(MONITOR_RANGE_KM, ...RADII_KM)

export interface Pm25Pass {
  /** Every monitor whose latest value is at most 3 h old. */
  freshMonitors: ActiveMonitor[]
  /** The members of `freshMonitors` whose latest value is new. Not empty. */
  updatedMonitors: Set<ActiveMonitor>
  disarmedWatchIds: Set<number>
  onAlert(watch: MatchableWatch, monitor: ActiveMonitor, distanceKm: number): void
  onRearm(watch: MatchableWatch): void
}

function toTenths(value: number): number {
  return Math.round(value * 10)
}

function computeMonitorBounds(monitors: ActiveMonitor[]): Bounds {
  const lons = monitors.map(({ lon }) => lon)
  const lats = monitors.map(({ lat }) => lat)
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)]
}

function findNearestIndex(vectors: Vector[], origin: Vector): number {
  let nearestIndex = 0
  let nearestChord = Infinity
  for (let index = 0; index < vectors.length; index += 1) {
    const chord = computeChord(origin, vectors[index])
    if (chord < nearestChord) {
      nearestIndex = index
      nearestChord = chord
    }
  }
  return nearestIndex
}

/** Applies each new reading to the watches for which its monitor is the nearest fresh one in range. */
export function matchReadings(index: WatchIndex, pass: Pm25Pass): void {
  const updatedMonitors = [...pass.updatedMonitors]
  const bounds = computeMonitorBounds(updatedMonitors)
  // A monitor further than this from every updated one cannot be nearer to a watch in their range.
  const candidates = pass.freshMonitors.filter((monitor) =>
    updatedMonitors.some((updated) => computeDistanceKm(monitor, updated) <= 2 * MAX_RANGE_KM),
  )
  const vectors = candidates.map(toUnitVector)

  for (const radiusKm of RADII_KM) {
    const rangeKm = Math.max(MONITOR_RANGE_KM, radiusKm)
    index.search(radiusKm, expandBounds(bounds, rangeKm), (watch) => {
      const origin = toUnitVector(watch)
      const nearestIndex = findNearestIndex(vectors, origin)
      const monitor = candidates[nearestIndex]
      const distanceKm = convertChordToKm(computeChord(origin, vectors[nearestIndex]))
      if (distanceKm > rangeKm || !pass.updatedMonitors.has(monitor)) return

      const value = toTenths(monitor.latest.pm25)
      const threshold = toTenths(watch.pm25Threshold)
      if (!pass.disarmedWatchIds.has(watch.id)) {
        if (value > threshold) pass.onAlert(watch, monitor, distanceKm)
      } else if (value * 100 < threshold * REARM_PERCENT) {
        pass.onRearm(watch)
      }
    })
  }
}
