import { computeDistanceKm, formatDistance, type Coordinates, type Locality } from '@southerly/core'

/** A location together with the name that Add Place suggests for it. */
export interface NamedLocation extends Coordinates {
  name: string
}

/** A point this close to a locality's centre is described as that locality. */
const SAME_LOCALITY_KM = 1
/** A locality beyond this distance does not describe a point. */
const MAX_LOCALITY_DISTANCE_KM = 100
/** Slightly more than `MAX_LOCALITY_DISTANCE_KM`, to skip most distance calculations. */
const MAX_LATITUDE_DIFFERENCE = 1

/** Formats as "31.9000° S, 116.1700° E". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`
  const longitude = `${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`
  return `${latitude}, ${longitude}`
}

function findNearestLocality(
  point: Coordinates,
  localities: Locality[],
): { locality: Locality; distanceKm: number } | undefined {
  return localities
    .filter(({ lat }) => Math.abs(lat - point.lat) <= MAX_LATITUDE_DIFFERENCE)
    .map((locality) => ({ locality, distanceKm: computeDistanceKm(point, locality) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_LOCALITY_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .at(0)
}

/** Formats as "Katoomba, NSW" or "12 km from Katoomba, NSW". Returns null if no locality is near. */
export function describeLocation(point: Coordinates, localities: Locality[]): string | null {
  const nearest = findNearestLocality(point, localities)
  if (!nearest) return null
  const { locality, distanceKm } = nearest
  const label = `${locality.name}, ${locality.state}`
  return distanceKm <= SAME_LOCALITY_KM ? label : `${formatDistance(distanceKm)} from ${label}`
}

/** Names `point` as "Katoomba" or "Near Katoomba". The name is empty if no locality is near. */
export function nameLocation(point: Coordinates, localities: Locality[]): NamedLocation {
  const nearest = findNearestLocality(point, localities)
  if (!nearest) return { ...point, name: '' }
  const { locality, distanceKm } = nearest
  return {
    ...point,
    name: distanceKm <= SAME_LOCALITY_KM ? locality.name : `Near ${locality.name}`,
  }
}
