import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import type { MapArea, MapFeatures } from '@southerly/core'
import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'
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
import { getHotspotLayer } from './hotspot-features'
import { buildMonitorFeatures } from './monitor-features'

const MAX_CACHED_BYTE_COUNT = 32 * 1024 * 1024
/** Source health and freshness also change with time alone. A database change takes effect at once. */
const CACHE_PERIOD_MS = 10_000

interface AreaRequest {
  area: MapArea
  sourceStates: Map<string, SourceState>
  now: Date
}

const queueBuild = pLimit(1)

async function buildBody(
  sql: Database,
  { area, sourceStates, now }: AreaRequest,
): Promise<JsonBody> {
  const [fireIndex, monitors, hotspotLayer] = await Promise.all([
    getFireIndex(sql),
    listActiveMonitors(sql, now),
    getHotspotLayer(sql),
  ])
  return queueBuild(async () => {
    // One build per iteration of the event loop, so a backlog of areas cannot block other routes.
    await yieldToEventLoop()
    const context = describeArea(area, (source) =>
      computeSourceHealth(source, sourceStates.get(source.id), now),
    )
    const events = fireIndex.findInBounds(context.bounds).map(({ event }) => event)
    const features = [
      ...buildFireFeatures(events, area),
      ...buildMonitorFeatures(monitors, area, now),
      ...hotspotLayer.getFeatures(area, now),
    ]
    return new JsonBody({ ...context, features } satisfies MapFeatures)
  })
}

const getBodyCache = createDatasetCache(
  'sources',
  async (sql) =>
    new LRUCache<string, JsonBody, AreaRequest>({
      maxSize: MAX_CACHED_BYTE_COUNT,
      sizeCalculation: (body) => body.bytes.length,
      fetchMethod: (_key, _previous, { context }) => buildBody(sql, context),
      // An eviction must not fail the requests that wait for the evicted entry.
      ignoreFetchAbort: true,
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
  return bodyCache.forceFetch(cacheKey, { context: { area, sourceStates, now } })
}
