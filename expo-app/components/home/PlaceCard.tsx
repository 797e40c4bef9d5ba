import {
  describeConditions,
  summarizeConditions,
  type Conditions,
  type ConditionsSummary,
  type Place,
} from '@southerly/core'
import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import type { RequestFailure } from '@/lib/api/client'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { AirOverview } from '../air/AirOverview'
import { Card, CardBody, CardHeader, Separator } from '../Card'
import { FireOverviewRow } from '../fires/FireOverviewRow'
import { PeakTiles } from '../forecast/PeakTiles'
import { FreshnessPill } from '../FreshnessPill'
import { OUTSIDE_COVERAGE_STATUS, describeFailure } from '../ResourceView'
import { SkeletonBody } from '../Skeleton'
import { StatusMessage, type StatusMessageProps } from '../StatusMessage'
import { Touchable } from '../Touchable'

interface PlaceCardProps {
  place: Place
  title: string
  conditions: Conditions | undefined
  failure: RequestFailure | null
}

/** A warning comes first, as it does in the spoken label. */
function ConditionsContent({ summary }: { summary: ConditionsSummary }): ReactNode {
  const airSection = (
    <CardBody>
      <AirOverview air={summary.air} />
      <PeakTiles forecasts={summary.forecasts} />
    </CardBody>
  )
  const fireSection = <FireOverviewRow fires={summary.fires} />
  const hasWarning = summary.fires.highestLevel !== 'none'
  return (
    <>
      {hasWarning ? fireSection : airSection}
      <Separator />
      {hasWarning ? airSection : fireSection}
    </>
  )
}

/** Returns the message that replaces the card's content, or null while loading or if there is content. */
function getStatusMessage(
  conditions: Conditions | undefined,
  failure: RequestFailure | null,
): StatusMessageProps | null {
  if (conditions) return conditions.isCovered ? null : OUTSIDE_COVERAGE_STATUS
  return failure && describeFailure('Air and fire data', failure)
}

export const PlaceCard = memo(function PlaceCard({
  place,
  title,
  conditions,
  failure,
}: PlaceCardProps): ReactNode {
  const time = useTimeContext(conditions?.isCovered ? conditions.timeZone : undefined)
  const summary = conditions?.isCovered ? summarizeConditions(conditions, time) : null
  const reading = summary?.air.status === 'reading' ? summary.air.primary : null
  const status = getStatusMessage(conditions, failure)
  const sentences = summary ? describeConditions(summary) : [status?.title ?? 'Loading']

  return (
    <Touchable
      accessibilityLabel={[title, ...sentences].join('. ')}
      onPress={() => router.navigate({ pathname: '/place/[id]', params: { id: place.id } })}
    >
      <Card>
        <CardHeader icon={place.isCurrentLocation ? 'navigate' : 'location'} title={title}>
          {reading && <FreshnessPill label={reading.age} isStale={reading.isStale} />}
        </CardHeader>
        {summary && <ConditionsContent summary={summary} />}
        {status && <StatusMessage {...status} />}
        {!summary && !status && <SkeletonBody contentHeight={130} />}
      </Card>
    </Touchable>
  )
})
