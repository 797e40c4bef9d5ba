import { modelScoresSchema } from '@southerly/core'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { recordMonitorForecasts } from '@/lib/forecast/monitor-forecasts'
import { seedForecastHistory } from '../../../../dev/sample-history/forecasts'
import { KATOOMBA, getTimeHoursAgo, storeMonitor } from '../../../../test/support/api-data'
import { readValidBody, sendGet } from '../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../test/support/database'
import { buildForecastRun } from '../../../../test/support/forecasts'
import { GET } from './route'

/** Eight days of hourly readings of 10 µg/m³. */
const READINGS = Array.from({ length: 192 }, (_, ageHours) => [ageHours, 10])

const database = setUpTestDatabase()

beforeEach(() => {
  vi.setSystemTime('2027-01-08T12:00:00Z')
})
afterEach(() => {
  vi.useRealTimers()
})

/** Records a CAMS run that starts 72 hours ago and forecasts `pm25` throughout. */
async function recordCamsRun({ pm25, heldHoursAgo }) {
  const runAt = getTimeHoursAgo(72)
  const run = await buildForecastRun({ model: 'cams', runAt, field: () => pm25 })
  await recordMonitorForecasts(database.sql, run, new Date(getTimeHoursAgo(heldHoursAgo)))
}

async function getScores() {
  return readValidBody(await sendGet(GET, KATOOMBA), modelScoresSchema)
}

test('scores the hours that started at least 12 hours after the run was held', async () => {
  await storeMonitor(database.sql, { id: 'near', values: READINGS })
  await recordCamsRun({ pm25: 14, heldHoursAgo: 60 })

  expect(await getScores()).toEqual({
    status: 'scored',
    monitor: { id: 'near', name: 'near', distanceKm: 1 },
    pairCount: 48,
    models: [
      { model: 'geoscf', score: null },
      { model: 'cams', score: { meanError: 4, bias: 4 } },
      { model: 'silam', score: null },
    ],
    persistence: { meanError: 0, bias: 0 },
  })
})

test('an hour that started just under 12 hours after the run was held is not scored', async () => {
  await storeMonitor(database.sql, { id: 'near', values: READINGS })
  await recordCamsRun({ pm25: 14, heldHoursAgo: 59.99 })

  expect((await getScores()).pairCount).toBe(47)
})

test('a run that arrives after its hours does not replace what was forecast for them', async () => {
  await storeMonitor(database.sql, { id: 'near', values: READINGS })
  await recordCamsRun({ pm25: 14, heldHoursAgo: 60 })
  const expected = await getScores()

  await recordCamsRun({ pm25: 10, heldHoursAgo: 0 })

  expect(await getScores()).toEqual(expected)
})

test('a newer run that is held in time replaces the forecast of an older one', async () => {
  await storeMonitor(database.sql, { id: 'near', values: READINGS })
  await recordCamsRun({ pm25: 14, heldHoursAgo: 60 })
  await recordCamsRun({ pm25: 8, heldHoursAgo: 36 })

  const { models } = await getScores()

  expect(models).toContainEqual({ model: 'cams', score: { meanError: 3, bias: 1 } })
})

test('gives the pair count and no score with under 24 pairs', async () => {
  await storeMonitor(database.sql, { id: 'near', values: READINGS })
  await recordCamsRun({ pm25: 14, heldHoursAgo: 35 })

  expect(await getScores()).toMatchObject({ status: 'tooFewPairs', pairCount: 23 })
})

test('uses the nearest monitor even if another has more readings', async () => {
  await storeMonitor(database.sql, { id: 'near', distanceKm: 5 })
  await storeMonitor(database.sql, { id: 'far', distanceKm: 20, values: READINGS })

  expect((await getScores()).monitor.id).toBe('near')
})

test('gives no score if the nearest monitor is over 50 km away', async () => {
  await storeMonitor(database.sql, { id: 'far', distanceKm: 50.1, values: READINGS })

  expect(await getScores()).toEqual({ status: 'noMonitor' })
})

test('the sample history gives every model a full week of pairs', async () => {
  await storeMonitor(database.sql, { id: 'near', values: READINGS })
  await seedForecastHistory(database.sql, new Date())

  const { pairCount, models } = await getScores()

  expect([pairCount, models.filter(({ score }) => score !== null).length]).toEqual([168, 3])
})
