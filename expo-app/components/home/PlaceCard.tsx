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

function hasWarning({ fires }: ConditionsSummary): boolean {
  return fires.highestLevel !== 'none'
}

/** A warning comes first, as it does in the spoken label. */
function ConditionsContent({ summary }: { summary: ConditionsSummary }): ReactNode {
  const isFireFirst = hasWarning(summary)
  const airSection = (
    <CardBody>
      <AirOverview air={summary.air} isAgeShown={isFireFirst} />
      <PeakTiles forecasts={summary.forecasts} />
    </CardBody>
  )
  const fireSection = <FireOverviewRow fires={summary.fires} />
  return (
    <>
      {isFireFirst ? fireSection : airSection}
      <Separator />
      {isFireFirst ? airSection : fireSection}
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
  // Above a warning, the reading's age would be mistaken for the warning's.
  const headerReading =
    summary?.air.status === 'reading' && !hasWarning(summary) ? summary.air.primary : null
  const status = getStatusMessage(conditions, failure)
  const sentences = summary ? describeConditions(summary) : [status?.title ?? 'Loading']

  return (
    <Touchable
      accessibilityLabel={[title, ...sentences].join('. ')}
      onPress={() => router.navigate({ pathname: '/place/[id]', params: { id: place.id } })}
    >
      <Card>
        <CardHeader icon={place.isCurrentLocation ? 'navigate' : 'location'} title={title}>
          {headerReading && (
            <FreshnessPill label={headerReading.age} isStale={headerReading.isStale} />
          )}
        </CardHeader>
        {summary && <ConditionsContent summary={summary} />}
        {status && <StatusMessage {...status} />}
        {!summary && !status && <SkeletonBody contentHeight={130} />}
      </Card>
    </Touchable>
  )
})
