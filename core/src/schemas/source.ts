import { z } from 'zod'
import { instantSchema, stateCodeSchema } from './common'

/** A `fires` source carries incidents or warnings. A `burns` source carries only planned burns. */
export const sourceKindSchema = z.enum(['air', 'fires', 'burns', 'forecast', 'hotspots'])
export type SourceKind = z.infer<typeof sourceKindSchema>

/**
 * - `ok`: the latest poll succeeded and the data is current.
 * - `late`: three cadences passed without a poll, or the feed responds but has frozen.
 * - `failing`: the latest poll failed.
 * - `notConfigured`: the operator has not supplied the required key or permission.
 */
const sourceStatusSchema = z.enum(['ok', 'late', 'failing', 'notConfigured'])
export type SourceStatus = z.infer<typeof sourceStatusSchema>

/** The health fields that accompany data derived from a source. */
export const sourceHealthSchema = z.object({
  id: z.string(),
  kind: sourceKindSchema,
  /** Null for national sources. */
  state: stateCodeSchema.nullable(),
  cadenceMinutes: z.number(),
  status: sourceStatusSchema,
  /** False after three missed cadences, when frozen, or when not configured. One failure leaves it true. */
  isAvailable: z.boolean(),
  /** True if the last successful poll rejected a warning or every record. */
  isIncomplete: z.boolean(),
  /** When the data was last known to be current: the last success, or the build time of a frozen feed. */
  currentAsOf: instantSchema.nullable(),
})
export type SourceHealth = z.infer<typeof sourceHealthSchema>

/** An item of `GET /sources`. */
export const sourceSchema = sourceHealthSchema.extend({
  name: z.string(),
  coverage: z.string(),
  attribution: z.string(),
  attributionUrl: z.url(),
  /** The last attempt, successful or not. */
  lastFetchedAt: instantSchema.nullable(),
  lastSuccessAt: instantSchema.nullable(),
  lastError: z.string().nullable(),
  newestItemAt: instantSchema.nullable(),
  rejectedCount: z.number().int(),
})
export type Source = z.infer<typeof sourceSchema>
