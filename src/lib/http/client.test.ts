import { describe, expect, onTestFinished, test } from 'vitest'
import { listenOnLoopback } from '../../../dev/listen'
import { writeFault } from '../../../dev/providers/faults'
import { decodeText } from '../fetchers/decode'
import { createHttpClient } from './client'

const API_KEY = 'made-up-secret'

/** Starts a server that records its requests. `respond` receives the 1-based request number. */
async function startServer(respond) {
  const requests = []
  const { url, close } = await listenOnLoopback((request, response) => {
    requests.push(request)
    respond(response, requests.length, request)
  })
  onTestFinished(close)
  return { url, requests }
}

function createClient(options = {}) {
  return createHttpClient({ retryDelayMs: 1, ...options })
}

test('a request carries a descriptive User-Agent', async () => {
  const { url, requests } = await startServer((response) => response.end())

  await createClient()({ url })

  expect(requests[0].headers['user-agent']).toMatch(/^Southerly\/.+air quality/)
})

describe('retries', () => {
  test('a request succeeds after two server errors', async () => {
    const { url } = await startServer((response, requestNumber) =>
      response.writeHead(requestNumber < 3 ? 502 : 200).end('data'),
    )

    expect(decodeText(await createClient()({ url }))).toBe('data')
  })

  test.each([
    [500, 3],
    [429, 3],
    [401, 1],
    [404, 1],
    [304, 1],
  ])('HTTP %i fails after %i attempts', async (status, attemptCount) => {
    const { url, requests } = await startServer((response) => response.writeHead(status).end())

    await expect(createClient()({ url })).rejects.toThrow(`HTTP ${status}`)
    expect(requests).toHaveLength(attemptCount)
  })

  test('an accepted status is returned to the caller', async () => {
    const { url } = await startServer((response) => response.writeHead(404).end())

    expect(await createClient()({ url, acceptedStatuses: [404] })).toMatchObject({ status: 404 })
  })

  test('a short Retry-After delays the retry', async () => {
    const requestTimes = []
    const { url } = await startServer((response, requestNumber) => {
      requestTimes.push(performance.now())
      response.writeHead(requestNumber === 1 ? 429 : 200, { 'Retry-After': '1' }).end()
    })

    await createClient()({ url })

    expect(requestTimes[1] - requestTimes[0]).toBeGreaterThan(950)
  })

  test.each(['120', new Date(Date.now() + 600_000).toUTCString()])(
    'a long Retry-After suspends later requests to the endpoint (case %#)',
    async (retryAfter) => {
      const { url, requests } = await startServer((response) =>
        response.writeHead(503, { 'Retry-After': retryAfter }).end(),
      )
      const sendRequest = createClient()

      await expect(sendRequest({ url: `${url}/feed?page=1` })).rejects.toThrow('HTTP 503')
      await expect(sendRequest({ url: `${url}/feed?page=2` })).rejects.toThrow('HTTP 503')

      expect(requests).toHaveLength(1)
    },
  )

  test('a suspension does not affect another endpoint on the same host', async () => {
    const { url } = await startServer((response, requestNumber) =>
      response.writeHead(requestNumber === 1 ? 429 : 200, { 'Retry-After': '120' }).end(),
    )
    const sendRequest = createClient()
    await expect(sendRequest({ url: `${url}/warnings` })).rejects.toThrow('HTTP 429')

    expect(await sendRequest({ url: `${url}/incidents` })).toMatchObject({ status: 200 })
  })
})

