// What only the production server shows: compression, CORS, routing and the pages.
import { conditionsSchema, gazetteerSchema, mapFeaturesSchema } from '@southerly/core'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { buildApi, startStack } from '../../dev/stack'

const CONDITIONS_PATH = '/conditions?lat=-33.72&lon=150.31'
const MAP_PATH = '/map/features?zoom=3&minX=6&minY=3&maxX=7&maxY=5'

let stack

beforeAll(async () => {
  await buildApi()
  stack = await startStack({ sourceIds: ['nsw-air', 'nsw-fires'] })
}, 300_000)

afterAll(() => stack?.stop())

function sendRequest(path, options) {
  return fetch(stack.apiUrl + path, options)
}

test.each([
  [CONDITIONS_PATH, 'gzip', conditionsSchema],
  [CONDITIONS_PATH, 'identity', conditionsSchema],
  ['/gazetteer', 'gzip', gazetteerSchema],
  ['/gazetteer', 'identity', gazetteerSchema],
  [MAP_PATH, 'gzip', mapFeaturesSchema],
  [MAP_PATH, 'identity', mapFeaturesSchema],
])('%s is readable in the encoding %s', async (path, encoding, schema) => {
  const response = await sendRequest(path, { headers: { 'Accept-Encoding': encoding } })

  expect(response.headers.get('Content-Encoding') ?? 'identity').toBe(encoding)
  expect(response.headers.get('Vary')).toMatch(/accept-encoding/i)
  expect(schema.safeParse(await response.json()).error).toBeUndefined()
})

test.each(['gzip, deflate, br', 'br, gzip', 'gzip;q=0.5', 'gzip;q=0', 'GZIP', 'deflate'])(
  'a precompressed route is readable with Accept-Encoding "%s"',
  async (encoding) => {
    const response = await sendRequest('/gazetteer', { headers: { 'Accept-Encoding': encoding } })

    expect(await response.json()).toHaveProperty('places')
  },
)

test.each([CONDITIONS_PATH, '/monitors', '/gazetteer'])(
  '%s responds 304 to its ETag',
  async (path) => {
    const { headers } = await sendRequest(path, { method: 'HEAD' })

    const response = await sendRequest(path, { headers: { 'If-None-Match': headers.get('ETag') } })

    expect(response.status).toBe(304)
  },
)

test.each([CONDITIONS_PATH, '/fires?lat=-33.72&lon=150.31'])(
  'a shared cache may hold %s for 15 s and never serve it stale',
  async (path) => {
    const { headers } = await sendRequest(path)

    expect(headers.get('Cache-Control')).toBe('public, max-age=0, s-maxage=15, must-revalidate')
  },
)

test.each(['/watches/home', '/conditions'])(
  "a preflight of %s allows the app's methods and headers",
  async (path) => {
    const response = await sendRequest(path, {
      method: 'OPTIONS',
      headers: { Origin: 'http://app.example', 'Access-Control-Request-Method': 'PUT' },
    })

    expect(response.status).toBe(204)
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': 'GET, PUT, POST, DELETE',
      'access-control-allow-headers': 'Content-Type, If-None-Match, X-Install-Id',
    })
  },
)

test.each(['/sources', '/conditions?lat=invalid'])(
  'another origin can read the response of %s',
  async (path) => {
    const { headers } = await sendRequest(path)

    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'ETag, Retry-After',
    })
  },
)

test.each([
  ['GET', '/unknown/path', 404, 'not_found'],
  ['PUT', '/unknown', 404, 'not_found'],
  ['GET', '/Gazetteer', 404, 'not_found'],
  ['GET', '/fires/unknown', 404, 'not_found'],
  ['GET', '/fires/a%00b', 400, 'invalid_input'],
  ['GET', '/conditions', 400, 'invalid_input'],
  ['POST', '/conditions', 405, 'method_not_allowed'],
  ['GET', '/installation', 405, 'method_not_allowed'],
  ['DELETE', '/gazetteer', 405, 'method_not_allowed'],
])('%s %s is a %i in the error format', async (method, path, status, code) => {
  const response = await sendRequest(path, { method })

  expect(response.status).toBe(status)
  expect(await response.json()).toEqual({ error: { code, message: expect.any(String) } })
})

test('/ leads to the status page', async () => {
  const response = await sendRequest('/')

  expect(response.url).toBe(`${stack.apiUrl}/status`)
  expect(await response.text()).toContain('2 of 24 sources up to date.')
})

test('/privacy states how long alerts are kept', async () => {
  const response = await sendRequest('/privacy')

  expect(await response.text()).toContain('Kept for 30 days.')
})
