import { JsonBody } from './json-body'

const MIN_COMPRESSED_BYTE_COUNT = 1024

function isNotModified(request: Request, opaqueTag: string): boolean {
  const isRead = request.method === 'GET' || request.method === 'HEAD'
  return isRead && (request.headers.get('If-None-Match') ?? '').includes(opaqueTag)
}

/** `gzip;q=0` is a refusal. */
function acceptsGzip(request: Request): boolean {
  return /gzip(?!\s*;\s*q=[0.]+\s*(,|$))/i.test(request.headers.get('Accept-Encoding') ?? '')
}

/**
 * Sends `value`, which may be a `JsonBody`, with an ETag. Responds 304 to a matching conditional
 * read, and 204 if `value` is undefined.
 */
export function createJsonResponse(
  request: Request,
  value: unknown,
  cacheControl: string,
): Response {
  const headers: Record<string, string> = { 'Cache-Control': cacheControl, Vary: 'Accept-Encoding' }
  if (value === undefined) return new Response(null, { status: 204, headers })

  const body = value instanceof JsonBody ? value : new JsonBody(value)
  const opaqueTag = `"${body.digest}"`
  headers['ETag'] = `W/${opaqueTag}`
  if (isNotModified(request, opaqueTag)) return new Response(null, { status: 304, headers })

  const isCompressed = body.bytes.length >= MIN_COMPRESSED_BYTE_COUNT && acceptsGzip(request)
  const bytes = isCompressed ? body.getGzipBytes() : body.bytes
  if (isCompressed) headers['Content-Encoding'] = 'gzip'
  headers['Content-Type'] = 'application/json; charset=utf-8'
  headers['Content-Length'] = String(bytes.length)
  return new Response(bytes, { headers })
}
