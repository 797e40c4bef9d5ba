import { JsonBody } from './json-body'
import { requiresGzipBody } from './precompress'

export function isNotModified(request: Request, opaqueTag: string): boolean {
  const isRead = request.method === 'GET' || request.method === 'HEAD'
  return isRead && (request.headers.get('If-None-Match') ?? '').includes(opaqueTag)
}

/** Sends `body` compressed if `request` requires that. Next.js compresses the other responses. */
export function createEncodedResponse(
  request: Request,
  body: JsonBody,
  status: number,
  extraHeaders: Record<string, string>,
): Response {
  const headers = { ...extraHeaders, 'Content-Type': 'application/json; charset=utf-8' }
  if (!requiresGzipBody(request)) return new Response(body.bytes, { status, headers })
  return new Response(body.getGzipBytes(), {
    status,
    headers: { ...headers, 'Content-Encoding': 'gzip' },
  })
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
  const headers: Record<string, string> = { 'Cache-Control': cacheControl }
  if (value === undefined) return new Response(null, { status: 204, headers })

  const body = value instanceof JsonBody ? value : new JsonBody(value)
  const opaqueTag = `"${body.digest}"`
  headers['ETag'] = `W/${opaqueTag}`
  if (isNotModified(request, opaqueTag)) return new Response(null, { status: 304, headers })

  return createEncodedResponse(request, body, 200, headers)
}
