import { beforeEach, expect, test } from 'vitest'
import { setUpTestDatabase } from '../../../test/support/database'
import {
  pruneReadings,
  updateLatestObservations,
  upsertMonitors,
  upsertReadings,
} from './air-ingest'
import { selectActiveMonitors } from './monitors'

const MONITOR = {
  id: 'nsw-1',
  source: 'nsw-air',
  name: 'Example',
  state: 'NSW',
  lat: -33,
  lon: 151,
  isIndicative: false,
}

const database = setUpTestDatabase()
const getInstantAtHour = (hour) => new Date(Date.UTC(2027, 0, 8, hour))

/** Stores one reading and returns the new observations. */
async function storeReading(hour, pm25) {
  const observedAt = getInstantAtHour(hour).toISOString()
  await upsertReadings(database.sql, [{ monitorId: MONITOR.id, observedAt, pm25, category: null }])
  return updateLatestObservations(database.sql, 'nsw-air')
}

async function selectLatestValue() {
  const [monitor] = await selectActiveMonitors(database.sql, getInstantAtHour(12))
  return monitor.latest.pm25
}

beforeEach(async () => {
  await upsertMonitors(database.sql, [MONITOR])
  await storeReading(5, 20)
})

test('reports a later hour as new', async () => {
  expect(await storeReading(6, 30)).toEqual([
    { monitorId: 'nsw-1', observedAt: '2027-01-08T06:00:00.000Z', pm25: 30 },
  ])
})

test('reports an hour first sent as null when it is filled', async () => {
  expect(await storeReading(6, null)).toEqual([])
  expect(await storeReading(6, 30)).toHaveLength(1)
})

test('ignores an earlier hour', async () => {
  expect(await storeReading(4, 90)).toEqual([])
  expect(await selectLatestValue()).toBe(20)
})

test('applies a correction of the latest hour without reporting it', async () => {
  expect(await storeReading(5, 22)).toEqual([])
  expect(await selectLatestValue()).toBe(22)
})

test('keeps a value that is later sent as null', async () => {
  await storeReading(5, null)
  expect(await database.sql`select pm25 from readings`).toEqual([{ pm25: 20 }])
})

test('writes a monitor only if it changed', async () => {
  expect(await upsertMonitors(database.sql, [MONITOR])).toBe(0)
  expect(await upsertMonitors(database.sql, [{ ...MONITOR, name: 'Renamed' }])).toBe(1)
})

test('prunes readings older than 9 days', async () => {
  await storeReading(6, 30)
  await pruneReadings(database.sql, getInstantAtHour(6 + 9 * 24))
  expect(await database.sql`select pm25 from readings`).toEqual([{ pm25: 30 }])
})
