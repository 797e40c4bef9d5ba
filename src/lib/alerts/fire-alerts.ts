import { setImmediate } from 'node:timers/promises'
import type { Transaction } from '../db/client'
import type { FireEventChange } from '../ingest/types'
import { canAlert, matchFireChange } from './fire-matcher'
import { MatchSet } from './match-set'
import { createFireSnapshot } from './snapshot'
import { lockWatchIndex } from './watch-cache'

/** Matches one poll's changes against every watch, and writes the pushes in the poll's transaction. */
export async function enqueueFireAlerts(
  transaction: Transaction,
  changes: FireEventChange[],
  now: Date,
): Promise<void> {
  const relevantChanges = changes.filter(canAlert)
  if (relevantChanges.length === 0) return

  const index = await lockWatchIndex(transaction)
  const matches = new MatchSet()
  for (const change of relevantChanges) {
    const snapshot = createFireSnapshot(change.current)
    matchFireChange(index, change, (watch, distanceKm) => matches.add(watch, snapshot, distanceKm))
    // Yields to the event loop, so that delivery continues during a large poll.
    await setImmediate()
  }
  return matches.enqueue(transaction, now)
}
