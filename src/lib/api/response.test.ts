import { expect, test } from 'vitest'
import { createJsonResponse } from './response'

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

test('an undefined value responds 204', () => {
  expect(createResponse(undefined).status).toBe(204)
})
