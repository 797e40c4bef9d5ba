import { summarizeForecast } from '@southerly/core'
import { addHours } from 'date-fns/addHours'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createForecastStandIns } from '../../../dev/providers/forecast'
import { makeNewerRunDue } from '../../../dev/providers/forecast/newer-run'
import { PROVIDER_FAULTS, Scenario } from '../../../dev/providers/scenario'
import { buildStandInProviders, startProviderServer } from '../../../dev/providers/server'
import { storeMonitor } from '../../../test/support/api-data'
import { setUpTestDatabase } from '../../../test/support/database'
import { refreshSnapshot } from '../conditions/database-snapshot'
import { selectMonitorHistory } from '../db/forecast-history'
import { selectSourceStates } from '../db/source-states'
import { getModelForecasts } from '../forecast/point-forecast'
import { createHttpClient } from '../http/client'
import { pollSource } from './poll-source'

const START_AT = new Date('2027-01-08T12:20:00Z')
const NEXT_DAY = addHours(START_AT, 24)
const LORD_HOWE_ISLAND = { lat: -31.55, lon: 159.08 }
const RUN_TIMES = {
  geoscf: '2027-01-07T09:00:00.000Z',
  cams: '2027-01-08T00:00:00.000Z',
  silam: '2027-01-07T00:00:00.000Z',
}

const database = setUpTestDatabase()
let providerNow
let scenario
let server
let sendRequest

beforeEach(async () => {
  providerNow = START_AT
  scenario = new Scenario({ getNow: () => providerNow })
  server = await startProviderServer(scenario, createForecastStandIns({ stepDegrees: 12 }))
  sendRequest = vi.fn(createHttpClient({ retryDelayMs: 1 }))
})
afterEach(() => server.close())

function pollModel(model, now = START_AT, overrides = {}) {
  const provider = buildStandInProviders(server.url, [model])[model]
  const options = { sql: database.sql, sourceId: model, provider, sendRequest, getNow: () => now }
  return pollSource({ ...options, ...overrides })
}

async function getForecast(model, now = START_AT) {
  await refreshSnapshot(database.sql)
  const forecasts = await getModelForecasts(database.sql, LORD_HOWE_ISLAND, now)
  return forecasts.find((forecast) => forecast.model === model)
}

describe.each(Object.entries(RUN_TIMES))('%s', (model, runAt) => {
  test('a poll stores the due run with each value at its own hour', async () => {
    const peakAt = new Date('2027-01-09T03:00:00Z')
    scenario.forecastFields.set(model, (_point, validAt) =>
      validAt.getTime() === peakAt.getTime() ? 120 : 8,
    )

    await pollModel(model)

    expect(summarizeForecast(await getForecast(model), START_AT)).toMatchObject({
      runAt,
      coveredHourCount: 48,
      peak: { validAt: peakAt, pm25: 120 },
    })
  })

  test('a due run that is not published yet leaves the held run in service', async () => {
    await pollModel(model)

    expect(await pollModel(model, NEXT_DAY)).toEqual({ status: 'succeeded' })
    expect(await getForecast(model, NEXT_DAY)).toMatchObject({ runAt, hours: { length: 48 } })
  })

  test('every provider fault fails the poll', async () => {
    for (const fault of PROVIDER_FAULTS) {
      scenario.faults.set(model, fault)
      const maxTimeoutMs = fault === 'hang' ? 50 : undefined
      sendRequest = createHttpClient({ retryDelayMs: 1, maxTimeoutMs })

      expect(await pollModel(model), fault).toMatchObject({ status: 'failed' })
    }
  })
})

test('no request is sent while no newer run is due', async () => {
  await pollModel('geoscf')
  sendRequest.mockClear()

  expect(await pollModel('geoscf', addHours(START_AT, 8))).toEqual({ status: 'succeeded' })
  expect(sendRequest).not.toHaveBeenCalled()
})

test("a poll that fetches nothing reports the held run's time as the build time", async () => {
  await pollModel('geoscf')
  await pollModel('geoscf', addHours(START_AT, 8))

  const [state] = await selectSourceStates(database.sql)

  expect(state.builtAt).toEqual(new Date(RUN_TIMES.geoscf))
})

test('a newer run replaces the held one', async () => {
  await pollModel('silam')
  providerNow = NEXT_DAY

  await pollModel('silam', NEXT_DAY)

  expect((await getForecast('silam', NEXT_DAY)).runAt).toBe('2027-01-08T00:00:00.000Z')
})

test('a run with no values fails the poll and does not replace the held one', async () => {
  await pollModel('silam')
  providerNow = NEXT_DAY
  scenario.forecastFields.set('silam', () => NaN)

  expect(await pollModel('silam', NEXT_DAY)).toMatchObject({ status: 'failed' })
  expect((await getForecast('silam', NEXT_DAY)).runAt).toBe(RUN_TIMES.silam)
})

describe('after a failed poll', () => {
  beforeEach(async () => {
    await pollModel('geoscf')
    scenario.faults.set('geoscf', 'serverError')
    await pollModel('geoscf', NEXT_DAY)
  })

  test('the model has no hours and keeps its last run time', async () => {
    const forecast = await getForecast('geoscf', NEXT_DAY)

    expect(forecast).toMatchObject({ runAt: RUN_TIMES.geoscf, hours: [] })
  })

  test('the other models keep their hours', async () => {
    await pollModel('silam')

    expect((await getForecast('silam')).hours).toHaveLength(48)
  })

  test('the held run is served again once a poll succeeds', async () => {
    scenario.faults.clear()

    await pollModel('geoscf', NEXT_DAY)

    expect((await getForecast('geoscf', NEXT_DAY)).hours).toHaveLength(48)
  })

  test('a poll for which no run is due does not clear the failure unchecked', async () => {
    expect(await pollModel('geoscf', START_AT)).toMatchObject({ status: 'failed' })
  })
})

test('a model that is no longer configured has no hours and keeps its last run time', async () => {
  await pollModel('cams')

  await pollModel('cams', START_AT, { provider: { credential: null, isConfigured: false } })

  expect(await getForecast('cams')).toMatchObject({ runAt: RUN_TIMES.cams, hours: [] })
})

test('a CAMS job that a shutdown interrupted is resumed from the database', async () => {
  const shutdown = new AbortController()
  const sendUntilShutdown = createHttpClient({ signal: shutdown.signal })
  await pollModel('cams', START_AT, {
    signal: shutdown.signal,
    sendRequest: (request) => sendUntilShutdown(request).finally(() => shutdown.abort()),
  })

  await pollModel('cams')

  expect(sendRequest).not.toHaveBeenCalledWith(expect.objectContaining({ method: 'POST' }))
  expect((await getForecast('cams')).hours).toHaveLength(48)
})

test("a monitor's forecasts are kept from 12 hours after the poll", async () => {
  await storeMonitor(database.sql, { id: 'katoomba' })

  await pollModel('silam')

  const { forecasts } = await selectMonitorHistory(database.sql, 'katoomba', NEXT_DAY)
  expect(new Date(Math.min(...forecasts.silam.keys()))).toEqual(new Date('2027-01-09T01:00:00Z'))
})

test('makeNewerRunDue makes the next poll load a changed field', async () => {
  await pollModel('silam')
  scenario.forecastFields.set('silam', () => 120)

  await makeNewerRunDue(database.sql, 'silam', START_AT)
  await pollModel('silam')

  expect((await getForecast('silam')).hours[0].pm25).toBe(120)
})
