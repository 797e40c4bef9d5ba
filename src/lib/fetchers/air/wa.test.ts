import { expect, test } from 'vitest'
import { createContext, listValues } from '../../../../test/support/air-fetcher'
import { renderHtmlTable } from '../../../../dev/providers/air/html-table'
import { fetchWaAir } from './wa'

// The fixtures are made up. The markup has not been checked against the real page.
function buildStation({
  name = 'Caversham',
  columns = ['1-hour average (µg/m³)', 'Index'],
  rows = [['PM 2.5', 14.2, 57]],
  time = 'AQI at 1300 hrs',
}) {
  return renderHtmlTable([`${name} A.Q.M.S.`, ...columns], rows) + renderHtmlTable([], [[time]])
}

function fetchPage(stations, date = '8 January 2027') {
  const heading = `<h1>Air quality index</h1> <a>Air Quality Index ${date}</a>`
  return fetchWaAir(createContext([heading + stations.map(buildStation).join('')]))
}

const EXPECTED_VALUES = [['wa-caversham', '2027-01-08T05:00Z', 14.2]]

test.each([
  ['the column header', {}],
  [
    'the row label and the cell',
    { columns: ['Value', 'Index'], rows: [['PM2.5 (1 hr)', '14.2 µg/m3', 57]] },
  ],
  [
    'one of two averaging periods',
    { columns: ['24-hour µg/m³', 'Hourly µg/m³'], rows: [['PM2.5', 80, 14.2]] },
  ],
])('a concentration is read when it is labelled by %s', async (_labels, station) => {
  expect(listValues(await fetchPage([station]))).toEqual(EXPECTED_VALUES)
})

test.each([
  [['Value', 'Index']],
  [['Concentration (µg/m³)', 'Index']],
  [['1-hour average', 'Index']],
  [['24-hour average (µg/m³)', 'Index']],
  [['24 hour mean of hourly values (µg/m³)', 'Index']],
  [['1-hour index (from µg/m³)', 'Category']],
  [['1-hour standard (µg/m³)', 'Index']],
  [['1-hour µg/m³', '1-hour µg/m³']],
])('the columns %j fail the poll, which says what it found', async (columns) => {
  await expect(fetchPage([{ columns }])).rejects.toThrow('found "PM 2.5 | 14.2 | 57" under')
})

test.each(['Friday, 8 January 2027', '8th Jan 2027', '08/01/2027', '8 JANUARY 2027'])(
  'the page date can be written as %s',
  async (date) => {
    expect(listValues(await fetchPage([{}], date))).toEqual(EXPECTED_VALUES)
  },
)

test('2400 hrs is the midnight that ends the date', async () => {
  const { readings } = await fetchPage([{ time: 'AQI at 2400 hrs' }], '7 January 2027')

  expect(readings[0].observedAt).toBe('2027-01-07T16:00:00.000Z')
})

test.each(['Nth Caversham', 'CAVERSHAM Particles', 'Caversham Mobile'])(
  '%s is the Caversham station',
  async (name) => {
    expect(listValues(await fetchPage([{ name }]))).toEqual(EXPECTED_VALUES)
  },
)

test('a cell without a number is a gap', async () => {
  expect((await fetchPage([{ rows: [['PM2.5', 'n/a', 57]] }])).readings).toMatchObject([
    { pm25: null },
  ])
})

test('a station without known coordinates is rejected', async () => {
  const { rejected } = await fetchPage([{}, { name: 'Sample' }])

  expect(rejected).toEqual([{ reason: 'Station "Sample A.Q.M.S." has no known coordinates' }])
})

test('a page without a date fails the poll', async () => {
  await expect(fetchPage([{}], '')).rejects.toThrow('Expected a date after')
})
