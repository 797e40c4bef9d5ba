// Next.js compresses each response through a new stream on the thread pool. For these paths one
// synchronous call, which a cached body makes only once, costs less. Next.js removes a handler's
// Content-Encoding header, so next.config.ts adds it to the requests that match both constants.

export const PRECOMPRESSED_PATHS = ['/conditions', '/gazetteer', '/map/features']
export const ACCEPTS_GZIP_PATTERN = '(?:.*[ ,])?gzip(?:,.*)?'

const acceptsGzipRegExp = new RegExp(`^${ACCEPTS_GZIP_PATTERN}$`)

/** True if the response to `request`, even an error, must have a gzip body. */
export function requiresGzipBody(request: Request): boolean {
  return (
    acceptsGzipRegExp.test(request.headers.get('Accept-Encoding') ?? '') &&
    PRECOMPRESSED_PATHS.includes(new URL(request.url).pathname)
  )
}
