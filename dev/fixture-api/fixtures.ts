import {
  FORECAST_HOUR_COUNT,
  HOUR_MS,
  MINUTE_MS,
  floorToHour,
  getCategory,
  type FireRevision,
  type ForecastSeries,
  type ModelId,
  type ModelScores,
  type NearbyFire,
  type NearbyMonitor,
  type Source,
  type StateCode,
} from '@southerly/core'
import type { Hotspot } from '@/lib/fetchers/hotspots/types'

/** Made-up data that the fixture API returns for every point inside Australia. Tests edit it in place. */
export interface Fixtures {
  state: StateCode
  timeZone: string
  /** By ascending distance. */
  monitors: NearbyMonitor[]
  /** By monitor id: the hourly values before the latest, oldest first. */
  earlierValues: Record<string, (number | null)[]>
  forecasts: ForecastSeries[]
  modelScores: ModelScores
  fires: NearbyFire[]
  /** Newest first. */
  hotspots: Hotspot[]
  /** By event id. */
  revisions: Record<string, FireRevision[]>
  /** By source id: fields that replace those of a healthy source. */
  sourceOverrides: Record<string, Partial<Source>>
}

export function getInstantBeforeNow(minutes: number): string {
  return new Date(Date.now() - minutes * MINUTE_MS).toISOString()
}

type MonitorOptions = Partial<NearbyMonitor> & { pm25?: number; ageMinutes?: number }

export function buildMonitor({
  pm25 = 12,
  ageMinutes = 42,
  name = 'Caversham',
  ...overrides
}: MonitorOptions = {}): NearbyMonitor {
  return {
    id: `wa-${name.toLowerCase()}`,
    name,
    state: 'WA',
    source: 'wa-air',
    lat: -31.883,
    lon: 115.967,
    isIndicative: false,
    distanceKm: 19,
    latest: { pm25, category: getCategory(pm25), observedAt: getInstantBeforeNow(ageMinutes) },
    ...overrides,
  }
}

/** Builds a 48-hour series that rises smoothly to `peakPm25` at `peakHourIndex`. */
export function buildForecast(
  model: ModelId,
  peakPm25: number,
  peakHourIndex: number = 20,
): ForecastSeries {
  const startMs = floorToHour(new Date()).getTime()
  const values = Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => {
    const fraction = 0.1 + 0.9 * Math.exp(-((index - peakHourIndex) ** 2) / 30)
    return Math.round(peakPm25 * fraction * 10) / 10
  })
  return {
    model,
    runAt: new Date(startMs - 14 * HOUR_MS).toISOString(),
    startAt: new Date(startMs).toISOString(),
    values,
  }
}

export function buildFire(overrides: Partial<NearbyFire> & Pick<NearbyFire, 'id'>): NearbyFire {
  return {
    sourceId: 'wa-warnings',
    agency: 'DFES',
    state: 'WA',
    kind: 'warning',
    warningLevel: 'advice',
    title: 'Bushfire, Sawyers Valley',
    status: 'Not contained',
    action: null,
    description: 'A bushfire is burning in forest east of the highway.',
    isFinished: false,
    geometry: { type: 'Point', coordinates: [116.22, -31.9] },
    areaType: null,
    updatedAt: getInstantBeforeNow(18),
    url: 'https://agency.example/warnings/1',
    missingSince: null,
    retiredAt: null,
    distanceKm: 5,
    bearingDegrees: 90,
    ...overrides,
  }
}

export function buildDefaultFixtures(): Fixtures {
  return {
    state: 'WA',
    timeZone: 'Australia/Perth',
    monitors: [buildMonitor()],
    earlierValues: {},
    forecasts: [buildForecast('geoscf', 12), buildForecast('cams', 15), buildForecast('silam', 18)],
    modelScores: { status: 'noMonitor' },
    fires: [],
    hotspots: [],
    revisions: {},
    sourceOverrides: {},
  }
}
