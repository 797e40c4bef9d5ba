import { gazetteerSchema } from '@southerly/core'
import { expect, test } from 'vitest'
import { isCovered } from '../geo/coverage'
import { listLocalities, listRegions } from './localities'

function findLocality(name, state) {
  return listLocalities().find((locality) => locality.name === name && locality.state === state)
}

test('the gazetteer has 4,905 valid places and 483 valid regions', () => {
  const { places, regions } = gazetteerSchema.parse({
    places: listLocalities(),
    regions: listRegions(),
    monitors: [],
  })

  expect([places.length, regions.length]).toEqual([4905, 483])
})

test('every locality is covered', () => {
  expect(listLocalities().filter((locality) => !isCovered(locality))).toEqual([])
})

test.each([
  ['Perth', 'WA', 'Australia/Perth'],
  ['Perth', 'TAS', 'Australia/Hobart'],
  ['Cobargo', 'NSW', 'Australia/Sydney'],
  ['Broken Hill', 'NSW', 'Australia/Broken_Hill'],
  ['Mungindi', 'NSW', 'Australia/Sydney'],
  ['Tuggeranong', 'ACT', 'Australia/Sydney'],
])('%s, %s is in %s', (name, state, timeZone) => {
  expect(findLocality(name, state).timeZone).toBe(timeZone)
})

test.each([
  ['Mallacoota', 'VIC', 'East Gippsland'],
  ['Huonville', 'TAS', 'Huon Valley'],
  ['Katoomba', 'NSW', 'Blue Mountains'],
  ['Sydney', 'NSW', 'Sydney'],
  ['Morwell', 'VIC', 'Latrobe'],
])('%s, %s is in the region %s', (name, state, regionName) => {
  const { regionId } = findLocality(name, state)

  expect(listRegions().find(({ id }) => id === regionId)).toMatchObject({ name: regionName, state })
})

test('a region is located at its most populous locality', () => {
  const { lat, lon } = findLocality('Bairnsdale', 'VIC')

  expect(listRegions().find(({ name }) => name === 'East Gippsland')).toMatchObject({ lat, lon })
})
