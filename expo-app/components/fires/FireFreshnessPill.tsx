import { formatAge } from '@southerly/core'
import type { ReactNode } from 'react'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { isFireDataStale } from '@/lib/fires/fire-list'
import { FreshnessPill } from '../FreshnessPill'

/** `checkedAt` is when the fire data on screen was last known to be current. */
export function FireFreshnessPill({ checkedAt }: { checkedAt: string | null }): ReactNode {
  const { now } = useTimeContext()
  if (checkedAt === null) return null
  const age = formatAge(checkedAt, now)
  const isStale = isFireDataStale(checkedAt, now)
  return <FreshnessPill label={isStale ? age : `Checked ${age}`} isStale={isStale} />
}
