import {
  computePointBounds,
  doBoundsIntersect,
  type Bounds,
  type MapFeatures,
} from '@southerly/core'
import { createConditionsResource } from '../../api/resources'
import { useResources } from '../../hooks/useResource'
import { useUserData } from '../../hooks/useUserData'
import { getWatchSettings } from '../../storage/user-data'
import type { MapFocus } from '../selection'

/** Returns the zone of the focused place while it is in view, else the area's. Undefined means the phone's. */
export function useMapTimeZone(
  { placeId }: MapFocus,
  viewport: Bounds,
  data: MapFeatures | undefined,
): string | undefined {
  const userData = useUserData()
  const conditions = useResources(
    userData.places
      .filter(
        (place) => place.id === placeId && doBoundsIntersect(computePointBounds([place]), viewport),
      )
      .map((place) =>
        createConditionsResource(place, getWatchSettings(userData, place.id).radiusKm),
      ),
  ).at(0)?.data
  return conditions?.isCovered ? conditions.timeZone : (data?.timeZone ?? undefined)
}
