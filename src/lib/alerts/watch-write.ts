import pRetry from 'p-retry'
import { ApiError } from '../api/errors'
import { tryLockForWatchWrite } from '../db/alert-matching'
import type { Database, Transaction } from '../db/client'

/** About 8 s in all, which is within the app's timeout of 10 s. */
const RETRY_OPTIONS = { retries: 23, minTimeout: 25, maxTimeout: 400 }
const BUSY_CODE = 'busy'

/**
 * Runs `writeWatches` in a transaction during which no poll is matching. A write that has to wait holds
 * no connection, so a large poll cannot exhaust the pool. Throws a 503 if the wait is too long.
 */
export function beginWatchWrite<Result>(
  sql: Database,
  writeWatches: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const attemptWrite = (): Promise<Result> =>
    sql.begin(async (transaction) => {
      if (await tryLockForWatchWrite(transaction)) return writeWatches(transaction)
      throw new ApiError(503, BUSY_CODE, 'The server is busy matching alerts', {
        'Retry-After': '1',
      })
    }) as Promise<Result>

  return pRetry(attemptWrite, {
    ...RETRY_OPTIONS,
    shouldRetry: (error) => error instanceof ApiError && error.code === BUSY_CODE,
  })
}
