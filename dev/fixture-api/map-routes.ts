import {
  HOUR_MS,
  doBoundsIntersect,
  mapFeaturesSchema,
  mapForecastSchema,
  type ForecastSeries,
  type MapArea,
  type MapFeatures,
} from '@southerly/core'
import type { Hono } from 'hono'
import { parseInput } from '@/lib/api/errors'
import { createJsonResponse } from '@/lib/api/response'
import type { HeldForecast } from '@/lib/forecast/held-forecasts'
import { computeGeometryBounds } from '@/lib/geo/distance'
import { describeArea } from '@/lib/map/area-context'
import { buildFireFeatures } from '@/lib/map/fire-features'
import { createImageResponse, describeForecastImages } from '@/lib/map/forecast-images'
import { buildHotspotFeatures, createHotspotTable } from '@/lib/map/hotspot-features'
import { buildMonitorFeatures } from '@/lib/map/monitor-features'
import { areaQuerySchema, imageParamsSchema } from '@/lib/map/query-schemas'
import type { Fixtures } from './fixtures'
import { buildSource } from './responses'

/** Spreads a series over one 2° cell around Perth. */
function toHeldForecast({ model, runAt, startAt, values }: ForecastSeries): HeldForecast {
  const hours = new Map<number, Int32Array>()
  for (const [index, pm25] of values.entries()) {
    if (pm25 !== null) hours.set(Date.parse(startAt) + index * HOUR_MS, Int32Array.of(pm25 * 10))
  }
  const grid = {
    latAxis: { start: -32, step: 2, count: 1 },
    lonAxis: { start: 116, step: 2, count: 1 },
    hours,
  }
  return {
    model,
    runAt: runAt === null ? null : new Date(runAt),
    grid: hours.size > 0 ? grid : null,
  }
}

function buildFeatures(fixtures: Fixtures, area: MapArea, now: Date): MapFeatures {
  const context = describeArea(area, (source) => buildSource(fixtures, source))
  const events = fixtures.fires.filter(
    ({ retiredAt, geometry }) =>
      retiredAt === null && doBoundsIntersect(computeGeometryBounds(geometry), context.bounds),
  )
  return {
    ...context,
    features: [
      ...buildFireFeatures(structuredClone(events), area),
      ...buildMonitorFeatures(fixtures.monitors, area, now),
      ...buildHotspotFeatures(createHotspotTable(fixtures.hotspots), area, now),
    ],
  }
}

/** Serves the fixtures through the real server's clustering and rendering. */
export function addMapRoutes(app: Hono, fixtures: Fixtures): void {
  app.get('/map/features', ({ req: request }) => {
    const features = buildFeatures(
      fixtures,
      parseInput(areaQuerySchema, request.query()),
      new Date(),
    )
    return createJsonResponse(request.raw, mapFeaturesSchema.parse(features), 'no-store')
  })
  app.get('/map/forecasts', ({ req: request }) => {
    const forecasts = fixtures.forecasts.map((series) =>
      describeForecastImages(toHeldForecast(series), new Date()),
    )
    return createJsonResponse(request.raw, mapForecastSchema.array().parse(forecasts), 'no-store')
  })
  app.get('/map/forecasts/:model/:run/:file', ({ req: request }) => {
    const params = parseInput(imageParamsSchema, request.param())
    return createImageResponse(
      request.raw,
      fixtures.forecasts.map(toHeldForecast),
      params,
      'no-store',
    )
  })
}
