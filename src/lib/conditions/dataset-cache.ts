import { LRUCache } from 'lru-cache'
import type { Database } from '../db/client'
import { selectDatasetVersions, type Dataset } from '../db/dataset-versions'

/** The longest that a process serves a dataset after it has changed in the database. */
const VERSION_CHECK_INTERVAL_MS = 100

const versionCache = new LRUCache<Database, Map<Dataset, string>>({
  max: 16,
  ttl: VERSION_CHECK_INTERVAL_MS,
  fetchMethod: (sql) => selectDatasetVersions(sql),
})

/** Returns a getter for an in-process copy of `dataset`. `loadValue` runs once per dataset version. */
export function createDatasetCache<Value>(
  dataset: Dataset,
  loadValue: (sql: Database) => Promise<Value>,
): (sql: Database) => Promise<Value> {
  const entries = new WeakMap<Database, { version: string | undefined; value: Promise<Value> }>()

  return async (sql) => {
    const version = (await versionCache.forceFetch(sql)).get(dataset)
    const entry = entries.get(sql)
    if (entry && entry.version === version) return entry.value

    const value = loadValue(sql)
    entries.set(sql, { version, value })
    value.catch(() => entries.delete(sql))
    return value
  }
}
