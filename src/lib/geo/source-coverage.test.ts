import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { listLocalities } from '../gazetteer/localities'
import { FIRE_SOURCES } from '../sources/fire'
import { isCovered } from './coverage'
import { listCoveringSources, listSourcesInBounds } from './source-coverage'

function listStates(sources) {
  return [...new Set(sources.map((source) => source.state))].sort()
}

describe('listCoveringSources', () => {
  test.each([
    ['Katoomba', -33.71, 150.31, ['NSW']],
    ['Canberra', -35.28, 149.13, ['ACT', 'NSW']],
    ['Albury', -36.08, 146.92, ['NSW', 'VIC']],
    ['Coolangatta', -28.17, 153.54, ['NSW', 'QLD']],
    ['Lord Howe Island', -31.55, 159.08, ['NSW']],
    ['Boigu Island', -9.23, 142.22, ['QLD']],
    ['King Island', -39.93, 143.85, ['TAS']],
    ['Flinders Island', -40.12, 148.02, ['TAS']],
    ['Auckland', -36.85, 174.76, []],
  ])('finds the states within 10 km of %s', (_name, lat, lon, expectedStates) => {
    expect(listStates(listCoveringSources({ lat, lon }, 10))).toEqual(expectedStates)
  })

  test('adds a neighbouring state once the radius reaches it', () => {
    const kununurra = { lat: -15.78, lon: 128.74 }
    expect(listStates(listCoveringSources(kununurra, 10))).toEqual(['WA'])
    expect(listStates(listCoveringSources(kununurra, 50))).toEqual(['NT', 'WA'])
  })

  test('lists the own state of every locality at the smallest radius', () => {
    const uncovered = listLocalities().filter(
      (locality) => !listStates(listCoveringSources(locality, 10)).includes(locality.state),
    )
    // The gazetteer files Jervis Bay under the ACT, but the NSW feed reports its fires.
    expect(uncovered.filter(({ name }) => !name.startsWith('Jervis Bay'))).toEqual([])
  })

  test('lists a source for every covered point', () => {
    const generateDegrees = (min, max) =>
      fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100)
    const points = fc
      .record({ lat: generateDegrees(-45, -8), lon: generateDegrees(110, 162) })
      .filter(isCovered)
    fc.assert(
      fc.property(points, (point) => listCoveringSources(point, 0).length > 0),
      { seed: 1, numRuns: 2000 },
    )
  })
})

describe('listSourcesInBounds', () => {
  test('lists one state for a viewport inside it', () => {
    expect(listStates(listSourcesInBounds([144.5, -38.2, 145.5, -37.3]))).toEqual(['VIC'])
  })

  test.each([
    [110, -45, 155, -9],
    [-180, -85, 180, 85],
  ])('lists every source for %d,%d,%d,%d', (...bounds) => {
    expect(listSourcesInBounds(bounds)).toEqual(FIRE_SOURCES)
  })
})
