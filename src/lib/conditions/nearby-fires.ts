import { compareFires, type Coordinates, type NearbyFire } from '@southerly/core'
import type { Database } from '../db/client'
import { getFireIndex } from './fire-index'
import { roundDistanceKm } from './round-distance'

/** Returns the active events within `radiusKm` by descending level, then by distance, then by id. */
export async function listNearbyFires(
  sql: Database,
  point: Coordinates,
  radiusKm: number,
): Promise<NearbyFire[]> {
  const fireIndex = await getFireIndex(sql)
  return fireIndex
    .findWithinRadius(point, radiusKm)
    .map(({ fire, distanceKm, bearingDegrees }) => ({
      ...fire.event,
      distanceKm: roundDistanceKm(distanceKm),
      bearingDegrees,
    }))
    .sort((first, second) => compareFires(first, second) || first.id.localeCompare(second.id))
}
