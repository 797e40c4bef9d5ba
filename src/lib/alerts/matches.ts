import type { MatchColumns } from '../db/outbox'
import type { WatchLabel } from '../db/watches'
import { getPriority, type AlertSnapshot } from './snapshot'

/** One fire, reading or test at one watched place. */
export interface Match {
  watch: WatchLabel
  snapshot: AlertSnapshot
  distanceKm: number
}

/** Resolves a stored row's matches. A match whose watch or snapshot has been deleted is omitted. */
export function resolveMatches(
  row: MatchColumns,
  watches: WatchLabel[],
  snapshots: Map<number, AlertSnapshot>,
): (Match & { snapshotId: number })[] {
  return row.watchIds.flatMap((watchId, index) => {
    const watch = watches.find(({ id }) => id === watchId)
    const snapshotId = row.snapshotIds[index]
    const snapshot = snapshots.get(snapshotId)
    return watch && snapshot
      ? { watch, snapshot, snapshotId, distanceKm: row.distancesMetres[index] / 1000 }
      : []
  })
}

/** Orders by descending level, then fires before readings, then by ascending distance. */
export function compareMatches(first: Match, second: Match): number {
  return (
    getPriority(second.snapshot) - getPriority(first.snapshot) ||
    Number(second.snapshot.type === 'fire') - Number(first.snapshot.type === 'fire') ||
    first.distanceKm - second.distanceKm ||
    first.watch.id - second.watch.id
  )
}

/** The time keeps ids unique on the phone if the database is restored or replaced. */
export function formatPushId(row: { id: string; createdAt: Date }): string {
  return `${row.createdAt.getTime()}-${row.id}`
}
