import { DEFAULT_WATCH_SETTINGS, coordinatesSchema, radiusKmSchema } from '@southerly/core'
import { z } from 'zod'

/** A decimal number in a query string. A blank value is an error, not 0. */
export const numberParameterSchema = z
  .string('is required')
  .trim()
  .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)$/, 'must be a decimal number')
  .transform(Number)

export const pointQuerySchema = z.object({
  lat: numberParameterSchema.pipe(coordinatesSchema.shape.lat),
  lon: numberParameterSchema.pipe(coordinatesSchema.shape.lon),
})

/** Both coordinates, or null if the query has neither. */
export const optionalPointQuerySchema = z.preprocess(
  (query: Record<string, string>) => ('lat' in query || 'lon' in query ? query : null),
  pointQuerySchema.nullable(),
)

export const monitorQuerySchema = z.object({
  monitorId: z.string('is required').trim().min(1, 'is required'),
})

export const radiusQuerySchema = pointQuerySchema.extend({
  radiusKm: numberParameterSchema.pipe(radiusKmSchema).default(DEFAULT_WATCH_SETTINGS.radiusKm),
})
