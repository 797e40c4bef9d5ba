import { readDatabaseUrl } from '../config'
import { connectDatabase, type Database } from '../db/client'

// Next.js can evaluate this module more than once in a process.
const processState = globalThis as { databasePools?: Map<string, Database> }

/** Returns the API process's connection pool for `DATABASE_URL`. */
export function getApiDatabase(): Database {
  const pools = (processState.databasePools ??= new Map())
  const databaseUrl = readDatabaseUrl(process.env)
  if (!pools.has(databaseUrl)) pools.set(databaseUrl, connectDatabase(databaseUrl))
  return pools.get(databaseUrl)
}
