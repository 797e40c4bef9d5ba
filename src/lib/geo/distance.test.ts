import { computeDistanceKm } from '@southerly/core'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { measureProximity, prepareGeometry } from './distance'
import { expandBounds } from './sphere'

function createSquareRing(west, south, size) {
  const [east, north] = [west + size, south + size]
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ]
}

function measureFrom(geometry, lat, lon) {
  return measureProximity(prepareGeometry(geometry), { lat, lon })
}

describe('measureProximity', () => {
  const square = { type: 'Polygon', coordinates: [createSquareRing(150, -34, 1)] }

  test.each([
    [-31.9, 116.43, 24.5],
    [-32.1, 116.41, 31.7],
  ])('a point at %d, %d is %d km from Mundaring', (lat, lon, expectedKm) => {
    const point = { type: 'Point', coordinates: [lon, lat] }
    expect(measureFrom(point, -31.9, 116.17).distanceKm).toBeCloseTo(expectedKm, 1)
  })

  test('an origin inside a polygon is at distance 0', () => {
    expect(measureFrom(square, -33.5, 150.5)).toEqual({ distanceKm: 0, bearingDegrees: null })
  })

  test('an origin beside an edge measures to the edge, not to a vertex', () => {
    expect(measureFrom(square, -33.5, 149.9).distanceKm).toBeCloseTo(9.272, 2)
  })

  test('the bearing points at the nearest edge', () => {
    expect(measureFrom(square, -33.5, 149.9).bearingDegrees).toBe(90)
  })

  test('a hole is outside', () => {
    const polygon = {
      ...square,
      coordinates: [...square.coordinates, createSquareRing(150.4, -33.6, 0.2)],
    }
    expect(measureFrom(polygon, -33.5, 150.5).distanceKm).toBeCloseTo(9.272, 2)
  })

  test('the overlap of two polygons is inside', () => {
    const collection = { type: 'GeometryCollection', geometries: [square, square] }
    expect(measureFrom(collection, -33.5, 150.5).distanceKm).toBe(0)
  })
})

describe('properties', () => {
  const options = { seed: 20270108, numRuns: 200 }
  const coordinates = fc.record({
    lat: fc.double({ min: -44, max: -10, noNaN: true }),
    lon: fc.double({ min: 129, max: 154, noNaN: true }),
  })
  const rings = fc
    .array(coordinates, { minLength: 3, maxLength: 60, size: 'max' })
    .map((vertices) => [...vertices, vertices[0]].map(({ lat, lon }) => [lon, lat]))

  test('point distance equals the haversine formula', () => {
    fc.assert(
      fc.property(coordinates, coordinates, (from, to) => {
        const point = { type: 'Point', coordinates: [to.lon, to.lat] }
        const { distanceKm } = measureFrom(point, from.lat, from.lon)
        expect(distanceKm).toBeCloseTo(computeDistanceKm(from, to), 6)
      }),
      options,
    )
  })

  test('the distance from outside a polygon equals the minimum over its edges', () => {
    fc.assert(
      fc.property(rings, coordinates, (ring, { lat, lon }) => {
        const { distanceKm } = measureFrom({ type: 'Polygon', coordinates: [ring] }, lat, lon)
        fc.pre(distanceKm > 0)
        const edgeDistances = ring.slice(1).map((end, index) => {
          const edge = { type: 'Polygon', coordinates: [[end, ring[index], end]] }
          return measureFrom(edge, lat, lon).distanceKm
        })
        expect(distanceKm).toBeCloseTo(Math.min(...edgeDistances), 3)
      }),
      options,
    )
  })

  test('the bounds, expanded by the distance, contain the origin', () => {
    fc.assert(
      fc.property(rings, coordinates, (ring, origin) => {
        const prepared = prepareGeometry({ type: 'Polygon', coordinates: [ring] })
        const { distanceKm } = measureProximity(prepared, origin)
        const [west, south, east, north] = expandBounds(prepared.bounds, distanceKm + 0.001)
        return (
          origin.lon >= west && origin.lon <= east && origin.lat >= south && origin.lat <= north
        )
      }),
      options,
    )
  })
})
