import { z } from 'zod'
import { nearbyMonitorSchema, observationSchema } from './air'
import { instantSchema, radiusKmSchema, stateCodeSchema } from './common'
import { warningLevelSchema } from './fire'
import { forecastSeriesSchema } from './forecast'
import { sourceHealthSchema } from './source'

const airConditionsSchema = z.object({
  /** By distance: the nearest active monitor at any distance, then up to 3 others within 50 km. */
  monitors: z.array(nearbyMonitorSchema),
  /** The monitor that PM2.5 alerts use: the nearest fresh one within max(50 km, radiusKm). */
  nearestFreshMonitor: nearbyMonitorSchema.nullable(),
  /** The last 12 h of values from `monitors[0]`, oldest first. */
  history: z.array(observationSchema),
  /** The air source of the point's state. */
  source: sourceHealthSchema,
})
export type AirConditions = z.infer<typeof airConditionsSchema>

const fireCountsSchema = z.object({
  warning: z.number().int(),
  incident: z.number().int(),
  smokeNotice: z.number().int(),
  plannedBurn: z.number().int(),
})
export type FireCounts = z.infer<typeof fireCountsSchema>

const fireConditionsSchema = z.object({
  radiusKm: radiusKmSchema,
  /** Unfinished events within the radius, by kind. */
  counts: fireCountsSchema,
  /** The highest level among the counted warnings and incidents. */
  highestLevel: warningLevelSchema,
  /** The earliest `missingSince` among the counted events. */
  heldSince: instantSchema.nullable(),
  /** Every source of fires or burns whose coverage the radius touches. */
  sources: z.array(sourceHealthSchema),
})
export type FireConditions = z.infer<typeof fireConditionsSchema>

const coveredConditionsSchema = z.object({
  isCovered: z.literal(true),
  state: stateCodeSchema,
  timeZone: z.string(),
  air: airConditionsSchema,
  forecasts: z.array(forecastSeriesSchema),
  fires: fireConditionsSchema,
})
export type CoveredConditions = z.infer<typeof coveredConditionsSchema>

/** The response of `GET /conditions?lat&lon&radiusKm`. */
export const conditionsSchema = z.discriminatedUnion('isCovered', [
  coveredConditionsSchema,
  z.object({ isCovered: z.literal(false) }),
])
export type Conditions = z.infer<typeof conditionsSchema>
