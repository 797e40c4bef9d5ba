import type { CoveredConditions, Place } from '@southerly/core'
import { Fragment, type ReactNode } from 'react'
import {
  checkFireSources,
  checkMonitor,
  checkPermission,
  checkPush,
  checkWatch,
} from '@/lib/alerts/coverage'
import { useDelivery } from '@/lib/alerts/useDelivery'
import { SOURCES_RESOURCE } from '@/lib/api/resources'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useConditions } from '@/lib/hooks/useConditions'
import { useResource } from '@/lib/hooks/useResource'
import { useWatchSettings } from '@/lib/hooks/useUserData'
import { useSyncState, useWatchStatus } from '@/lib/sync/useSync'
import { Separator } from '../Card'
import { OUTSIDE_COVERAGE_STATUS, ResourceView } from '../ResourceView'
import { RowGroup } from '../RowGroup'
import { StatusMessage } from '../StatusMessage'
import { CheckRow } from './CheckRow'
import { TestAlertButton } from './TestAlertButton'

interface SourceChecksProps {
  placeId: string
  conditions: CoveredConditions
}

function SourceChecks({ placeId, conditions }: SourceChecksProps): ReactNode {
  const settings = useWatchSettings(placeId)
  const { data: catalog = [] } = useResource(SOURCES_RESOURCE)
  const time = useTimeContext(conditions.timeZone)
  const fireChecks = checkFireSources(conditions.fires.sources, catalog, settings, time.now)
  return (
    <>
      {fireChecks.map(({ sourceId, ...check }) => (
        <Fragment key={sourceId}>
          <CheckRow {...check} />
          <Separator />
        </Fragment>
      ))}
      <CheckRow {...checkMonitor(conditions, time)} />
    </>
  )
}

/** Lists everything that an alert for a watched place depends on, each with its current state. */
export function CoverageGroup({ place }: { place: Place }): ReactNode {
  const watchStatus = useWatchStatus(place.id)
  const { confirmedAt } = useSyncState()
  const { permission, pushStatus } = useDelivery()
  const conditionsState = useConditions(place)
  const { now } = useTimeContext()
  return (
    <RowGroup
      title="Am I actually covered?"
      footer="Alerts come only from what these sources publish, and can be late or missed."
    >
      <CheckRow {...checkWatch(watchStatus, confirmedAt, now)} />
      <CheckRow {...checkPermission(permission)} />
      <CheckRow {...checkPush(pushStatus)} />
      <ResourceView state={conditionsState} subject="Source status">
        {(conditions) =>
          conditions.isCovered ? (
            <SourceChecks placeId={place.id} conditions={conditions} />
          ) : (
            <StatusMessage {...OUTSIDE_COVERAGE_STATUS} />
          )
        }
      </ResourceView>
      <TestAlertButton placeId={place.id} />
    </RowGroup>
  )
}
