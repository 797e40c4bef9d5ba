import fc from 'fast-check'
import { formatCoordinates } from '../places/describe-location'
import { parseCoordinates } from './parse-coordinates'

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 }

const pointArbitrary = fc.record({
  lat: fc.integer({ min: -900_000, max: 900_000 }).map((value) => value / 10_000),
  lon: fc.integer({ min: -1_800_000, max: 1_800_000 }).map((value) => value / 10_000),
})

test.each([
  '-31.9, 116.17',
  '-31.9,116.17',
  '  -31.90   116.170 ',
  '−31.9, +116.17',
  '(-31.9, 116.17)',
  '-31.9°; 116.17°',
  '-31,9 116,17',
  '-31,9; 116,17',
  '116.17, -31.9',
  '31.9S 116.17E',
  '31.9° s, 116.17° e',
  '-31.9 S, 116.17 E',
  '31.9 South 116.17 East',
  'S31.9 E116.17',
  '116.17E 31.9S',
  `31°54'00"S 116°10'12"E`,
  '31°54′S 116°10′12″E',
  'S 31° 54.0’ E 116° 10.2’',
  '-31 54, 116 10 12',
  'Lat: -31.9, Long: 116.17',
  'lng=116.17 lat=-31.9',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual([
    { lat: expect.closeTo(-31.9, 6), lon: expect.closeTo(116.17, 6) },
  ])
})

test('offers the southern point first if an unsigned latitude could be Australian', () => {
  expect(parseCoordinates('31.9, 116.17')).toEqual([
    { lat: -31.9, lon: 116.17 },
    { lat: 31.9, lon: 116.17 },
  ])
})

test('keeps a latitude that is marked as northern', () => {
  expect(parseCoordinates('31.9N 116.17E')).toEqual([{ lat: 31.9, lon: 116.17 }])
})

test.each(['-95, 116', '-31.9, 190', `31°64'S 116°10'E`, '31S 32S'])(
  'finds no point in %s',
  (text) => {
    expect(parseCoordinates(text)).toEqual([])
  },
)

test.each(['', 'Perth', '6000', '-31.9', 'North East'])('"%s" is not coordinates', (text) => {
  expect(parseCoordinates(text)).toBeNull()
})

test('reads back the coordinates that the app displays', () => {
  fc.assert(
    fc.property(pointArbitrary, (point) => {
      expect(parseCoordinates(formatCoordinates(point))).toEqual([point])
    }),
    PROPERTY_OPTIONS,
  )
})

test('includes any point that is typed as two decimals', () => {
  fc.assert(
    fc.property(pointArbitrary, fc.constantFrom(',', ', ', ' ', ' / '), (point, separator) => {
      expect(parseCoordinates(point.lat + separator + point.lon)).toContainEqual(point)
    }),
    PROPERTY_OPTIONS,
  )
})
