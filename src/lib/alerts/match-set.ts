import { insertSnapshots } from '../db/alert-snapshots'
import type { Transaction } from '../db/client'
import { insertOutboxRows, type NewOutboxRow } from '../db/outbox'
import { getPriority, type AlertSnapshot } from './snapshot'

/** The offsets of a match's fields. `previousMatch` links the matches of one installation. */
const FIELDS = { previousMatch: 0, watchId: 1, snapshotIndex: 2, distanceMetres: 3 } as const
const FIELD_COUNT = Object.keys(FIELDS).length
const END_OF_LIST = -1

export interface EnqueueResult {
  matchCount: number
  pushCount: number
}

/**
 * Collects the matches of one poll and writes them as one outbox row per installation.
 * A poll can have millions of matches, so they are packed into a typed array instead of an object each.
 */
export class MatchSet {
  private values = new Int32Array(0)
  private matchCount = 0
  private readonly snapshotIndexes = new Map<AlertSnapshot, number>()
  /** By installation id, the offset in `values` of its last match. */
  private readonly lastOffsets = new Map<number, number>()

  /** Matches that pass the same `snapshot` object share one stored snapshot. */
  add(
    watch: { id: number; installationId: number },
    snapshot: AlertSnapshot,
    distanceKm: number,
  ): void {
    const offset = this.matchCount * FIELD_COUNT
    if (offset === this.values.length) {
      const grownValues = new Int32Array(2 * offset + FIELD_COUNT)
      grownValues.set(this.values)
      this.values = grownValues
    }
    const { values, lastOffsets } = this
    values[offset + FIELDS.previousMatch] = lastOffsets.get(watch.installationId) ?? END_OF_LIST
    values[offset + FIELDS.watchId] = watch.id
    values[offset + FIELDS.snapshotIndex] = this.getSnapshotIndex(snapshot)
    // Rounded up, because 0 means inside the area.
    values[offset + FIELDS.distanceMetres] = Math.ceil(distanceKm * 1000)
    lastOffsets.set(watch.installationId, offset)
    this.matchCount += 1
  }

  async enqueue(transaction: Transaction, now: Date): Promise<EnqueueResult> {
    if (this.matchCount > 0) {
      const snapshots = [...this.snapshotIndexes.keys()]
      const snapshotIds = await insertSnapshots(transaction, snapshots, now)
      const rows = this.buildRows(snapshotIds, snapshots.map(getPriority))
      await insertOutboxRows(transaction, rows, now)
    }
    return { matchCount: this.matchCount, pushCount: this.lastOffsets.size }
  }

  private getSnapshotIndex(snapshot: AlertSnapshot): number {
    const index = this.snapshotIndexes.get(snapshot)
    if (index !== undefined) return index
    this.snapshotIndexes.set(snapshot, this.snapshotIndexes.size)
    return this.snapshotIndexes.size - 1
  }

  /** Yields rows in primary key order, which PostgreSQL indexes fastest. */
  private *buildRows(snapshotIds: number[], priorities: number[]): Generator<NewOutboxRow> {
    const { values, lastOffsets } = this
    for (const installationId of Int32Array.from(lastOffsets.keys()).sort()) {
      const row: NewOutboxRow = {
        installationId,
        priority: -Infinity,
        watchIds: [],
        snapshotIds: [],
        distancesMetres: [],
      }
      let offset = lastOffsets.get(installationId) ?? END_OF_LIST
      while (offset !== END_OF_LIST) {
        const snapshotIndex = values[offset + FIELDS.snapshotIndex]
        row.priority = Math.max(row.priority, priorities[snapshotIndex])
        row.watchIds.push(values[offset + FIELDS.watchId])
        row.snapshotIds.push(snapshotIds[snapshotIndex])
        row.distancesMetres.push(values[offset + FIELDS.distanceMetres])
        offset = values[offset + FIELDS.previousMatch]
      }
      yield row
    }
  }
}
