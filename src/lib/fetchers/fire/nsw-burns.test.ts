import { expect, test } from 'vitest'
import { POLYGON, readFireFeed, summarizeOutcome } from '../../../../test/support/fire-feed'
import { fetchNswBurns } from './nsw-burns'

function readRows(...overrides) {
  const results = overrides.map((override) => ({
    guarReference: 'BA-1',
    location: 'Wattle Ridge HAZARD REDUCTION',
    startDate: '8/01/2027',
    endDate: '8/01/2027',
    polygons: [{ polygon: '-36;146|-36;146.1|-36.1;146|-36;146|' }],
    ...override,
  }))
  return readFireFeed(fetchNswBurns, { results })
}

test.each([
  ['8/01/2027', '8/01/2027', 'plannedBurn/none'],
  ['30/12/2026', '02/02/2027', 'plannedBurn/none'],
  ['8/01/2027', '', 'plannedBurn/none'],
  ['9/01/2027', '10/01/2027', 'ignored'],
  ['6/01/2027', '7/01/2027', 'ignored'],
  ['soon', '8/01/2027', 'rejected'],
])('maps a burn from "%s" to "%s" to %s on 8 January', async (startDate, endDate, expected) => {
  expect(summarizeOutcome(await readRows({ startDate, endDate }))).toBe(expected)
})

test('starts the day in Sydney', async () => {
  expect((await readRows({})).events[0].updatedAt).toBe('2027-01-07T13:00:00.000Z')
})

test('reads the polygon latitude first', async () => {
  expect((await readRows({})).events[0].geometry).toEqual(POLYGON)
})

test('merges the rows of one reference', async () => {
  const { events } = await readRows({}, { polygons: [{ polygon: '-35;147|-35;148|-34;147|' }] })
  expect(events).toMatchObject([{ geometry: { geometries: [POLYGON, { type: 'Polygon' }] } }])
})

test('separates rows without a reference by location', async () => {
  const { events } = await readRows(
    { guarReference: '' },
    { guarReference: '', location: 'Gum Flat' },
  )
  expect(events.map((event) => event.title)).toEqual([
    'Hazard Reduction – Wattle Ridge',
    'Hazard Reduction – Gum Flat',
  ])
})
