import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { GET as getFires } from '@/app/(api)/fires/route'
import { KATOOMBA, storeFire } from '../../../test/support/api-data'
import { sendGet } from '../../../test/support/api-request'
import { setUpTestDatabase } from '../../../test/support/database'
import { startDatabaseProxy } from '../../../test/support/database-proxy'
import { getApiDatabase } from './database'
import { defineRoute } from './route'

/** The app's request timeout. */
const APP_TIMEOUT = { timeout: 10_000 }

const database = setUpTestDatabase()
const getPrivateValue = defineRoute('private', async ({ sql }) => sql`select 1`)
let proxy

beforeEach(async () => {
  proxy = await startDatabaseProxy(database.url)
  vi.stubEnv('DATABASE_URL', proxy.url)
  await sendGet(getFires, KATOOMBA)
})

afterEach(() => proxy.stop())

test.each(['stop', 'hang'])(
  'after a database %s, cached data is replaced by a 503',
  APP_TIMEOUT,
  async (fault) => {
    proxy[fault]()

    const responses = await Promise.all([sendGet(getFires, KATOOMBA), sendGet(getFires, KATOOMBA)])

    expect(responses.map(({ status }) => status)).toEqual([503, 503])
    expect(await responses[0].json()).toMatchObject({ error: { code: 'database_unavailable' } })
  },
)

test.each(['stop', 'hang'])('after a database %s ends, reads have current data', async (fault) => {
  proxy[fault]()
  await sendGet(getFires, KATOOMBA)
  await storeFire(database.sql, { id: 'during-outage' })

  await proxy.restore()

  await expect
    .poll(async () => (await sendGet(getFires, KATOOMBA)).json(), { timeout: 30_000 })
    .toMatchObject([{ id: 'during-outage' }])
})

test('a private route responds 503 while the database hangs', async () => {
  await sendGet(getPrivateValue)

  proxy.hang()

  expect((await sendGet(getPrivateValue)).status).toBe(503)
})

test('public reads continue while every private connection is in use', async () => {
  const privatePool = getApiDatabase('private')
  const connections = await Promise.all(
    Array.from({ length: privatePool.options.max }, () => privatePool.reserve()),
  )

  const response = await sendGet(getFires, KATOOMBA)

  for (const connection of connections) connection.release()
  expect(response.status).toBe(200)
})
