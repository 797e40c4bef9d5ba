import { addHours } from 'date-fns/addHours'
import { expect, test } from 'vitest'
import { setUpTestDatabase } from '../../../test/support/database'
import { storeForecastRun } from '../../../test/support/forecasts'
import { selectMonitorHistory, upsertMonitorForecasts } from './forecast-history'
import { pruneForecasts, selectForecastHours, selectForecastRuns } from './forecasts'

const RUN_AT = new Date('2027-01-08T00:00:00Z')
const RUN = {
  model: 'cams',
  runAt: RUN_AT,
  hourCount: 12,
  field: ({ lat, lon }) => (lat > -20 ? NaN : lon * 600 + lat),
}

const database = setUpTestDatabase()

async function selectHeldRun() {
  const [{ id, model, runAt, latAxis, lonAxis }] = await selectForecastRuns(database.sql)
  const hours = await selectForecastHours(database.sql, id)
  return { model, runAt, grid: { latAxis, lonAxis, hours } }
}

test('a stored run is read back unchanged', async () => {
  const run = await storeForecastRun(database.sql, RUN)

  expect(await selectHeldRun()).toEqual(run)
})

test('a replaced run leaves no hours behind', async () => {
  await storeForecastRun(database.sql, RUN)
  const [replacedRun] = await selectForecastRuns(database.sql)

  await storeForecastRun(database.sql, { ...RUN, runAt: addHours(RUN_AT, 12) })

  expect((await selectForecastHours(database.sql, replacedRun.id)).size).toBe(0)
})

test('pruning deletes the hours that started over 3 hours ago', async () => {
  await storeForecastRun(database.sql, RUN)

  await pruneForecasts(database.sql, addHours(RUN_AT, 10))

  const [firstHourMs] = (await selectHeldRun()).grid.hours.keys()
  expect(new Date(firstHourMs)).toEqual(addHours(RUN_AT, 7))
})

test('pruning keeps the time of a run that has ended', async () => {
  await storeForecastRun(database.sql, RUN)

  await pruneForecasts(database.sql, addHours(RUN_AT, 1000))

  expect((await selectHeldRun()).runAt).toEqual(RUN_AT)
})

test('pruning deletes monitor forecasts that are over 8 days old', async () => {
  await upsertMonitorForecasts(database.sql, 'cams', [
    { monitorId: 'katoomba', validAt: '2027-01-07T23:00:00Z', pm25: 1 },
    { monitorId: 'katoomba', validAt: '2027-01-08T00:00:00Z', pm25: 2 },
  ])

  await pruneForecasts(database.sql, new Date('2027-01-16T00:00:00Z'))

  const { forecasts } = await selectMonitorHistory(database.sql, 'katoomba', RUN_AT)
  expect([...forecasts.cams.values()]).toEqual([2])
})
