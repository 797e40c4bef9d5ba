import { readingSchema } from '@southerly/core'
import { expect, test } from 'vitest'
import { storeMonitor } from '../../../../test/support/api-data'
import { readValidBody, sendGet } from '../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../test/support/database'
import { GET } from './route'

const database = setUpTestDatabase()

async function getReadings(monitorId) {
  return readValidBody(await sendGet(GET, { monitorId }), readingSchema.array())
}

test('returns the last 24 h of one monitor, oldest first', async () => {
  await storeMonitor(database.sql, {
    id: 'requested',
    values: [
      [1, 60],
      [23.9, 25],
      [24.1, 5],
    ],
  })
  await storeMonitor(database.sql, { id: 'other' })

  expect(await getReadings('requested')).toMatchObject([
    { monitorId: 'requested', pm25: 25, category: 'fair' },
    { monitorId: 'requested', pm25: 60, category: 'poor' },
  ])
})

test('a null reading has a null category', async () => {
  await storeMonitor(database.sql, { id: 'gap', values: [[1, null]] })

  expect(await getReadings('gap')).toMatchObject([{ pm25: null, category: null }])
})

test('a known monitor without readings gives an empty list', async () => {
  await storeMonitor(database.sql, { id: 'empty', values: [] })

  expect(await getReadings('empty')).toEqual([])
})

test('an unknown monitor is a 404', async () => {
  expect((await sendGet(GET, { monitorId: 'unknown' })).status).toBe(404)
})

test('a missing monitorId is a 400', async () => {
  expect((await sendGet(GET)).status).toBe(400)
})
