import { gzipSync } from 'node:zlib'

/**
 * The values of Accept-Encoding that get a precompressed body. Next.js removes a handler's
 * Content-Encoding header, so next.config.ts adds it to the same requests.
 */
export const ACCEPTS_GZIP_PATTERN = '(?:.*[ ,])?gzip(?:,.*)?'

const acceptsGzipRegExp = new RegExp(`^${ACCEPTS_GZIP_PATTERN}$`)

/**
 * Compresses the bodies of `handleRequest`, once per ETag, where Next.js would compress each response.
 * Wrap every method of the route, and list its path in next.config.ts.
 */
export function precompressResponses(
  handleRequest: (request: Request) => Response | Promise<Response>,
): (request: Request) => Promise<Response> {
  let cached: { etag: string | null; bytes: Buffer<ArrayBuffer> } | undefined

  return async (request) => {
    const response = await handleRequest(request)
    const acceptsGzip = acceptsGzipRegExp.test(request.headers.get('Accept-Encoding') ?? '')
    if (!acceptsGzip || response.body === null) return response

    const etag = response.headers.get('ETag')
    if (etag === null || etag !== cached?.etag) {
      cached = { etag, bytes: gzipSync(await response.arrayBuffer()) }
    }
    return new Response(cached.bytes, response)
  }
}
