import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE_MS } from '@southerly/core'
import { LRUCache } from 'lru-cache'
import pRetry from 'p-retry'
import type { HttpClient, ProviderRequest, ProviderResponse } from '../fetchers/types'
import { attemptRequest } from './attempt'
import { ProviderRequestError } from './request-error'
import { addConditionalRequests } from './response-cache'

export interface HttpClientOptions {
  /** Caps the timeout of every request. */
  maxTimeoutMs?: number
  /** The delay before the first retry. It doubles for the next, and has jitter. */
  retryDelayMs?: number
  /** Cancels the requests in progress and all later ones. */
  signal?: AbortSignal
}

/** Three attempts and their delays fit within the shortest cadence, one minute. */
const DEFAULT_TIMEOUT_MS = 15_000
const DEFAULT_RETRY_DELAY_MS = 1000
const RETRY_COUNT = 2
/** A longer `Retry-After` fails the request and suspends requests to its endpoint. */
const MAX_RETRY_WAIT_MS = 5000
/** A provider's mistaken `Retry-After` must not disable a fire feed for hours. */
const MAX_SUSPENSION_MS = 15 * MINUTE_MS

/** Parses `Retry-After`, which is a number of seconds or an HTTP date. Returns 0 if it is absent or invalid. */
function parseRetryAfterMs(headers: Headers): number {
  const value = headers.get('Retry-After') ?? ''
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now()
  return delayMs > 0 ? Math.min(delayMs, MAX_SUSPENSION_MS) : 0
}

function assertAcceptedStatus(request: ProviderRequest, response: ProviderResponse): void {
  const { status, headers } = response
  if ((status >= 200 && status < 300) || request.acceptedStatuses?.includes(status)) return
  const isRetryable = status >= 500 || status === 408 || status === 429
  throw new ProviderRequestError(`The provider responded with HTTP ${status}`, {
    isRetryable,
    retryAfterMs: isRetryable ? parseRetryAfterMs(headers) : 0,
  })
}

function canRetry(error: unknown): error is ProviderRequestError {
  return (
    error instanceof ProviderRequestError &&
    error.isRetryable &&
    error.retryAfterMs <= MAX_RETRY_WAIT_MS
  )
}

/** Creates the client for provider requests. Keep one per process: it remembers validators and `Retry-After`. */
export function createHttpClient(options: HttpClientOptions = {}): HttpClient {
  const { maxTimeoutMs = Infinity, retryDelayMs = DEFAULT_RETRY_DELAY_MS } = options
  const suspensions = new LRUCache<string, ProviderRequestError>({ max: 500 })

  function sendWithRetries(request: ProviderRequest): Promise<ProviderResponse> {
    const timeoutMs = Math.min(request.timeoutMs ?? DEFAULT_TIMEOUT_MS, maxTimeoutMs)
    // A signal per request keeps the listeners of concurrent requests off the shared signal.
    const signal = AbortSignal.any(options.signal ? [options.signal] : [])
    return pRetry(
      async () => {
        const response = await attemptRequest(request, timeoutMs, signal)
        assertAcceptedStatus(request, response)
        return response
      },
      {
        retries: RETRY_COUNT,
        minTimeout: retryDelayMs,
        randomize: true,
        signal,
        shouldRetry: canRetry,
        onFailedAttempt: async (error) => {
          if (error.retriesLeft > 0 && canRetry(error)) {
            await sleep(error.retryAfterMs, undefined, { signal })
          }
        },
      },
    )
  }

  return addConditionalRequests(async (request) => {
    const [endpoint] = request.url.split('?')
    const suspensionCause = suspensions.get(endpoint)
    if (suspensionCause) throw suspensionCause
    try {
      return await sendWithRetries(request)
    } catch (error) {
      if (error instanceof ProviderRequestError && error.retryAfterMs > 0) {
        suspensions.set(endpoint, error, { ttl: error.retryAfterMs })
      }
      throw error
    }
  })
}
