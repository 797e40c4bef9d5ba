import { setTimeout as sleep } from 'node:timers/promises'
import { listenToOutbox } from '../db/outbox'
import { logger } from '../logger'
import { deliverDuePushes, type DeliveryOptions } from './delivery'

/** Polling finds retries, expired leases, and pushes whose notification was lost. */
const DEFAULT_POLL_INTERVAL_MS = 1000

interface DeliveryLoopOptions extends Omit<DeliveryOptions, 'signal'> {
  pollIntervalMs?: number
}

/** Delivers pushes as they become due. `stop` resolves once the sends in flight are recorded. */
export function startDeliveryLoop({
  pollIntervalMs = DEFAULT_POLL_INTERVAL_MS,
  ...options
}: DeliveryLoopOptions): { stop(): Promise<void> } {
  const shutdown = new AbortController()
  let wakeUp = new AbortController()

  async function runLoop(): Promise<void> {
    let unlisten: (() => Promise<void>) | undefined
    while (!shutdown.signal.aborted) {
      // Replaced before the delivery, so that a notification during it skips the next sleep.
      wakeUp = new AbortController()
      unlisten ??= await listenToOutbox(options.sql, () => wakeUp.abort()).catch((error) => {
        logger.warn({ err: error }, 'LISTEN on the outbox failed')
        return undefined
      })
      await deliverDuePushes({ ...options, signal: shutdown.signal }).catch((error) => {
        logger.error({ err: error }, 'Push delivery failed')
      })
      await Promise.allSettled([sleep(pollIntervalMs, null, { signal: wakeUp.signal })])
    }
    await Promise.allSettled([unlisten?.()])
  }

  const loop = runLoop()
  return {
    stop: () => {
      shutdown.abort()
      wakeUp.abort()
      return loop
    },
  }
}
