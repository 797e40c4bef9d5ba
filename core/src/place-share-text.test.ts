import { expect, test } from 'vitest'
import { NOW, buildNearbyMonitor, buildSourceHealth } from '../test/builders'
import { formatPlaceShareText } from './place-share-text'
import { HOUR_MS, floorToHour } from './time'

const SOURCES = [
  { id: 'nsw-air', attribution: 'Sample Air Agency' },
  { id: 'nt-air', attribution: 'Sample Territory Agency' },
  { id: 'nsw-fires', attribution: 'Sample Fire Service' },
  { id: 'geoscf', attribution: 'Sample Model Centre.' },
  { id: 'cams', attribution: 'Unused Model Centre' },
]

const NO_FIRES = { warning: 0, incident: 0, smokeNotice: 0, plannedBurn: 0 }

function buildText({ monitor = {}, fires = {}, sources = SOURCES, now = NOW } = {}) {
  const startAt = floorToHour(NOW).toISOString()
  const conditions = {
    timeZone: 'Australia/Sydney',
    air: {
      monitors: [buildNearbyMonitor({ pm25: 60, state: 'NSW', source: 'nsw-air', ...monitor })],
      nearestFreshMonitor: null,
      history: [],
      source: buildSourceHealth({ id: 'nsw-air', kind: 'air' }),
    },
    forecasts: [
      { model: 'geoscf', runAt: startAt, startAt, values: Array(48).fill(30) },
      { model: 'cams', runAt: null, startAt, values: [] },
    ],
    fires: {
      radiusKm: 25,
      counts: NO_FIRES,
      highestLevel: 'none',
      heldSince: null,
      sources: [buildSourceHealth()],
      ...fires,
    },
  }
  const fetchedAt = NOW.toISOString()
  return formatPlaceShareText({ placeName: 'Katoomba', conditions, fetchedAt, sources, now })
}

function buildTextFromOldCache() {
  return buildText({ now: new Date(NOW.getTime() + 14 * HOUR_MS) })
}

test('a place shares as dated and attributed text', () => {
  expect(buildText().split('\n')).toEqual([
    'Katoomba, as of Thu 7 Jan 21:40 AEDT',
    'Air: Poor, PM2.5 60 µg/m³ at Penrith, 5 km away, Thu 7 Jan 21:00 AEDT.',
    'Fires: No fires reported within 25 km as of Thu 7 Jan 21:40 AEDT.',
    '48-hour forecast peak: GEOS-CF Fair, CAMS unavailable. Research forecasts of total PM2.5, not official.',
    '',
    'Sources: Sample Air Agency; Sample Fire Service; Sample Model Centre.',
    expect.stringMatching(/Southerly.*not an official warning.*call 000\.$/),
  ])
})

test('a warning comes before the air', () => {
  const text = buildText({
    fires: { counts: { ...NO_FIRES, warning: 1 }, highestLevel: 'emergency' },
  })

  expect(text.split('\n')[1]).toBe('Fires: 1 fire within 25 km, highest level Emergency Warning.')
})

test('an old cache is dated by its fetch, not by the share', () => {
  expect(buildTextFromOldCache()).toMatch(/^Katoomba, as of Thu 7 Jan 21:40 AEDT/)
})

test('an old cache marks its reading stale', () => {
  expect(buildTextFromOldCache()).toContain('Thu 7 Jan 21:00 AEDT, stale.')
})

test('an old cache does not report an absence of fires', () => {
  expect(buildTextFromOldCache()).toContain(
    'Fires: NSW fire data unavailable since Thu 7 Jan 21:40 AEDT.',
  )
})

test('a far monitor follows "No monitor within 50 km"', () => {
  expect(buildText({ monitor: { distanceKm: 1110 } })).toContain(
    'Air: No monitor within 50 km. Poor, PM2.5 60 µg/m³ at Penrith, 1110 km away, Thu 7 Jan 21:00 AEDT.',
  )
})

test('a monitor in another state is credited to its own agency', () => {
  expect(buildText({ monitor: { source: 'nt-air' } })).toContain(
    'Sources: Sample Territory Agency;',
  )
})

test('without the source list, the credits name the state and the model', () => {
  expect(buildText({ sources: [] })).toContain(
    'Sources: NSW Government; NSW fire agencies; GEOS-CF.',
  )
})
