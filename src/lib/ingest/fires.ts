import { randomBytes } from 'node:crypto'
import { max } from 'date-fns/max'
import { enqueueFireAlerts } from '../alerts/fire-alerts'
import type { Transaction } from '../db/client'
import type { Dataset } from '../db/dataset-versions'
import {
  insertFireRevisions,
  selectFeedVersions,
  selectTrackedFireEvents,
  upsertFireEvents,
} from '../db/fire-events'
import { FIRE_FETCHERS } from '../fetchers/fire'
import { buildFireSnapshot, isSnapshotStored, type FireSnapshot } from './fire-snapshot'
import { reconcileFires, RETURN_WINDOW_MS } from './reconcile-fires'
import type { SourcePoller } from './types'

function createEventId(): string {
  return randomBytes(8).toString('hex')
}

async function storeFireSnapshot(
  transaction: Transaction,
  sourceId: string,
  snapshot: FireSnapshot,
  now: Date,
): Promise<Dataset[]> {
  if (isSnapshotStored(snapshot, await selectFeedVersions(transaction, sourceId))) return []

  const knownEvents = await selectTrackedFireEvents(
    transaction,
    sourceId,
    [...snapshot.records.keys()],
    new Date(now.getTime() - RETURN_WINDOW_MS),
  )
  const { writes, revisedIds, changes } = reconcileFires({
    sourceId,
    knownEvents,
    snapshot,
    now,
    createId: createEventId,
  })
  if (writes.length === 0) return []

  await upsertFireEvents(transaction, writes)
  await insertFireRevisions(transaction, revisedIds, now)
  if (changes.length > 0) await enqueueFireAlerts(transaction, changes, now)
  return ['fires']
}

export const pollFireSource: SourcePoller = async (source, context) => {
  const result = await FIRE_FETCHERS[source.id](context)
  const snapshot = buildFireSnapshot(result)
  const updateTimes = result.events.map((event) => event.updatedAt)
  return {
    builtAt: result.builtAt,
    newestItemAt: updateTimes.length > 0 ? max(updateTimes) : null,
    rejectedCount: result.rejected.length,
    isIncomplete: snapshot.isIncomplete,
    storeChanges: (transaction, now) => storeFireSnapshot(transaction, source.id, snapshot, now),
  }
}
