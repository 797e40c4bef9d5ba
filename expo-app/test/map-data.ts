// Made-up responses of the /map calls.
import { HOUR_MS, MINUTE_MS, MODEL_IDS, floorToHour, getCategory } from '@southerly/core'

export const NOW = new Date('2027-01-08T12:20:00Z')
export const TIME = { now: NOW, timeZone: 'Australia/Perth', deviceTimeZone: 'Australia/Perth' }
export const VIEWPORT = [115, -33, 117, -31]

const POSITION = { lat: -32, lon: 116, count: 1, bounds: [116, -32, 116, -32] }

export function getTimeMinutesAgo(minutes) {
  return new Date(NOW.getTime() - minutes * MINUTE_MS).toISOString()
}

export function buildMapFire(overrides = {}) {
  return {
    ...POSITION,
    type: 'fire',
    id: 'fire',
    agency: 'DFES',
    kind: 'incident',
    warningLevel: 'none',
    title: 'Bushfire, Chidlow',
    status: 'Going',
    action: null,
    isFinished: false,
    updatedAt: getTimeMinutesAgo(18),
    missingSince: null,
    polygons: [],
    ...overrides,
  }
}

export function buildMapMonitor({ pm25 = 60, ageMinutes = 42, ...overrides } = {}) {
  return {
    ...POSITION,
    type: 'monitor',
    id: 'monitor',
    name: 'Caversham',
    state: 'WA',
    source: 'wa-air',
    isIndicative: false,
    timeZone: TIME.timeZone,
    latest: { pm25, category: getCategory(pm25), observedAt: getTimeMinutesAgo(ageMinutes) },
    ...overrides,
  }
}

export function buildSource(kind, overrides = {}) {
  return {
    id: kind,
    kind,
    state: kind === 'hotspots' ? null : 'WA',
    cadenceMinutes: 2,
    status: 'ok',
    isAvailable: true,
    isIncomplete: false,
    currentAsOf: getTimeMinutesAgo(1),
    ...overrides,
  }
}

export function buildMapFeatures(
  features,
  sources = ['fires', 'burns', 'air', 'hotspots'].map((kind) => buildSource(kind)),
) {
  return { bounds: [90, -66, 180, 40], timeZone: null, features, sources }
}

/** `hourCounts` gives each model's number of hours from now. 0 makes it unavailable. */
export function buildMapForecasts(hourCounts = [72, 72, 72]) {
  return MODEL_IDS.map((model, modelIndex) => ({
    model,
    runAt: '2027-01-08T00:00:00.000Z',
    bounds: hourCounts[modelIndex] > 0 ? [112, -44, 159, -9] : null,
    hours: Array.from({ length: hourCounts[modelIndex] }, (_, hourOffset) => ({
      validAt: new Date(floorToHour(NOW).getTime() + hourOffset * HOUR_MS).toISOString(),
      imagePath: `/map/forecasts/${model}/run/${hourOffset}.png`,
    })),
  }))
}
