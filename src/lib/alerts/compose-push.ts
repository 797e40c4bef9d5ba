import { formatCount, joinSentences, type PushPayload } from '@southerly/core'
import type { PendingRow } from '../db/outbox-delivery'
import type { LocatedWatch } from '../db/watches'
import { listNearbyWarnings, type ActiveWarning } from './active-warnings'
import { compareMatches, formatPushId, resolveMatches, type Match } from './matches'
import { getPriority, type AlertSnapshot } from './snapshot'
import { describeActiveWarning, describeMatch } from './wording'

export interface PushInput {
  /** One installation's unsent rows, oldest first. */
  rows: PendingRow[]
  /** All of that installation's watches. */
  watches: LocatedWatch[]
  snapshots: Map<number, AlertSnapshot>
  activeWarnings: ActiveWarning[]
}

/** Identifies what a match is about, across versions. */
function getSubject({ snapshot }: Match): string {
  if (snapshot.type === 'test') return 'test'
  return snapshot.type === 'fire' ? snapshot.eventId : `monitor ${snapshot.monitorName}`
}

/** Keeps each place's newest match of each subject, so that a superseded version never leads. */
function foldMatches({ rows, watches, snapshots }: PushInput): Match[] {
  const newestMatches = new Map<string, Match>()
  for (const row of rows) {
    for (const match of resolveMatches(row, watches, snapshots)) {
      newestMatches.set(`${match.watch.id} ${getSubject(match)}`, match)
    }
  }
  const matches = [...newestMatches.values()].sort(compareMatches)
  // A real alert never mentions a test that is folded into it.
  const realMatches = matches.filter(({ snapshot }) => snapshot.type !== 'test')
  return realMatches.length > 0 ? realMatches : matches
}

function countSubjects(matches: Match[]): number {
  return new Set(matches.map(getSubject)).size
}

/**
 * Push services may deliver only the newest push, so each names the active warnings that outrank it:
 * those at a higher level, and those at the same level that cover a place while its lead does not.
 */
function describeHigherWarnings({ watches, activeWarnings }: PushInput, lead: Match): string {
  const leadPriority = getPriority(lead.snapshot)
  const warnings = activeWarnings.filter(({ snapshot }) => getPriority(snapshot) >= leadPriority)
  const matches = watches
    .flatMap((watch) =>
      listNearbyWarnings(warnings, watch).map(({ warning, distanceKm }) => ({
        watch,
        snapshot: warning.snapshot,
        distanceKm,
      })),
    )
    .filter(
      ({ snapshot, distanceKm }) =>
        getPriority(snapshot) > leadPriority || (distanceKm === 0 && lead.distanceKm > 0),
    )
    .sort(compareMatches)
  if (matches.length === 0) return ''
  const description = describeActiveWarning(matches[0], countSubjects(matches) - 1)
  return lead.snapshot.type === 'test' ? `Not a test: ${description}` : description
}

/** Folds an installation's unsent rows into one push. Returns null if they have no match left. */
export function composePush(input: PushInput): PushPayload | null {
  const matches = foldMatches(input)
  const newestRow = input.rows.at(-1)
  if (matches.length === 0 || !newestRow) return null

  const [lead] = matches
  const placeNames = matches
    .filter((match) => getSubject(match) === getSubject(lead))
    .map(({ watch }) => watch.name)
  const content = describeMatch(lead, placeNames, newestRow.createdAt)
  const otherCount = countSubjects(matches) - 1
  return {
    ...content,
    id: formatPushId(newestRow),
    createdAt: newestRow.createdAt.toISOString(),
    placeIds: [...new Set(matches.map(({ watch }) => watch.placeId))],
    body: joinSentences([
      content.body,
      otherCount > 0 ? `Plus ${formatCount(otherCount, 'more alert')}` : '',
      describeHigherWarnings(input, lead),
    ]),
  }
}