describe('limits', () => {
  test('the timeout covers a body that never ends', async () => {
    const { url } = await startServer((response) => response.write('['))

    await expect(createClient()({ url, timeoutMs: 100 })).rejects.toThrow('timed out after 0.1 s')
  })

  test('maxTimeoutMs caps the timeout of a request', async () => {
    const { url } = await startServer(() => {})

    await expect(createClient({ maxTimeoutMs: 50 })({ url, timeoutMs: 60_000 })).rejects.toThrow(
      'timed out after 0.05 s',
    )
  })

  test('an interrupted transfer fails', async () => {
    const { url } = await startServer((response) => writeFault('brokenTransfer', response))

    await expect(createClient()({ url })).rejects.toThrow('transfer was interrupted')
  })

  test('a body that exceeds the limit once decompressed fails without a retry', async () => {
    const { url, requests } = await startServer((response) => writeFault('oversizedBody', response))

    await expect(createClient()({ url })).rejects.toThrow('exceeds the 64 MB limit')
    expect(requests).toHaveLength(1)
  })

  test('a Content-Length over the limit fails before the body is transferred', async () => {
    const { url } = await startServer((response) =>
      response.writeHead(200, { 'Content-Length': 1e9 }).write('['),
    )

    await expect(createClient()({ url })).rejects.toThrow('exceeds the 64 MB limit')
  })

  test('the signal cancels a request in progress', async () => {
    const controller = new AbortController()
    const { url } = await startServer(() => controller.abort())

    await expect(createClient({ signal: controller.signal })({ url })).rejects.toThrow('aborted')
  })

  test('a redirect loop fails', async () => {
    const { url } = await startServer((response) =>
      response.writeHead(302, { Location: '/' }).end(),
    )

    await expect(createClient()({ url })).rejects.toThrow('redirected more than 5 times')
  })
})

describe('conditional requests', () => {
  test.each([
    ['ETag', '"v1"', 'if-none-match'],
    ['Last-Modified', 'Thu, 07 Jan 2027 00:00:00 GMT', 'if-modified-since'],
  ])('a 304 for the same %s resolves to the previous body', async (name, value, condition) => {
    const { url, requests } = await startServer((response, requestNumber) =>
      response.writeHead(requestNumber === 1 ? 200 : 304, { [name]: value }).end('data'),
    )
    const sendRequest = createClient()
    await sendRequest({ url })

    const response = await sendRequest({ url })

    expect(requests[1].headers[condition]).toBe(value)
    expect([response.status, decodeText(response)]).toEqual([200, 'data'])
  })

  test('a large body is not kept in memory', async () => {
    const { url, requests } = await startServer((response) =>
      response.writeHead(200, { ETag: '"v1"' }).end(Buffer.alloc(5 * 1024 * 1024)),
    )
    const sendRequest = createClient()

    await sendRequest({ url })
    await sendRequest({ url })

    expect(requests[1].headers['if-none-match']).toBeUndefined()
  })
})

describe('keys', () => {
  const headers = { 'X-API-Key': API_KEY }

  test('a redirect within the origin keeps the key', async () => {
    const { url, requests } = await startServer((response, requestNumber) =>
      response.writeHead(requestNumber === 1 ? 301 : 200, { Location: '/moved' }).end(),
    )

    await createClient()({ url, headers })

    expect([requests[1].url, requests[1].headers['x-api-key']]).toEqual(['/moved', API_KEY])
  })

  test('a redirect to another origin drops the key', async () => {
    const other = await startServer((response) => response.end())
    const { url } = await startServer((response) =>
      response.writeHead(307, { Location: other.url }).end(),
    )

    await createClient()({ url, headers })

    expect(other.requests[0].rawHeaders).not.toContain(API_KEY)
  })

  test('an error omits a key that the provider echoes', async () => {
    const { url } = await startServer((response) => response.writeHead(401).end(API_KEY))

    const error = await createClient()({ url: `${url}?key=${API_KEY}` }).catch((cause) => cause)

    expect(error.message).toBe('The provider responded with HTTP 401')
  })

  test('an error omits a key that is not a valid header value', async () => {
    const { url } = await startServer((response) => response.end())
    const request = { url, headers: { 'X-API-Key': `${API_KEY}\nsecond line` } }

    const error = await createClient()(request).catch((cause) => cause)

    expect(error.stack).not.toContain(API_KEY)
  })
})
