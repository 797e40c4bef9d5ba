import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import type { ServerPushChannel } from '@southerly/core'
import pRetry from 'p-retry'
import type { Database } from '../db/client'
import { clearPushTokens } from '../db/installations'
import {
  archiveRows,
  beginDelivery,
  releaseLeases,
  scheduleRetries,
  suspendRows,
} from '../db/outbox-delivery'
import { logger } from '../logger'
import { claimPushes, type ClaimedPush } from './claim-pushes'

/** A killed worker's pushes resume after this. It must exceed the send timeout. */
const LEASE_MS = 60_000
const DEFAULT_SEND_TIMEOUT_MS = 15_000
const CLAIM_BATCH_SIZE = 500
const MAX_CONCURRENT_SEND_COUNT = 1000
/** How often outcomes are recorded and new pushes are claimed while sends are in flight. */
const IN_FLIGHT_POLL_INTERVAL_MS = 25

export interface DeliveryOptions {
  sql: Database
  channel: ServerPushChannel
  getNow: () => Date
  sendTimeoutMs?: number
  /** Stops claiming pushes. Sends in flight are still awaited and recorded. */
  signal?: AbortSignal
}

type SendStatus = 'sent' | 'failed' | 'timedOut' | 'invalidToken' | 'notAttempted'

interface Outcome extends ClaimedPush {
  status: SendStatus
}

async function sendPush(
  { token, payload }: ClaimedPush,
  { channel, sendTimeoutMs = DEFAULT_SEND_TIMEOUT_MS }: DeliveryOptions,
): Promise<SendStatus> {
  if (token === null || payload === null) return 'notAttempted'
  let timer: NodeJS.Timeout | undefined
  const timeout = new Promise<'timedOut'>((resolve) => {
    timer = setTimeout(() => resolve('timedOut'), sendTimeoutMs)
  })
  try {
    const result = await Promise.race([channel.send(token, payload), timeout])
    return result === 'timedOut' || result === 'invalidToken' ? result : 'sent'
  } catch {
    // The channel's error is not logged, because it may quote the token or the payload.
    return 'failed'
  } finally {
    clearTimeout(timer)
  }
}

async function recordOutcomes(
  { sql, getNow }: DeliveryOptions,
  holderId: string,
  outcomes: Outcome[],
): Promise<void> {
  if (outcomes.length === 0) return
  const filterOutcomes = (...statuses: SendStatus[]): Outcome[] =>
    outcomes.filter(({ status }) => statuses.includes(status))
  const listRows = (...statuses: SendStatus[]): Outcome['rows'] =>
    filterOutcomes(...statuses).flatMap(({ rows }) => rows)

  const failedCount = filterOutcomes('failed').length
  const timedOutCount = filterOutcomes('timedOut').length
  if (failedCount + timedOutCount > 0) {
    logger.warn({ failedCount, timedOutCount }, 'Push sends failed and will be retried')
  }

  const invalidTokens = filterOutcomes('invalidToken').flatMap(({ token }) => token ?? [])
  const obsoleteRows = outcomes.flatMap((outcome) => outcome.obsoleteRows)
  const installationIds = outcomes.map(({ installationId }) => installationId)
  const writeOutcomes = (): Promise<void> =>
    beginDelivery(sql, async (transaction) => {
      // Installations are locked before outbox rows, in the same order as in the API's writes.
      await clearPushTokens(transaction, invalidTokens)
      await suspendRows(transaction, listRows('invalidToken', 'notAttempted'))
      await archiveRows(transaction, listRows('sent'), getNow())
      await archiveRows(transaction, obsoleteRows, null)
      await scheduleRetries(transaction, listRows('failed', 'timedOut'), getNow())
      await releaseLeases(transaction, holderId, installationIds)
    })
  // An outcome that is never recorded is sent again once its lease expires.
  await pRetry(writeOutcomes, { retries: 3, minTimeout: 500 })
}

/** Sends the due pushes, highest level first, until none is due or in flight. */
export async function deliverDuePushes(options: DeliveryOptions): Promise<void> {
  const { sql, getNow, signal } = options
  const holderId = randomUUID()
  const sendsInFlight = new Set<Promise<void>>()
  const outcomes: Outcome[] = []

  async function startSends(): Promise<number> {
    const maxCount = Math.min(CLAIM_BATCH_SIZE, MAX_CONCURRENT_SEND_COUNT - sendsInFlight.size)
    if (signal?.aborted || maxCount === 0) return 0
    const now = getNow()
    const expiresAt = new Date(now.getTime() + LEASE_MS)
    const pushes = await claimPushes(sql, { holderId, maxCount, now, expiresAt })
    for (const push of pushes) {
      const send = sendPush(push, options).then((status) => {
        outcomes.push({ ...push, status })
        sendsInFlight.delete(send)
      })
      sendsInFlight.add(send)
    }
    return pushes.length
  }

  try {
    while (true) {
      await recordOutcomes(options, holderId, outcomes.splice(0))
      const startedCount = await startSends()
      if (startedCount > 0 || outcomes.length > 0) continue
      if (sendsInFlight.size === 0) return
      await sleep(IN_FLIGHT_POLL_INTERVAL_MS)
    }
  } finally {
    await Promise.all(sendsInFlight)
    await recordOutcomes(options, holderId, outcomes)
  }
}
