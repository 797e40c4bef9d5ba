import { hash } from 'node:crypto'
import { gzipSync } from 'node:zlib'

const MIN_COMPRESSED_LENGTH = 1024

/** Serialises `value` with an ETag. Responds 304 to a matching conditional GET, and 204 if `value` is undefined. */
export function createJsonResponse(
  request: Request,
  value: unknown,
  cacheControl: string,
): Response {
  const headers = new Headers({ 'Cache-Control': cacheControl, Vary: 'Accept-Encoding' })
  if (value === undefined) return new Response(null, { status: 204, headers })

  const json = JSON.stringify(value)
  const opaqueTag = `"${hash('sha1', json, 'base64url')}"`
  headers.set('ETag', `W/${opaqueTag}`)
  if (request.method === 'GET' && request.headers.get('If-None-Match')?.includes(opaqueTag)) {
    return new Response(null, { status: 304, headers })
  }

  headers.set('Content-Type', 'application/json; charset=utf-8')
  const acceptsGzip = request.headers.get('Accept-Encoding')?.includes('gzip')
  if (!acceptsGzip || json.length < MIN_COMPRESSED_LENGTH) return new Response(json, { headers })
  headers.set('Content-Encoding', 'gzip')
  return new Response(gzipSync(json), { headers })
}
