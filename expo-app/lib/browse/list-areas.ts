import {
  MONITOR_RANGE_KM,
  computeDistanceKm,
  type Coordinates,
  type Gazetteer,
  type Locality,
  type StateCode,
} from '@southerly/core'
import { splitWords } from '../search/split-words'
import { compareNames, type BrowseMonitor } from './list-monitors'

/** A group of monitors and localities within a state. */
export interface BrowseArea {
  /** Unique within the state. */
  id: string
  /** `other` holds what belongs to no region. `state` holds all of the state's monitors. */
  kind: 'state' | 'city' | 'region' | 'other'
  name: string
  /** Where the area is saved as a place. Null if it cannot be saved. */
  point: Coordinates | null
  monitors: BrowseMonitor[]
  localities: Locality[]
}

const MIN_CITY_POPULATION = 20_000
const MAX_CITY_COUNT = 6

/** Returns the largest localities, leaving out those near a larger one, which are its suburbs. */
function listCities(localities: Locality[]): Locality[] {
  const candidates = localities
    .filter(({ population }) => population >= MIN_CITY_POPULATION)
    .sort((first, second) => second.population - first.population)
  return candidates
    .filter((candidate, index) =>
      candidates.slice(0, index).every((larger) => !isWithinRange(candidate, larger)),
    )
    .slice(0, MAX_CITY_COUNT)
}

function isWithinRange(from: Coordinates, to: Coordinates): boolean {
  return computeDistanceKm(from, to) <= MONITOR_RANGE_KM
}

export function listMonitorsInRange(
  monitors: BrowseMonitor[],
  point: Coordinates,
): BrowseMonitor[] {
  return monitors.filter((monitor) => isWithinRange(point, monitor))
}

function buildAreaId(kind: BrowseArea['kind'], name: string): string {
  return [kind, ...splitWords(name)].join('-')
}

/** Lists the areas of `state`. Each of its monitors and localities is in exactly one region or in `other`. */
export function listAreas(
  gazetteer: Gazetteer,
  allMonitors: BrowseMonitor[],
  state: StateCode,
): BrowseArea[] {
  const localities = gazetteer.places.filter((locality) => locality.state === state)
  const monitors = allMonitors.filter((monitor) => monitor.state === state)

  function listMembers(regionId: string | null): Pick<BrowseArea, 'monitors' | 'localities'> {
    return {
      monitors: monitors.filter((monitor) => monitor.regionId === regionId),
      localities: localities.filter((locality) => locality.regionId === regionId),
    }
  }

  const cities = listCities(localities).map(({ name, lat, lon }): BrowseArea => ({
    id: buildAreaId('city', name),
    kind: 'city',
    name,
    point: { lat, lon },
    monitors: listMonitorsInRange(allMonitors, { lat, lon }),
    localities: [],
  }))
  const regions = gazetteer.regions
    .filter((region) => region.state === state)
    .sort(compareNames)
    .map(({ id, name, lat, lon }): BrowseArea => ({
      id: buildAreaId('region', name),
      kind: 'region',
      name,
      point: { lat, lon },
      ...listMembers(id),
    }))
  const other: BrowseArea = {
    id: 'other',
    kind: 'other',
    // The ACT has no councils.
    name: regions.length > 0 ? 'Other areas' : 'All suburbs',
    point: null,
    ...listMembers(null),
  }

  return [
    {
      id: 'all',
      kind: 'state',
      name: `All ${state} monitors`,
      point: null,
      monitors,
      localities: [],
    },
    ...cities,
    ...regions,
    ...(other.monitors.length + other.localities.length > 0 ? [other] : []),
  ]
}
