import type { StoredWatch } from '../db/watches'
import { measureDistanceKm } from '../geo/distance'
import { listNearbyWarnings, type ActiveWarning, type NearbyWarning } from './active-warnings'

export interface WatchWrite {
  /** The version that polls have matched until now. */
  previous: StoredWatch | undefined
  current: StoredWatch
  /** The active warnings from before the write waited for the matching lock. */
  warningsOnArrival: ActiveWarning[]
  /** The active warnings under the lock. */
  warnings: ActiveWarning[]
}

/** Whether `warning` appeared or rose after the user's edit, but before any poll could see that edit. */
function isNewerThanEdit(warning: ActiveWarning, write: WatchWrite): boolean {
  const { previous, current, warningsOnArrival } = write
  const wasCommittedOnArrival = warningsOnArrival.some(
    ({ snapshot, escalatedAt }) =>
      snapshot.eventId === warning.snapshot.eventId && escalatedAt >= warning.escalatedAt,
  )
  // A current location moves without a new edit, and its `savedAt` then says nothing about the move.
  const isNewEdit = previous?.savedAt.getTime() !== current.savedAt.getTime()
  return !wasCommittedOnArrival || (isNewEdit && warning.escalatedAt > current.savedAt)
}

/** Returns the warnings that a watch write must alert, because no poll did or will. */
export function findMissedWarnings(write: WatchWrite): NearbyWarning[] {
  const { previous, current } = write
  return listNearbyWarnings(write.warnings, current).filter(({ warning, distanceKm }) => {
    if (!previous) return isNewerThanEdit(warning, write)

    const previousDistanceKm = measureDistanceKm(warning.geometry, previous, previous.radiusKm)
    const isNewlyInRange = previousDistanceKm > previous.radiusKm
    const isNewlyCovered = distanceKm === 0 && previousDistanceKm > 0
    if (isNewlyCovered && current.isCurrentLocation) return true
    return (isNewlyInRange || isNewlyCovered) && isNewerThanEdit(warning, write)
  })
}
