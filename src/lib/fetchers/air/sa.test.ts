import { expect, test } from 'vitest'
import { createContext, listValues } from '../../../../test/support/air-fetcher'
import { renderHtmlTable } from '../../../../dev/providers/air/html-table'
import { fetchSaAir } from './sa'

// The fixtures are made up. The format has not been checked against a real response.
const HEADER = ['Site', 'Date/time', 'PM10 1 Hour', 'PM2.5 1 Hour']
const ROW = ['CBD', '2027-01-08 14:00:00', 80, 6.5]
const EXPECTED_VALUES = [['sa-cbd', '2027-01-08T04:30Z', 6.5]]

function buildItem({ header = HEADER, rows = [ROW], title = 'Air quality' }) {
  const escapedTable = renderHtmlTable(header, rows).replaceAll('<', '&lt;')
  return `<item><title>${title}</title><description>${escapedTable}</description></item>`
}

function fetchItems(...items) {
  return fetchSaAir(
    createContext([
      `<rss><channel><title>Sample</title>${items.map(buildItem).join('')}</channel></rss>`,
    ]),
  )
}

test.each(['2027-01-08 14:00:00', '08/01/2027 2:00 pm', '8/1/2027 2:00:00PM', '08/01/2027 14:00'])(
  'the time %s is central standard time',
  async (time) => {
    expect(listValues(await fetchItems({ rows: [ROW.with(1, time)] }))).toEqual(EXPECTED_VALUES)
  },
)

test("a row without a time takes the one in its item's title", async () => {
  const item = { rows: [ROW.with(1, '')], title: 'Air quality at 08/01/2027 2:00 pm' }

  expect(listValues(await fetchItems(item))).toEqual(EXPECTED_VALUES)
})

test('columns are matched by name', async () => {
  const item = { header: HEADER.toReversed(), rows: [ROW.toReversed()] }

  expect(listValues(await fetchItems(item))).toEqual(EXPECTED_VALUES)
})

test('a site keeps its readings from every item', async () => {
  const { readings } = await fetchItems({}, { rows: [ROW.with(1, '08/01/2027 12:00 am')] })

  expect(readings.map(({ observedAt }) => observedAt)).toEqual([
    '2027-01-07T14:30:00.000Z',
    '2027-01-08T04:30:00.000Z',
  ])
})

test('a value with a thousands separator is read', async () => {
  expect((await fetchItems({ rows: [ROW.with(3, '1,204.5')] })).readings).toMatchObject([
    { pm25: 1204.5 },
  ])
})

test.each(['NM', 'NA', ''])('the cell %j is a gap', async (cell) => {
  expect((await fetchItems({ rows: [ROW.with(3, cell)] })).readings).toMatchObject([{ pm25: null }])
})

test.each([
  [ROW.with(0, 'Sample Rd'), 'Site "Sample Rd" has no known coordinates'],
  [ROW.with(3, '>500'), 'Adelaide CBD: the concentration is not a number'],
  [ROW.with(1, '8.1.27 2pm'), 'Adelaide CBD: the time "8.1.27 2pm" is unreadable'],
  [ROW.slice(0, 3), 'Expected 4 cells in a row, found 3'],
])('the row %j is rejected', async (row, reason) => {
  expect((await fetchItems({ rows: [ROW, row] })).rejected).toEqual([{ reason }])
})

test.each([
  ['PM2.5 24 Hours', 'PM2.5 24 Hours'],
  ['PM2.5 1 Hour (ppm)', 'ppm'],
  ['PM2.5 1 Hour Index', 'index'],
])('the column %s fails the poll', async (columnName, message) => {
  await expect(fetchItems({ header: HEADER.with(3, columnName) })).rejects.toThrow(message)
})

test('a feed without items fails the poll', async () => {
  await expect(fetchItems()).rejects.toThrow('no station')
})
