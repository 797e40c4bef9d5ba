import {
  lockForMatching,
  selectDeletedWatchIds,
  selectWatchBatches,
  selectWatchCursor,
  type WatchCursor,
} from '../db/alert-matching'
import type { Database, Queryable, Transaction } from '../db/client'
import { WatchIndex } from './watch-index'
import { WatchTable } from './watch-table'

/** The process's copy of the watches. `index` has every change up to `cursor`, and perhaps later ones. */
let cache: { cursor: WatchCursor; index: WatchIndex } | null = null

/** Settles when the load that `warmWatchCache` started has ended. */
let warmUp: Promise<unknown> = Promise.resolve()

async function loadWatches(sql: Queryable, afterRevision: number): Promise<WatchTable> {
  const watches = new WatchTable()
  for await (const batch of selectWatchBatches(sql, afterRevision)) {
    for (const watch of batch) watches.append(watch)
  }
  return watches
}

async function refreshCache(sql: Queryable, cursor: WatchCursor): Promise<WatchIndex> {
  if (cache?.cursor.serverEpoch !== cursor.serverEpoch) {
    // Releases the old copy before the new one is loaded.
    cache = null
    cache = { cursor, index: new WatchIndex(await loadWatches(sql, 0)) }
    return cache.index
  }
  const { index, cursor: previousCursor } = cache
  index.applyChanges(
    await loadWatches(sql, previousCursor.revision),
    await selectDeletedWatchIds(sql, previousCursor.revision),
  )
  cache = { cursor, index }
  return index
}

async function lockAndSelectCursor(transaction: Transaction): Promise<WatchCursor> {
  await lockForMatching(transaction)
  return selectWatchCursor(transaction)
}

/** Loads the watches at start-up. Unlike a cold poll, it does not hold back watch writes meanwhile. */
export async function warmWatchCache(sql: Database): Promise<void> {
  const loading = warmUp.then(async () => refreshCache(sql, await sql.begin(lockAndSelectCursor)))
  warmUp = Promise.allSettled([loading])
  await loading
}

/** Returns an index of every committed watch. No watch can change until `transaction` ends. */
export async function lockWatchIndex(transaction: Transaction): Promise<WatchIndex> {
  await warmUp
  return refreshCache(transaction, await lockAndSelectCursor(transaction))
}
