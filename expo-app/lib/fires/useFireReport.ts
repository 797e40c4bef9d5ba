import type { CoveredConditions, TimeContext } from '@southerly/core'
import { useMemo } from 'react'
import { SOURCES_RESOURCE, createFireDetailResource } from '../api/resources'
import { useTimeContext } from '../contexts/ClockContext'
import { useResource, type ResourceState } from '../hooks/useResource'
import { usePlace, useUserData } from '../hooks/useUserData'
import { listPlaceTargets } from '../offline/place-targets'
import { toSnapshot, useReadSnapshot, type ReadSnapshot, type Snapshot } from '../offline/snapshots'
import type { UserData } from '../storage/user-data'
import { buildFireReport, readFireCopies, type FireReport } from './fire-report'

export interface FireReportState extends ResourceState<FireReport> {
  time: TimeContext
}

function readPlaceConditions(
  readSnapshot: ReadSnapshot,
  userData: UserData,
): (Snapshot<CoveredConditions> & { placeId: string })[] {
  return listPlaceTargets(userData).flatMap(({ place, conditionsResource }) => {
    const conditions = readSnapshot(conditionsResource)
    return conditions?.data.isCovered
      ? { data: conditions.data, fetchedAt: conditions.fetchedAt, placeId: place.id }
      : []
  })
}

/** Returns the event at once from any cached response that holds it, and keeps it current. */
export function useFireReport(eventId: string, placeId: string | undefined): FireReportState {
  const userData = useUserData()
  const origin = usePlace(placeId)
  const readSnapshot = useReadSnapshot()
  const detailState = useResource(createFireDetailResource(eventId, origin))
  const detail = toSnapshot(detailState)
  const sources = toSnapshot(useResource(SOURCES_RESOURCE))
  const cached = useMemo(
    () => ({
      copies: readFireCopies(readSnapshot, eventId, userData.places),
      conditions: readPlaceConditions(readSnapshot, userData),
    }),
    [readSnapshot, eventId, userData],
  )

  const cachedSourceLists = cached.conditions.map(({ data, fetchedAt }) => ({
    data: data.fires.sources,
    fetchedAt,
  }))
  const report = buildFireReport(
    detail ? [{ ...detail, origin }, ...cached.copies] : cached.copies,
    sources ? [sources, ...cachedSourceLists] : cachedSourceLists,
    origin?.id,
  )
  const placeConditions = cached.conditions.find(
    (conditions) => conditions.placeId === (origin ?? report?.proximity?.place)?.id,
  )
  const time = useTimeContext(placeConditions?.data.timeZone ?? report?.timeZone)
  return { ...detailState, time, data: report ?? undefined, fetchedAt: report?.fetchedAt ?? null }
}
