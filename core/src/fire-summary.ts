import { formatCount, formatList } from './format'
import type { FireConditions, FireCounts } from './schemas/conditions'
import type { WarningLevel } from './schemas/fire'
import { describeOutage, formatStates, isSourceAvailable } from './source-availability'
import { findEarliest, formatLocalTime, type TimeContext } from './time'

export interface FireSummary {
  /** `none` is the only status that states an absence of fires. */
  status: 'reports' | 'none' | 'unavailable' | 'incomplete'
  /** Unfinished warnings and incidents. */
  fireCount: number
  highestLevel: WarningLevel
  /** "3 fires within 25 km", "No fires reported within 25 km as of 21:40" or the data problem. */
  headline: string
  /** A data problem that the headline does not state. */
  notice: string | null
  /** "1 smoke notice and 2 planned burns". */
  otherReports: string | null
  /** The oldest `currentAsOf` among the sources of fires. */
  currentAsOf: string | null
}

function describeOtherReports(counts: FireCounts): string | null {
  const phrases: string[] = []
  if (counts.smokeNotice > 0) phrases.push(formatCount(counts.smokeNotice, 'smoke notice'))
  if (counts.plannedBurn > 0) phrases.push(formatCount(counts.plannedBurn, 'planned burn'))
  return phrases.length > 0 ? formatList(phrases) : null
}

/** Decides what a card, list or widget says about nearby fires at `time.now`. */
export function summarizeFires(
  fires: FireConditions,
  time: TimeContext,
  cacheToleranceMs?: number,
): FireSummary {
  const fireSources = fires.sources.filter((source) => source.kind === 'fires')
  const unavailable = fires.sources.filter(
    (source) => !isSourceAvailable(source, time.now, cacheToleranceMs),
  )
  const incomplete = fireSources.filter((source) => source.isIncomplete)

  const fireOutage = describeOutage(
    unavailable.filter(({ kind }) => kind === 'fires'),
    'fire',
    time,
  )
  const burnOutage = describeOutage(
    unavailable.filter(({ kind }) => kind === 'burns'),
    'planned burn',
    time,
  )
  const incompleteNotice =
    incomplete.length > 0 ? `${formatStates(incomplete)} fire data incomplete` : null

  const fireCount = fires.counts.warning + fires.counts.incident
  const currentAsOf = findEarliest(fireSources.map((source) => source.currentAsOf))
  const radius = `within ${fires.radiusKm} km`
  const base = {
    fireCount,
    currentAsOf,
    highestLevel: fires.highestLevel,
    otherReports: describeOtherReports(fires.counts),
    notice: burnOutage,
  }

  if (fireCount > 0) {
    const lastKnownAt = findEarliest([fires.heldSince, fireOutage === null ? null : currentAsOf])
    const asOfSuffix = lastKnownAt === null ? '' : ` as of ${formatLocalTime(lastKnownAt, time)}`
    return {
      ...base,
      status: 'reports',
      headline: `${formatCount(fireCount, 'fire')} ${radius}${asOfSuffix}`,
      notice: fireOutage ?? incompleteNotice ?? burnOutage,
    }
  }
  if (fireOutage !== null || currentAsOf === null) {
    return { ...base, status: 'unavailable', headline: fireOutage ?? 'Fire data unavailable' }
  }
  if (incompleteNotice !== null)
    return { ...base, status: 'incomplete', headline: incompleteNotice }
  return {
    ...base,
    status: 'none',
    headline: `No fires reported ${radius} as of ${formatLocalTime(currentAsOf, time)}`,
  }
}
