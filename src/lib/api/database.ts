import { readDatabaseUrl } from '../config'
import { connectDatabase, type Database } from '../db/client'

/** Public reads have their own pool, so writes that wait for a lock cannot delay them. */
const POOL_SETTINGS = {
  /** The timeout allows for reloading a large dataset. */
  public: { maxConnections: 5, queryTimeoutSeconds: 20 },
  /** The timeout expires before the app's own of 10 s. */
  private: { maxConnections: 10, queryTimeoutSeconds: 8 },
}

type PoolName = keyof typeof POOL_SETTINGS

// Next.js can evaluate this module more than once in a process.
const processState = globalThis as { databasePools?: Map<string, Record<PoolName, Database>> }

function connectPool(databaseUrl: string, poolName: PoolName): Database {
  const { maxConnections, queryTimeoutSeconds } = POOL_SETTINGS[poolName]
  return connectDatabase(databaseUrl, maxConnections, {
    query_timeout: queryTimeoutSeconds,
    // A connection that does not answer a cancellation in this many seconds is replaced.
    cancel_timeout: 1,
    // The default reconnection delay grows to 20 s, which would prolong an outage.
    backoff: () => 0.2,
  })
}

/** Returns one of the API process's connection pools for `DATABASE_URL`. */
export function getApiDatabase(poolName: PoolName = 'public'): Database {
  const poolsByUrl = (processState.databasePools ??= new Map())
  const databaseUrl = readDatabaseUrl(process.env)
  if (!poolsByUrl.has(databaseUrl)) {
    poolsByUrl.set(databaseUrl, {
      public: connectPool(databaseUrl, 'public'),
      private: connectPool(databaseUrl, 'private'),
    })
  }
  return poolsByUrl.get(databaseUrl)[poolName]
}
