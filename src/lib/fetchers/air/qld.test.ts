import { expect, test } from 'vitest'
import { createContext, listValues } from '../../../../test/support/air-fetcher'
import { fetchQldAir } from './qld'

// The fixtures are made up. The format has not been checked against a real response.
function buildStation(id, fields = {}) {
  return { station_id: id, station_name: `Station ${id}`, latitude: -27, longitude: 153, ...fields }
}

function buildRow(fields = {}) {
  return {
    station_id: 'a',
    parameter_id: 31,
    date_measured: '2027-01-08T05:00:00.000Z',
    mvalue: 7.6,
    mvalue_units: 'µg/m³',
    mvalue_running_avg: 80,
    ...fields,
  }
}

function fetchRows(...rows) {
  return fetchQldAir(createContext([[buildStation('a')], rows]))
}

test('a time is UTC if it says so, and otherwise Queensland time', async () => {
  const result = await fetchRows(buildRow(), buildRow({ date_measured: '2027-01-08T05:00:00' }))

  expect(listValues(result)).toEqual([
    ['qld-a', '2027-01-07T19:00Z', 7.6],
    ['qld-a', '2027-01-08T05:00Z', 7.6],
  ])
})

test.each([null, -1111, -9999])('the value %s is a gap', async (mvalue) => {
  const { readings } = await fetchRows(buildRow({ mvalue, mvalue_units: undefined }))

  expect(readings).toMatchObject([{ pm25: null }])
})

test('a closed station is not requested', async () => {
  const stations = [
    buildStation('closed', { end_date: '2020-01-01T00:00:00.000Z' }),
    buildStation('a', { end_date: '9999-12-30T14:00:00.000Z' }),
  ]

  expect(await fetchQldAir(createContext([stations, [buildRow()]]))).toMatchObject({
    monitors: [{ id: 'qld-a' }],
    rejected: [],
  })
})

test.each([0, '', null])('a station with the latitude %j is rejected', async (latitude) => {
  const stations = [buildStation('b', { latitude }), buildStation('a')]

  expect(await fetchQldAir(createContext([stations, [buildRow()]]))).toMatchObject({
    monitors: [{ id: 'qld-a' }],
    rejected: [{ reason: expect.stringContaining('latitude') }],
  })
})

test('one failed station request is rejected and the rest load', async () => {
  const stations = [buildStation('b'), buildStation('a')]

  expect(
    await fetchQldAir(createContext([stations, { message: 'Busy' }, [buildRow()]])),
  ).toMatchObject({
    monitors: [{ id: 'qld-a' }],
    rejected: [{ reason: expect.stringContaining('Busy') }],
  })
})

test('four failed station requests fail the poll', async () => {
  const stations = ['a', 'b', 'c', 'd', 'e'].map((id) => buildStation(id))
  const errors = Array(4).fill({ message: 'Busy' })

  await expect(fetchQldAir(createContext([stations, [buildRow()], ...errors]))).rejects.toThrow(
    'Busy',
  )
})

test.each([
  [{ mvalue_units: 'ppm' }, 'found "ppm"'],
  [{ station_id: 'b' }, 'belongs to another station'],
  [{ parameter_id: 18 }, 'found "parameter 18"'],
])('a response with only %j fails the poll', async (fields, message) => {
  await expect(fetchRows(buildRow(fields))).rejects.toThrow(message)
})
