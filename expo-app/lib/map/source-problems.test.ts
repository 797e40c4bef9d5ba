import { STATE_CODES } from '@southerly/core'
import { TIME, buildSource } from '@/test/map-data'
import { MAP_LAYERS } from './layers'
import { describeSourceProblems } from './source-problems'

test.each([
  ['fires', { isAvailable: false }, 'WA fire data unavailable since 20:19'],
  ['fires', { isIncomplete: true }, 'WA fire data incomplete'],
  ['burns', { isAvailable: false }, 'WA planned burn data unavailable since 20:19'],
  ['air', { isAvailable: false, currentAsOf: null }, 'WA air data unavailable'],
  ['hotspots', { isAvailable: false }, 'Hotspot data unavailable since 20:19'],
])('names a source of %s with %o', (kind, overrides, expectedText) => {
  expect(describeSourceProblems([buildSource(kind, overrides)], MAP_LAYERS, TIME)).toEqual([
    expectedText,
  ])
})

test('names only fire sources while every layer is off', () => {
  const sources = ['fires', 'burns', 'air', 'hotspots'].map((kind) =>
    buildSource(kind, { isAvailable: false }),
  )

  expect(describeSourceProblems(sources, [], TIME)).toEqual([
    'WA fire data unavailable since 20:19',
  ])
})

test('an outage of every state is not spelt out', () => {
  const sources = STATE_CODES.map((state) => buildSource('fires', { state, isAvailable: false }))

  expect(describeSourceProblems(sources, MAP_LAYERS, TIME)).toEqual([
    'All fire data unavailable since 20:19',
  ])
})
