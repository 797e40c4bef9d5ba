import { MINUTE_MS, type SourceKind } from '@southerly/core'
import type { ProviderSettings } from '../config'
import type { Database, Transaction } from '../db/client'
import { incrementDatasetVersion } from '../db/dataset-versions'
import {
  recordNotConfigured,
  recordPollFailure,
  recordPollSuccess,
  saveCheckpoint,
  selectCheckpoint,
  tryLockSource,
} from '../db/source-states'
import type { FetchContext, HttpClient } from '../fetchers/types'
import { logger } from '../logger'
import { getSource } from '../sources/catalog'
import { pollAirSource } from './air'
import { describeFetchFailure, redactError } from './describe-failure'
import { pollFireSource } from './fires'
import { pollForecastSource } from './forecast'
import { pollHotspotSource } from './hotspots'
import type { FetchedPoll, SourcePoller } from './types'

export interface PollOptions {
  /** A poll holds one connection throughout, and briefly uses a second for a checkpoint. */
  sql: Database
  sourceId: string
  provider: ProviderSettings
  sendRequest: HttpClient
  getNow: () => Date
  /** The signal that cancels `sendRequest`. A cancelled poll is skipped, not recorded as a failure. */
  signal?: AbortSignal
}

export interface PollResult {
  /** `skipped` if another poll holds the lock, the source is not configured or the poll was cancelled. */
  status: 'succeeded' | 'failed' | 'skipped'
  /** The public cause of a failure. */
  error?: string
}

const POLLERS: Record<SourceKind, SourcePoller> = {
  air: pollAirSource,
  fires: pollFireSource,
  burns: pollFireSource,
  forecast: pollForecastSource,
  hotspots: pollHotspotSource,
}

const STORAGE_FAILURE = 'The server could not store the data'

/** A poll that sends no statement for one cadence plus this margin loses its lock. */
const IDLE_TIMEOUT_MARGIN_MS = MINUTE_MS

async function fetchSource(transaction: Transaction, options: PollOptions): Promise<FetchedPoll> {
  const { sql, sourceId, provider, sendRequest, getNow } = options
  const context: FetchContext = {
    sendRequest,
    baseUrl: provider.baseUrl,
    credential: provider.credential,
    now: getNow(),
    checkpoint: {
      value: await selectCheckpoint(transaction, sourceId),
      save: (value) => saveCheckpoint(sql, sourceId, value),
    },
  }
  const source = getSource(sourceId)
  return POLLERS[source.kind](source, context, sql)
}

async function storePoll(
  transaction: Transaction,
  sourceId: string,
  fetchedPoll: FetchedPoll,
  now: Date,
): Promise<void> {
  const changedDatasets = await fetchedPoll.storeChanges(transaction, now)
  await recordPollSuccess(transaction, sourceId, fetchedPoll, now)
  for (const dataset of changedDatasets) await incrementDatasetVersion(transaction, dataset)
}

async function runLockedPoll(transaction: Transaction, options: PollOptions): Promise<PollResult> {
  const { sourceId, provider, getNow, signal } = options
  if (!provider.isConfigured) {
    await recordNotConfigured(transaction, sourceId)
    return { status: 'skipped' }
  }

  async function recordFailure(error: unknown, description: string): Promise<PollResult> {
    logger.warn({ sourceId, err: redactError(error, provider.credential) }, 'Poll failed')
    await recordPollFailure(transaction, sourceId, description, getNow())
    return { status: 'failed', error: description }
  }

  let fetchedPoll: FetchedPoll
  try {
    fetchedPoll = await fetchSource(transaction, options)
  } catch (error) {
    if (signal?.aborted) return { status: 'skipped' }
    return recordFailure(error, describeFetchFailure(error, provider.credential))
  }

  try {
    await transaction.savepoint((savepoint) =>
      storePoll(savepoint, sourceId, fetchedPoll, getNow()),
    )
  } catch (error) {
    return recordFailure(error, STORAGE_FAILURE)
  }
  return { status: 'succeeded' }
}

/**
 * Fetches a source, stores its changes with their alerts, and records its health. One transaction
 * holds the source's lock and makes the writes, so a poll that loses its lock cannot write.
 */
export async function pollSource(options: PollOptions): Promise<PollResult> {
  const { sql, sourceId } = options
  const idleTimeoutMs = getSource(sourceId).cadenceMinutes * MINUTE_MS + IDLE_TIMEOUT_MARGIN_MS
  try {
    return await sql.begin(async (transaction): Promise<PollResult> => {
      if (!(await tryLockSource(transaction, sourceId, idleTimeoutMs))) return { status: 'skipped' }
      const result = await runLockedPoll(transaction, options)
      await incrementDatasetVersion(transaction, 'sources')
      return result
    })
  } catch (error) {
    logger.error({ sourceId, err: error }, 'Poll transaction failed')
    return { status: 'failed', error: STORAGE_FAILURE }
  }
}
