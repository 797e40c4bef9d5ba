import { z } from 'zod'
import { activeMonitorSchema } from './air'
import { coordinatesSchema, instantSchema } from './common'
import { fireEventSchema } from './fire'
import { modelIdSchema } from './forecast'
import { sourceHealthSchema } from './source'

export const boundsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()])
export type Bounds = [west: number, south: number, east: number, north: number]

/** A feature with a `count` above 1 is a cluster. Its other fields describe its most significant member. */
const clusterShape = {
  count: z.number().int().positive(),
  /** Contains every member. */
  bounds: boundsSchema,
}

const mapMonitorSchema = activeMonitorSchema.extend({
  ...clusterShape,
  type: z.literal('monitor'),
  timeZone: z.string(),
})
export type MapMonitor = z.infer<typeof mapMonitorSchema>

const mapFireSchema = fireEventSchema
  .pick({
    id: true,
    agency: true,
    kind: true,
    warningLevel: true,
    title: true,
    status: true,
    action: true,
    isFinished: true,
    updatedAt: true,
    missingSince: true,
  })
  .extend({
    ...coordinatesSchema.shape,
    ...clusterShape,
    type: z.literal('fire'),
    /** GeoJSON polygon coordinates, simplified for the zoom. A cluster has none. */
    polygons: z.array(z.array(z.array(z.tuple([z.number(), z.number()])))),
  })
export type MapFire = z.infer<typeof mapFireSchema>

const mapHotspotSchema = coordinatesSchema.extend({
  ...clusterShape,
  type: z.literal('hotspot'),
  id: z.string(),
  satellite: z.string(),
  detectedAt: instantSchema,
  /** Fire radiative power in megawatts. */
  powerMw: z.number().nullable(),
  confidence: z.enum(['low', 'nominal', 'high']).nullable(),
  timeZone: z.string(),
})
export type MapHotspot = z.infer<typeof mapHotspotSchema>

export type MapFeature = MapMonitor | MapFire | MapHotspot

/** The response of `GET /map/features`. */
export const mapFeaturesSchema = z.object({
  /** The area that the response is complete for. */
  bounds: boundsSchema,
  /** The zone at the centre. Null if the area is continental or outside coverage. */
  timeZone: z.string().nullable(),
  features: z.array(
    z.discriminatedUnion('type', [mapMonitorSchema, mapFireSchema, mapHotspotSchema]),
  ),
  /** The sources of air, fires, burns and hotspots for the area. Empty outside coverage. */
  sources: z.array(sourceHealthSchema),
})
export type MapFeatures = z.infer<typeof mapFeaturesSchema>

/** An item of `GET /map/forecasts`. An unavailable model has no bounds and no hours. */
export const mapForecastSchema = z.object({
  model: modelIdSchema,
  runAt: instantSchema.nullable(),
  /** The edges of every image of the run. */
  bounds: boundsSchema.nullable(),
  hours: z.array(z.object({ validAt: instantSchema, imagePath: z.string().startsWith('/map/') })),
})
export type MapForecast = z.infer<typeof mapForecastSchema>
