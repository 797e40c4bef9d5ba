import { nearbyFireSchema } from '@southerly/core'
import { expect, test } from 'vitest'
import {
  KATOOMBA,
  getPositionNorth,
  getTimeHoursAgo,
  storeFire,
} from '../../../../test/support/api-data'
import { readValidBody, sendGet } from '../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../test/support/database'
import { GET } from './route'

const database = setUpTestDatabase()

async function getFires(radiusKm = 25) {
  return readValidBody(await sendGet(GET, { ...KATOOMBA, radiusKm }), nearbyFireSchema.array())
}

/** A rectangle from `southKm` to 20 km north of Katoomba, with a vertex at `middleKm` on its south edge. */
function createRectangle(southKm, middleKm = southKm) {
  const [lon, south] = getPositionNorth(southKm)
  const [, north] = getPositionNorth(20)
  const [west, east] = [lon - 0.1, lon + 0.1]
  const ring = [
    [west, south],
    getPositionNorth(middleKm),
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ]
  return { type: 'Polygon', coordinates: [ring] }
}

test('sorts by warning level, then by distance', async () => {
  await storeFire(database.sql, { id: 'incident', distanceKm: 1 })
  await storeFire(database.sql, { id: 'far-advice', warningLevel: 'advice', distanceKm: 9 })
  await storeFire(database.sql, { id: 'near-advice', warningLevel: 'advice', distanceKm: 5 })
  await storeFire(database.sql, { id: 'emergency', warningLevel: 'emergency', distanceKm: 40 })

  const fires = await getFires(50)

  expect(fires.map(({ id }) => id)).toEqual(['emergency', 'near-advice', 'far-advice', 'incident'])
})

test('the radius applies to the unrounded distance', async () => {
  await storeFire(database.sql, { id: 'inside', distanceKm: 24.9999 })
  await storeFire(database.sql, { id: 'outside', distanceKm: 25.0001 })

  expect(await getFires(25)).toMatchObject([{ id: 'inside', distanceKm: 25, bearingDegrees: 0 }])
})

test('a place inside a polygon is at distance 0', async () => {
  await storeFire(database.sql, { id: 'area', geometry: createRectangle(-5) })

  expect(await getFires()).toMatchObject([{ distanceKm: 0, bearingDegrees: null }])
})

test('a place 10 cm outside a polygon is not at distance 0', async () => {
  await storeFire(database.sql, { id: 'area', geometry: createRectangle(0.0001) })

  expect(await getFires()).toMatchObject([{ distanceKm: 0.001 }])
})

test('the distance uses a vertex that simplification removes', async () => {
  await storeFire(database.sql, { id: 'area', geometry: createRectangle(5, 4.97) })

  const [fire] = await getFires()

  expect(fire.geometry.coordinates[0]).toHaveLength(5)
  expect(fire.distanceKm).toBe(4.97)
})

test('an event is listed in the first response after its commit', async () => {
  await getFires()

  await storeFire(database.sql, { id: 'new' })

  expect(await getFires()).toMatchObject([{ id: 'new' }])
})

test('a retired event is no longer listed', async () => {
  await storeFire(database.sql, { id: 'retired' })
  await getFires()

  await storeFire(database.sql, { id: 'retired', retiredAt: getTimeHoursAgo(0) })

  expect(await getFires()).toEqual([])
})
