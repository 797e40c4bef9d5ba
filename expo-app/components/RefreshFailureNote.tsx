import { formatAge } from '@southerly/core'
import type { ReactNode } from 'react'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import type { ResourceState } from '@/lib/hooks/useResource'
import { IconText } from './IconText'

/** Dates a card's own cached data after a failed refresh, as it can be older than the screen's. */
export function RefreshFailureNote({ state }: { state: ResourceState<unknown> }): ReactNode {
  const { now } = useTimeContext()
  if (state.failure === null || state.fetchedAt === null) return null
  return (
    <IconText icon="cloud-offline-outline">
      {`Last refreshed ${formatAge(state.fetchedAt, now)}`}
    </IconText>
  )
}
