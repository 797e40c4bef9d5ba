import { setImmediate } from 'node:timers/promises'
import { gzipSync } from 'node:zlib'
import { HOUR_MS, MINUTE_MS, mapFeaturesSchema, snapToArea } from '@southerly/core'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { getApiDatabase } from '@/lib/api/database'
import { incrementDatasetVersion } from '@/lib/db/dataset-versions'
import { insertHotspots } from '@/lib/db/hotspots'
import { isCovered } from '@/lib/geo/coverage'
import { getMapFeaturesBody } from '@/lib/map/features'
import { buildFireOutline } from '../../../../../bench/support/fire-outline'
import { createRandom } from '../../../../../bench/support/random'
import {
  KATOOMBA,
  storeFire,
  storeMonitor,
  storePollSuccess,
} from '../../../../../test/support/api-data'
import { readValidBody, sendGet } from '../../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../../test/support/database'
import { GET } from './route'

const NATIONAL_AREA = snapToArea([110.5, -55, 156.5, 8])
const DISTRICT_AREA = snapToArea([149.3, -35, 151.3, -32.5])
const STREET_AREA = snapToArea([150.3, -33.73, 150.32, -33.7])

const database = setUpTestDatabase()

afterEach(() => vi.useRealTimers())

async function getArea(area) {
  return readValidBody(await sendGet(GET, area), mapFeaturesSchema)
}

async function getFeatures(area) {
  return (await getArea(area)).features
}

async function storeHotspots(hotspots) {
  const defaults = { ...KATOOMBA, satellite: 'NOAA-20', powerMw: 5, confidence: 'nominal' }
  await insertHotspots(
    database.sql,
    hotspots.map(({ ageHours, ...hotspot }) => ({
      ...defaults,
      ...hotspot,
      detectedAt: new Date(Date.now() - ageHours * HOUR_MS),
    })),
  )
  await incrementDatasetVersion(database.sql, 'hotspots')
}

function buildPolygon(center, ...radiiKm) {
  return {
    type: 'Polygon',
    coordinates: radiiKm.map((radiusKm) => buildFireOutline(center, radiusKm, 500)),
  }
}

describe('fires', () => {
  test.each([
    { kind: 'warning', warningLevel: 'advice' },
    { kind: 'warning', warningLevel: 'none' },
    { kind: 'incident', warningLevel: 'emergency' },
    { kind: 'smokeNotice', warningLevel: 'none' },
  ])('never clusters a $kind of level $warningLevel', async (fields) => {
    await storeFire(database.sql, { id: 'first', ...fields })
    await storeFire(database.sql, { id: 'second', ...fields })

    expect(await getFeatures(NATIONAL_AREA)).toMatchObject([{ count: 1 }, { count: 1 }])
  })

  test('clusters incidents, burns and finished incidents apart', async () => {
    await storeFire(database.sql, { id: 'a' })
    await storeFire(database.sql, { id: 'b' })
    await storeFire(database.sql, { id: 'c', kind: 'plannedBurn' })
    await storeFire(database.sql, { id: 'd', isFinished: true })

    expect(await getFeatures(DISTRICT_AREA)).toMatchObject([
      { kind: 'incident', isFinished: false, count: 2 },
      { kind: 'plannedBurn', count: 1 },
      { kind: 'incident', isFinished: true, count: 1 },
    ])
  })

  test('the highest zoom separates coincident incidents', async () => {
    await storeFire(database.sql, { id: 'a' })
    await storeFire(database.sql, { id: 'b' })

    expect(await getFeatures(STREET_AREA)).toMatchObject([{ id: 'a' }, { id: 'b' }])
  })

  test('includes a warning area that surrounds the whole view', async () => {
    await storeFire(database.sql, {
      id: 'large',
      kind: 'warning',
      geometry: buildPolygon({ lat: -33.5, lon: 150.3 }, 60),
    })

    expect((await getFeatures(STREET_AREA))[0].polygons).toHaveLength(1)
  })

  test('keeps the hole of a shape', async () => {
    await storeFire(database.sql, { id: 'ring', geometry: buildPolygon(KATOOMBA, 20, 5) })

    const [{ polygons }] = await getFeatures(DISTRICT_AREA)

    expect(polygons[0]).toHaveLength(2)
  })

  test('simplifies a shape for the zoom', async () => {
    await storeFire(database.sql, { id: 'large', geometry: buildPolygon(KATOOMBA, 80) })
    const countVertices = async (area) => (await getFeatures(area))[0].polygons[0][0].length

    expect(await countVertices(NATIONAL_AREA)).toBeLessThan(
      (await countVertices(DISTRICT_AREA)) / 5,
    )
  })

  test('a new warning replaces the cached body at once', async () => {
    await getArea(DISTRICT_AREA)

    await storeFire(database.sql, { id: 'new', kind: 'warning' })

    expect(await getFeatures(DISTRICT_AREA)).toMatchObject([{ id: 'new' }])
  })
})

