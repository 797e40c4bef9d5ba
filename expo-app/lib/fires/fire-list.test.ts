import fc from 'fast-check'
import {
  SYDNEY_TIME,
  buildFire,
  buildFireConditions,
  buildSnapshot,
  buildSourceHealth,
  getInstantBeforeNow,
} from '@/test/fire-builders'
import { buildFireList, narrowFireListInput } from './fire-list'

const OUTAGE = { isAvailable: false, currentAsOf: getInstantBeforeNow(30) }
const ADVICE = buildFire()

function buildList({
  listed = [],
  counted = listed,
  sources,
  listAgeMinutes = 0,
  conditionsAgeMinutes = 0,
}) {
  const conditions = buildSnapshot(buildFireConditions(counted, sources), conditionsAgeMinutes)
  return buildFireList(
    { radiusKm: 25, conditions, list: buildSnapshot(listed, listAgeMinutes) },
    SYDNEY_TIME,
  )
}

test('an old empty list keeps its own date beside newer conditions', () => {
  expect(buildList({ listAgeMinutes: 30 }).summary.headline).toBe(
    'No fires reported within 25 km as of 21:10',
  )
})

test('an old list of fires is dated', () => {
  expect(buildList({ listed: [ADVICE], listAgeMinutes: 30 }).summary.headline).toBe(
    '1 fire within 25 km as of 21:10',
  )
})

test('a fire that only the conditions count replaces "No fires reported"', () => {
  expect(buildList({ counted: [ADVICE], listAgeMinutes: 1 })).toMatchObject({
    hasUnlistedReports: true,
    summary: { headline: '1 fire within 25 km' },
    groupCounts: { warnings: 1 },
  })
})

test('a level that only the conditions have leads the summary', () => {
  const counted = [buildFire({ warningLevel: 'emergency' })]
  expect(buildList({ listed: [ADVICE], counted }).summary.highestLevel).toBe('emergency')
})

test('a list fetched within the shared cache age of the conditions may be the older response', () => {
  expect(buildList({ counted: [ADVICE], conditionsAgeMinutes: 0.2 }).hasUnlistedReports).toBe(true)
})

test('a clearly newer list replaces the counts of the conditions', () => {
  const list = buildList({ listed: [ADVICE], counted: [ADVICE, ADVICE], conditionsAgeMinutes: 2 })
  expect(list.summary.fireCount).toBe(1)
})

test('smoke notices count under warnings, and finished incidents do not count', () => {
  const listed = [
    ADVICE,
    buildFire({ kind: 'smokeNotice' }),
    buildFire({ kind: 'incident', isFinished: true }),
  ]
  expect(buildList({ listed }).groupCounts).toEqual({ warnings: 2, incidents: 0, burns: 0 })
})

test.each([
  ['unavailable', OUTAGE],
  ['incomplete', { isIncomplete: true }],
  ['too old in the cache', { currentAsOf: getInstantBeforeNow(60) }],
])('no count is 0 while a source is %s', (_, overrides) => {
  const list = buildList({ listed: [ADVICE], sources: [buildSourceHealth(overrides)] })
  expect(list.groupCounts).toEqual({ warnings: 1, incidents: null, burns: null })
})

test('an unavailable source of burns affects only the count of burns', () => {
  const sources = [
    buildSourceHealth(),
    buildSourceHealth({ ...OUTAGE, id: 'nsw-burns', kind: 'burns' }),
  ]
  expect(buildList({ sources }).groupCounts).toEqual({ warnings: 0, incidents: 0, burns: null })
})

test('during an outage the list is dated by the outage, not by its fetch', () => {
  expect(buildList({ sources: [buildSourceHealth(OUTAGE)] })).toMatchObject({
    checkedAt: OUTAGE.currentAsOf,
    lastKnownAtBySource: { 'nsw-fires': OUTAGE.currentAsOf },
  })
})

test('"No fires reported" never accompanies a fire in the list or in equally new conditions', () => {
  const kinds = fc.constantFrom('warning', 'incident', 'smokeNotice', 'plannedBurn')
  const fires = fc.array(
    kinds.map((kind) => buildFire({ kind })),
    { maxLength: 2 },
  )
  fc.assert(
    fc.property(fires, fires, fc.nat(60), (listed, counted, listAgeMinutes) => {
      const hasFire = [...listed, ...counted].some(
        ({ kind }) => kind === 'warning' || kind === 'incident',
      )
      const { summary } = buildList({ listed, counted, listAgeMinutes })
      expect(summary.status).toBe(hasFire ? 'reports' : 'none')
    }),
    { seed: 6, numRuns: 300 },
  )
})

test('a narrowed list includes a fire exactly at the radius', () => {
  const fires = [buildFire({ distanceKm: 10 }), buildFire({ distanceKm: 10.1 })]
  const input = narrowFireListInput(
    buildSnapshot(buildFireConditions(fires)),
    buildSnapshot(fires),
    10,
  )
  expect(buildFireList(input, SYDNEY_TIME).summary.headline).toBe('1 fire within 10 km')
})

test('a list that lacks counted reports cannot be narrowed', () => {
  expect(
    narrowFireListInput(buildSnapshot(buildFireConditions([ADVICE])), buildSnapshot([]), 10),
  ).toBeNull()
})
