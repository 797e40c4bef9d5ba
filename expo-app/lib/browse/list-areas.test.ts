import { SAMPLE_GAZETTEER } from '@/test/sample-gazetteer'
import { listAreas } from './list-areas'
import { listBrowseMonitors } from './list-monitors'

const AREAS = listAreas(SAMPLE_GAZETTEER, listBrowseMonitors(SAMPLE_GAZETTEER, []), 'WA')

function listNames(items) {
  return items.map(({ name }) => name)
}

test('a large suburb of a city is not a city', () => {
  expect(listNames(AREAS.filter(({ kind }) => kind === 'city'))).toEqual(['Perth', 'Bunbury'])
})

test('regions are in alphabetical order', () => {
  expect(listNames(AREAS.filter(({ kind }) => kind === 'region'))).toEqual(['Mundaring', 'Perth'])
})

test.each([
  ['all', ['Bunbury', 'Caversham']],
  ['city-perth', ['Caversham']],
  ['region-mundaring', ['Caversham']],
  ['region-perth', []],
  ['other', ['Bunbury']],
])('the area "%s" has the monitors %j', (areaId, expectedNames) => {
  expect(listNames(AREAS.find(({ id }) => id === areaId).monitors)).toEqual(expectedNames)
})

test('each locality of the state is in exactly one area', () => {
  const expectedLocalities = SAMPLE_GAZETTEER.places.filter(({ state }) => state === 'WA')

  expect(listNames(AREAS.flatMap(({ localities }) => localities)).sort()).toEqual(
    listNames(expectedLocalities).sort(),
  )
})
