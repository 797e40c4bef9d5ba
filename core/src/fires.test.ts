import fc from 'fast-check'
import { expect, test } from 'vitest'
import { compareFires, countFires, formatFireDistance } from './fires'

const DESCENDING_LEVELS = ['emergency', 'watchAndAct', 'advice', 'none']

function buildEvent(kind, warningLevel, isFinished = false) {
  return { kind, warningLevel, isFinished, missingSince: null }
}

test('fires sort by descending level, then by distance', () => {
  const fire = fc.record({
    warningLevel: fc.constantFrom(...DESCENDING_LEVELS),
    distanceKm: fc.nat(100),
  })
  fc.assert(
    fc.property(fc.array(fire), (fires) => {
      const byDistance = fires.toSorted((first, second) => first.distanceKm - second.distanceKm)
      const expected = DESCENDING_LEVELS.flatMap((level) =>
        byDistance.filter(({ warningLevel }) => warningLevel === level),
      )
      expect(fires.toSorted(compareFires)).toEqual(expected)
    }),
    { seed: 6 },
  )
})

test('a finished incident is not counted', () => {
  expect(countFires([buildEvent('incident', 'none', true)]).counts.incident).toBe(0)
})

test('a smoke notice does not set the highest level', () => {
  expect(countFires([buildEvent('smokeNotice', 'advice')]).highestLevel).toBe('none')
})

test.each([
  [0, null, 'warningArea', 'Inside warning area'],
  [0, null, 'fireArea', 'Inside mapped fire area'],
  [0.02, 90, 'warningArea', 'under 0.1 km E'],
  [4.26, 350, null, '4.3 km N'],
  [39.6, 45, null, '40 km NE'],
])(
  'a distance of %d km, bearing %s, area %s reads "%s"',
  (distanceKm, bearingDegrees, areaType, expected) => {
    expect(formatFireDistance({ distanceKm, bearingDegrees, areaType })).toBe(expected)
  },
)
