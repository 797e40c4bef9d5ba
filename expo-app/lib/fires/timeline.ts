import { getLevelRank, type FireEvent, type FireRevision } from '@southerly/core'
import { WORDING } from '@/constants/wording'

export interface TimelineEntry {
  recordedAt: string
  /** "Level raised". */
  title: string
  /** The state after the change. Null for the event's removal from the feed. */
  revision: FireRevision | null
}

function describeChange(revision: FireRevision, previous: FireRevision | undefined): string {
  if (!previous) return 'First recorded'
  const rankChange = getLevelRank(revision.warningLevel) - getLevelRank(previous.warningLevel)
  if (rankChange !== 0) return rankChange > 0 ? 'Level raised' : 'Level lowered'
  if (revision.kind !== previous.kind) return 'Report type changed'
  if (revision.action !== previous.action) return 'Action changed'
  return revision.status !== previous.status ? 'Status changed' : 'Listed again'
}

/** Returns the entries newest first. `revisions` is oldest first. */
export function buildTimeline(
  revisions: FireRevision[],
  { retiredAt, missingSince }: Pick<FireEvent, 'retiredAt' | 'missingSince'>,
): TimelineEntry[] {
  const entries: TimelineEntry[] = revisions.map((revision, index) => ({
    revision,
    recordedAt: revision.recordedAt,
    title: describeChange(revision, revisions[index - 1]),
  }))
  if (retiredAt !== null) {
    const recordedAt = missingSince ?? retiredAt
    entries.push({ recordedAt, title: WORDING.noLongerListed, revision: null })
  }
  return entries.reverse()
}

/** Returns true if `fire` has changed since the last of `revisions`. */
export function isTimelineOutdated(revisions: FireRevision[], fire: FireEvent): boolean {
  const latest = revisions.at(-1)
  const fields = ['kind', 'warningLevel', 'status', 'action'] as const
  return latest !== undefined && fields.some((field) => latest[field] !== fire[field])
}
