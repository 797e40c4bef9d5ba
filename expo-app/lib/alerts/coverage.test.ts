import { DEFAULT_WATCH_SETTINGS } from '@southerly/core'
import { subMinutes } from 'date-fns/subMinutes'
import { checkFireSources, checkMonitor } from './coverage'

const NOW = new Date('2027-01-08T12:00:00Z')
const TIME = { now: NOW, timeZone: 'Australia/Perth', deviceTimeZone: 'Australia/Perth' }

function buildSource({ ageMinutes = 1, ...overrides } = {}) {
  const currentAsOf = subMinutes(NOW, ageMinutes).toISOString()
  return {
    id: 'wa-warnings',
    kind: 'fires',
    state: 'WA',
    cadenceMinutes: 1,
    status: 'ok',
    isAvailable: true,
    isIncomplete: false,
    currentAsOf,
    ...overrides,
  }
}

function buildMonitor(distanceKm, ageMinutes) {
  const latest = { pm25: 12, observedAt: subMinutes(NOW, ageMinutes).toISOString() }
  return { name: 'Caversham', source: 'wa-air', isIndicative: false, distanceKm, latest }
}

function checkAir(air, radiusKm = 25) {
  const defaults = {
    monitors: [],
    nearestFreshMonitor: null,
    source: buildSource({ id: 'wa-air' }),
  }
  return checkMonitor({ air: { ...defaults, ...air }, fires: { radiusKm } }, TIME)
}

function checkSource(source, settings = {}) {
  return checkFireSources(
    [buildSource(source)],
    [],
    { ...DEFAULT_WATCH_SETTINGS, ...settings },
    NOW,
  )
}

describe('checkMonitor', () => {
  const failedSource = buildSource({ id: 'wa-air', isAvailable: false, ageMinutes: 60 })

  test('names a fresh monitor with its distance, value and age', () => {
    expect(checkAir({ nearestFreshMonitor: buildMonitor(19, 42) })).toEqual({
      label: 'Caversham, 19 km away',
      detail: 'PM2.5 monitor · 12 µg/m³, 42 min ago',
      isPassing: true,
    })
  })

  test('fails once a cached reading is over 3 h old', () => {
    const monitor = buildMonitor(19, 181)
    expect(checkAir({ monitors: [monitor], nearestFreshMonitor: monitor })).toMatchObject({
      label: 'No recent reading within 50 km',
      isPassing: false,
    })
  })

  test.each([
    [10, 50],
    [100, 100],
  ])('a radius of %d km looks for a monitor within %d km', (radiusKm, rangeKm) => {
    expect(checkAir({ monitors: [buildMonitor(900, 42)] }, radiusKm).label).toBe(
      `No monitor within ${rangeKm} km`,
    )
  })

  test('reports an outage, not a lack of monitors', () => {
    expect(checkAir({ source: failedSource }).label).toBe('WA air data unavailable since 19:00')
  })

  test('fails for a fresh reading whose source is down', () => {
    expect(
      checkAir({ source: failedSource, nearestFreshMonitor: buildMonitor(19, 90) }).isPassing,
    ).toBe(false)
  })
})

describe('checkFireSources', () => {
  test('passes a current source, with its age', () => {
    expect(checkSource({})).toMatchObject([
      { detail: 'Up to date · Updated 1 min ago', isPassing: true },
    ])
  })

  test.each([
    ['failing', { status: 'failing' }],
    ['incomplete', { isIncomplete: true }],
    ['not configured', { status: 'notConfigured', currentAsOf: null }],
    ['known only from an old cache', { ageMinutes: 600 }],
  ])('fails a source that is %s', (_, source) => {
    expect(checkSource(source)).toMatchObject([{ isPassing: false }])
  })

  test.each([
    [{ includePlannedBurns: true }, 1],
    [{ includePlannedBurns: false }, 0],
    [{ includePlannedBurns: true, fireMode: 'warningsOnly' }, 0],
  ])('with %j lists %d source of burns', (settings, expectedCount) => {
    expect(checkSource({ kind: 'burns' }, settings)).toHaveLength(expectedCount)
  })
})
