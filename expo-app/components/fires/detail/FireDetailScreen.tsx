import { FIRE_KIND_LABELS } from '@southerly/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { formatReportShareText } from '@/lib/fires/fire-text'
import { useFireReport } from '@/lib/fires/useFireReport'
import { useRefreshControl } from '@/lib/hooks/useRefreshControl'
import { CardErrorBoundary } from '../../Card'
import { ResourceView } from '../../ResourceView'
import { DetailScreen, ScreenScrollView } from '../../Screen'
import { ShareButton } from '../../ShareButton'
import { SkeletonBody } from '../../Skeleton'
import { StatusMessage } from '../../StatusMessage'
import { AgencyMessageCard } from './AgencyMessageCard'
import { FireHeadline } from './FireHeadline'
import { FireLocationCard } from './FireLocationCard'
import { FireNotices } from './FireNotices'
import { FireTimelineCard } from './FireTimelineCard'

const DEFAULT_TITLE = 'Fire report'

function FireNotFoundScreen({ placeId }: { placeId: string | undefined }): ReactNode {
  function openFiresTab(): void {
    router.back()
    router.navigate({ pathname: '/fires', params: { placeId } })
  }

  return (
    <DetailScreen title={DEFAULT_TITLE}>
      <ScreenScrollView>
        <StatusMessage
          icon="help-circle-outline"
          title="Report not found"
          message="Southerly has no record of this report. That says nothing about the state of the fire."
          action={{ label: 'See current fires', onPress: openFiresTab }}
        />
      </ScreenScrollView>
    </DetailScreen>
  )
}

interface FireDetailScreenProps {
  eventId: string
  /** The place that the distance is measured from. */
  placeId: string | undefined
}

export function FireDetailScreen({ eventId, placeId }: FireDetailScreenProps): ReactNode {
  const state = useFireReport(eventId, placeId)
  const refreshControl = useRefreshControl()
  const { data, time } = state
  if (state.failure === 'notFound') return <FireNotFoundScreen placeId={placeId} />

  return (
    <DetailScreen
      title={data ? FIRE_KIND_LABELS[data.fire.kind] : DEFAULT_TITLE}
      states={[state]}
      actions={data && <ShareButton getText={() => formatReportShareText(data, time.timeZone)} />}
    >
      <ScreenScrollView refreshControl={refreshControl}>
        <ResourceView
          state={state}
          subject={DEFAULT_TITLE}
          skeleton={<SkeletonBody contentHeight={240} />}
        >
          {(report) => (
            <>
              <CardErrorBoundary>
                <FireNotices report={report} time={time} />
                <FireHeadline report={report} now={time.now} />
              </CardErrorBoundary>
              <CardErrorBoundary>
                <AgencyMessageCard fire={report.fire} time={time} />
              </CardErrorBoundary>
              <CardErrorBoundary>
                <FireLocationCard report={report} />
              </CardErrorBoundary>
              <CardErrorBoundary>
                <FireTimelineCard report={report} state={state} />
              </CardErrorBoundary>
            </>
          )}
        </ResourceView>
      </ScreenScrollView>
    </DetailScreen>
  )
}
