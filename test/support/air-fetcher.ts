import { createSavedResponseContext } from '@/lib/fetchers/saved-responses'
import type { AirFetchResult } from '@/lib/fetchers/types'

/** 15:20 in eastern standard time, 14:50 in central and 13:20 in western. */
export const NOW = new Date('2027-01-08T05:20:00Z')

/** Answers requests in order with `bodies`. A string is sent as it is, and anything else as JSON. */
export function createContext(bodies: unknown[], now = NOW) {
  const texts = bodies.map((body) => (typeof body === 'string' ? body : JSON.stringify(body)))
  return createSavedResponseContext(
    texts.map((text) => Buffer.from(text)),
    now,
  )
}

/** Reduces each reading to [monitorId, observedAt, pm25], with the time to the minute. */
export function listValues({ readings }: AirFetchResult) {
  return readings.map(({ monitorId, observedAt, pm25 }) => [
    monitorId,
    observedAt.replace(':00.000Z', 'Z'),
    pm25,
  ])
}
