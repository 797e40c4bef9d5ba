import { expect, test } from 'vitest'
import { parseInput } from './errors'
import { optionalPointQuerySchema, radiusQuerySchema } from './query-schemas'

test('accepts spaces and a sign, and defaults the radius to 25 km', () => {
  expect(parseInput(radiusQuerySchema, { lat: ' -33.7 ', lon: '+150' })).toEqual({
    lat: -33.7,
    lon: 150,
    radiusKm: 25,
  })
})

test.each([
  [{ lon: '150' }, 'lat: is required'],
  [{ lat: '', lon: '150' }, 'lat: must be a decimal number'],
  [{ lat: '-33,7', lon: '150' }, 'lat: must be a decimal number'],
  [{ lat: '-33', lon: 'NaN' }, 'lon: must be a decimal number'],
  [{ lat: '150', lon: '-33' }, /^lat: .*90/],
  [{ lat: '-33', lon: '150', radiusKm: '30' }, /^radiusKm: .*10\|25\|50\|100/],
])('rejects %j', (query, expectedMessage) => {
  expect(() => parseInput(radiusQuerySchema, query)).toThrow(expectedMessage)
})

test('an optional point needs both coordinates', () => {
  expect(() => parseInput(optionalPointQuerySchema, { lat: '-33' })).toThrow('lon: is required')
})
