import { z } from 'zod'
import { coordinatesSchema, instantSchema, radiusKmSchema } from './common'
import { placeNameSchema } from './place'

export const MIN_PM25_THRESHOLD = 5
export const MAX_PM25_THRESHOLD = 250

export const watchSettingsSchema = z.object({
  enabled: z.boolean(),
  fireMode: z.enum(['all', 'warningsOnly']),
  includePlannedBurns: z.boolean(),
  radiusKm: radiusKmSchema,
  pm25Threshold: z.number().min(MIN_PM25_THRESHOLD).max(MAX_PM25_THRESHOLD),
})
export type WatchSettings = z.infer<typeof watchSettingsSchema>

export const DEFAULT_WATCH_SETTINGS: WatchSettings = {
  enabled: false,
  fireMode: 'all',
  includePlannedBurns: false,
  radiusKm: 25,
  pm25Threshold: 25,
}

/** The `{placeId}` of a watch's path. */
export const placeIdSchema = z
  .string()
  .regex(/^[\w.:~-]{1,64}$/, 'must be 1 to 64 letters, digits or the characters _ . : ~ -')

/** The body of `PUT /watches/{placeId}`. */
export const watchInputSchema = z.object({
  ...watchSettingsSchema.shape,
  ...coordinatesSchema.shape,
  name: placeNameSchema,
  /** When the user saved the watch on the phone. */
  savedAt: instantSchema.regex(/^(19|2\d)/, 'must be between the years 1900 and 2999').optional(),
  isCurrentLocation: z.boolean().optional(),
})
export type WatchInput = z.infer<typeof watchInputSchema>

/** The response of `PUT /watches/{placeId}` and an item of `GET /watches`. */
export const watchSchema = watchInputSchema.required().extend({
  placeId: z.string(),
  lastAlertAt: instantSchema.nullable(),
})
export type Watch = z.infer<typeof watchSchema>
