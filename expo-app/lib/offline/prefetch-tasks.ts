import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  countFires,
  getFreshness,
  getLevelRank,
  type CoveredConditions,
  type FireConditions,
  type NearbyFire,
  type NearbyMonitor,
  type Place,
  type Reading,
} from '@southerly/core'
import type { Resource } from '../api/client'
import {
  SOURCES_RESOURCE,
  createFiresResource,
  createModelScoresResource,
  createReadingsResource,
} from '../api/resources'
import { exceedsTotals } from '../fires/fire-list'

/** An agency can change a warning's text or area without changing any count in `/conditions`. */
const WARNING_MAX_AGE_MS = 5 * MINUTE_MS

/** A resource to keep cached. It is fetched if it is missing, older than `maxAgeMs` or outdated. */
export interface PrefetchTask<Data = unknown> {
  resource: Resource<Data>
  maxAgeMs: number
  /** Returns true if the place's conditions show that `cachedData` has been superseded. */
  isOutdated?(cachedData: Data): boolean
}

export interface PlaceConditions {
  place: Place
  conditions: CoveredConditions
}

function createFiresTask(place: Place, fires: FireConditions): PrefetchTask<NearbyFire[]> {
  const hasWarning = fires.counts.warning > 0 || fires.highestLevel !== 'none'
  return {
    resource: createFiresResource(place, fires.radiusKm),
    maxAgeMs: hasWarning ? WARNING_MAX_AGE_MS : HOUR_MS,
    isOutdated: (cachedFires) => {
      const cachedTotals = countFires(cachedFires)
      return exceedsTotals(fires, cachedTotals) || exceedsTotals(cachedTotals, fires)
    },
  }
}

function createReadingsTask({ id, latest }: NearbyMonitor, now: Date): PrefetchTask<Reading[]> {
  return {
    resource: createReadingsResource(id),
    maxAgeMs: HOUR_MS,
    // `/readings` covers 24 h, so it never contains an expired reading.
    isOutdated: (readings) =>
      getFreshness(latest.observedAt, now) !== 'expired' &&
      !readings.some(({ observedAt, pm25 }) => observedAt === latest.observedAt && pm25 !== null),
  }
}

/**
 * Lists what the detail screens need offline, fires first and the highest level first among those.
 * Forecasts are absent because `/conditions` carries them.
 */
export function listPrefetchTasks(places: PlaceConditions[], now: Date): PrefetchTask[] {
  if (places.length === 0) return []
  const getRank = ({ conditions }: PlaceConditions): number =>
    getLevelRank(conditions.fires.highestLevel)
  const highestLevelFirst = [...places].sort((first, second) => getRank(second) - getRank(first))
  return [
    ...highestLevelFirst.map(({ place, conditions }) => createFiresTask(place, conditions.fires)),
    ...places.flatMap(({ conditions }) =>
      conditions.air.monitors.map((monitor) => createReadingsTask(monitor, now)),
    ),
    { resource: SOURCES_RESOURCE, maxAgeMs: DAY_MS },
    ...places.map(({ place }) => ({
      resource: createModelScoresResource(place),
      maxAgeMs: DAY_MS,
    })),
  ]
}
