import { formatAge } from '@southerly/core'
import type { ReactNode } from 'react'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { isFireDataStale } from '@/lib/fires/fire-list'
import { FreshnessPill } from '../FreshnessPill'

/** When the phone last received the fire data on screen. */
export function FireFreshnessPill({ fetchedAt }: { fetchedAt: string | null }): ReactNode {
  const { now } = useTimeContext()
  if (fetchedAt === null) return null
  const age = formatAge(fetchedAt, now)
  const isStale = isFireDataStale(fetchedAt, now)
  return <FreshnessPill label={isStale ? age : `Checked ${age}`} isStale={isStale} />
}
