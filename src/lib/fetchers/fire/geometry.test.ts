import { geometrySchema, listGeometryParts } from '@southerly/core'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { POINT, POLYGON } from '../../../../test/support/fire-feed'
import { buildCollection, buildPoint, normalizeGeometry, parseLatLonPolygon } from './geometry'

const [RING] = POLYGON.coordinates

test.each([
  ['a third ordinate', RING.map((position) => [...position, 0])],
  ['ordinates as strings', RING.map((position) => position.map(String))],
  ['no closing position', RING.slice(0, -1)],
])('normalises a ring with %s', (_description, ring) => {
  expect(normalizeGeometry({ type: 'Polygon', coordinates: [ring] }).geometry).toEqual(POLYGON)
})

test('keeps a self-crossing polygon', () => {
  const polygon = parseLatLonPolygon('-36,146 -37,147 -36,147 -37,146')
  expect(normalizeGeometry(polygon).geometry.type).toBe('Polygon')
})

test('turns a ring without area into its point', () => {
  expect(normalizeGeometry(parseLatLonPolygon('-36,146')).geometry).toEqual(POINT)
})

test('omits a marker at 0,0 beside a valid polygon', () => {
  expect(normalizeGeometry(buildCollection([buildPoint(0, 0), POLYGON]))).toEqual({
    geometry: POLYGON,
    hasInvalidPolygon: false,
  })
})

test.each([parseLatLonPolygon('-36,146 0,0 -37,146'), { type: 'Polygon', coordinates: 'lost' }])(
  'reports the invalid polygon %j when it uses the fallback',
  (polygon) => {
    expect(normalizeGeometry(polygon, POINT)).toEqual({ geometry: POINT, hasInvalidPolygon: true })
  },
)

test.each([
  null,
  'Point',
  buildCollection([]),
  buildPoint(0, 0),
  buildPoint('', ''),
  buildPoint(146, -36),
  buildPoint(-41.3, 174.8),
])('throws on %j', (geometry) => {
  expect(() => normalizeGeometry(geometry)).toThrow('outside Australia')
})

describe('properties', () => {
  const positions = fc.tuple(
    fc.double({ min: 113, max: 154, noNaN: true }),
    fc.double({ min: -44, max: -10, noNaN: true }),
  )
  const rings = fc.array(positions, { minLength: 3 }).map((ring) => [...ring, ring[0]])
  const parts = fc.oneof(
    positions.map((coordinates) => ({ type: 'Point', coordinates })),
    fc
      .array(rings, { minLength: 1, maxLength: 3 })
      .map((coordinates) => ({ type: 'Polygon', coordinates })),
  )

  test('flattens nested collections without changing a part', () => {
    const property = fc.property(fc.array(parts, { minLength: 1 }), (expectedParts) => {
      const nested = expectedParts.reduce<unknown>(
        (inner, part) => buildCollection([inner, part]),
        null,
      )
      expect(listGeometryParts(normalizeGeometry(nested).geometry)).toEqual(expectedParts)
    })
    fc.assert(property, { seed: 1 })
  })

  test('reads back any ring written latitude first', () => {
    const property = fc.property(
      rings,
      fc.constantFrom(', ', ';|', ' \n'),
      (ring, [inner, outer]) => {
        const text = ring.map(([lon, lat]) => `${lat}${inner}${lon}${outer}`).join('')
        expect(normalizeGeometry(parseLatLonPolygon(text)).geometry).toEqual({
          type: 'Polygon',
          coordinates: [ring],
        })
      },
    )
    fc.assert(property, { seed: 2 })
  })

  test('returns valid GeoJSON for arbitrary coordinates', () => {
    const geometries = fc.record({
      type: fc.constantFrom('Point', 'Polygon', 'MultiPoint', 'MultiPolygon'),
      coordinates: fc.oneof(fc.jsonValue(), positions, rings, fc.array(rings)),
    })
    const property = fc.property(
      geometries,
      (geometry) => geometrySchema.safeParse(normalizeGeometry(geometry, POINT).geometry).success,
    )
    fc.assert(property, { seed: 3 })
  })
})
