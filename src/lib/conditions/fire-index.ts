import type { Bounds, Coordinates, FireEvent } from '@southerly/core'
import Flatbush from 'flatbush'
import type { Transaction } from '../db/client'
import {
  selectActiveFireVersions,
  selectFireEventsByIds,
  toFireEvent,
  type StoredFireEvent,
} from '../db/fire-events'
import {
  measureProximity,
  prepareGeometry,
  type PreparedGeometry,
  type Proximity,
} from '../geo/distance'
import { simplifyGeometry } from '../geo/simplify'
import { computeRadiusBounds } from '../geo/sphere'
import { createDatasetCache } from './dataset-cache'

/** Events per query. Other requests run between batches. */
const LOAD_BATCH_SIZE = 100

export interface IndexedFire {
  /** Its geometry is simplified for drawing. */
  event: FireEvent
  /** The full geometry, for distances. */
  preparedGeometry: PreparedGeometry
  contentHash: string
}

export interface FireMatch extends Proximity {
  fire: IndexedFire
}

/** The events that are not retired. Results are in no particular order. */
export interface FireIndex {
  findById(id: string): IndexedFire | undefined
  /** Returns the events whose bounding box intersects `bounds`. */
  findInBounds(bounds: Bounds): IndexedFire[]
  /** The radius is inclusive. */
  findWithinRadius(origin: Coordinates, radiusKm: number): FireMatch[]
}

export function toIndexedFire(stored: StoredFireEvent): IndexedFire {
  return {
    event: { ...toFireEvent(stored), geometry: simplifyGeometry(stored.geometry) },
    preparedGeometry: prepareGeometry(stored.geometry),
    contentHash: stored.contentHash,
  }
}

function createFireIndex(fires: IndexedFire[]): FireIndex {
  if (fires.length === 0) {
    return { findById: () => undefined, findInBounds: () => [], findWithinRadius: () => [] }
  }
  const firesById = new Map(fires.map((fire) => [fire.event.id, fire]))
  const tree = new Flatbush(fires.length)
  for (const { preparedGeometry } of fires) tree.add(...preparedGeometry.bounds)
  tree.finish()

  function findInBounds(bounds: Bounds): IndexedFire[] {
    return tree.search(...bounds).map((index) => fires[index])
  }

  function findWithinRadius(origin: Coordinates, radiusKm: number): FireMatch[] {
    return findInBounds(computeRadiusBounds(origin, radiusKm))
      .map((fire) => ({ fire, ...measureProximity(fire.preparedGeometry, origin) }))
      .filter(({ distanceKm }) => distanceKm <= radiusKm)
  }

  return { findById: (id) => firesById.get(id), findInBounds, findWithinRadius }
}

/** Reads and prepares only the events whose content differs from their copy in `previous`. */
async function loadActiveFires(
  transaction: Transaction,
  previous: FireIndex | undefined,
): Promise<IndexedFire[]> {
  const fires: IndexedFire[] = []
  const changedIds: string[] = []
  for (const { id, contentHash, missingSince } of await selectActiveFireVersions(transaction)) {
    const fire = previous?.findById(id)
    if (fire?.contentHash !== contentHash) changedIds.push(id)
    else if (fire.event.missingSince === missingSince) fires.push(fire)
    else fires.push({ ...fire, event: { ...fire.event, missingSince } })
  }
  for (let startIndex = 0; startIndex < changedIds.length; startIndex += LOAD_BATCH_SIZE) {
    const ids = changedIds.slice(startIndex, startIndex + LOAD_BATCH_SIZE)
    const storedEvents = await selectFireEventsByIds(transaction, ids)
    fires.push(...storedEvents.map(toIndexedFire))
  }
  return fires
}

export const getFireIndex = createDatasetCache<FireIndex>('fires', (sql, previous) =>
  sql.begin('isolation level repeatable read read only', async (transaction) =>
    createFireIndex(await loadActiveFires(transaction, previous)),
  ),
)
