import { expect, test } from 'vitest'
import { POINT, POLYGON, readFireFeed } from '../../../../test/support/fire-feed'
import { fetchWaBurns } from './wa-burns'

function readRows(...geometries) {
  const properties = {
    burn_id: 'ABC_001',
    location: 'Wattle Block',
    burn_target_date: 'Friday, 08 Jan 2027',
    burn_target_lat: '-36',
    burn_target_long: '146',
  }
  return readFireFeed(fetchWaBurns, {
    features: geometries.map((geometry) => ({ geometry, properties })),
  })
}

test('uses the target position when the geometry is null', async () => {
  expect((await readRows(null)).events).toMatchObject([{ kind: 'plannedBurn', geometry: POINT }])
})

test('dates a burn from the start of its day in Perth', async () => {
  expect((await readRows(null)).events[0].updatedAt).toBe('2027-01-07T16:00:00.000Z')
})

test('merges rows that share an id', async () => {
  const { events } = await readRows(
    { type: 'MultiPolygon', coordinates: [POLYGON.coordinates] },
    null,
  )
  expect(events).toMatchObject([{ geometry: { geometries: [POLYGON, POINT] } }])
})
