import { z } from 'zod'
import { coordinatesSchema, instantSchema } from './common'

export const MAX_PLACE_COUNT = 20
export const MAX_PLACE_NAME_LENGTH = 40

export const placeNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .min(1, 'Enter a name')
  .refine(
    (name) => [...name].length <= MAX_PLACE_NAME_LENGTH,
    `Use ${MAX_PLACE_NAME_LENGTH} characters or fewer`,
  )
  .refine((name) => !/[\p{Cc}\p{Cs}]/u.test(name), 'Remove the unprintable characters')

export const placeSchema = coordinatesSchema.extend({
  id: z.string(),
  name: placeNameSchema,
  isCurrentLocation: z.boolean(),
  order: z.number().int(),
  createdAt: instantSchema,
})
export type Place = z.infer<typeof placeSchema>
