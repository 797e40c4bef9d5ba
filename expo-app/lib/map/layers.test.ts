import {
  NOW,
  VIEWPORT,
  buildMapFeatures,
  buildMapFire,
  buildSource,
  getTimeMinutesAgo,
} from '@/test/map-data'
import { countLayer } from './layers'

function getCountText(layer, features, sources?) {
  return countLayer(layer, buildMapFeatures(features, sources), VIEWPORT, NOW).text
}

test('counts the members of the clusters in view', () => {
  const features = [
    buildMapFire({ count: 3 }),
    buildMapFire(),
    buildMapFire({ bounds: [150, -34, 150, -34] }),
  ]

  expect(getCountText('fires', features)).toBe('4')
})

test.each([{ isFinished: true }, { kind: 'smokeNotice' }, { kind: 'plannedBurn' }])(
  'does not count %o as a fire',
  (overrides) => {
    expect(getCountText('fires', [buildMapFire(overrides)])).toBe('0')
  },
)

test.each([
  ['unavailable', { isAvailable: false }],
  ['incomplete', { isIncomplete: true }],
  ['old in the cache', { currentAsOf: getTimeMinutesAgo(30) }],
])('is never 0 while a source is %s', (_problem, overrides) => {
  expect(getCountText('fires', [], [buildSource('fires'), buildSource('fires', overrides)])).toBe(
    '?',
  )
})

test('is a lower bound while a source is unavailable', () => {
  expect(
    getCountText('fires', [buildMapFire()], [buildSource('fires', { isAvailable: false })]),
  ).toBe('1+')
})

test('is never 0 outside coverage', () => {
  expect(getCountText('fires', [], [])).toBe('?')
})

test('burns are unknown while the feed of fires that carries them is unavailable', () => {
  const sources = [buildSource('burns'), buildSource('fires', { state: 'SA', isAvailable: false })]

  expect(getCountText('burns', [], sources)).toBe('?')
})

test('a source of burns does not affect the count of fires', () => {
  expect(
    getCountText('fires', [], [buildSource('fires'), buildSource('burns', { isAvailable: false })]),
  ).toBe('0')
})
