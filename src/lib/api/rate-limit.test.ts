import { afterEach, expect, test, vi } from 'vitest'
import { setUpTestDatabase } from '../../../test/support/database'
import { createPhone } from '../../../test/support/phone'
import { RATE_LIMITS } from './rate-limit'

const database = setUpTestDatabase()
afterEach(() => vi.useRealTimers())

/** Raises the existing counters of `limit` to its maximum, as other API processes would. */
async function exhaustLimit(limit) {
  await database.sql`update rate_limits set points = ${limit.maxCount} where starts_with(key, ${limit.name})`
}

async function writeFrom(forwardedFor, phone = createPhone()) {
  return (await phone.deleteInstallation({ 'X-Forwarded-For': forwardedFor })).status
}

test('a write over the installation limit gets a 429 with Retry-After and changes nothing', async () => {
  const phone = createPhone()
  vi.setSystemTime(new Date())
  for (let count = 0; count < RATE_LIMITS.installation.maxCount; count += 1) {
    expect((await phone.deleteWatch()).status).toBe(204)
  }

  const { status, headers } = await phone.putWatch()

  expect([status, headers.get('Retry-After')]).toEqual([429, '60'])
  expect(await phone.listWatches()).toEqual([])
})

test('writes are accepted again in the next window', async () => {
  const phone = createPhone()
  await phone.putWatch()
  await exhaustLimit(RATE_LIMITS.installation)

  vi.setSystemTime(Date.now() + 60_000)

  expect((await phone.putWatch()).status).toBe(200)
})

test('an installation over its limit does not block others at the same address', async () => {
  const phone = createPhone()
  await writeFrom('203.0.113.7', phone)
  await exhaustLimit(RATE_LIMITS.installation)

  expect(await writeFrom('203.0.113.7', phone)).toBe(429)
  expect(await writeFrom('203.0.113.7')).toBe(204)
})

test('neither a new install id nor a forged entry evades the address limit', async () => {
  await writeFrom('203.0.113.7, 10.0.0.1')
  await exhaustLimit(RATE_LIMITS.address)

  expect(await writeFrom('198.51.100.1, 203.0.113.7, 10.0.0.1')).toBe(429)
})

test('an address over its limit does not block others behind the same proxy', async () => {
  await writeFrom('203.0.113.7, 10.0.0.1')
  await exhaustLimit(RATE_LIMITS.address)

  expect(await writeFrom('203.0.113.8, 10.0.0.1')).toBe(204)
})

test('TRUSTED_PROXY_HOPS tells clients apart behind a proxy with a public address', async () => {
  vi.stubEnv('TRUSTED_PROXY_HOPS', '1')
  await writeFrom('203.0.113.7, 198.51.100.1')
  await exhaustLimit(RATE_LIMITS.address)

  expect(await writeFrom('203.0.113.7, 198.51.100.2')).toBe(429)
  expect(await writeFrom('203.0.113.8, 198.51.100.1')).toBe(204)
})
