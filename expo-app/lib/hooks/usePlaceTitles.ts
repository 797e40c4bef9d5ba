import type { Place } from '@southerly/core'
import { WORDING } from '@/constants/wording'
import { useLocationTracking } from './useCurrentLocation'

/** Returns a function that titles a place. An outdated position is not called the current location. */
export function usePlaceTitles(): (place: Place) => string {
  const { isPositionOutdated } = useLocationTracking()
  return (place) =>
    place.isCurrentLocation && isPositionOutdated ? WORDING.lastKnownLocation : place.name
}
