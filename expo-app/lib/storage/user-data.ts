import {
  DEFAULT_WATCH_SETTINGS,
  instantSchema,
  placeSchema,
  watchSettingsSchema,
  type Place,
  type WatchSettings,
} from '@southerly/core'
import { randomUUID } from 'expo-crypto'
import { z } from 'zod'
import type { DocumentDefinition } from './document-store'

export const CURRENT_LOCATION_ID = 'current-location'

/** `savedAt` is when the settings or the place's coordinates last changed. */
const storedWatchSchema = watchSettingsSchema.extend({
  placeId: z.string(),
  savedAt: instantSchema,
})
export type StoredWatch = z.infer<typeof storedWatchSchema>

/** An array schema that drops invalid items, so that one damaged item does not cost the others. */
function createTolerantArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .catch([])
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []))
}

const userDataSchema = z.object({
  installId: z.uuid().catch(() => randomUUID()),
  /** Install ids from before a reset, whose server data has yet to be deleted. */
  retiredInstallIds: createTolerantArraySchema(z.uuid()),
  hasAcceptedNotice: z.boolean().catch(false),
  /** The user's choice. The current-location place exists only while the permission is also granted. */
  isLocationEnabled: z.boolean().catch(false),
  /** In display order, with the current location first. */
  places: createTolerantArraySchema(placeSchema),
  watches: createTolerantArraySchema(storedWatchSchema),
})
export type UserData = z.infer<typeof userDataSchema>

export const USER_DATA_DOCUMENT: DocumentDefinition<UserData> = {
  key: 'southerly.userData',
  version: 1,
  schema: userDataSchema,
  createInitialValue: () => ({
    installId: randomUUID(),
    retiredInstallIds: [],
    hasAcceptedNotice: false,
    isLocationEnabled: false,
    places: [],
    watches: [],
  }),
}

/** Returns the places that count towards the limit, which excludes the current location. */
export function listSavedPlaces(userData: UserData): Place[] {
  return userData.places.filter((place) => !place.isCurrentLocation)
}

export function getWatchSettings(userData: UserData, placeId: string): WatchSettings {
  return userData.watches.find((watch) => watch.placeId === placeId) ?? DEFAULT_WATCH_SETTINGS
}
