import { expect, test } from 'vitest'
import { createContext, listValues } from '../../../../test/support/air-fetcher'
import { fetchNtAir } from './nt'

// The fixtures are made up. The format has not been checked against a real response.
const HOME_PAGE = '<html></html>'
const OBSERVED_AT_MS = Date.parse('2027-01-08T04:30:00Z')

function buildStation(fields = {}, serialCode = 2) {
  const pollutant = {
    name: 'PM2.5',
    Date: `/Date(${OBSERVED_AT_MS})/`,
    IndexValue: 80,
    pollutantValue: [{ value: 11.2, timebase: 60 }],
    ...fields,
  }
  return { serialCode, pollutants: [pollutant] }
}

function fetchStations(...stations) {
  return fetchNtAir(createContext([HOME_PAGE, { d: stations }]))
}

test.each([
  {},
  { name: 'PM 2.5' },
  { name: 'pm25' },
  { Date: `/Date(${OBSERVED_AT_MS}+0930)/` },
  {
    pollutantValue: [
      { value: 80, timebase: 1440 },
      { value: '11.2', timebase: '60' },
    ],
  },
])('the 60-minute value is read from a pollutant with %j', async (fields) => {
  expect(listValues(await fetchStations(buildStation(fields)))).toEqual([
    ['nt-2', '2027-01-08T04:30Z', 11.2],
  ])
})

test.each([[[]], [[{ value: -9999, timebase: 60 }]]])(
  'the values %j are a gap, despite the index',
  async (pollutantValue) => {
    expect((await fetchStations(buildStation({ pollutantValue }))).readings).toMatchObject([
      { pm25: null },
    ])
  },
)

test('a station without known coordinates is rejected', async () => {
  const { rejected } = await fetchStations(buildStation(), buildStation({}, 9))

  expect(rejected).toEqual([{ reason: 'Station 9 has no known coordinates' }])
})

test('another averaging period fails the poll', async () => {
  const station = buildStation({ pollutantValue: [{ value: 8, timebase: 1440 }] })

  await expect(fetchStations(station)).rejects.toThrow('60 minutes, found 1440')
})

test("the service's error object fails the poll with its message", async () => {
  await expect(fetchNtAir(createContext([HOME_PAGE, { Message: 'No session' }]))).rejects.toThrow(
    'No session',
  )
})
