import { computeDistanceKm } from '@southerly/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createPointIndex } from './point-index'

const pointArbitrary = fc.record({
  lat: fc.integer({ min: -44_000, max: -9_000 }).map((value) => value / 1000),
  lon: fc.integer({ min: 112_000, max: 160_000 }).map((value) => value / 1000),
})
const pointsArbitrary = fc.array(pointArbitrary, { minLength: 1, maxLength: 200, size: 'max' })

function listSortedDistances(origin, points) {
  return points.map((point) => computeDistanceKm(origin, point)).sort((a, b) => a - b)
}

test('findNearest equals a linear scan', () => {
  fc.assert(
    fc.property(pointArbitrary, pointsArbitrary, (origin, points) => {
      const nearest = createPointIndex(points).findNearest(origin)

      expect(nearest.distanceKm).toBe(listSortedDistances(origin, points)[0])
    }),
    { seed: 1 },
  )
})

test('findWithinRadius equals a linear scan, with a point exactly on the radius', () => {
  fc.assert(
    fc.property(pointArbitrary, pointsArbitrary, (origin, points) => {
      const radiusKm = computeDistanceKm(origin, points[0])

      const neighbors = createPointIndex(points).findWithinRadius(origin, radiusKm)

      expect(neighbors.map(({ distanceKm }) => distanceKm)).toEqual(
        listSortedDistances(origin, points).filter((distanceKm) => distanceKm <= radiusKm),
      )
    }),
    { seed: 2 },
  )
})

test('an empty index has no nearest item', () => {
  expect(createPointIndex([]).findNearest({ lat: -30, lon: 140 })).toBeNull()
})
