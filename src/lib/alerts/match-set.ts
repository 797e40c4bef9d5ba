import { insertSnapshots } from '../db/alert-snapshots'
import type { Transaction } from '../db/client'
import { insertOutboxRows, type NewOutboxRow } from '../db/outbox'
import { getPriority, type AlertSnapshot } from './snapshot'

const END_OF_LIST = -1

export interface EnqueueResult {
  matchCount: number
  pushCount: number
}

/**
 * Collects the matches of one poll and writes them as one outbox row per installation.
 * A poll can have millions of matches, so they are held in columns instead of an object each.
 */
export class MatchSet {
  private readonly snapshotIndexes = new Map<AlertSnapshot, number>()
  /** The head of each installation's linked list of matches. */
  private readonly lastMatchByInstallation = new Map<number, number>()
  private readonly columns = {
    previousMatch: [] as number[],
    watchId: [] as number[],
    snapshotIndex: [] as number[],
    distanceMetres: [] as number[],
  }

  /** Matches that pass the same `snapshot` object share one stored snapshot. */
  add(
    watch: { id: number; installationId: number },
    snapshot: AlertSnapshot,
    distanceKm: number,
  ): void {
    const { columns, snapshotIndexes, lastMatchByInstallation } = this
    let snapshotIndex = snapshotIndexes.get(snapshot)
    if (snapshotIndex === undefined) {
      snapshotIndex = snapshotIndexes.size
      snapshotIndexes.set(snapshot, snapshotIndex)
    }
    columns.previousMatch.push(lastMatchByInstallation.get(watch.installationId) ?? END_OF_LIST)
    lastMatchByInstallation.set(watch.installationId, columns.watchId.length)
    columns.watchId.push(watch.id)
    columns.snapshotIndex.push(snapshotIndex)
    // Rounded up, because 0 means inside the area.
    columns.distanceMetres.push(Math.ceil(distanceKm * 1000))
  }

  async enqueue(transaction: Transaction, now: Date): Promise<EnqueueResult> {
    const matchCount = this.columns.watchId.length
    if (matchCount > 0) {
      const snapshots = [...this.snapshotIndexes.keys()]
      const snapshotIds = await insertSnapshots(transaction, snapshots, now)
      await insertOutboxRows(
        transaction,
        this.groupRows(snapshotIds, snapshots.map(getPriority)),
        now,
      )
    }
    return { matchCount, pushCount: this.lastMatchByInstallation.size }
  }

  private *groupRows(snapshotIds: number[], priorities: number[]): Generator<NewOutboxRow> {
    const { previousMatch, watchId, snapshotIndex, distanceMetres } = this.columns
    for (const [installationId, lastMatch] of this.lastMatchByInstallation) {
      const row: NewOutboxRow = {
        installationId,
        priority: priorities[snapshotIndex[lastMatch]],
        watchIds: [],
        snapshotIds: [],
        distancesMetres: [],
      }
      for (let match = lastMatch; match !== END_OF_LIST; match = previousMatch[match]) {
        row.priority = Math.max(row.priority, priorities[snapshotIndex[match]])
        row.watchIds.push(watchId[match])
        row.snapshotIds.push(snapshotIds[snapshotIndex[match]])
        row.distancesMetres.push(distanceMetres[match])
      }
      yield row
    }
  }
}
