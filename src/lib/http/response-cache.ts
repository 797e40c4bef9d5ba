import { LRUCache } from 'lru-cache'
import type { HttpClient, ProviderResponse } from '../fetchers/types'

const MAX_CACHE_BYTES = 32 * 1024 * 1024
const MAX_ENTRY_BYTES = 4 * 1024 * 1024
const MAX_ENTRY_COUNT = 500
const NOT_MODIFIED = 304

/** Prefers the ETag, because `Last-Modified` cannot distinguish two versions within one second. */
function buildConditionalHeaders({ headers }: ProviderResponse): Record<string, string> | null {
  const etag = headers.get('ETag')
  if (etag) return { 'If-None-Match': etag }
  const lastModified = headers.get('Last-Modified')
  return lastModified ? { 'If-Modified-Since': lastModified } : null
}

/** The caller owns the body that it receives, and may transfer it to another thread. */
function copyResponse(response: ProviderResponse): ProviderResponse {
  return { ...response, body: new Uint8Array(response.body) }
}

/** Makes repeated GET requests conditional, and resolves a 304 to the previous response. */
export function addConditionalRequests(sendRequest: HttpClient): HttpClient {
  const cache = new LRUCache<string, ProviderResponse>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ body }, url) => body.byteLength + url.length,
  })

  return async (request) => {
    if ((request.method ?? 'GET') !== 'GET') return sendRequest(request)

    const cached = cache.get(request.url)
    const response = await sendRequest(
      cached
        ? {
            ...request,
            headers: { ...request.headers, ...buildConditionalHeaders(cached) },
            acceptedStatuses: [...(request.acceptedStatuses ?? []), NOT_MODIFIED],
          }
        : request,
    )
    if (cached && response.status === NOT_MODIFIED) return copyResponse(cached)

    const isCacheable =
      response.status === 200 &&
      response.body.byteLength < MAX_ENTRY_BYTES &&
      buildConditionalHeaders(response) !== null
    if (isCacheable) cache.set(request.url, copyResponse(response))
    else cache.delete(request.url)
    return response
  }
}
