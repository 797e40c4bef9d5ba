import { MINUTE_MS, type FireEvent } from '@southerly/core'
import { hasEscalated } from '../alerts/fire-rules'
import type { TrackedFireEvent } from '../db/fire-events'
import type { FireSnapshot, HashedFireRecord } from './fire-snapshot'
import { matchReissues } from './match-reissues'
import type { FireEventChange } from './types'

/** For this long after leaving the feed, an event can be re-issued or return without being new. */
export const RETURN_WINDOW_MS = 10 * MINUTE_MS

/** How long the events that a partial response lacks stay listed. */
const HOLD_DURATION_MS = 90 * MINUTE_MS

/** A feed with fewer events than this can lose any share of them without being considered partial. */
const MIN_EVENT_COUNT_FOR_HOLD = 10

const REVISION_FIELDS = ['kind', 'warningLevel', 'status', 'action'] as const

export interface ReconciliationInput {
  sourceId: string
  /** The source's events that are active, share a key with the snapshot, or are within the return window. */
  knownEvents: TrackedFireEvent[]
  snapshot: FireSnapshot
  now: Date
  createId: () => string
}

export interface Reconciliation {
  /** The rows to insert or update. */
  writes: TrackedFireEvent[]
  /** The events that are new, or whose kind, level, status or action changed. */
  revisedIds: string[]
  /** The input of alert matching. */
  changes: FireEventChange[]
}

function getAbsenceMs(event: FireEvent, now: Date): number {
  return event.missingSince === null ? 0 : now.getTime() - Date.parse(event.missingSince)
}

function isWithinReturnWindow(event: FireEvent, now: Date): boolean {
  return getAbsenceMs(event, now) <= RETURN_WINDOW_MS
}

function isHoldActive(event: TrackedFireEvent, now: Date): boolean {
  return event.isHeld && getAbsenceMs(event, now) < HOLD_DURATION_MS
}

/** Maps each record to the known event that it continues: by feed key, otherwise by area overlap. */
function matchRecords({
  knownEvents,
  snapshot,
  now,
}: ReconciliationInput): Map<HashedFireRecord, TrackedFireEvent> {
  const keyMatches = new Map<HashedFireRecord, TrackedFireEvent>()
  const withdrawnEvents: TrackedFireEvent[] = []
  for (const event of knownEvents) {
    const record = snapshot.records.get(event.feedKey)
    if (record) keyMatches.set(record, event)
    else if (!snapshot.retainedKeys.has(event.feedKey)) withdrawnEvents.push(event)
  }
  const overlapMatches = matchReissues(
    [...snapshot.records.values()].filter(
      (record) => record.matchesByOverlap && !keyMatches.has(record),
    ),
    withdrawnEvents.filter((event) => event.matchesByOverlap && isWithinReturnWindow(event, now)),
  )
  return new Map([...keyMatches, ...overlapMatches])
}

/** Adds the new records and updates the events whose record changed or returned. */
function reconcileRecords(
  { sourceId, snapshot, now, createId }: ReconciliationInput,
  matches: Map<HashedFireRecord, TrackedFireEvent>,
): Reconciliation {
  const result: Reconciliation = { writes: [], revisedIds: [], changes: [] }
  for (const record of snapshot.records.values()) {
    const known = matches.get(record)
    if (known?.contentHash === record.contentHash && known.missingSince === null) continue

    // A late return keeps its id but has no previous version, so it alerts like a new event.
    const isContinuation = known && (isWithinReturnWindow(known, now) || isHoldActive(known, now))
    const previous = isContinuation ? known : null
    const current: TrackedFireEvent = {
      ...record,
      id: known?.id ?? createId(),
      sourceId,
      escalatedAt:
        previous === null || hasEscalated(previous, record)
          ? now.toISOString()
          : previous.escalatedAt,
      missingSince: null,
      isHeld: false,
      retiredAt: null,
    }

    result.writes.push(current)
    if (REVISION_FIELDS.some((field) => known?.[field] !== record[field])) {
      result.revisedIds.push(current.id)
    }
    if (previous?.contentHash !== record.contentHash) result.changes.push({ previous, current })
  }
  return result
}

function isPartialResponse(
  { knownEvents, snapshot }: ReconciliationInput,
  vanishedCount: number,
): boolean {
  const previousCount = knownEvents.filter((event) => event.missingSince === null).length
  const isMassDisappearance =
    previousCount >= MIN_EVENT_COUNT_FOR_HOLD && vanishedCount > previousCount / 2
  return isMassDisappearance || snapshot.isUnidentifiable
}

/** Returns the writes for the active events that no readable record continues. */
function reconcileUnmatchedEvents(
  input: ReconciliationInput,
  unmatchedEvents: TrackedFireEvent[],
): TrackedFireEvent[] {
  const { snapshot, now } = input
  const writes: TrackedFireEvent[] = []
  const vanishedEvents: TrackedFireEvent[] = []
  for (const event of unmatchedEvents) {
    const wasMissing = event.missingSince !== null
    if (snapshot.retainedKeys.has(event.feedKey)) {
      if (wasMissing) writes.push({ ...event, missingSince: null, isHeld: false })
    } else if (!wasMissing) {
      vanishedEvents.push(event)
    } else if (!isHoldActive(event, now)) {
      writes.push({ ...event, isHeld: false, retiredAt: now.toISOString() })
    }
  }

  const isHeld = isPartialResponse(input, vanishedEvents.length)
  const missingSince = now.toISOString()
  return [...writes, ...vanishedEvents.map((event) => ({ ...event, missingSince, isHeld }))]
}

/** Computes the effect of one successful poll on a source's stored events. It performs no I/O. */
export function reconcileFires(input: ReconciliationInput): Reconciliation {
  const matches = matchRecords(input)
  const matchedEvents = new Set(matches.values())
  const unmatchedEvents = input.knownEvents.filter(
    (event) => event.retiredAt === null && !matchedEvents.has(event),
  )
  const { writes, revisedIds, changes } = reconcileRecords(input, matches)
  return {
    writes: [...writes, ...reconcileUnmatchedEvents(input, unmatchedEvents)],
    revisedIds,
    changes,
  }
}
