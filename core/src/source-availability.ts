import { formatList } from './format'
import type { SourceHealth } from './schemas/source'
import { MINUTE_MS, findEarliest, formatLocalTime, isAheadOfClock, type TimeContext } from './time'

/** A source is unavailable once this many cadences pass without a successful poll. */
export const MAX_MISSED_CADENCES = 3

/** The extra age that a cached response may reach on screen before its sources count as unavailable. */
const DEFAULT_CACHE_TOLERANCE_MS = 10 * MINUTE_MS

/** Applies the server's verdict, then ages it, because the response may come from the phone's cache. */
export function isSourceAvailable(
  source: SourceHealth,
  now: Date,
  cacheToleranceMs: number = DEFAULT_CACHE_TOLERANCE_MS,
): boolean {
  if (!source.isAvailable || source.currentAsOf === null) return false
  if (isAheadOfClock(source.currentAsOf, now)) return false
  const maxAgeMs = MAX_MISSED_CADENCES * source.cadenceMinutes * MINUTE_MS + cacheToleranceMs
  return now.getTime() - Date.parse(source.currentAsOf) <= maxAgeMs
}

/** Formats as "NSW and ACT". */
export function formatStates(sources: SourceHealth[]): string {
  return formatList([...new Set(sources.flatMap((source) => source.state ?? []))])
}

/** Formats as "NSW fire data unavailable since 21:10". Returns null if `sources` is empty. */
export function describeOutage(
  sources: SourceHealth[],
  subject: string,
  time: TimeContext,
): string | null {
  if (sources.length === 0) return null
  const since = findEarliest(sources.map((source) => source.currentAsOf))
  const sinceSuffix = since === null ? '' : ` since ${formatLocalTime(since, time)}`
  return `${formatStates(sources)} ${subject} data unavailable${sinceSuffix}`
}
