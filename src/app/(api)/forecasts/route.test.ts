import { modelForecastSchema } from '@southerly/core'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { readValidBody, sendGet } from '../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../test/support/database'
import { storeForecastRun } from '../../../../test/support/forecasts'
import { GET } from './route'

const RUN_AT = '2027-01-08T00:00:00.000Z'
const PERTH = { lat: -31.95, lon: 115.86 }

const database = setUpTestDatabase()

beforeEach(() => {
  vi.setSystemTime('2027-01-08T12:20:00Z')
})
afterEach(() => {
  vi.useRealTimers()
})

function storeCamsRun(field, overrides = {}) {
  return storeForecastRun(database.sql, { model: 'cams', runAt: RUN_AT, field, ...overrides })
}

async function getForecasts(point = PERTH) {
  return readValidBody(await sendGet(GET, point), modelForecastSchema.array())
}

async function getCamsForecast(point) {
  return (await getForecasts(point)).find(({ model }) => model === 'cams')
}

test('lists all three models before any run is held', async () => {
  expect(await getForecasts()).toEqual(
    ['geoscf', 'cams', 'silam'].map((model) => ({ model, runAt: null, ...PERTH, hours: [] })),
  )
})

test('gives the 48 hours from the current hour, not from the start of the run', async () => {
  await storeCamsRun((_point, validAt) => validAt.getUTCHours())

  const { hours } = await getCamsForecast()

  expect(hours).toHaveLength(48)
  expect([hours[0], hours[47]]).toEqual([
    { validAt: '2027-01-08T12:00:00.000Z', pm25: 12 },
    { validAt: '2027-01-10T11:00:00.000Z', pm25: 11 },
  ])
})

test('gives the values of the nearest cell', async () => {
  await storeCamsRun(({ lat, lon }) => (lat === -32 && lon === 116 ? 7200.5 : 1))

  expect((await getCamsForecast()).hours[0].pm25).toBe(7200.5)
})

test('omits a missing hour and keeps an hour of 0', async () => {
  await storeCamsRun((_point, validAt) => (validAt.getUTCHours() === 12 ? NaN : 0))

  const { hours } = await getCamsForecast()

  expect(hours[0]).toEqual({ validAt: '2027-01-08T13:00:00.000Z', pm25: 0 })
})

test('a short run gives only the hours that it covers', async () => {
  await storeCamsRun(() => 5, { hourCount: 43 })

  expect((await getCamsForecast()).hours).toHaveLength(31)
})

test('a point outside the grid has no hours', async () => {
  await storeCamsRun(() => 5)

  const forecast = await getCamsForecast({ lat: -36.85, lon: 174.76 })

  expect(forecast).toMatchObject({ runAt: RUN_AT, hours: [] })
})

test('a new run replaces the one in memory', async () => {
  await storeCamsRun(() => 5)
  await getCamsForecast()

  await storeCamsRun(() => 60, { runAt: '2027-01-08T12:00:00Z' })

  await expect.poll(async () => (await getCamsForecast()).hours[0].pm25).toBe(60)
})

test('an invalid coordinate gives a 400 that names it', async () => {
  const response = await sendGet(GET, { lat: 'south', lon: 115.86 })

  expect([response.status, (await response.json()).error.message]).toEqual([
    400,
    expect.stringMatching(/^lat/),
  ])
})
