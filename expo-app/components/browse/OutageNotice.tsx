import type { Source, StateCode } from '@southerly/core'
import type { ReactNode } from 'react'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { formatLastUpdate } from '@/lib/source-status'
import { NoticeCard } from '../Notice'

/** Renders nothing while the air source of `state` is available. */
export function OutageNotice({
  state,
  unavailableSources,
}: {
  state: StateCode
  unavailableSources: Source[]
}): ReactNode {
  const { now } = useTimeContext()
  const source = unavailableSources.find((candidate) => candidate.state === state)
  if (!source) return null
  return (
    <NoticeCard label={`${state} air data unavailable`} detail={formatLastUpdate(source, now)} />
  )
}
