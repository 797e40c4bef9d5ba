import fc from 'fast-check'
import { SAMPLE_GAZETTEER } from '@/test/sample-gazetteer'
import { parseQuery } from './parse-query'
import { loadSearchIndex } from './search-index'
import { searchNames } from './search-names'

let index

beforeAll(async () => {
  index = await loadSearchIndex(SAMPLE_GAZETTEER)
})

function formatEntry({ name, state, kind }) {
  return kind === 'locality' ? `${name} ${state}` : `${name} ${state} ${kind}`
}

function runSearch(text) {
  const { matches, similarNames } = searchNames(index, parseQuery(text).interpretations)
  return { matches: matches.map(formatEntry), similarNames: similarNames.map(formatEntry) }
}

test.each([
  ['  kATOOMBA ', 'Katoomba NSW'],
  ['Katoombá', 'Katoomba NSW'],
  ['kat', 'Katoomba NSW'],
  ['Mt. Isa', 'Mount Isa QLD'],
  ['mtisa', 'Mount Isa QLD'],
  ['st kilda', 'Saint Kilda VIC'],
  ["Saint Mary's", 'St Marys NSW'],
  ['pt augusta', 'Port Augusta SA'],
  ['kooweerup', 'Koo-Wee-Rup VIC'],
  ['koowee rup', 'Koo-Wee-Rup VIC'],
  ["o'halloran hill", 'O’Halloran Hill SA'],
  ['o halloran', 'O’Halloran Hill SA'],
  ['perth south', 'South Perth WA'],
  ['perth tas', 'Perth TAS'],
  ['Perth, Tasmania', 'Perth TAS'],
  ['perth tasm', 'Perth TAS'],
  ['tas perth', 'Perth TAS'],
  ['Perth W.A. 6000, Australia', 'Perth WA'],
  ['Perth CBD', 'Perth WA'],
  ['Shire of Mundaring', 'Mundaring WA'],
  ['mount victoria', 'Mount Victoria NSW'],
  ['wagga wa', 'Wagga Wagga NSW'],
  ['South Australia', 'Port Augusta SA'],
  ['gippsland', 'East Gippsland VIC region'],
  ['caversham', 'Caversham WA monitor'],
])('"%s" finds %s first', (text, expectedEntry) => {
  expect(runSearch(text).matches[0]).toBe(expectedEntry)
})

test('ranks exact names by population, then names that start with the query, then the rest', () => {
  expect(runSearch('Perth').matches).toEqual([
    'Perth WA',
    'Perth TAS',
    'Perth WA region',
    'Perthville NSW',
    'South Perth WA',
  ])
})

test('ranks a town above the monitor of the same name', () => {
  expect(runSearch('Bunbury').matches).toEqual(['Bunbury WA', 'Bunbury WA monitor'])
})

test('a state excludes the other states', () => {
  expect(runSearch('perth tas').matches).toEqual(['Perth TAS'])
})

test('"st" is also the start of a name', () => {
  expect(runSearch('st').matches).toContain('Stanthorpe QLD')
})

test('a typo that starts another name still offers the intended one', () => {
  expect(runSearch('Brome')).toEqual({ matches: ['Bromelton QLD'], similarNames: ['Broome WA'] })
})

test('a typo combines with a state', () => {
  expect(runSearch('preth tas').similarNames).toEqual(['Perth TAS'])
})

test('an unlisted place has no results', () => {
  expect(runSearch('Yarloop')).toEqual({ matches: [], similarNames: [] })
})

test('forgives any one deleted, inserted, replaced or swapped letter', () => {
  const typoArbitrary = fc.constantFrom(
    (head, tail) => head + tail.slice(1),
    (head, tail) => `${head}x${tail}`,
    (head, tail) => `${head}x${tail.slice(1)}`,
    (head, tail) => head + tail.slice(1, 2) + tail[0] + tail.slice(2),
  )
  const localityArbitrary = fc.constantFrom(...SAMPLE_GAZETTEER.places)
  fc.assert(
    fc.property(localityArbitrary, fc.nat(), typoArbitrary, ({ name, state }, offset, addTypo) => {
      const typoIndex = offset % name.length
      const results = runSearch(addTypo(name.slice(0, typoIndex), name.slice(typoIndex)))
      expect([...results.matches, ...results.similarNames]).toContain(`${name} ${state}`)
    }),
    { seed: 20270108, numRuns: 500 },
  )
})

test('builds the index once per gazetteer', async () => {
  expect(await loadSearchIndex(SAMPLE_GAZETTEER)).toBe(index)
})
