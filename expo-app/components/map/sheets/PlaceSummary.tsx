import { summarizeConditions, type Conditions, type Place } from '@southerly/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useConditions } from '@/lib/hooks/useConditions'
import { AirOverview } from '../../air/AirOverview'
import { Button } from '../../Button'
import { Separator } from '../../Card'
import { FireOverview } from '../../fires/FireOverview'
import { RefreshFailureNote } from '../../RefreshFailureNote'
import { OUTSIDE_COVERAGE_STATUS, ResourceView } from '../../ResourceView'
import { StatusMessage } from '../../StatusMessage'

function ConditionsOverview({ conditions }: { conditions: Conditions }): ReactNode {
  const time = useTimeContext(conditions.isCovered ? conditions.timeZone : undefined)
  if (!conditions.isCovered) return <StatusMessage {...OUTSIDE_COVERAGE_STATUS} />
  const { air, fires } = summarizeConditions(conditions, time)
  return (
    <>
      <AirOverview air={air} isAgeShown />
      <Separator />
      <FireOverview fires={fires} />
    </>
  )
}

export function PlaceSummary({ place }: { place: Place }): ReactNode {
  const state = useConditions(place)
  return (
    <>
      <ResourceView state={state} subject="Air and fire data">
        {(conditions) => <ConditionsOverview conditions={conditions} />}
      </ResourceView>
      <RefreshFailureNote state={state} />
      <Button
        label="View place"
        onPress={() => router.navigate({ pathname: '/place/[id]', params: { id: place.id } })}
      />
    </>
  )
}
