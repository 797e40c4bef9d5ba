import { insertSnapshots } from '../db/alert-snapshots'
import type { Transaction } from '../db/client'
import { insertOutboxRows, type NewOutboxRow } from '../db/outbox'
import { getPriority, type AlertSnapshot } from './snapshot'

/** The offsets of a match's fields. */
const FIELDS = { installationId: 0, watchId: 1, snapshotIndex: 2, distanceMetres: 3 } as const
const FIELD_COUNT = Object.keys(FIELDS).length

/**
 * Collects the matches of one poll and writes them as one outbox row per installation.
 * A poll can have millions of matches, so they are packed into a typed array instead of an object each.
 */
export class MatchSet {
  private values = new Int32Array(0)
  private matchCount = 0
  private readonly snapshotIndexes = new Map<AlertSnapshot, number>()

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
    const { values } = this
    values[offset + FIELDS.installationId] = watch.installationId
    values[offset + FIELDS.watchId] = watch.id
    values[offset + FIELDS.snapshotIndex] = this.getSnapshotIndex(snapshot)
    // Rounded up, because 0 means inside the area.
    values[offset + FIELDS.distanceMetres] = Math.ceil(distanceKm * 1000)
    this.matchCount += 1
  }

  async enqueue(transaction: Transaction, now: Date): Promise<void> {
    if (this.matchCount === 0) return
    const snapshots = [...this.snapshotIndexes.keys()]
    const snapshotIds = await insertSnapshots(transaction, snapshots, now)
    const rows = this.buildRows(snapshotIds, snapshots.map(getPriority))
    await insertOutboxRows(transaction, rows, now)
  }

  private getSnapshotIndex(snapshot: AlertSnapshot): number {
    const index = this.snapshotIndexes.get(snapshot)
    if (index !== undefined) return index
    this.snapshotIndexes.set(snapshot, this.snapshotIndexes.size)
    return this.snapshotIndexes.size - 1
  }

  /** Sorts keys that hold the installation id above the offset. A comparator or a Map is much slower. */
  private sortOffsetsByInstallation(): Uint32Array {
    const keys = new BigUint64Array(this.matchCount)
    for (let index = 0; index < keys.length; index += 1) {
      const offset = index * FIELD_COUNT
      keys[index] = (BigInt(this.values[offset + FIELDS.installationId]) << 32n) | BigInt(offset)
    }
    keys.sort()
    return new Uint32Array(keys.length).map((_, index) => Number(keys[index] & 0xffff_ffffn))
  }

  private *buildRows(snapshotIds: number[], priorities: number[]): Generator<NewOutboxRow> {
    const { values } = this
    let row: NewOutboxRow | undefined
    for (const offset of this.sortOffsetsByInstallation()) {
      const installationId = values[offset + FIELDS.installationId]
      const snapshotIndex = values[offset + FIELDS.snapshotIndex]
      const priority = priorities[snapshotIndex]
      if (row?.installationId !== installationId) {
        if (row) yield row
        row = { installationId, priority, watchIds: [], snapshotIds: [], distancesMetres: [] }
      }
      row.priority = Math.max(row.priority, priority)
      row.watchIds.push(values[offset + FIELDS.watchId])
      row.snapshotIds.push(snapshotIds[snapshotIndex])
      row.distancesMetres.push(values[offset + FIELDS.distanceMetres])
    }
    if (row) yield row
  }
}
