import {
  RADII_KM,
  findEarliest,
  type FireDetail,
  type FireEvent,
  type NearbyFire,
  type Place,
  type SourceHealth,
} from '@southerly/core'
import { createFireDetailResource, createFiresResource } from '../api/resources'
import { findNewest, type ReadSnapshot, type Snapshot } from '../offline/snapshots'

/** One response's copy of an event. Only a copy from `/fires/{id}` has `revisions` and `timeZone`. */
export interface FireCopy extends Snapshot<FireEvent & Partial<FireDetail>> {
  /** The place that the copy's distance is measured from. */
  origin: Place | undefined
}

export interface FireProximity extends Pick<NearbyFire, 'distanceKm' | 'bearingDegrees'> {
  place: Place
}

/** What Fire Detail shows. */
export interface FireReport {
  fire: FireEvent
  fetchedAt: string
  proximity: FireProximity | null
  /** The newest copy of the revisions, which may be older than `fire`. */
  history: Snapshot<FireDetail['revisions']> | null
  /** The zone at the event. */
  timeZone: string | undefined
  /** The event's source, if the server reports it as unavailable. */
  unavailableSource: SourceHealth | null
  /** When the event was last known to be current. */
  currentAsOf: string
}

/** Finds the event in every cached detail response and every cached list of `places`. */
export function readFireCopies(
  readSnapshot: ReadSnapshot,
  eventId: string,
  places: Place[],
): FireCopy[] {
  const detailCopies = [undefined, ...places].flatMap((origin) => {
    const detail = readSnapshot(createFireDetailResource(eventId, origin))
    return detail ? { ...detail, origin } : []
  })
  const listCopies = places.flatMap((origin) =>
    RADII_KM.flatMap((radiusKm) => {
      const list = readSnapshot(createFiresResource(origin, radiusKm))
      const fire = list?.data.find(({ id }) => id === eventId)
      return list && fire ? { data: fire, fetchedAt: list.fetchedAt, origin } : []
    }),
  )
  return [...detailCopies, ...listCopies]
}

/** Returns the distance from `placeId` or, without one, from the nearest place that has a copy. */
function findProximity(
  copies: FireCopy[],
  fire: FireEvent,
  placeId: string | undefined,
): FireProximity | null {
  const serializedGeometry = JSON.stringify(fire.geometry)
  const proximities = copies.flatMap(({ origin, data }) => {
    const { distanceKm, bearingDegrees = null, geometry } = data
    if (!origin || distanceKm === undefined) return []
    if (placeId !== undefined && origin.id !== placeId) return []
    // A distance to an earlier shape would understate a fire that has grown towards the place.
    if (JSON.stringify(geometry) !== serializedGeometry) return []
    return { place: origin, distanceKm, bearingDegrees }
  })
  return proximities.sort((first, second) => first.distanceKm - second.distanceKm).at(0) ?? null
}

function findUnavailableSource(
  sourceLists: Snapshot<SourceHealth[]>[],
  sourceId: string,
): SourceHealth | null {
  const newest = findNewest(
    sourceLists.map(({ data, fetchedAt }) => {
      const source = data.find(({ id }) => id === sourceId)
      return source ? { source, fetchedAt } : null
    }),
  )
  return newest && !newest.source.isAvailable ? newest.source : null
}

/** Builds the report from the newest of `copies`. Returns null if there is none. */
export function buildFireReport(
  copies: FireCopy[],
  sourceLists: Snapshot<SourceHealth[]>[],
  placeId: string | undefined,
): FireReport | null {
  const newest = findNewest(copies)
  if (!newest) return null
  const { data: fire, fetchedAt } = newest
  const unavailableSource = findUnavailableSource(sourceLists, fire.sourceId)
  return {
    fire,
    fetchedAt,
    unavailableSource,
    proximity: findProximity(copies, fire, placeId),
    history: findNewest(
      copies.map((copy) =>
        copy.data.revisions ? { data: copy.data.revisions, fetchedAt: copy.fetchedAt } : null,
      ),
    ),
    timeZone: copies.find((copy) => copy.data.timeZone)?.data.timeZone,
    currentAsOf: findEarliest([fetchedAt, unavailableSource?.currentAsOf ?? null]) ?? fetchedAt,
  }
}