test('a cluster of monitors shows its highest fresh reading', async () => {
  await storeMonitor(database.sql, { id: 'clean', values: [[1, 5]] })
  await storeMonitor(database.sql, { id: 'smoky', values: [[1, 80]] })
  await storeMonitor(database.sql, { id: 'stale', values: [[5, 400]] })

  expect(await getFeatures(NATIONAL_AREA)).toMatchObject([{ id: 'smoky', count: 3 }])
})

test('a cluster of hotspots has the last 24 h and shows the newest', async () => {
  await storeHotspots([{ ageHours: 25 }, { ageHours: 9 }, { ageHours: 2, satellite: 'NOAA-21' }])

  expect(await getFeatures(DISTRICT_AREA)).toMatchObject([{ satellite: 'NOAA-21', count: 2 }])
})

test('omits what is outside the area', async () => {
  await storeFire(database.sql, { id: 'far', distanceKm: 30 })
  await storeMonitor(database.sql, { id: 'far', distanceKm: 30 })
  await storeHotspots([{ ageHours: 1, lat: -33 }])

  expect(await getFeatures(STREET_AREA)).toEqual([])
})

test('the event loop iterates between the responses for a backlog of areas', async () => {
  await getArea(STREET_AREA)
  const areas = [1, 2, 3].map((offset) => ({ ...STREET_AREA, minX: offset, maxX: offset }))
  const events = []

  await Promise.all(
    areas.map(async (area) => {
      await getMapFeaturesBody(getApiDatabase(), area, new Date())
      events.push('response')
      await setImmediate()
      events.push('iteration')
    }),
  )

  expect(events.indexOf('iteration')).toBeLessThan(events.lastIndexOf('response'))
})

describe('sources', () => {
  test('lists those that cover the area', async () => {
    const { sources } = await getArea(STREET_AREA)

    expect(sources.map(({ id }) => id)).toEqual(['nsw-air', 'nsw-fires', 'nsw-burns', 'hotspots'])
  })

  test('a source becomes unavailable without a database change', async () => {
    const isFireSourceAvailable = async () =>
      (await getArea(STREET_AREA)).sources.find(({ id }) => id === 'nsw-fires').isAvailable
    await storePollSuccess(database.sql, 'nsw-fires')
    expect(await isFireSourceAvailable()).toBe(true)

    vi.setSystemTime(Date.now() + 30 * MINUTE_MS)

    expect(await isFireSourceAvailable()).toBe(false)
  })

  test('an area in New Zealand has none', async () => {
    expect(await getArea(snapToArea([174, -38, 176, -36]))).toMatchObject({
      sources: [],
      timeZone: null,
    })
  })
})

test.each([
  [{ zoom: 15 }, 'zoom'],
  [{ minX: 1.5 }, 'minX'],
  [{ maxX: STREET_AREA.minX + 5 }, 'maxX: must be from minX to minX + 4'],
  [{ maxY: STREET_AREA.minY - 1 }, 'maxY: must be from minY to minY + 4'],
  [{ zoom: 3 }, 'maxX: must be below 8 at zoom 3'],
])('rejects %o', async (overrides, expectedMessage) => {
  const response = await sendGet(GET, { ...STREET_AREA, ...overrides })

  expect(response.status).toBe(400)
  expect((await response.json()).error.message).toContain(expectedMessage)
})

test('with 500 fires and 100,000 hotspots, the national view stays within 300 objects and 300 kB', async () => {
  const random = createRandom(1)
  const landPoints = Array.from({ length: 5000 }, () => ({
    lat: random.nextFloat(-43.5, -11),
    lon: random.nextFloat(113, 153.5),
  })).filter(isCovered)
  const kinds = ['warning', 'incident', 'incident', 'incident', 'plannedBurn']
  for (const [index, point] of landPoints.slice(0, 500).entries()) {
    const geometry = buildPolygon(point, random.nextFloat(1, 60))
    await storeFire(database.sql, {
      id: `fire-${index}`,
      kind: kinds[index % kinds.length],
      geometry,
    })
  }
  for (const [index, point] of landPoints.slice(500, 700).entries()) {
    await storeMonitor(database.sql, { id: `monitor-${index}`, ...point })
  }
  await storeHotspots(
    Array.from({ length: 100_000 }, () => ({
      ...random.pickPointNear(random.pickItem(landPoints), 30),
      ageHours: random.nextFloat(0, 23),
    })),
  )

  const body = await getArea(NATIONAL_AREA)

  const otherFeatures = body.features.filter(({ kind }) => kind !== 'warning')
  const drawnObjects = otherFeatures.flatMap((feature) => [feature, ...(feature.polygons ?? [])])
  // The app adds at most 21 places, a pin, a radius and the forecast image.
  const appObjectCount = 24
  expect(drawnObjects.length + appObjectCount).toBeLessThanOrEqual(300)
  expect(gzipSync(JSON.stringify(body)).length).toBeLessThan(300_000)
  expect(body.features.length - otherFeatures.length).toBe(100)
  expect(body.features.reduce((sum, { count }) => sum + count, 0)).toBe(500 + 200 + 100_000)
})
