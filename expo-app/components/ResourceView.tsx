import type { ReactNode } from 'react'
import { WORDING } from '@/constants/wording'
import type { RequestFailure } from '@/lib/api/client'
import type { ResourceState } from '@/lib/hooks/useResource'
import { SkeletonBody } from './Skeleton'
import { StatusMessage, type StatusMessageProps } from './StatusMessage'

const FAILURE_MESSAGES: Record<RequestFailure, string> = {
  offline: 'Southerly could not be reached, and this phone has no earlier copy.',
  notFound: 'Southerly’s server has no record of this.',
  server: 'Southerly’s server had a problem, and this phone has no earlier copy.',
}

export const OUTSIDE_COVERAGE_STATUS: StatusMessageProps = {
  icon: 'globe-outline',
  title: WORDING.outsideCoverage,
  message: 'Southerly has air and fire data for Australia only.',
}

/** `subject` names the data, as in "Fire data". */
export function describeFailure(subject: string, failure: RequestFailure): StatusMessageProps {
  return {
    icon: 'cloud-offline-outline',
    title: `${subject} unavailable`,
    message: FAILURE_MESSAGES[failure],
  }
}

interface ResourceViewProps<Data> {
  state: ResourceState<Data>
  subject: string
  skeleton?: ReactNode
  children(data: Data): ReactNode
}

/** Renders the data if there is any, cached or not, and otherwise the loading or failed state. */
export function ResourceView<Data>({
  state,
  subject,
  skeleton = <SkeletonBody />,
  children,
}: ResourceViewProps<Data>): ReactNode {
  if (state.data !== undefined) return children(state.data)
  if (state.failure === null) return skeleton
  return (
    <StatusMessage
      {...describeFailure(subject, state.failure)}
      action={{ label: 'Try again', onPress: state.refetch }}
    />
  )
}
