import { MINUTE_MS, conditionsSchema, summarizeFires } from '@southerly/core'
import { describe, expect, test } from 'vitest'
import {
  KATOOMBA,
  getTimeHoursAgo,
  storeFire,
  storeMonitor,
  storePollSuccess,
} from '../../../../test/support/api-data'
import { readValidBody, sendGet } from '../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../test/support/database'
import { GET } from './route'

const database = setUpTestDatabase()

async function getConditions(query = {}) {
  return readValidBody(await sendGet(GET, { ...KATOOMBA, ...query }), conditionsSchema)
}

async function getFireSummary() {
  const { fires, timeZone } = await getConditions()
  return summarizeFires(fires, { now: new Date(), timeZone, deviceTimeZone: timeZone })
}

test('a point outside Australia is not covered', async () => {
  expect(await getConditions({ lat: -36.85, lon: 174.76 })).toEqual({ isCovered: false })
})

test('has the state, time zone and air source of the point', async () => {
  expect(await getConditions({ lat: -31.965, lon: 141.451 })).toMatchObject({
    state: 'NSW',
    timeZone: 'Australia/Broken_Hill',
    air: { source: { id: 'nsw-air' } },
  })
})

test('an empty database gives no monitors and three empty forecasts', async () => {
  expect(await getConditions()).toMatchObject({
    air: { monitors: [], nearestFreshMonitor: null, history: [], source: { isAvailable: false } },
    forecasts: [{ values: [] }, { values: [] }, { values: [] }],
  })
})

describe('air', () => {
  test('lists at most four monitors, nearest first', async () => {
    for (const distanceKm of [40, 10, 30, 45, 20]) {
      await storeMonitor(database.sql, { id: `monitor-${distanceKm}`, distanceKm })
    }

    const { air } = await getConditions()

    expect(air.monitors.map(({ distanceKm }) => distanceKm)).toEqual([10, 20, 30, 40])
  })

  test('lists only the nearest monitor if none is within 50 km', async () => {
    await storeMonitor(database.sql, { id: 'nearest', distanceKm: 60 })
    await storeMonitor(database.sql, { id: 'second', distanceKm: 70 })

    expect((await getConditions({ radiusKm: 100 })).air.monitors).toMatchObject([{ id: 'nearest' }])
  })

  test('omits an inactive monitor', async () => {
    await storeMonitor(database.sql, { id: 'inactive', distanceKm: 1, values: [[169, 10]] })
    await storeMonitor(database.sql, { id: 'active', distanceKm: 200 })

    expect((await getConditions()).air.monitors).toMatchObject([{ id: 'active' }])
  })

  test('names a fresh monitor beside a stale nearest one', async () => {
    await storeMonitor(database.sql, { id: 'stale', distanceKm: 1, values: [[20, 19]] })
    await storeMonitor(database.sql, { id: 'fresh', distanceKm: 12, values: [[1, 80]] })

    const { air } = await getConditions()

    expect([air.monitors[0].id, air.nearestFreshMonitor.id]).toEqual(['stale', 'fresh'])
  })

  test.each([
    { radiusKm: 10, distanceKm: 49, isFound: true },
    { radiusKm: 50, distanceKm: 51, isFound: false },
    { radiusKm: 100, distanceKm: 99, isFound: true },
  ])(
    'with radius $radiusKm, a fresh monitor at $distanceKm km is found: $isFound',
    async ({ radiusKm, distanceKm, isFound }) => {
      await storeMonitor(database.sql, { id: 'fresh', distanceKm })

      const { air } = await getConditions({ radiusKm })

      expect(air.nearestFreshMonitor !== null).toBe(isFound)
    },
  )

  test("the history holds the nearest monitor's values of the last 12 h", async () => {
    await storeMonitor(database.sql, {
      id: 'nearest',
      values: [
        [12.1, 1],
        [11.9, 2],
        [2, null],
        [1, 3],
      ],
    })

    expect((await getConditions()).air.history).toMatchObject([{ pm25: 2 }, { pm25: 3 }])
  })
})

describe('fires', () => {
  test('counts the unfinished events within the radius by kind', async () => {
    await storeFire(database.sql, { id: 'warning', kind: 'warning', warningLevel: 'advice' })
    await storeFire(database.sql, { id: 'burn', kind: 'plannedBurn' })
    await storeFire(database.sql, { id: 'finished', isFinished: true })
    await storeFire(database.sql, { id: 'far', warningLevel: 'emergency', distanceKm: 26 })

    expect((await getConditions()).fires).toMatchObject({
      radiusKm: 25,
      counts: { warning: 1, incident: 0, smokeNotice: 0, plannedBurn: 1 },
      highestLevel: 'advice',
    })
  })

  test('dates an event that has left the feed', async () => {
    const missingSince = getTimeHoursAgo(0.5)
    await storeFire(database.sql, { id: 'held' })
    await getConditions()

    await storeFire(database.sql, { id: 'held', missingSince })

    expect((await getConditions()).fires.heldSince).toBe(missingSince)
  })

  test('lists the sources of both states at a border', async () => {
    const { fires } = await getConditions({ lat: -28.168, lon: 153.536 })

    expect(fires.sources.map(({ id }) => id).sort()).toEqual([
      'nsw-burns',
      'nsw-fires',
      'qld-fires',
    ])
  })

  test('a recent poll without events reads as no fires', async () => {
    await storePollSuccess(database.sql, 'nsw-fires')

    expect((await getFireSummary()).status).toBe('none')
  })

  test('30 minutes without a poll read as unavailable', async () => {
    await storePollSuccess(database.sql, 'nsw-fires', new Date(Date.now() - 30 * MINUTE_MS))

    expect((await getFireSummary()).status).toBe('unavailable')
  })

  test('a poll that commits during a request gives its "as of" only with its events', async () => {
    const { sql } = database
    const polledAt = new Date()
    const countWaitingQueries = async () =>
      (
        await sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
      ).length
    await getConditions()
    await storePollSuccess(sql, 'nsw-air')
    let pendingSummary

    // The lock pauses the request between its version check and its read of the source states.
    await sql.begin(async (transaction) => {
      await transaction`lock table source_states`
      pendingSummary = getFireSummary()
      await expect.poll(countWaitingQueries, { timeout: 10_000 }).toBe(1)
      await storeFire(transaction, { id: 'new' })
      await storePollSuccess(transaction, 'nsw-fires', polledAt)
    })

    expect(await pendingSummary).toMatchObject({
      fireCount: 1,
      currentAsOf: polledAt.toISOString(),
    })
  })
})
