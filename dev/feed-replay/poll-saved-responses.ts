import type { Database } from '@/lib/db/client'
import { createSavedResponseContext } from '@/lib/fetchers/saved-responses'
import { pollSource, type PollResult } from '@/lib/ingest/poll-source'

/** Runs the worker's poll at `now`, with `bodies` in place of the provider's responses. */
export function pollSavedResponses(
  sql: Database,
  sourceId: string,
  bodies: Uint8Array[],
  now: Date,
): Promise<PollResult> {
  const { baseUrl, credential, sendRequest } = createSavedResponseContext(bodies, now)
  const provider = { baseUrl, credential, isConfigured: true }
  return pollSource({ sql, sourceId, provider, sendRequest, getNow: () => now })
}
