import { makeWorkerUtils } from 'graphile-worker'
import { pruneReadings } from '@/lib/db/air-ingest'
import type { Database } from '@/lib/db/client'
import { pruneFireEvents } from '@/lib/db/fire-events'
import { pruneForecasts } from '@/lib/db/forecasts'
import { pruneHotspots } from '@/lib/db/hotspots'
import { pruneAlerts } from '@/lib/db/outbox'
import { jobQueueLogger } from '@/lib/job-queue-logger'

/** Deletes the rows that are past their retention period. */
export async function pruneExpiredData(sql: Database, now: Date): Promise<void> {
  await pruneAlerts(sql, now)
  await pruneReadings(sql, now)
  await pruneFireEvents(sql, now)
  await pruneForecasts(sql, now)
  await pruneHotspots(sql, now)
}

/** Deletes the jobs that failed or whose worker crashed. */
export async function pruneFailedJobs(databaseUrl: string): Promise<void> {
  const workerUtils = await makeWorkerUtils({
    connectionString: databaseUrl,
    logger: jobQueueLogger,
  })
  try {
    await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] })
  } finally {
    await workerUtils.release()
  }
}
