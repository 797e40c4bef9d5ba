import { HOUR_MS, isAheadOfClock } from './time'

export const STALE_AFTER_MS = 3 * HOUR_MS
export const EXPIRED_AFTER_MS = 24 * HOUR_MS

/** A `stale` reading is greyed and labelled. An `expired` reading is hidden. */
export type Freshness = 'fresh' | 'stale' | 'expired'

export function getFreshness(observedAt: string, now: Date): Freshness {
  if (isAheadOfClock(observedAt, now)) return 'stale'
  const ageMs = now.getTime() - Date.parse(observedAt)
  if (ageMs <= STALE_AFTER_MS) return 'fresh'
  return ageMs <= EXPIRED_AFTER_MS ? 'stale' : 'expired'
}
