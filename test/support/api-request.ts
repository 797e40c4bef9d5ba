import { expect } from 'vitest'

/** Calls a route's GET handler in process. */
export function sendGet(handler, query = {}, params = {}) {
  const request = new Request(`http://localhost/?${new URLSearchParams(query)}`)
  return handler(request, { params: Promise.resolve(params) })
}

/** Returns the body of a 200 response, after asserting that it has exactly the fields of `schema`. */
export async function readValidBody(response, schema) {
  const body = await response.json()
  expect(response.status, JSON.stringify(body.error)).toBe(200)
  expect(body).toEqual(schema.parse(body))
  return body
}
