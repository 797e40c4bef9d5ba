import { expect, test } from 'vitest'
import { POINT, POLYGON, readFireFeed, summarizeOutcome } from '../../../../test/support/fire-feed'
import { fetchNtFires } from './nt-fires'

const EMPTY_LAYER = { features: [] }
const NOTIFIED_AT = '2027-01-08T10:00:00+09:30'

function buildLayer(overrides, geometry: object = POINT) {
  const properties = {
    f_category: 'fire',
    f_status: 'active',
    f_eventtype: 'Grass and Scrub Fire',
    f_location: 'Wattle Flat',
    f_datenotified: NOTIFIED_AT,
    alert_level: 'Advice',
    ...overrides,
  }
  return { features: [{ geometry, properties }] }
}

function readLayers(points: object, polygons: object = EMPTY_LAYER) {
  return readFireFeed(fetchNtFires, points, EMPTY_LAYER, polygons)
}

test.each([
  [{}, 'incident/none'],
  [{ f_category: 'bushfire-advice' }, 'warning/advice'],
  [{ f_category: 'Bushfire-Watch' }, 'warning/watchAndAct'],
  [{ f_category: 'bushfire-emergency', alert_level: 'Watch and Act' }, 'warning/emergency'],
  [{ alert_level: 'Emergency Warning' }, 'warning/emergency'],
  [{ f_category: 'plannedburn' }, 'plannedBurn/none'],
  [{ f_category: 'advice', f_eventtype: 'Strategic Burn' }, 'plannedBurn/none'],
  [{ f_eventtype: 'Vehicle Fire' }, 'otherFire'],
  [{ f_category: 'roadcrash', f_eventtype: 'Rollover' }, 'ignored'],
  [{ f_status: 'CLOSED' }, 'ignored'],
])('maps %j to %s', async (overrides, expected) => {
  expect(summarizeOutcome(await readLayers(buildLayer(overrides)))).toBe(expected)
})

test("merges a fire's point with the polygon and text of the area layer", async () => {
  const { events } = await readLayers(buildLayer({}), buildLayer({ what_to_do: 'Go.' }, POLYGON))
  expect(events).toMatchObject([
    { geometry: { geometries: [POINT, POLYGON] }, areaType: 'fireArea', description: 'Go.' },
  ])
})

test('reads epoch milliseconds like ISO text', async () => {
  const result = await readLayers(buildLayer({ f_datenotified: Date.parse(NOTIFIED_AT) }))
  expect(result).toEqual(await readLayers(buildLayer({})))
})

test('fails when one layer answers with an ArcGIS error', async () => {
  await expect(readLayers(buildLayer({}), { error: { code: 400 } })).rejects.toThrow('features')
})

test('fails when a layer is truncated', async () => {
  const layer = { ...buildLayer({}), properties: { exceededTransferLimit: true } }
  await expect(readLayers(layer)).rejects.toThrow('Layer 0 is truncated')
})
