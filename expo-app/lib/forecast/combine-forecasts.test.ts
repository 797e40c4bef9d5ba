import { summarizeForecast } from '@southerly/core'
import { listHighestHours, selectLatestForecasts } from './combine-forecasts'

const NOW = new Date('2027-01-07T10:40:00Z')
const START_AT = '2027-01-07T10:00:00Z'
const EARLIER = '2027-01-06T12:00:00Z'
const LATER = '2027-01-07T00:00:00Z'

const CONDITIONS_PM25 = 11
const RESPONSE_PM25 = 22

function buildSeries(overrides) {
  return {
    model: 'cams',
    runAt: EARLIER,
    startAt: START_AT,
    values: [CONDITIONS_PM25],
    ...overrides,
  }
}

/** By default both responses have the same run, and `GET /forecasts` was fetched later. */
function selectPeak({ series, forecast, conditions, response } = {}) {
  const hours = [{ validAt: START_AT, pm25: RESPONSE_PM25 }]
  const [summary] = selectLatestForecasts(
    { series: [buildSeries(series)], fetchedAt: EARLIER, ...conditions },
    {
      data: [{ model: 'cams', runAt: EARLIER, hours, ...forecast }],
      fetchedAt: LATER,
      ...response,
    },
    NOW,
  )
  return summary.peak?.pm25 ?? null
}

test('the forecasts response is used when it is the later one', () => {
  expect(selectPeak()).toBe(RESPONSE_PM25)
})

test.each([
  ['the forecasts were never fetched', { response: { data: undefined, fetchedAt: null } }],
  ['they were fetched later', { conditions: { fetchedAt: NOW.toISOString() } }],
  ['they have a newer run', { series: { runAt: LATER } }],
  ['they have more hours of the same run', { series: { values: [CONDITIONS_PM25, 1] } }],
])('the conditions are used when %s', (_description, overrides) => {
  expect(selectPeak(overrides)).toBe(CONDITIONS_PM25)
})

test('a model that has since failed is unavailable', () => {
  expect(selectPeak({ forecast: { hours: [] } })).toBeNull()
})

test('the strip takes the highest model that has each hour', () => {
  const forecasts = [
    [5, 40, null, null],
    [9, 30, 0, null],
  ].map((values) => summarizeForecast(buildSeries({ values }), NOW))

  const values = listHighestHours(forecasts).map(({ pm25 }) => pm25)

  expect(values.slice(0, 4)).toEqual([9, 40, 0, null])
})
