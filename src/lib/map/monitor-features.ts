import {
  computePointBounds,
  getAreaBounds,
  getFreshness,
  type ActiveMonitor,
  type Freshness,
  type MapArea,
  type MapMonitor,
} from '@southerly/core'
import { isInBounds } from '../geo/coverage'
import { findStateAndTimeZone } from '../geo/time-zone'
import { clusterPoints } from './cluster'
import { getClusterOptions } from './cluster-options'

const FRESHNESS_RANKS: Record<Freshness, number> = { fresh: 2, stale: 1, expired: 0 }

/** A cluster shows its highest fresh reading, so it never looks cleaner than one of its members. */
export function buildMonitorFeatures(
  monitors: ActiveMonitor[],
  area: MapArea,
  now: Date,
): MapMonitor[] {
  const bounds = getAreaBounds(area)
  const getRank = ({ latest }: ActiveMonitor): number =>
    FRESHNESS_RANKS[getFreshness(latest.observedAt, now)]
  const sortedMonitors = monitors
    .filter((monitor) => isInBounds(monitor, bounds))
    .sort(
      (first, second) => getRank(second) - getRank(first) || second.latest.pm25 - first.latest.pm25,
    )

  return clusterPoints(sortedMonitors, getClusterOptions('monitor', area.zoom)).map((members) => ({
    ...members[0],
    type: 'monitor',
    count: members.length,
    bounds: computePointBounds(members),
    timeZone: findStateAndTimeZone(members[0]).timeZone,
  }))
}
