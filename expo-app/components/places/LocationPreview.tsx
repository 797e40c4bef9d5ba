import {
  summarizeConditions,
  type Coordinates,
  type CoveredConditions,
  type RadiusKm,
} from '@southerly/core'
import type { ReactNode } from 'react'
import { createConditionsResource } from '@/lib/api/resources'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useResource } from '@/lib/hooks/useResource'
import { MonitorReadingRow } from '../air/MonitorReadingRow'
import { CardBody } from '../Card'
import { FireOverview } from '../fires/FireOverview'
import { IconText } from '../IconText'
import { NoticeText } from '../Notice'
import { OfflineBanner } from '../OfflineBanner'
import { OUTSIDE_COVERAGE_STATUS } from '../ResourceView'
import { Row } from '../RowGroup'
import { SkeletonBody } from '../Skeleton'

function ConditionsPreview({ conditions }: { conditions: CoveredConditions }): ReactNode {
  const { air, fires } = summarizeConditions(conditions, useTimeContext(conditions.timeZone))
  return (
    <CardBody>
      {air.status === 'reading' ? (
        <MonitorReadingRow reading={air.primary} />
      ) : (
        <IconText icon="help-circle-outline">{air.headline}</IconText>
      )}
      {air.secondary && <MonitorReadingRow reading={air.secondary} />}
      {air.notice !== null && <NoticeText>{air.notice}</NoticeText>}
      <FireOverview fires={fires} />
    </CardBody>
  )
}

/** Shows what Southerly has for `point`. The request also fills the cache for the place's card. */
export function LocationPreview({
  point,
  radiusKm,
}: {
  point: Coordinates
  radiusKm: RadiusKm
}): ReactNode {
  const state = useResource(createConditionsResource(point, radiusKm))
  const { data: conditions, failure } = state
  if (conditions?.isCovered) {
    return (
      <>
        <ConditionsPreview conditions={conditions} />
        <OfflineBanner states={[state]} />
      </>
    )
  }
  if (conditions) {
    const { icon, title, message } = OUTSIDE_COVERAGE_STATUS
    return <Row icon={icon} label={title} detail={message} />
  }
  if (failure === null) return <SkeletonBody contentHeight={20} />
  return (
    <Row
      icon="cloud-offline-outline"
      label="Air and fire data unavailable"
      detail="The place can still be saved."
    />
  )
}
