import { MINUTE_MS, getLevelRank, type FireRevision, type WarningLevel } from '@southerly/core'
import type { Database } from '@/lib/db/client'
import { incrementDatasetVersion } from '@/lib/db/dataset-versions'

const MINUTES_PER_LEVEL = 55

const EARLIER_STAGES: { warningLevel: WarningLevel; action: string }[] = [
  { warningLevel: 'advice', action: 'Stay Informed' },
  { warningLevel: 'watchAndAct', action: 'Prepare to Leave' },
]

type RevisionRow = Omit<FireRevision, 'recordedAt'> & { eventId: string; recordedAt: Date }

function listEarlierRevisions(current: RevisionRow): RevisionRow[] {
  return EARLIER_STAGES.flatMap(({ warningLevel, action }) => {
    const levelCount = getLevelRank(current.warningLevel) - getLevelRank(warningLevel)
    if (levelCount <= 0) return []
    const recordedAtMs = current.recordedAt.getTime() - levelCount * MINUTES_PER_LEVEL * MINUTE_MS
    return {
      ...current,
      warningLevel,
      action: current.action && action,
      recordedAt: new Date(recordedAtMs),
    }
  })
}

/** Gives each event above Advice that has only one revision a made-up rise through the lower levels. */
export async function seedFireHistory(sql: Database): Promise<void> {
  await sql.begin(async (transaction) => {
    // Revisions are ordered by id, so the existing row is inserted again after the earlier ones.
    const currentRows = await transaction<RevisionRow[]>`
      delete from fire_revisions
      where warning_level in ('watchAndAct', 'emergency')
        and event_id in (select event_id from fire_revisions group by event_id having count(*) = 1)
      returning event_id, recorded_at, kind, warning_level, status, action`
    if (currentRows.length === 0) return
    const rows = currentRows.flatMap((current) => [...listEarlierRevisions(current), current])
    await transaction`insert into fire_revisions ${transaction(rows)}`
    await incrementDatasetVersion(transaction, 'fires')
  })
}
