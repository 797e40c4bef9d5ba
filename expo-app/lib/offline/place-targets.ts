import type { Conditions, Place } from '@southerly/core'
import type { Resource } from '../api/client'
import { createConditionsResource } from '../api/resources'
import { getWatchSettings, type UserData } from '../storage/user-data'

/** A place whose data is kept available offline, with the resource behind its card. */
export interface PlaceTarget {
  place: Place
  conditionsResource: Resource<Conditions>
}

export function listPlaceTargets(userData: UserData): PlaceTarget[] {
  return userData.places.map((place) => {
    const { radiusKm } = getWatchSettings(userData, place.id)
    return { place, conditionsResource: createConditionsResource(place, radiusKm) }
  })
}
