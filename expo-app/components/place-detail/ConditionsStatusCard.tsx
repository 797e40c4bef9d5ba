import type { Conditions } from '@southerly/core'
import type { ReactNode } from 'react'
import type { ResourceState } from '@/lib/hooks/useResource'
import { Card } from '../Card'
import { OUTSIDE_COVERAGE_STATUS, ResourceView } from '../ResourceView'
import { SkeletonBody } from '../Skeleton'
import { StatusMessage } from '../StatusMessage'

interface ConditionsStatusCardProps {
  state: ResourceState<Conditions>
  subject: string
}

/** Replaces a screen's cards when its conditions are loading, have failed or are outside coverage. */
export function ConditionsStatusCard({ state, subject }: ConditionsStatusCardProps): ReactNode {
  return (
    <Card>
      <ResourceView state={state} subject={subject} skeleton={<SkeletonBody contentHeight={220} />}>
        {() => <StatusMessage {...OUTSIDE_COVERAGE_STATUS} />}
      </ResourceView>
    </Card>
  )
}
