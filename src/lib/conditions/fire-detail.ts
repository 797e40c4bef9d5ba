import { getBoundsCenter, type Coordinates, type FireDetail } from '@southerly/core'
import { LRUCache } from 'lru-cache'
import type { Database } from '../db/client'
import { selectFireEventsByIds, selectFireRevisions } from '../db/fire-events'
import { measureProximity, type PreparedGeometry } from '../geo/distance'
import { findStateAndTimeZone } from '../geo/time-zone'
import { createDatasetCache } from './dataset-cache'
import { getFireIndex, toIndexedFire } from './fire-index'
import { roundDistanceKm } from './round-distance'

const MAX_CACHED_DETAIL_COUNT = 2000

interface CachedDetail {
  detail: FireDetail
  preparedGeometry: PreparedGeometry
}

async function loadDetail(sql: Database, id: string): Promise<CachedDetail | undefined> {
  const activeFire = (await getFireIndex(sql)).findById(id)
  const fire = activeFire ?? (await selectFireEventsByIds(sql, [id])).map(toIndexedFire).at(0)
  if (!fire) return undefined

  const { event, preparedGeometry } = fire
  const { timeZone } = findStateAndTimeZone(getBoundsCenter(preparedGeometry.bounds))
  const revisions = await selectFireRevisions(sql, id)
  return { detail: { ...event, timeZone, revisions }, preparedGeometry }
}

/** Everyone who received a push opens the same event, so its detail is loaded once per version. */
const getDetailCache = createDatasetCache(
  'fires',
  async (sql) =>
    new LRUCache<string, CachedDetail>({
      max: MAX_CACHED_DETAIL_COUNT,
      fetchMethod: (id) => loadDetail(sql, id),
      // An eviction must not fail the requests that wait for the evicted entry.
      ignoreFetchAbort: true,
    }),
)

/** Returns an active or retired event, with its distance from `origin` if given. Null if `id` is unknown. */
export async function findFireDetail(
  sql: Database,
  id: string,
  origin: Coordinates | null,
): Promise<FireDetail | null> {
  const detailCache = await getDetailCache(sql)
  const cached = await detailCache.fetch(id)
  if (!cached) return null
  if (origin === null) return cached.detail

  const { distanceKm, bearingDegrees } = measureProximity(cached.preparedGeometry, origin)
  return { ...cached.detail, distanceKm: roundDistanceKm(distanceKm), bearingDegrees }
}
