import {
  HOUR_MS,
  MONITOR_RANGE_KM,
  getFreshness,
  type ActiveMonitor,
  type AirConditions,
  type Coordinates,
  type NearbyMonitor,
  type Observation,
  type Reading,
} from '@southerly/core'
import type { Database } from '../db/client'
import { isMonitorActive, selectMonitorsWithValue } from '../db/monitors'
import { selectRecentReadings } from '../db/readings'
import { createPointIndex, type Neighbor, type PointIndex } from '../geo/point-index'
import { createDatasetCache } from './dataset-cache'
import { roundDistanceKm } from './round-distance'

const MAX_MONITOR_COUNT = 4
const READINGS_HOUR_COUNT = 24
const HISTORY_HOUR_COUNT = 12

/** It includes inactive monitors, because a monitor becomes inactive without a database change. */
interface AirData {
  monitors: ActiveMonitor[]
  monitorIndex: PointIndex<ActiveMonitor>
  readingsByMonitorId: Map<string, Reading[]>
}

export const getAirData = createDatasetCache<AirData>('air', (sql) =>
  sql.begin('isolation level repeatable read read only', async (transaction) => {
    const monitors = await selectMonitorsWithValue(transaction)
    const readingsByMonitorId = await selectRecentReadings(transaction)
    return { monitors, monitorIndex: createPointIndex(monitors), readingsByMonitorId }
  }),
)

function filterLastHours(readings: Reading[], hourCount: number, now: Date): Reading[] {
  const since = new Date(now.getTime() - hourCount * HOUR_MS).toISOString()
  return readings.filter(({ observedAt }) => observedAt >= since)
}

export async function listActiveMonitors(sql: Database, now: Date): Promise<ActiveMonitor[]> {
  const { monitors } = await getAirData(sql)
  return monitors.filter((monitor) => isMonitorActive(monitor, now))
}

/** Returns the last 24 h, oldest first, or null if `monitorId` is unknown. */
export async function findReadings(
  sql: Database,
  monitorId: string,
  now: Date,
): Promise<Reading[] | null> {
  const readings = (await getAirData(sql)).readingsByMonitorId.get(monitorId)
  return readings ? filterLastHours(readings, READINGS_HOUR_COUNT, now) : null
}

function listHistory(air: AirData, monitorId: string, now: Date): Observation[] {
  const readings = air.readingsByMonitorId.get(monitorId) ?? []
  return filterLastHours(readings, HISTORY_HOUR_COUNT, now).flatMap(({ observedAt, pm25 }) =>
    pm25 === null ? [] : { observedAt, pm25 },
  )
}

function toNearbyMonitor({ item, distanceKm }: Neighbor<ActiveMonitor>): NearbyMonitor {
  return { ...item, distanceKm: roundDistanceKm(distanceKm) }
}

export function findNearbyAir(
  air: AirData,
  point: Coordinates,
  radiusKm: number,
  now: Date,
): Omit<AirConditions, 'source'> {
  const nearest = air.monitorIndex.findNearest(point, (monitor) => isMonitorActive(monitor, now))
  if (nearest === null) return { monitors: [], nearestFreshMonitor: null, history: [] }

  const neighbors = air.monitorIndex.findWithinRadius(point, Math.max(MONITOR_RANGE_KM, radiusKm))
  const others = neighbors.filter(
    ({ item, distanceKm }) =>
      item !== nearest.item && distanceKm <= MONITOR_RANGE_KM && isMonitorActive(item, now),
  )
  const nearestFresh = neighbors.find(
    ({ item }) => getFreshness(item.latest.observedAt, now) === 'fresh',
  )
  return {
    monitors: [nearest, ...others].slice(0, MAX_MONITOR_COUNT).map(toNearbyMonitor),
    nearestFreshMonitor: nearestFresh ? toNearbyMonitor(nearestFresh) : null,
    history: listHistory(air, nearest.item.id, now),
  }
}
