import type { Coordinates, Locality, Region, StateCode } from '@southerly/core'
import { createPointIndex } from '../geo/point-index'
import { findContainingTimeZone } from '../geo/time-zone-boundaries'
import { memoizeValue } from '../memoize'
import {
  readCouncils,
  readPrimaryPlaces,
  readSupplementaryPlaces,
  type GeoNamesCouncil,
  type GeoNamesPlace,
} from './geonames'

export type ZonedLocality = Locality & { timeZone: string }

const CAPITAL_TIME_ZONES: Record<StateCode, string> = {
  NSW: 'Australia/Sydney',
  VIC: 'Australia/Melbourne',
  QLD: 'Australia/Brisbane',
  SA: 'Australia/Adelaide',
  WA: 'Australia/Perth',
  TAS: 'Australia/Hobart',
  NT: 'Australia/Darwin',
  ACT: 'Australia/Sydney',
}

const listCouncils = memoizeValue(readCouncils)

function readPlaces(): GeoNamesPlace[] {
  const getKey = ({ name, state }: GeoNamesPlace): string => `${name}, ${state}`
  const places = readPrimaryPlaces()
  const knownKeys = new Set(places.map(getKey))
  return [...places, ...readSupplementaryPlaces().filter((place) => !knownKeys.has(getKey(place)))]
}

/** A place without a council code, such as Sydney, belongs to the council of its name if there is one. */
function findCouncil({ councilCode, name, state }: GeoNamesPlace): GeoNamesCouncil | undefined {
  return listCouncils().find(
    (council) =>
      council.state === state &&
      (councilCode === '' ? council.name === name : council.code === councilCode),
  )
}

function toLocality(place: GeoNamesPlace): ZonedLocality {
  return {
    name: place.name,
    state: place.state,
    lat: Number(place.lat.toFixed(4)),
    lon: Number(place.lon.toFixed(4)),
    regionId: findCouncil(place)?.code ?? null,
    population: place.population,
    timeZone: findContainingTimeZone(place) ?? CAPITAL_TIME_ZONES[place.state],
  }
}

/** Returns Australia's cities, towns and suburbs, most populous first. Callers share the array. */
export const listLocalities = memoizeValue((): ZonedLocality[] =>
  readPlaces()
    .map(toLocality)
    .sort((first, second) => second.population - first.population),
)

/** Returns the councils that contain a locality, each located at its most populous one. */
export const listRegions = memoizeValue((): Region[] =>
  listCouncils().flatMap(({ code, name, state }) => {
    const locality = listLocalities().find(({ regionId }) => regionId === code)
    return locality ? { id: code, name, state, lat: locality.lat, lon: locality.lon } : []
  }),
)

const getLocalityIndex = memoizeValue(() => createPointIndex(listLocalities()))

export function findNearestLocality(point: Coordinates): ZonedLocality {
  const nearest = getLocalityIndex().findNearest(point)
  if (nearest === null) throw new Error('The gazetteer has no localities')
  return nearest.item
}

/** Returns the region of the nearest locality in `state` that has one. The ACT has no councils. */
export function findNearestRegionId(point: Coordinates, state: StateCode): string | null {
  const nearest = getLocalityIndex().findNearest(
    point,
    (locality) => locality.state === state && locality.regionId !== null,
  )
  return nearest?.item.regionId ?? null
}
