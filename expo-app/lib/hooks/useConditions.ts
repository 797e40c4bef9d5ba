import { RADII_KM, type Conditions, type Place } from '@southerly/core'
import { createConditionsResource } from '../api/resources'
import { listPlaceTargets } from '../offline/place-targets'
import { findNewest, useReadSnapshot, type ReadSnapshot } from '../offline/snapshots'
import { useResource, useResources, type ResourceState } from './useResource'
import { useUserData, useWatchSettings } from './useUserData'

/** Until a changed radius has a response, uses the newest one for another radius. It states its own radius. */
function addRadiusFallback(
  state: ResourceState<Conditions>,
  place: Place,
  readSnapshot: ReadSnapshot,
): ResourceState<Conditions> {
  if (state.data !== undefined) return state
  const snapshots = RADII_KM.map((radiusKm) =>
    readSnapshot(createConditionsResource(place, radiusKm)),
  )
  return { ...state, ...findNewest(snapshots) }
}

/** The conditions at `place`, within its watch's radius. */
export function useConditions(place: Place): ResourceState<Conditions> {
  const { radiusKm } = useWatchSettings(place.id)
  const readSnapshot = useReadSnapshot()
  const state = useResource(createConditionsResource(place, radiusKm))
  return addRadiusFallback(state, place, readSnapshot)
}

/** The conditions of every place, in the order of `userData.places`. */
export function useAllConditions(): ResourceState<Conditions>[] {
  const targets = listPlaceTargets(useUserData())
  const readSnapshot = useReadSnapshot()
  const states = useResources(targets.map(({ conditionsResource }) => conditionsResource))
  return states.map((state, index) => addRadiusFallback(state, targets[index].place, readSnapshot))
}
