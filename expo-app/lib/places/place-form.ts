import { coordinatesSchema, placeNameSchema, watchSettingsSchema } from '@southerly/core'
import { z } from 'zod'
import type { UserData } from '../storage/user-data'
import { addPlace, updateWatch } from '../storage/user-data-changes'

export const placeFormSchema = z.object({
  name: placeNameSchema,
  point: coordinatesSchema,
  watch: watchSettingsSchema,
})
export type PlaceFormValues = z.infer<typeof placeFormSchema>

/** Adds a place with its watch. It is idempotent per `id`, so a repeated submission adds nothing. */
export function addPlaceWithWatch(
  userData: UserData,
  id: string,
  { name, point, watch }: PlaceFormValues,
  now: Date,
): UserData {
  if (userData.places.some((place) => place.id === id)) return userData
  return updateWatch(addPlace(userData, { id, name, ...point }, now), id, watch, now)
}
