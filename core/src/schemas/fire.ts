import { z } from 'zod'
import { instantSchema, stateCodeSchema } from './common'
import { geometrySchema } from './geometry'

/** In ascending order of severity. */
export const WARNING_LEVELS = ['none', 'advice', 'watchAndAct', 'emergency'] as const
export const warningLevelSchema = z.enum(WARNING_LEVELS)
export type WarningLevel = z.infer<typeof warningLevelSchema>

const fireKindSchema = z.enum(['incident', 'warning', 'smokeNotice', 'plannedBurn', 'hotspot'])
export type FireKind = z.infer<typeof fireKindSchema>

export const fireEventSchema = z.object({
  /** Assigned by the server. It survives a re-issue under a new agency id. */
  id: z.string(),
  sourceId: z.string(),
  agency: z.string(),
  state: stateCodeSchema,
  kind: fireKindSchema,
  warningLevel: warningLevelSchema,
  title: z.string(),
  /** The agency's status text. Empty if the feed has none. */
  status: z.string(),
  /** The agency's call to action, such as "Leave Immediately". */
  action: z.string().nullable(),
  /** The agency's message as plain text. */
  description: z.string().nullable(),
  /** True if the agency marks it Safe, Complete, Finished or Out. */
  isFinished: z.boolean(),
  geometry: geometrySchema,
  /** What the polygons represent. Null if the geometry has none. */
  areaType: z.enum(['warningArea', 'fireArea']).nullable(),
  updatedAt: instantSchema,
  url: z.string().nullable(),
  /** The first successful poll that lacked the event. Null while it is in the feed. */
  missingSince: instantSchema.nullable(),
  /** When the server stopped listing the event. */
  retiredAt: instantSchema.nullable(),
})
export type FireEvent = z.infer<typeof fireEventSchema>

/** An item of `GET /fires`. The geometry is simplified for drawing; the distance uses the full one. */
export const nearbyFireSchema = fireEventSchema.extend({
  distanceKm: z.number(),
  /** Clockwise from north, from the place to the nearest point. Null at distance 0. */
  bearingDegrees: z.number().nullable(),
})
export type NearbyFire = z.infer<typeof nearbyFireSchema>

const fireRevisionSchema = fireEventSchema
  .pick({ kind: true, warningLevel: true, status: true, action: true })
  .extend({ recordedAt: instantSchema })
export type FireRevision = z.infer<typeof fireRevisionSchema>

/** The response of `GET /fires/{id}`. */
export const fireDetailSchema = fireEventSchema.extend({
  timeZone: z.string(),
  /** Changes of kind, level, status or action, oldest first. */
  revisions: z.array(fireRevisionSchema),
  /** Both are present if the request has `lat` and `lon`. */
  distanceKm: nearbyFireSchema.shape.distanceKm.optional(),
  bearingDegrees: nearbyFireSchema.shape.bearingDegrees.optional(),
})
export type FireDetail = z.infer<typeof fireDetailSchema>
