import { HOUR_MS, getFreshness, type ActiveMonitor } from '@southerly/core'
import {
  disarmWatches,
  rearmWatches,
  rearmWatchesAlertedBy,
  selectDisarmedWatchIds,
} from '../db/alert-pm25-state'
import type { Transaction } from '../db/client'
import { selectActiveMonitors } from '../db/monitors'
import type { NewObservation } from '../ingest/types'
import { MatchSet } from './match-set'
import { matchReadings } from './pm25-matcher'
import type { Pm25Snapshot } from './snapshot'
import { lockWatchIndex } from './watch-cache'

const REARM_AFTER_MS = 6 * HOUR_MS

/** Returns a getter that creates one snapshot per monitor and threshold. */
function createSnapshotCache(): (monitor: ActiveMonitor, threshold: number) => Pm25Snapshot {
  const snapshots = new Map<string, Pm25Snapshot>()
  return ({ id, name, isIndicative, latest: { pm25, observedAt } }, threshold) => {
    const key = `${threshold} ${id}`
    let snapshot = snapshots.get(key)
    if (!snapshot) {
      snapshot = { type: 'pm25', monitorName: name, isIndicative, pm25, observedAt, threshold }
      snapshots.set(key, snapshot)
    }
    return snapshot
  }
}

/** Alerts, disarms and re-arms watches for one poll's new readings, which `monitors` must already hold. */
export async function enqueuePm25Alerts(
  transaction: Transaction,
  observations: NewObservation[],
  now: Date,
): Promise<void> {
  const index = await lockWatchIndex(transaction)
  const updatedIds = new Set(observations.map(({ monitorId }) => monitorId))
  const freshMonitors = (await selectActiveMonitors(transaction, now)).filter(
    ({ latest }) => getFreshness(latest.observedAt, now) === 'fresh',
  )
  const updatedMonitors = new Set(freshMonitors.filter(({ id }) => updatedIds.has(id)))
  if (updatedMonitors.size === 0) return

  await rearmWatchesAlertedBy(transaction, new Date(now.getTime() - REARM_AFTER_MS))
  const getSnapshot = createSnapshotCache()
  const matches = new MatchSet()
  const alertedIds: number[] = []
  const rearmedIds: number[] = []
  matchReadings(index, {
    freshMonitors,
    updatedMonitors,
    disarmedWatchIds: await selectDisarmedWatchIds(transaction),
    onAlert: (watch, monitor, distanceKm) => {
      matches.add(watch, getSnapshot(monitor, watch.pm25Threshold), distanceKm)
      alertedIds.push(watch.id)
    },
    onRearm: (watch) => rearmedIds.push(watch.id),
  })
  await rearmWatches(transaction, rearmedIds)
  await disarmWatches(transaction, alertedIds, now)
  return matches.enqueue(transaction, now)
}
