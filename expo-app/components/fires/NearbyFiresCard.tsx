import { formatCount, type Place } from '@southerly/core'
import { router } from 'expo-router'
import { Fragment, type ReactNode } from 'react'
import { useNearbyFires } from '@/lib/fires/useNearbyFires'
import { useWatchSettings } from '@/lib/hooks/useUserData'
import { Card, CardHeader, Separator } from '../Card'
import { OUTSIDE_COVERAGE_STATUS, ResourceView } from '../ResourceView'
import { LinkRow } from '../RowGroup'
import { StatusMessage } from '../StatusMessage'
import { FireFreshnessPill } from './FireFreshnessPill'
import { FireListSummary } from './FireListSummary'
import { FireRow } from './FireRow'

/** The card is not virtualised. The Fires tab lists the rest. */
const MAX_ROW_COUNT = 5

/** The fires within the radius of the place's watch, by level and then by distance. */
export function NearbyFiresCard({ place }: { place: Place }): ReactNode {
  const { radiusKm } = useWatchSettings(place.id)
  const state = useNearbyFires(place, radiusKm)

  function openFiresTab(): void {
    router.navigate({ pathname: '/fires', params: { placeId: place.id, radiusKm } })
  }

  return (
    <Card>
      <CardHeader icon="flame" title="Nearby fires">
        <FireFreshnessPill checkedAt={state.data?.checkedAt ?? null} />
      </CardHeader>
      {state.isOutsideCoverage ? (
        <StatusMessage {...OUTSIDE_COVERAGE_STATUS} />
      ) : (
        <ResourceView state={state} subject="Fire data">
          {(list) => (
            <>
              <FireListSummary list={list} />
              {list.fires.slice(0, MAX_ROW_COUNT).map((fire) => (
                <Fragment key={fire.id}>
                  <Separator />
                  <FireRow
                    fire={fire}
                    placeId={place.id}
                    timeZone={state.time.timeZone}
                    lastKnownAt={list.lastKnownAtBySource[fire.sourceId]}
                  />
                </Fragment>
              ))}
              <Separator />
              <LinkRow
                icon="list"
                label={
                  list.fires.length > MAX_ROW_COUNT
                    ? `See all ${formatCount(list.fires.length, 'report')}`
                    : 'See other distances'
                }
                onPress={openFiresTab}
              />
            </>
          )}
        </ResourceView>
      )}
    </Card>
  )
}
