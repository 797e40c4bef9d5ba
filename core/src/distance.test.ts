import { expect, test } from 'vitest'
import { computeDistanceKm } from './distance'

test.each([
  ['itself', { lat: -31.9, lon: 116.17 }, 0],
  ['a point due east', { lat: -31.9, lon: 116.43 }, 24.5],
  ['a point to the south-east', { lat: -32.1, lon: 116.41 }, 31.7],
  ['its antipode', { lat: 31.9, lon: -63.83 }, 20_015.1],
])('measures from Mundaring to %s', (_, point, expectedKm) => {
  expect(computeDistanceKm({ lat: -31.9, lon: 116.17 }, point)).toBeCloseTo(expectedKm, 1)
})
