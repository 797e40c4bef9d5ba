import type { AlertLog } from '@southerly/core'
import { selectAlertRows } from '../db/alert-history'
import { selectSnapshots } from '../db/alert-snapshots'
import { selectInstallationId } from '../db/installations'
import { selectWatchLabels } from '../db/watches'
import type { InstallationScope } from './installation-scope'
import { compareMatches, formatPushId, resolveMatches } from './matches'
import { getRetentionCutoff } from './retention'
import { describeMatch } from './wording'

const MAX_ALERT_LOG_COUNT = 1000

/** Returns one entry per match, newest poll first and most severe first within a poll. */
export async function listAlerts({
  sql,
  installIdHash,
  now,
}: InstallationScope): Promise<AlertLog[]> {
  const installationId = await selectInstallationId(sql, installIdHash)
  if (installationId === null) return []
  const cutoff = getRetentionCutoff(now)
  const rows = await selectAlertRows(sql, installationId, cutoff, MAX_ALERT_LOG_COUNT)
  const watches = await selectWatchLabels(sql, installationId)
  const snapshotIds = rows.flatMap((row) => row.snapshotIds)
  const snapshots = await selectSnapshots(sql, snapshotIds)

  return rows
    .flatMap((row) =>
      resolveMatches(row, watches, snapshots)
        .sort(compareMatches)
        .map((match) => ({ row, match })),
    )
    .slice(0, MAX_ALERT_LOG_COUNT)
    .map(({ row, match }) => ({
      ...describeMatch(match, [match.watch.name], row.createdAt),
      id: `${formatPushId(row)}-${match.watch.id}-${match.snapshotId}`,
      placeId: match.watch.placeId,
      createdAt: row.createdAt.toISOString(),
      sentAt: row.sentAt?.toISOString() ?? null,
    }))
}
