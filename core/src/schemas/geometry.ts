import { z } from 'zod'

/** GeoJSON order: longitude, latitude. */
const positionSchema = z.tuple([z.number(), z.number()])
export type Position = z.infer<typeof positionSchema>

const pointSchema = z.object({ type: z.literal('Point'), coordinates: positionSchema })
export type PointGeometry = z.infer<typeof pointSchema>

/** Closed rings: the exterior first, then the holes. */
const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(positionSchema)),
})
export type PolygonGeometry = z.infer<typeof polygonSchema>

export type GeometryPart = PointGeometry | PolygonGeometry

/** Normalised GeoJSON. Multi-geometries and nested collections become one flat collection. */
export const geometrySchema = z.discriminatedUnion('type', [
  pointSchema,
  polygonSchema,
  z.object({
    type: z.literal('GeometryCollection'),
    geometries: z.array(z.discriminatedUnion('type', [pointSchema, polygonSchema])),
  }),
])
export type Geometry = z.infer<typeof geometrySchema>

export function listGeometryParts(geometry: Geometry): GeometryPart[] {
  return geometry.type === 'GeometryCollection' ? geometry.geometries : [geometry]
}
