import { describe, expect, test } from 'vitest'
import {
  SYDNEY_TIME,
  buildNearbyMonitor,
  buildSourceHealth,
  getInstantBeforeNow,
} from '../test/builders'
import { computeTrend, formatMonitorLabel, summarizeAir } from './air-summary'

function summarizeWith(monitors, overrides = {}) {
  const source = buildSourceHealth({ kind: 'air' })
  return summarizeAir(
    { monitors, nearestFreshMonitor: null, history: [], source, ...overrides },
    SYDNEY_TIME,
  )
}

describe('summarizeAir', () => {
  test('a monitor at exactly 50 km represents the place', () => {
    expect(summarizeWith([buildNearbyMonitor({ distanceKm: 50 })]).status).toBe('reading')
  })

  test('a monitor beyond 50 km is secondary', () => {
    expect(summarizeWith([buildNearbyMonitor({ distanceKm: 1110, pm25: 80 })])).toMatchObject({
      headline: 'No monitor within 50 km',
      secondary: { pm25: 80 },
    })
  })

  test('an unavailable air source replaces "No monitor within 50 km"', () => {
    const source = buildSourceHealth({
      kind: 'air',
      state: 'WA',
      isAvailable: false,
      currentAsOf: null,
    })
    expect(summarizeWith([buildNearbyMonitor({ distanceKm: 2000 })], { source }).headline).toBe(
      'WA air data unavailable',
    )
  })

  test('a hidden reading gains a line for a fresh monitor within 50 km', () => {
    const nearestFreshMonitor = buildNearbyMonitor({ name: 'Richmond', distanceKm: 12, pm25: 80 })
    expect(
      summarizeWith([buildNearbyMonitor({ ageMinutes: 1500 })], { nearestFreshMonitor }),
    ).toMatchObject({
      headline: 'No recent reading',
      secondary: { monitorLabel: 'Richmond, 12 km away' },
    })
  })

  test('a fresh monitor beyond 50 km gains no line', () => {
    const nearestFreshMonitor = buildNearbyMonitor({ name: 'Richmond', distanceKm: 70 })
    expect(
      summarizeWith([buildNearbyMonitor({ ageMinutes: 300 })], { nearestFreshMonitor }).secondary,
    ).toBeNull()
  })
})

test('a low-cost sensor is labelled indicative', () => {
  expect(formatMonitorLabel(buildNearbyMonitor({ name: 'Dubbo', isIndicative: true }))).toBe(
    'Dubbo (indicative), 5 km away',
  )
})

describe('computeTrend', () => {
  function buildHistory(earlierAgeMinutes, earlierPm25) {
    return [
      { observedAt: getInstantBeforeNow(earlierAgeMinutes), pm25: earlierPm25 },
      { observedAt: getInstantBeforeNow(0), pm25: 60 },
    ]
  }

  test.each([
    [38, 'Up 22 in 3 h'],
    [75, 'Down 15 in 3 h'],
    [60.2, 'Same as 3 h earlier'],
  ])('from %d to 60 reads "%s"', (earlierPm25, expected) => {
    expect(computeTrend(buildHistory(180, earlierPm25)).label).toBe(expected)
  })

  test('is null if the hour 3 h earlier is missing', () => {
    expect(computeTrend(buildHistory(240, 38))).toBeNull()
  })
})
