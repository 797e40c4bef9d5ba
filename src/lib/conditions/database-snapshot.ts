import type { Database } from '../db/client'
import { selectDatasetVersions, type Dataset } from '../db/dataset-versions'
import { selectSourceStates, type SourceState } from '../db/source-states'
import { coalesceCalls } from './coalesce-calls'

/** How long `getSnapshot` reuses a snapshot, so that one request needs only one version check. */
const MAX_SNAPSHOT_AGE_MS = 100

/** `versions` are never older than `sourceStates`, so data loaded for them is not older either. */
interface Snapshot {
  versions: Map<Dataset, string>
  sourceStates: Map<string, SourceState>
  /** The version of `sources` that was read before `sourceStates`. */
  sourceStatesVersion: string | undefined
  /** From `performance.now()`. */
  checkedAtMs: number
}

interface SnapshotStore {
  latest: Snapshot | null
  refresh(): Promise<Snapshot>
}

const stores = new WeakMap<Database, SnapshotStore>()

async function readSnapshot(sql: Database, previous: Snapshot | null): Promise<Snapshot> {
  const versions = await selectDatasetVersions(sql)
  const sourceStatesVersion = versions.get('sources')
  if (previous && previous.sourceStatesVersion === sourceStatesVersion) {
    return { ...previous, versions, checkedAtMs: performance.now() }
  }
  const states = await selectSourceStates(sql)
  return {
    // Read again, because `states` may include a poll that committed after the first read.
    versions: await selectDatasetVersions(sql),
    sourceStates: new Map(states.map((state) => [state.sourceId, state])),
    sourceStatesVersion,
    checkedAtMs: performance.now(),
  }
}

function getStore(sql: Database): SnapshotStore {
  const existingStore = stores.get(sql)
  if (existingStore) return existingStore
  const store: SnapshotStore = {
    latest: null,
    refresh: coalesceCalls(async () => (store.latest = await readSnapshot(sql, store.latest))),
  }
  stores.set(sql, store)
  return store
}

/** Returns a snapshot that reflects every transaction committed before the call. */
export function refreshSnapshot(sql: Database): Promise<Snapshot> {
  return getStore(sql).refresh()
}

export async function getSnapshot(sql: Database): Promise<Snapshot> {
  const { latest } = getStore(sql)
  const isRecent = latest && performance.now() - latest.checkedAtMs <= MAX_SNAPSHOT_AGE_MS
  return isRecent ? latest : refreshSnapshot(sql)
}
