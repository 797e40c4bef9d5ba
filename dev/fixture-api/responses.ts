import {
  HOUR_MS,
  MONITOR_RANGE_KM,
  compareFires,
  countFires,
  getCategory,
  getFreshness,
  type Coordinates,
  type CoveredConditions,
  type ModelForecast,
  type NearbyFire,
  type NearbyMonitor,
  type RadiusKm,
  type Reading,
  type Source,
} from '@southerly/core'
import { SOURCES, getSource } from '@/lib/sources/catalog'
import type { SourceDefinition } from '@/lib/sources/types'
import type { Fixtures } from './fixtures'

const HISTORY_HOUR_COUNT = 12

export function buildSource(fixtures: Fixtures, source: SourceDefinition): Source {
  const now = new Date().toISOString()
  return {
    ...source,
    status: 'ok',
    isAvailable: true,
    isIncomplete: false,
    currentAsOf: now,
    lastFetchedAt: now,
    lastSuccessAt: now,
    newestItemAt: now,
    lastError: null,
    rejectedCount: 0,
    ...fixtures.sourceOverrides[source.id],
  }
}

export function listReadings(fixtures: Fixtures, monitor: NearbyMonitor): Reading[] {
  const values = [...(fixtures.earlierValues[monitor.id] ?? []), monitor.latest.pm25]
  const firstObservedAtMs = Date.parse(monitor.latest.observedAt) - (values.length - 1) * HOUR_MS
  return values.map((pm25, index) => ({
    monitorId: monitor.id,
    observedAt: new Date(firstObservedAtMs + index * HOUR_MS).toISOString(),
    pm25,
    category: pm25 === null ? null : getCategory(pm25),
  }))
}

export function listForecasts(fixtures: Fixtures, point: Coordinates): ModelForecast[] {
  return fixtures.forecasts.map(({ model, runAt, startAt, values }) => ({
    ...point,
    model,
    runAt,
    hours: values.flatMap((pm25, index) =>
      pm25 === null
        ? []
        : { pm25, validAt: new Date(Date.parse(startAt) + index * HOUR_MS).toISOString() },
    ),
  }))
}

export function listFires(fixtures: Fixtures, radiusKm: RadiusKm): NearbyFire[] {
  return fixtures.fires
    .filter((fire) => fire.retiredAt === null && fire.distanceKm <= radiusKm)
    .sort(compareFires)
}

export function buildConditions(fixtures: Fixtures, radiusKm: RadiusKm): CoveredConditions {
  const { state, timeZone, monitors, forecasts } = fixtures
  const readings =
    monitors.length > 0 ? listReadings(fixtures, monitors[0]).slice(-HISTORY_HOUR_COUNT) : []
  const fireSources = SOURCES.filter((source) => source.state === state && source.kind !== 'air')
  const nearestFreshMonitor = monitors.find(
    ({ distanceKm, latest }) =>
      distanceKm <= Math.max(MONITOR_RANGE_KM, radiusKm) &&
      getFreshness(latest.observedAt, new Date()) === 'fresh',
  )
  return {
    isCovered: true,
    state,
    timeZone,
    forecasts,
    air: {
      monitors,
      nearestFreshMonitor: nearestFreshMonitor ?? null,
      history: readings.flatMap(({ observedAt, pm25 }) =>
        pm25 === null ? [] : { observedAt, pm25 },
      ),
      source: buildSource(fixtures, getSource(`${state.toLowerCase()}-air`)),
    },
    fires: {
      radiusKm,
      ...countFires(listFires(fixtures, radiusKm)),
      sources: fireSources.map((source) => buildSource(fixtures, source)),
    },
  }
}
