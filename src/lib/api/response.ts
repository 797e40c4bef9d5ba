import { JsonBody } from './json-body'

function isNotModified(request: Request, opaqueTag: string): boolean {
  const isRead = request.method === 'GET' || request.method === 'HEAD'
  return isRead && (request.headers.get('If-None-Match') ?? '').includes(opaqueTag)
}

/**
 * Sends `value`, which may be a `JsonBody`, with an ETag. Responds 304 to a matching conditional
 * read, and 204 if `value` is undefined. Next.js compresses the body.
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

  headers['Content-Type'] = 'application/json; charset=utf-8'
  return new Response(body.bytes, { headers })
}
