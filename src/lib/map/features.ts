import type { MapArea, MapFeatures } from '@southerly/core'
import { LRUCache } from 'lru-cache'
import { JsonBody } from '../api/json-body'
import { listActiveMonitors } from '../conditions/air'
import { getSnapshot } from '../conditions/database-snapshot'
import { createDatasetCache } from '../conditions/dataset-cache'
import { getFireIndex } from '../conditions/fire-index'
import { computeSourceHealth } from '../conditions/source-health'
import type { Database } from '../db/client'
import type { SourceState } from '../db/source-states'
import { describeArea } from './area-context'
import { buildFireFeatures } from './fire-features'
import { getHotspotFeatures } from './hotspot-features'
import { buildMonitorFeatures } from './monitor-features'

const MAX_CACHED_BYTE_COUNT = 32 * 1024 * 1024
/** Source health and freshness also change with time alone. A database change takes effect at once. */
const CACHE_PERIOD_MS = 10_000

async function buildMapFeatures(
  sql: Database,
  area: MapArea,
  sourceStates: Map<string, SourceState>,
  now: Date,
): Promise<MapFeatures> {
  const context = describeArea(area, (source) =>
    computeSourceHealth(source, sourceStates.get(source.id), now),
  )
  const [fireIndex, monitors, hotspotFeatures] = await Promise.all([
    getFireIndex(sql),
    listActiveMonitors(sql, now),
    getHotspotFeatures(sql, area, now),
  ])
  const events = fireIndex.findInBounds(context.bounds).map(({ event }) => event)
  return {
    ...context,
    features: [
      ...buildFireFeatures(events, area),
      ...buildMonitorFeatures(monitors, area, now),
      ...hotspotFeatures,
    ],
  }
}

const getBodyCache = createDatasetCache(
  'sources',
  async () =>
    new LRUCache<string, JsonBody>({
      maxSize: MAX_CACHED_BYTE_COUNT,
      sizeCalculation: (body) => body.bytes.length,
    }),
)

/** Returns the serialised features of `area`, which everyone who views that area shares. */
export async function getMapFeaturesBody(
  sql: Database,
  area: MapArea,
  now: Date,
): Promise<JsonBody> {
  // Read first, so that the data is at least as new as the versions and states that label it.
  const { versions, sourceStates } = await getSnapshot(sql)
  const bodyCache = await getBodyCache(sql)
  const cacheKey = JSON.stringify([
    area,
    [...versions],
    Math.floor(now.getTime() / CACHE_PERIOD_MS),
  ])
  const body =
    bodyCache.get(cacheKey) ?? new JsonBody(await buildMapFeatures(sql, area, sourceStates, now))
  bodyCache.set(cacheKey, body)
  return body
}
