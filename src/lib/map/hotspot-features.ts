import {
  MINUTE_MS,
  computePointBounds,
  formatAreaQuery,
  getAreaBounds,
  type Coordinates,
  type MapArea,
  type MapHotspot,
} from '@southerly/core'
import { LRUCache } from 'lru-cache'
import { createDatasetCache } from '../conditions/dataset-cache'
import { HOTSPOT_MAX_AGE_MS, selectHotspots } from '../db/hotspots'
import type { Hotspot } from '../fetchers/hotspots/types'
import { findStateAndTimeZone } from '../geo/time-zone'
import { clusterPoints } from './cluster'
import { getClusterOptions } from './cluster-options'

const MAX_CACHED_AREA_COUNT = 1000
/** A detection can stay on the map for this long after it expires. */
const CACHE_PERIOD_MS = 10 * MINUTE_MS

/** Typed columns, because scanning them is many times faster than reading 100,000 objects. */
interface HotspotTable {
  /** Newest first, so that a cluster is dated by its latest detection. */
  rows: Hotspot[]
  lats: Float64Array
  lons: Float64Array
}

interface HotspotPoint extends Coordinates {
  rowIndex: number
}

/** `rows` must be newest first. */
export function createHotspotTable(rows: Hotspot[]): HotspotTable {
  return {
    rows,
    lats: new Float64Array(rows.map(({ lat }) => lat)),
    lons: new Float64Array(rows.map(({ lon }) => lon)),
  }
}

function listRecentPoints(
  { rows, lats, lons }: HotspotTable,
  area: MapArea,
  now: Date,
): HotspotPoint[] {
  const [west, south, east, north] = getAreaBounds(area)
  const cutoffMs = now.getTime() - HOTSPOT_MAX_AGE_MS
  const lastRecentIndex = rows.findLastIndex(({ detectedAt }) => detectedAt.getTime() >= cutoffMs)
  const points: HotspotPoint[] = []
  for (let rowIndex = 0; rowIndex <= lastRecentIndex; rowIndex++) {
    const lat = lats[rowIndex]
    const lon = lons[rowIndex]
    if (lon >= west && lon <= east && lat >= south && lat <= north) {
      points.push({ lat, lon, rowIndex })
    }
  }
  return points
}

export function buildHotspotFeatures(table: HotspotTable, area: MapArea, now: Date): MapHotspot[] {
  const points = listRecentPoints(table, area, now)
  return clusterPoints(points, getClusterOptions('hotspot', area.zoom)).map((members) => {
    const newest = table.rows[members[0].rowIndex]
    return {
      ...newest,
      type: 'hotspot',
      id: [newest.satellite, newest.lat, newest.lon, newest.detectedAt.getTime()].join(),
      detectedAt: newest.detectedAt.toISOString(),
      count: members.length,
      bounds: computePointBounds(members),
      timeZone: findStateAndTimeZone(newest).timeZone,
    }
  })
}

interface HotspotLayer {
  getFeatures(area: MapArea, now: Date): MapHotspot[]
}

export const getHotspotLayer = createDatasetCache<HotspotLayer>('hotspots', async (sql) => {
  const table = createHotspotTable((await selectHotspots(sql)).toReversed())
  const featureCache = new LRUCache<string, MapHotspot[]>({ max: MAX_CACHED_AREA_COUNT })
  return {
    getFeatures: (area, now) => {
      const cacheKey = `${formatAreaQuery(area)} ${Math.floor(now.getTime() / CACHE_PERIOD_MS)}`
      const features = featureCache.get(cacheKey) ?? buildHotspotFeatures(table, area, now)
      featureCache.set(cacheKey, features)
      return features
    },
  }
})
