import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { Queryable } from './client'

export interface RateLimit {
  name: string
  maxCount: number
  windowSeconds: number
}

/** Counts one request. Returns null if it is within `limit`, otherwise the milliseconds until the window ends. */
export async function consumeRateLimit(
  sql: Queryable,
  limit: RateLimit,
  key: string,
): Promise<number | null> {
  const limiter = new RateLimiterPostgres({
    // The library expects the query interface of node-postgres.
    storeClient: {
      query: async ({ text, values }: { text: string; values: (string | number)[] }) => {
        const rows = await sql.unsafe(text, values, { prepare: true })
        return { rows, rowCount: rows.count }
      },
    },
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  })
  try {
    await limiter.consume(key)
    return null
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) return rejection.msBeforeNext
    throw rejection
  }
}

export async function pruneRateLimits(sql: Queryable, now: Date): Promise<void> {
  await sql`delete from rate_limits where expire < ${now.getTime()}`
}
