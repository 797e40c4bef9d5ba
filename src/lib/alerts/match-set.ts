import { insertSnapshots } from '../db/alert-snapshots'
import type { Transaction } from '../db/client'
import { insertOutboxRows, type MatchColumns, type NewOutboxRow } from '../db/outbox'
import { getPriority, type AlertSnapshot } from './snapshot'

/** The offsets of a match's fields. */
const FIELDS = { installationId: 0, watchId: 1, snapshotIndex: 2, distanceMetres: 3 } as const
const FIELD_COUNT = Object.keys(FIELDS).length

type SortedMatches = Record<keyof MatchColumns | 'groupEnds', Int32Array>

/**
 * Collects the matches of one poll and writes them as one outbox row per installation.
 * A poll can have millions of matches, so they are packed into a typed array instead of an object each.
 */
export class MatchSet {
  private values = new Int32Array(0)
  private matchCount = 0
  private minInstallationId = Infinity
  private maxInstallationId = 0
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
    this.minInstallationId = Math.min(this.minInstallationId, watch.installationId)
    this.maxInstallationId = Math.max(this.maxInstallationId, watch.installationId)
  }

  async enqueue(transaction: Transaction, now: Date): Promise<void> {
    if (this.matchCount === 0) return
    const snapshots = [...this.snapshotIndexes.keys()]
    const snapshotIds = await insertSnapshots(transaction, snapshots, now)
    const priorities = new Map(snapshotIds.map((id, index) => [id, getPriority(snapshots[index])]))
    const rows = this.buildRows(this.sortByInstallation(snapshotIds), priorities)
    await insertOutboxRows(transaction, rows, now)
  }

  private getSnapshotIndex(snapshot: AlertSnapshot): number {
    const index = this.snapshotIndexes.get(snapshot)
    if (index !== undefined) return index
    this.snapshotIndexes.set(snapshot, this.snapshotIndexes.size)
    return this.snapshotIndexes.size - 1
  }

  /**
   * A counting sort, which is faster here than a Map or a comparison sort. The matches of
   * installation `minInstallationId + i` end at index `groupEnds[i]` of the columns.
   */
  private sortByInstallation(snapshotIds: number[]): SortedMatches {
    const { values, matchCount, minInstallationId } = this
    const valueCount = matchCount * FIELD_COUNT
    const cursors = new Int32Array(this.maxInstallationId - minInstallationId + 2)
    for (let offset = 0; offset < valueCount; offset += FIELD_COUNT) {
      cursors[values[offset + FIELDS.installationId] - minInstallationId + 1] += 1
    }
    for (let group = 1; group < cursors.length; group += 1) cursors[group] += cursors[group - 1]

    const columns = {
      watchIds: new Int32Array(matchCount),
      snapshotIds: new Int32Array(matchCount),
      distancesMetres: new Int32Array(matchCount),
    }
    for (let offset = 0; offset < valueCount; offset += FIELD_COUNT) {
      const index = cursors[values[offset + FIELDS.installationId] - minInstallationId]++
      columns.watchIds[index] = values[offset + FIELDS.watchId]
      columns.snapshotIds[index] = snapshotIds[values[offset + FIELDS.snapshotIndex]]
      columns.distancesMetres[index] = values[offset + FIELDS.distanceMetres]
    }
    return { ...columns, groupEnds: cursors }
  }

  private *buildRows(
    sorted: SortedMatches,
    priorities: Map<number, number>,
  ): Generator<NewOutboxRow> {
    let start = 0
    for (let group = 0; group < sorted.groupEnds.length; group += 1) {
      const end = sorted.groupEnds[group]
      if (end === start) continue
      const snapshotIds = sorted.snapshotIds.subarray(start, end)
      let priority = -Infinity
      for (const id of snapshotIds) priority = Math.max(priority, priorities.get(id) ?? 0)
      yield {
        installationId: this.minInstallationId + group,
        priority,
        watchIds: sorted.watchIds.subarray(start, end),
        snapshotIds,
        distancesMetres: sorted.distancesMetres.subarray(start, end),
      }
      start = end
    }
  }
}
