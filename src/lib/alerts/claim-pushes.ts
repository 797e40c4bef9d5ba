import type { PushPayload } from '@southerly/core'
import { selectSnapshots } from '../db/alert-snapshots'
import type { Database } from '../db/client'
import { selectPushTokens } from '../db/installations'
import {
  acquireLeases,
  beginDelivery,
  selectPendingRows,
  type LeaseRequest,
  type PendingRow,
} from '../db/outbox-delivery'
import { selectLocatedWatches } from '../db/watches'
import { loadActiveWarnings } from './active-warnings'
import { composePush } from './compose-push'
import { getExpiryCutoff } from './retention'

/** All that is unsent for one leased installation. */
export interface ClaimedPush {
  installationId: number
  token: string | null
  /** Null if nothing is left to send. */
  payload: PushPayload | null
  /** The rows that `payload` carries. */
  rows: PendingRow[]
  /** Rows that are too old to send, or whose watches are gone. */
  obsoleteRows: PendingRow[]
}

function groupByInstallation<Item extends { installationId: number }>(
  items: Item[],
): Map<number, Item[]> {
  const groups = new Map<number, Item[]>()
  for (const item of items) {
    const group = groups.get(item.installationId)
    if (group) group.push(item)
    else groups.set(item.installationId, [item])
  }
  return groups
}

/** Leases the most urgent installations and composes one push for each. */
export function claimPushes(sql: Database, request: LeaseRequest): Promise<ClaimedPush[]> {
  return beginDelivery(sql, async (transaction) => {
    const installationIds = await acquireLeases(transaction, request)
    if (installationIds.length === 0) return []

    const [pendingRows, watches, tokens, activeWarnings] = await Promise.all([
      selectPendingRows(transaction, installationIds),
      selectLocatedWatches(transaction, installationIds),
      selectPushTokens(transaction, installationIds),
      loadActiveWarnings(transaction),
    ])
    const snapshotIds = pendingRows.flatMap((row) => row.snapshotIds)
    const snapshots = await selectSnapshots(transaction, snapshotIds)
    const rowsByInstallation = groupByInstallation(pendingRows)
    const watchesByInstallation = groupByInstallation(watches)
    const expiryCutoff = getExpiryCutoff(request.now)

    return installationIds.map((installationId) => {
      const allRows = rowsByInstallation.get(installationId) ?? []
      const unexpiredRows = allRows.filter(({ createdAt }) => createdAt > expiryCutoff)
      const payload = composePush({
        rows: unexpiredRows,
        watches: watchesByInstallation.get(installationId) ?? [],
        snapshots,
        activeWarnings,
      })
      const rows = payload ? unexpiredRows : []
      const obsoleteRows = allRows.filter((row) => !rows.includes(row))
      return {
        installationId,
        token: tokens.get(installationId) ?? null,
        payload,
        rows,
        obsoleteRows,
      }
    })
  })
}
