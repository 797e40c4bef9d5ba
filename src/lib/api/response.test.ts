import { gunzipSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { createJsonResponse } from './response'

const LARGE_VALUE = Array(500).fill('µg/m³')

function createResponse(value, headers = {}, method = 'GET') {
  return createJsonResponse(new Request('http://localhost', { method, headers }), value, 'no-store')
}

function getEtag(value) {
  return createResponse(value).headers.get('ETag')
}

test.each([
  ['GET', 304],
  ['HEAD', 304],
  ['PUT', 200],
])('a %s with a matching ETag responds %i', (method, expectedStatus) => {
  const headers = { 'If-None-Match': `"other", ${getEtag('value')}` }

  expect(createResponse('value', headers, method).status).toBe(expectedStatus)
})

test('the ETag of another value does not match', () => {
  expect(createResponse('new', { 'If-None-Match': getEtag('old') }).status).toBe(200)
})

test('a compressed body decompresses to the value', async () => {
  const response = createResponse(LARGE_VALUE, { 'Accept-Encoding': 'gzip' })

  expect(JSON.parse(gunzipSync(await response.arrayBuffer()))).toEqual(LARGE_VALUE)
})

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['br, GZIP;q=0.5', 'gzip'],
  ['gzip;q=0, br', null],
  ['identity', null],
])('Accept-Encoding "%s" gives the encoding %s', (acceptEncoding, expectedEncoding) => {
  const response = createResponse(LARGE_VALUE, { 'Accept-Encoding': acceptEncoding })

  expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding)
})

test('an undefined value responds 204', () => {
  expect(createResponse(undefined).status).toBe(204)
})
