import { RADII_KM, type Coordinates, type RadiusKm, type TimeContext } from '@southerly/core'
import { useMemo } from 'react'
import type { RequestFailure } from '../api/client'
import { createConditionsResource, createFiresResource } from '../api/resources'
import { useTimeContext } from '../contexts/ClockContext'
import { useResource, type ResourceState } from '../hooks/useResource'
import {
  findNewest,
  toSnapshot,
  useReadSnapshot,
  type ReadSnapshot,
  type Snapshot,
} from '../offline/snapshots'
import { buildFireList, narrowFireListInput, type FireList, type FireListInput } from './fire-list'

/** `fetchedAt` is that of the listed events. */
export interface NearbyFiresState extends ResourceState<FireList> {
  isOutsideCoverage: boolean
  time: TimeContext
}

interface InputSnapshot extends Snapshot<FireListInput> {
  timeZone: string | undefined
}

/** Derives the input from the newest cached list of a larger radius, if there is one. */
function readNarrowedInput(
  readSnapshot: ReadSnapshot,
  point: Coordinates,
  radiusKm: RadiusKm,
): InputSnapshot | null {
  const largerRadiiKm = RADII_KM.filter((largerRadiusKm) => largerRadiusKm > radiusKm)
  return findNewest(
    largerRadiiKm.map((largerRadiusKm) => {
      const conditions = readSnapshot(createConditionsResource(point, largerRadiusKm))
      const list = readSnapshot(createFiresResource(point, largerRadiusKm))
      if (!list || !conditions?.data.isCovered) return null
      const { fires, timeZone } = conditions.data
      const data = narrowFireListInput({ ...conditions, data: fires }, list, radiusKm)
      return data && { data, timeZone, fetchedAt: list.fetchedAt }
    }),
  )
}

interface InputState {
  input: InputSnapshot | null
  isOutsideCoverage: boolean
  failure: RequestFailure | null
  refetch(): Promise<unknown>
}

function useFireListInput(point: Coordinates, radiusKm: RadiusKm): InputState {
  const conditionsState = useResource(createConditionsResource(point, radiusKm))
  const listState = useResource(createFiresResource(point, radiusKm))
  const covered = conditionsState.data?.isCovered ? conditionsState.data : undefined
  const conditions = toSnapshot({ ...conditionsState, data: covered?.fires })
  const list = toSnapshot(listState)

  // An empty list has no meaning without the health of its sources.
  const isUsable = conditions !== null || Boolean(list?.data.length)
  const fetchedAt = listState.fetchedAt ?? conditionsState.fetchedAt
  return {
    input:
      isUsable && fetchedAt !== null
        ? { data: { radiusKm, conditions, list }, fetchedAt, timeZone: covered?.timeZone }
        : null,
    isOutsideCoverage: conditionsState.data?.isCovered === false,
    failure: listState.failure ?? conditionsState.failure,
    refetch: () => Promise.all([conditionsState.refetch(), listState.refetch()]),
  }
}

/** The fires within `radiusKm` of `point`, kept current while the screen is focused. */
export function useNearbyFires(point: Coordinates, radiusKm: RadiusKm): NearbyFiresState {
  const readSnapshot = useReadSnapshot()
  const { input: exactInput, ...state } = useFireListInput(point, radiusKm)

  const hasList = Boolean(exactInput?.data.list)
  const needsFallback = !hasList || state.failure !== null
  const narrowedInput = useMemo(
    () => (needsFallback ? readNarrowedInput(readSnapshot, point, radiusKm) : null),
    [needsFallback, readSnapshot, point, radiusKm],
  )

  const input = findNewest([exactInput, narrowedInput])
  const time = useTimeContext(input?.timeZone)
  return {
    ...state,
    time,
    data: input ? buildFireList(input.data, time) : undefined,
    fetchedAt: input?.fetchedAt ?? null,
  }
}
