import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  activeMonitorSchema,
  conditionsSchema,
  fireDetailSchema,
  gazetteerSchema,
  modelForecastSchema,
  modelScoresSchema,
  nearbyFireSchema,
  readingSchema,
  sourceSchema,
  type ActiveMonitor,
  type Conditions,
  type Coordinates,
  type FireDetail,
  type Gazetteer,
  type ModelForecast,
  type ModelScores,
  type NearbyFire,
  type RadiusKm,
  type Reading,
  type Source,
} from '@southerly/core'
import { roundCoordinates } from '../coordinates'
import type { Resource } from './client'

const FIRE_REFRESH_MS = MINUTE_MS
const READING_REFRESH_MS = 5 * MINUTE_MS

const nearbyFiresSchema = nearbyFireSchema.array()
const readingsSchema = readingSchema.array()
const forecastsSchema = modelForecastSchema.array()

function formatPointQuery(point: Coordinates): string {
  const { lat, lon } = roundCoordinates(point)
  return `lat=${lat}&lon=${lon}`
}

export function createConditionsResource(
  point: Coordinates,
  radiusKm: RadiusKm,
): Resource<Conditions> {
  const path = `/conditions?${formatPointQuery(point)}&radiusKm=${radiusKm}`
  return { path, schema: conditionsSchema, refreshIntervalMs: FIRE_REFRESH_MS }
}

export function createFiresResource(
  point: Coordinates,
  radiusKm: RadiusKm,
): Resource<NearbyFire[]> {
  const path = `/fires?${formatPointQuery(point)}&radiusKm=${radiusKm}`
  return { path, schema: nearbyFiresSchema, refreshIntervalMs: FIRE_REFRESH_MS }
}

/** With `origin`, the response includes the distance from that point. */
export function createFireDetailResource(
  eventId: string,
  origin?: Coordinates,
): Resource<FireDetail> {
  const query = origin ? `?${formatPointQuery(origin)}` : ''
  const path = `/fires/${encodeURIComponent(eventId)}${query}`
  return { path, schema: fireDetailSchema, refreshIntervalMs: FIRE_REFRESH_MS }
}

export function createReadingsResource(monitorId: string): Resource<Reading[]> {
  const path = `/readings?monitorId=${encodeURIComponent(monitorId)}`
  return { path, schema: readingsSchema, refreshIntervalMs: READING_REFRESH_MS }
}

export function createForecastsResource(point: Coordinates): Resource<ModelForecast[]> {
  const path = `/forecasts?${formatPointQuery(point)}`
  return { path, schema: forecastsSchema, refreshIntervalMs: READING_REFRESH_MS }
}

export function createModelScoresResource(point: Coordinates): Resource<ModelScores> {
  const path = `/model-scores?${formatPointQuery(point)}`
  return { path, schema: modelScoresSchema, refreshIntervalMs: HOUR_MS }
}

export const MONITORS_RESOURCE: Resource<ActiveMonitor[]> = {
  path: '/monitors',
  schema: activeMonitorSchema.array(),
  refreshIntervalMs: READING_REFRESH_MS,
}

export const SOURCES_RESOURCE: Resource<Source[]> = {
  path: '/sources',
  schema: sourceSchema.array(),
  refreshIntervalMs: FIRE_REFRESH_MS,
}

export const GAZETTEER_RESOURCE: Resource<Gazetteer> = {
  path: '/gazetteer',
  schema: gazetteerSchema,
  refreshIntervalMs: DAY_MS,
}
