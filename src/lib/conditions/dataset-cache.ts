import type { Database } from '../db/client'
import type { Dataset } from '../db/dataset-versions'
import { getSnapshot } from './database-snapshot'

/**
 * Returns a getter for an in-process copy of `dataset`. `loadValue` runs once per dataset version,
 * one run at a time, and may reuse the unchanged parts of `previous`.
 */
export function createDatasetCache<Value>(
  dataset: Dataset,
  loadValue: (sql: Database, previous: NoInfer<Value> | undefined) => Promise<Value>,
): (sql: Database) => Promise<Value> {
  const entries = new WeakMap<Database, { version: string | undefined; value: Promise<Value> }>()

  return async (sql) => {
    const version = (await getSnapshot(sql)).versions.get(dataset)
    const entry = entries.get(sql)
    if (entry && entry.version === version) return entry.value

    const value = Promise.resolve(entry?.value).then((previous) => loadValue(sql, previous))
    entries.set(sql, { version, value })
    value.catch(() => entries.delete(sql))
    return value
  }
}
