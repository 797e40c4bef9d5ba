import { z } from 'zod'
import { coordinatesSchema, instantSchema, stateCodeSchema } from './common'

/** In ascending order of concentration. */
export const CATEGORIES = ['good', 'fair', 'poor', 'veryPoor', 'extremelyPoor'] as const
const categorySchema = z.enum(CATEGORIES)
export type Category = z.infer<typeof categorySchema>

export const monitorSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  state: stateCodeSchema,
  /** The id of the source that reports this monitor. */
  source: z.string(),
  /** True for low-cost and rural sensors. */
  isIndicative: z.boolean(),
})
export type Monitor = z.infer<typeof monitorSchema>

/** A 1-hour mean PM2.5 concentration in µg/m³. `observedAt` is the end of the hour. */
export const readingSchema = z.object({
  monitorId: z.string(),
  observedAt: instantSchema,
  pm25: z.number().nullable(),
  category: categorySchema.nullable(),
})
export type Reading = z.infer<typeof readingSchema>

/** A reading that has a value. */
export const observationSchema = z.object({ observedAt: instantSchema, pm25: z.number() })
export type Observation = z.infer<typeof observationSchema>

/** An item of `GET /monitors`: a monitor that reported a value in the last 7 days. */
export const activeMonitorSchema = monitorSchema.extend({
  latest: observationSchema.extend({ category: categorySchema }),
})
export type ActiveMonitor = z.infer<typeof activeMonitorSchema>

export const nearbyMonitorSchema = activeMonitorSchema.extend({ distanceKm: z.number() })
export type NearbyMonitor = z.infer<typeof nearbyMonitorSchema>
