import { expect, test } from 'vitest'
import { ProviderRequestError } from '../http/request-error'
import { describeFetchFailure, redactError } from './describe-failure'

const CREDENTIAL = 'made-up-key-0123456789'

test('publishes the message of a request error', () => {
  const error = new ProviderRequestError('The provider responded with HTTP 500', {
    isRetryable: true,
  })
  expect(describeFetchFailure(error, null)).toBe('The provider responded with HTTP 500')
})

test.each([
  new TypeError("Cannot read properties of undefined (reading 'features')"),
  Object.assign(new Error('connect ECONNREFUSED database.example:5432'), { code: 'ECONNREFUSED' }),
  'a thrown string',
])('hides the internal error %s', (error) => {
  expect(describeFetchFailure(error, null)).toBe('The response could not be processed')
})

test.each([CREDENTIAL, CREDENTIAL.slice(0, 15)])('redacts the echoed credential %s', (echo) => {
  const error = new Error(`Expected valid JSON, received "Bad key ${echo}"`)
  expect(describeFetchFailure(error, CREDENTIAL)).toBe(
    'Expected valid JSON, received "Bad key [redacted]"',
  )
})

test('redacts URLs', () => {
  const error = new Error('Cannot download https://files.example/result?signature=abc')
  expect(describeFetchFailure(error, null)).toBe('Cannot download [address]')
})

test('returns one printable line of at most 240 characters', () => {
  const description = describeFetchFailure(new Error('first\r\nsecond\0'.repeat(100)), null)
  expect(description).toMatch(/^[a-z ]{240}$/)
})

test('keeps the credential out of the logged message and stack', () => {
  const logged = redactError(new Error(`Bad key ${CREDENTIAL}`), CREDENTIAL)
  expect(logged.message + logged.stack).not.toContain(CREDENTIAL)
})
