import { MINUTE_MS, getCategory } from '../src'

/** 21:40 on a Thursday in Sydney. */
export const NOW = new Date('2027-01-07T10:40:00Z')

export const SYDNEY_TIME = {
  now: NOW,
  timeZone: 'Australia/Sydney',
  deviceTimeZone: 'Australia/Sydney',
}

export function getInstantBeforeNow(minutes) {
  return new Date(NOW.getTime() - minutes * MINUTE_MS).toISOString()
}

export function buildSourceHealth(overrides = {}) {
  return {
    id: 'nsw-fires',
    kind: 'fires',
    state: 'NSW',
    cadenceMinutes: 1,
    status: 'ok',
    isAvailable: true,
    isIncomplete: false,
    currentAsOf: NOW.toISOString(),
    ...overrides,
  }
}

export function buildNearbyMonitor({
  name = 'Penrith',
  pm25 = 8,
  ageMinutes = 40,
  ...overrides
} = {}) {
  const latest = { pm25, category: getCategory(pm25), observedAt: getInstantBeforeNow(ageMinutes) }
  return { id: name, name, isIndicative: false, distanceKm: 5, latest, ...overrides }
}
