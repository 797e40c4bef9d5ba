import { gazetteerSchema } from '@southerly/core'
import { expect, test } from 'vitest'
import { storeMonitor } from '../../../../test/support/api-data'
import { readValidBody, sendGet } from '../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../test/support/database'
import { GET } from './route'

const database = setUpTestDatabase()

async function getFirstMonitorRegion() {
  const { regions, monitors } = await readValidBody(await sendGet(GET), gazetteerSchema)
  return regions.find(({ id }) => id === monitors[0].regionId)
}

test('a monitor belongs to the region of the nearest locality', async () => {
  await storeMonitor(database.sql, { id: 'katoomba' })

  expect(await getFirstMonitorRegion()).toMatchObject({ name: 'Blue Mountains' })
})

test('a monitor at a border belongs to a region of its own state', async () => {
  await storeMonitor(database.sql, { id: 'border', state: 'NSW', lat: -28.167, lon: 153.533 })

  expect(await getFirstMonitorRegion()).toMatchObject({ name: 'Tweed', state: 'NSW' })
})

test('a new reading leaves the ETag unchanged', async () => {
  await storeMonitor(database.sql, { id: 'katoomba', values: [[2, 10]] })
  const before = await sendGet(GET)

  await storeMonitor(database.sql, { id: 'katoomba', values: [[1, 80]] })
  const after = await sendGet(GET)

  expect(after.headers.get('ETag')).toBe(before.headers.get('ETag'))
})
