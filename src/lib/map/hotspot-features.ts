import {
  MINUTE_MS,
  computePointBounds,
  formatAreaQuery,
  getAreaBounds,
  type MapArea,
  type MapHotspot,
} from '@southerly/core'
import { LRUCache } from 'lru-cache'
import { createDatasetCache } from '../conditions/dataset-cache'
import type { Database } from '../db/client'
import { HOTSPOT_MAX_AGE_MS, selectHotspots } from '../db/hotspots'
import type { Hotspot } from '../fetchers/hotspots/types'
import { findStateAndTimeZone } from '../geo/time-zone'
import { clusterPoints } from './cluster'
import { getClusterOptions } from './cluster-options'

const MAX_CACHED_AREA_COUNT = 1000
/** A detection can stay on the map for this long after it expires. */
const CACHE_PERIOD_MS = 10 * MINUTE_MS

/** `hotspots` must be newest first, so that a cluster is dated by its latest detection. */
export function buildHotspotFeatures(hotspots: Hotspot[], area: MapArea, now: Date): MapHotspot[] {
  const [west, south, east, north] = getAreaBounds(area)
  const cutoffMs = now.getTime() - HOTSPOT_MAX_AGE_MS
  const recentHotspots = hotspots.filter(
    ({ lat, lon, detectedAt }) =>
      lon >= west &&
      lon <= east &&
      lat >= south &&
      lat <= north &&
      detectedAt.getTime() >= cutoffMs,
  )

  return clusterPoints(recentHotspots, getClusterOptions('hotspot', area.zoom)).map((members) => {
    const [newest] = members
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

const getHotspotData = createDatasetCache('hotspots', async (sql) => ({
  hotspots: (await selectHotspots(sql)).toReversed(),
  featureCache: new LRUCache<string, MapHotspot[]>({ max: MAX_CACHED_AREA_COUNT }),
}))

export async function getHotspotFeatures(
  sql: Database,
  area: MapArea,
  now: Date,
): Promise<MapHotspot[]> {
  const { hotspots, featureCache } = await getHotspotData(sql)
  const cacheKey = `${formatAreaQuery(area)} ${Math.floor(now.getTime() / CACHE_PERIOD_MS)}`
  const features = featureCache.get(cacheKey) ?? buildHotspotFeatures(hotspots, area, now)
  featureCache.set(cacheKey, features)
  return features
}
