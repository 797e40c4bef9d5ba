import { HOUR_MS, activeMonitorSchema } from '@southerly/core'
import { afterEach, expect, test, vi } from 'vitest'
import { storeMonitor } from '../../../../test/support/api-data'
import { readValidBody, sendGet } from '../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../test/support/database'
import { GET } from './route'

const database = setUpTestDatabase()

afterEach(() => vi.useRealTimers())

async function getMonitors() {
  return readValidBody(await sendGet(GET), activeMonitorSchema.array())
}

test('lists the monitors that gave a value in the last 7 days', async () => {
  await storeMonitor(database.sql, {
    id: 'active',
    values: [
      [167, 60],
      [1, null],
    ],
  })
  await storeMonitor(database.sql, { id: 'inactive', values: [[169, 10]] })
  await storeMonitor(database.sql, { id: 'only-nulls', values: [[1, null]] })

  expect(await getMonitors()).toMatchObject([
    { id: 'active', latest: { pm25: 60, category: 'poor' } },
  ])
})

test('a monitor becomes inactive without a database change', async () => {
  await storeMonitor(database.sql, { id: 'expiring', values: [[167, 60]] })
  await getMonitors()

  vi.setSystemTime(Date.now() + 2 * HOUR_MS)

  expect(await getMonitors()).toEqual([])
})

test('a new value replaces the cached body', async () => {
  await storeMonitor(database.sql, { id: 'updated', values: [[2, 10]] })
  await getMonitors()

  await storeMonitor(database.sql, { id: 'updated', values: [[1, 80]] })

  expect(await getMonitors()).toMatchObject([{ latest: { pm25: 80 } }])
})
