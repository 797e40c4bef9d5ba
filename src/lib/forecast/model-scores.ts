import { MINUTE_MS, MONITOR_RANGE_KM, type Coordinates, type ModelScores } from '@southerly/core'
import { LRUCache } from 'lru-cache'
import { findNearbyAir, getAirData } from '../conditions/air'
import { createDatasetCache } from '../conditions/dataset-cache'
import type { Database } from '../db/client'
import { selectMonitorHistory, type MonitorHistory } from '../db/forecast-history'
import { scoreModels } from './score-models'

/** Histories by monitor id. New readings replace the cache, and the TTL moves the window. */
const getHistoryCache = createDatasetCache(
  'air',
  async (sql) =>
    new LRUCache<string, MonitorHistory, Date>({
      max: 1000,
      ttl: MINUTE_MS,
      fetchMethod: (monitorId, _previous, { context: now }) =>
        selectMonitorHistory(sql, monitorId, now),
    }),
)

/** Scores the models at the monitor that the card for `point` shows, if it is within 50 km. */
export async function getModelScores(
  sql: Database,
  point: Coordinates,
  now: Date,
): Promise<ModelScores> {
  const nearest = findNearbyAir(await getAirData(sql), point, MONITOR_RANGE_KM, now).monitors.at(0)
  if (!nearest || nearest.distanceKm > MONITOR_RANGE_KM) return { status: 'noMonitor' }

  const { id, name, distanceKm } = nearest
  const historyCache = await getHistoryCache(sql)
  const history = await historyCache.forceFetch(id, { context: now })
  return scoreModels({ id, name, distanceKm }, history, now)
}
