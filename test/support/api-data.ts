// Writes made-up rows as a poll would, for tests of the read API.
import { hash } from 'node:crypto'
import { HOUR_MS } from '@southerly/core'
import { updateLatestObservations, upsertMonitors, upsertReadings } from '@/lib/db/air-ingest'
import { incrementDatasetVersion } from '@/lib/db/dataset-versions'
import { insertFireRevisions, upsertFireEvents } from '@/lib/db/fire-events'
import { recordPollSuccess } from '@/lib/db/source-states'

const KM_PER_DEGREE = (6371.0088 * Math.PI) / 180

export const KATOOMBA = { lat: -33.72, lon: 150.31 }

export function getTimeHoursAgo(hours) {
  return new Date(Date.now() - hours * HOUR_MS).toISOString()
}

/** Returns the GeoJSON position that is `distanceKm` north of Katoomba. */
export function getPositionNorth(distanceKm) {
  return [KATOOMBA.lon, KATOOMBA.lat + distanceKm / KM_PER_DEGREE]
}

/** `values` are pairs of age in hours and PM2.5. */
export async function storeMonitor(sql, { id, distanceKm = 1, values = [[1, 10]], ...overrides }) {
  const [lon, lat] = getPositionNorth(distanceKm)
  const monitor = {
    id,
    name: id,
    source: 'nsw-air',
    state: 'NSW',
    isIndicative: false,
    lat,
    lon,
    ...overrides,
  }
  await upsertMonitors(sql, [monitor])
  await upsertReadings(
    sql,
    values.map(([hours, pm25]) => ({ monitorId: id, observedAt: getTimeHoursAgo(hours), pm25 })),
  )
  await updateLatestObservations(sql, monitor.source)
  await incrementDatasetVersion(sql, 'air')
}

export async function storeFire(
  sql,
  { id, distanceKm = 1, missingSince = null, retiredAt = null, ...overrides },
) {
  const content = {
    sourceId: 'nsw-fires',
    feedKey: id,
    matchesByOverlap: false,
    agency: 'Made-up Fire Service',
    state: 'NSW',
    kind: 'incident',
    warningLevel: 'none',
    title: 'Made-up fire',
    status: 'Going',
    action: null,
    description: null,
    isFinished: false,
    geometry: { type: 'Point', coordinates: getPositionNorth(distanceKm) },
    areaType: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    escalatedAt: '2027-01-01T00:00:00.000Z',
    url: null,
    ...overrides,
  }
  const contentHash = hash('sha1', JSON.stringify(content))
  await upsertFireEvents(sql, [
    { ...content, id, contentHash, missingSince, retiredAt, isHeld: false },
  ])
  await insertFireRevisions(sql, [id], new Date())
  await incrementDatasetVersion(sql, 'fires')
}

export async function storePollSuccess(sql, sourceId, polledAt = new Date()) {
  const summary = { builtAt: polledAt, newestItemAt: null, rejectedCount: 0, isIncomplete: false }
  await recordPollSuccess(sql, sourceId, summary, polledAt)
  await incrementDatasetVersion(sql, 'sources')
}
