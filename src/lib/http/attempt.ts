import type { ProviderRequest, ProviderResponse } from '../fetchers/types'
import { ProviderRequestError } from './request-error'

const USER_AGENT = 'Southerly/0.1 (independent Australian air quality and fire information service)'
const MAX_BODY_MEGABYTES = 64
export const MAX_BODY_BYTES = MAX_BODY_MEGABYTES * 1024 * 1024
const MAX_REDIRECT_COUNT = 5
const REDIRECT_STATUSES = [301, 302, 303, 307, 308]
const METHOD_PRESERVING_STATUSES = [307, 308]

function buildRedirectedRequest(
  request: ProviderRequest,
  status: number,
  location: string,
): ProviderRequest {
  const target = new URL(location, request.url)
  const isSameOrigin = target.origin === new URL(request.url).origin
  const keepsMethod = request.method !== 'POST' || METHOD_PRESERVING_STATUSES.includes(status)
  return {
    url: target.href,
    method: keepsMethod ? request.method : 'GET',
    body: keepsMethod ? request.body : undefined,
    headers: isSameOrigin ? request.headers : undefined,
  }
}

/** Follows redirects manually, because `fetch` forwards headers such as `X-API-Key` to other origins. */
async function fetchFollowingRedirects(
  firstRequest: ProviderRequest,
  signal: AbortSignal,
): Promise<Response> {
  let request = firstRequest
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const response = await fetch(request.url, {
      method: request.method,
      headers: { 'User-Agent': USER_AGENT, ...request.headers },
      body: request.body,
      redirect: 'manual',
      signal,
    })
    const location = response.headers.get('Location')
    if (location === null || !REDIRECT_STATUSES.includes(response.status)) return response
    await response.body?.cancel()
    request = buildRedirectedRequest(request, response.status, location)
  }
  throw new ProviderRequestError(`The provider redirected more than ${MAX_REDIRECT_COUNT} times`, {
    isRetryable: false,
  })
}

export function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > MAX_BODY_BYTES) {
    throw new ProviderRequestError(`The response exceeds the ${MAX_BODY_MEGABYTES} MB limit`, {
      isRetryable: false,
    })
  }
}

/** `fetch` decompresses while it streams, so the limit applies to the decompressed size too. */
async function readBody(response: Response): Promise<Uint8Array> {
  const declaredByteCount = Number(response.headers.get('Content-Length'))
  const chunks: Uint8Array[] = []
  let byteCount = 0
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.byteLength
    assertWithinSizeLimit(declaredByteCount)
    assertWithinSizeLimit(byteCount)
    chunks.push(chunk)
  }
  return Buffer.concat(chunks, byteCount)
}

/** Reports only the error code: the messages of `fetch` can quote the URL or a header value. */
function describeNetworkError(error: unknown): string {
  const { cause } = error as { cause?: { code?: string } }
  return `The connection failed or the transfer was interrupted (${cause?.code ?? 'no error code'})`
}

/** Sends one request and reads its body, whatever the status. `timeoutMs` covers both. */
export async function attemptRequest(
  request: ProviderRequest,
  timeoutMs: number,
  cancelSignal: AbortSignal,
): Promise<ProviderResponse> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs)
  try {
    const signal = AbortSignal.any([cancelSignal, timeoutSignal])
    const response = await fetchFollowingRedirects(request, signal)
    return { status: response.status, headers: response.headers, body: await readBody(response) }
  } catch (error) {
    cancelSignal.throwIfAborted()
    if (error instanceof ProviderRequestError) throw error
    const message = timeoutSignal.aborted
      ? `The request timed out after ${timeoutMs / 1000} s`
      : describeNetworkError(error)
    throw new ProviderRequestError(message, { isRetryable: true })
  }
}
