import type { Checkpoint, FetchContext } from './types'

export interface SavedResponseContext extends FetchContext {
  countUnreadBodies(): number
}

/** A checkpoint that lasts only as long as the process. */
export function createMemoryCheckpoint(): Checkpoint {
  const checkpoint: Checkpoint = {
    value: null,
    save: async (value) => {
      checkpoint.value = value
    },
  }
  return checkpoint
}

/** Creates a context that answers a fetcher's requests, in order, from `bodies`. It uses no network. */
export function createSavedResponseContext(bodies: Uint8Array[], now: Date): SavedResponseContext {
  let requestCount = 0
  return {
    baseUrl: 'https://saved-responses.invalid',
    credential: 'unused',
    now,
    checkpoint: createMemoryCheckpoint(),
    countUnreadBodies: () => bodies.slice(requestCount).length,
    sendRequest: async ({ url, method = 'GET' }) => {
      const body = bodies.at(requestCount++)
      if (!body) {
        throw new Error(
          `No saved response for request ${requestCount} (${method} ${new URL(url).pathname})`,
        )
      }
      return { status: 200, headers: new Headers(), body }
    },
  }
}
