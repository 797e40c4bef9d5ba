import type { Conditions, Place } from '@southerly/core'
import { createConditionsResource } from '../api/resources'
import { getWatchSettings } from '../storage/user-data'
import { useResource, useResources, type ResourceState } from './useResource'
import { useUserData, useWatchSettings } from './useUserData'

/** The conditions at `place`, within its watch's radius. */
export function useConditions(place: Place): ResourceState<Conditions> {
  const { radiusKm } = useWatchSettings(place.id)
  return useResource(createConditionsResource(place, radiusKm))
}

/** The conditions of every place, in the order of `userData.places`. */
export function useAllConditions(): ResourceState<Conditions>[] {
  const userData = useUserData()
  return useResources(
    userData.places.map((place) =>
      createConditionsResource(place, getWatchSettings(userData, place.id).radiusKm),
    ),
  )
}
