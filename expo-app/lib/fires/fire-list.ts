import {
  MINUTE_MS,
  countFires,
  findEarliest,
  getLevelRank,
  isAheadOfClock,
  isSourceAvailable,
  summarizeFires,
  type FireConditions,
  type FireSummary,
  type NearbyFire,
  type RadiusKm,
  type SourceHealth,
  type TimeContext,
} from '@southerly/core'
import type { Snapshot } from '../offline/snapshots'
import type { FireGroup } from './fire-groups'

/** A shared cache may hold a response this long, so closer responses have no known order. */
const SHARED_CACHE_MAX_AGE_MS = 15_000

/** Fire data older than this is labelled stale and displayed with its date. */
const FIRE_DATA_STALE_AFTER_MS = 3 * MINUTE_MS

const COUNTED_KINDS = ['warning', 'incident', 'smokeNotice', 'plannedBurn'] as const

type FireTotals = Pick<FireConditions, 'counts' | 'highestLevel'>

/** The responses of `/conditions` and `/fires`, which are fetched and cached independently. */
export interface FireListInput {
  radiusKm: RadiusKm
  conditions: Snapshot<FireConditions> | null
  list: Snapshot<NearbyFire[]> | null
}

export interface FireList {
  fires: NearbyFire[]
  summary: FireSummary
  /** Unfinished reports by toggle. Null replaces a 0 that the sources cannot confirm. */
  groupCounts: Record<FireGroup, number | null>
  /** When the list was fetched, or the start of an earlier outage. Null if a source never responded. */
  checkedAt: string | null
  /** True if the conditions count reports that `fires` lacks. */
  hasUnlistedReports: boolean
  /** By the id of each unavailable source: when its events were last known to be current. */
  lastKnownAtBySource: Record<string, string | null>
}

export function isFireDataStale(fetchedAt: string, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(fetchedAt)
  return ageMs > FIRE_DATA_STALE_AFTER_MS || isAheadOfClock(fetchedAt, now)
}

/** Returns true if `totals` has a higher level than `baseline`, or more reports of any kind. */
export function exceedsTotals(totals: FireTotals, baseline: FireTotals): boolean {
  return (
    getLevelRank(totals.highestLevel) > getLevelRank(baseline.highestLevel) ||
    COUNTED_KINDS.some((kind) => totals.counts[kind] > baseline.counts[kind])
  )
}

function hasFires({ counts }: FireTotals): boolean {
  return counts.warning + counts.incident > 0
}

function isListNewer({ conditions, list }: FireListInput): boolean {
  if (!conditions || !list) return false
  return Date.parse(list.fetchedAt) - Date.parse(conditions.fetchedAt) > SHARED_CACHE_MAX_AGE_MS
}

/** Resolves availability at `now`, and caps an available source's `currentAsOf` at `listFetchedAt`. */
function alignSource(source: SourceHealth, listFetchedAt: string | null, now: Date): SourceHealth {
  return isSourceAvailable(source, now)
    ? { ...source, currentAsOf: findEarliest([source.currentAsOf, listFetchedAt]) }
    : { ...source, isAvailable: false }
}

function countGroups({ counts, sources }: FireConditions): FireList['groupCounts'] {
  function confirmCount(count: number, groupSources: SourceHealth[]): number | null {
    const areSourcesHealthy =
      groupSources.length > 0 &&
      groupSources.every((source) => source.isAvailable && !source.isIncomplete)
    return count > 0 || areSourcesHealthy ? count : null
  }

  const fireSources = sources.filter((source) => source.kind === 'fires')
  return {
    warnings: confirmCount(counts.warning + counts.smokeNotice, fireSources),
    incidents: confirmCount(counts.incident, fireSources),
    // Sources of fires also carry burns.
    burns: confirmCount(counts.plannedBurn, sources),
  }
}

function getCheckedAt({ conditions, list }: FireListInput, sources: SourceHealth[]): string | null {
  const outageStarts = sources
    .filter((source) => source.kind === 'fires' && !source.isAvailable)
    .map((source) => source.currentAsOf)
  if (outageStarts.includes(null)) return null
  return findEarliest([(list ?? conditions)?.fetchedAt ?? null, ...outageStarts])
}

/**
 * Combines the two responses. The summary counts the listed events and is never dated later than
 * the list, unless `conditions` has reports that the list lacks: then it counts those.
 */
export function buildFireList(input: FireListInput, time: TimeContext): FireList {
  const { radiusKm, conditions, list } = input
  const fires = list?.data ?? []
  const listFetchedAt = list?.fetchedAt ?? null
  const staleFetchedAt = list && isFireDataStale(list.fetchedAt, time.now) ? list.fetchedAt : null
  const sources = (conditions?.data.sources ?? []).map((source) =>
    alignSource(source, listFetchedAt, time.now),
  )

  const listTotals = countFires(fires)
  const hasUnlistedReports =
    conditions !== null && exceedsTotals(conditions.data, listTotals) && !isListNewer(input)
  // "No fires reported" must not stand above a listed fire, whichever response is newer.
  const totals =
    hasUnlistedReports && (hasFires(conditions.data) || !hasFires(listTotals))
      ? conditions.data
      : { ...listTotals, heldSince: findEarliest([listTotals.heldSince, staleFetchedAt]) }
  const fireConditions = { ...totals, radiusKm, sources }

  return {
    fires,
    hasUnlistedReports,
    checkedAt: getCheckedAt(input, sources),
    // The tolerance is infinite because `alignSource` has already aged the sources.
    summary: summarizeFires(fireConditions, time, Infinity),
    groupCounts: countGroups(fireConditions),
    lastKnownAtBySource: Object.fromEntries(
      sources
        .filter((source) => !source.isAvailable)
        .map((source) => [source.id, findEarliest([source.currentAsOf, listFetchedAt])]),
    ),
  }
}

/** Derives the input for `radiusKm` from the responses for a larger radius. */
export function narrowFireListInput(
  conditions: Snapshot<FireConditions>,
  list: Snapshot<NearbyFire[]>,
  radiusKm: RadiusKm,
): FireListInput | null {
  // The distances of the unlisted reports are unknown, so any of them may be within `radiusKm`.
  if (exceedsTotals(conditions.data, countFires(list.data))) return null
  const fires = list.data.filter((fire) => fire.distanceKm <= radiusKm)
  return {
    radiusKm,
    conditions: { ...conditions, data: { ...conditions.data, ...countFires(fires), radiusKm } },
    list: { ...list, data: fires },
  }
}
