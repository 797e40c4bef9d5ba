import { randomUUID } from 'node:crypto'
import type { Database } from '@/lib/db/client'
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat } from '@/lib/db/worker-heartbeats'
import { logger } from '@/lib/logger'

/** Records a heartbeat now and at each interval. Rejects if the first one fails. */
export async function startHeartbeat(
  sql: Database,
  hasPushChannel: boolean,
  getNow: () => Date,
): Promise<{ stop(): void }> {
  const workerId = randomUUID()
  const sendHeartbeat = (): Promise<void> =>
    recordHeartbeat(sql, { workerId, hasPushChannel, seenAt: getNow() })

  await sendHeartbeat()
  const timer = setInterval(() => {
    sendHeartbeat().catch((error: unknown) => logger.error({ err: error }, 'Heartbeat failed'))
  }, HEARTBEAT_INTERVAL_MS)
  return { stop: () => clearInterval(timer) }
}
