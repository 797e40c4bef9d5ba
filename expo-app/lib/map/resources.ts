import {
  MINUTE_MS,
  formatAreaQuery,
  mapFeaturesSchema,
  mapForecastSchema,
  type MapArea,
  type MapFeatures,
  type MapForecast,
} from '@southerly/core'
import type { Resource } from '../api/client'

export function createMapFeaturesResource(area: MapArea): Resource<MapFeatures> {
  const path = `/map/features?${formatAreaQuery(area)}`
  return { path, schema: mapFeaturesSchema, refreshIntervalMs: MINUTE_MS }
}

export const MAP_FORECASTS_RESOURCE: Resource<MapForecast[]> = {
  path: '/map/forecasts',
  schema: mapForecastSchema.array(),
  refreshIntervalMs: 5 * MINUTE_MS,
}
