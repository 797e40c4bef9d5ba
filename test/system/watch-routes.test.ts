import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { RATE_LIMITS } from '@/lib/api/rate-limit'
import { buildApi, startStack } from '../../dev/stack'
import { buildWatchInput } from '../support/phone'

let stack

beforeAll(async () => {
  await buildApi()
  stack = await startStack({ sourceIds: ['vic-fires'], apiVariables: { TRUSTED_PROXY_HOPS: '0' } })
}, 300_000)

afterAll(() => stack?.stop())

function sendJson(method, path, body, headers) {
  return fetch(`${stack.apiUrl}${path}`, { method, headers, body: JSON.stringify(body) })
}

test('a test alert goes from the production API through the worker to the channel', async () => {
  const headers = { 'X-Install-Id': randomUUID() }
  await sendJson('PUT', '/installation', { pushToken: 'token', platform: 'android' }, headers)
  await sendJson('PUT', '/watches/home', buildWatchInput(), headers)

  await sendJson('POST', '/watches/home/test-alert', undefined, headers)

  await expect
    .poll(() => stack.sentPushes, { timeout: 20_000 })
    .toMatchObject([{ token: 'token', payload: { title: 'Test alert: Home' } }])
})

test('requests with forged X-Forwarded-For headers count against their real address', async () => {
  await stack.sql`delete from rate_limits`

  for (const address of ['198.51.100.1', '198.51.100.2', '198.51.100.3']) {
    const headers = { 'X-Install-Id': randomUUID(), 'X-Forwarded-For': address }
    await sendJson('DELETE', '/installation', undefined, headers)
  }

  const counters = await stack.sql`
    select points from rate_limits where starts_with(key, ${RATE_LIMITS.address.name})`
  expect(counters).toEqual([{ points: 3 }])
})

test('an oversized body with no Content-Length gets a 413', async () => {
  const response = await fetch(`${stack.apiUrl}/watches/home`, {
    method: 'PUT',
    headers: { 'X-Install-Id': randomUUID() },
    body: new Blob([' '.repeat(100_000)]).stream(),
    duplex: 'half',
  })

  expect(response.status).toBe(413)
})
