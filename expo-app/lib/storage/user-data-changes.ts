import {
  MAX_PLACE_COUNT,
  computeDistanceKm,
  placeSchema,
  watchSettingsSchema,
  type Coordinates,
  type Place,
  type WatchSettings,
} from '@southerly/core'
import { roundCoordinates } from '../coordinates'
import {
  CURRENT_LOCATION_ID,
  USER_DATA_DOCUMENT,
  getWatchSettings,
  listSavedPlaces,
  type UserData,
} from './user-data'

const CURRENT_LOCATION_DECIMALS = 3

/** Fixes of a stationary phone differ by up to this much. Responses are cached by coordinates, so a move discards them. */
const POSITION_NOISE_KM = 0.25

export type PlaceInput = Pick<Place, 'id' | 'name' | 'lat' | 'lon'>

export class PlaceLimitError extends Error {}

function replacePlaces(userData: UserData, places: Place[]): UserData {
  return {
    ...userData,
    places: places.map((place, order) => placeSchema.parse({ ...place, order })),
  }
}

export function updateWatch(
  userData: UserData,
  placeId: string,
  changes: Partial<WatchSettings>,
  now: Date,
): UserData {
  const settings = watchSettingsSchema.parse({ ...getWatchSettings(userData, placeId), ...changes })
  const otherWatches = userData.watches.filter((watch) => watch.placeId !== placeId)
  return {
    ...userData,
    watches: [...otherWatches, { ...settings, placeId, savedAt: now.toISOString() }],
  }
}

/** Throws `PlaceLimitError` if the limit is already reached. */
export function addPlace(userData: UserData, input: PlaceInput, now: Date): UserData {
  if (listSavedPlaces(userData).length >= MAX_PLACE_COUNT) {
    throw new PlaceLimitError(`Cannot store more than ${MAX_PLACE_COUNT} places`)
  }
  const place: Place = {
    ...input,
    ...roundCoordinates(input),
    isCurrentLocation: false,
    order: userData.places.length,
    createdAt: now.toISOString(),
  }
  return replacePlaces(userData, [...userData.places, place])
}

/** A change of coordinates also renews the watch's `savedAt`. */
export function updatePlace(userData: UserData, input: PlaceInput, now: Date): UserData {
  const previous = userData.places.find((place) => place.id === input.id)
  if (!previous) throw new Error(`No place has id "${input.id}"`)
  const updated = { ...previous, name: input.name, ...roundCoordinates(input) }
  const result = replacePlaces(
    userData,
    userData.places.map((place) => (place === previous ? updated : place)),
  )
  const hasMoved = updated.lat !== previous.lat || updated.lon !== previous.lon
  return hasMoved ? updateWatch(result, input.id, {}, now) : result
}

/** Deleting the current location also turns the location setting off. */
export function deletePlace(userData: UserData, placeId: string): UserData {
  return {
    ...replacePlaces(
      userData,
      userData.places.filter((place) => place.id !== placeId),
    ),
    watches: userData.watches.filter((watch) => watch.placeId !== placeId),
    isLocationEnabled: userData.isLocationEnabled && placeId !== CURRENT_LOCATION_ID,
  }
}

/** Moves a saved place to `targetIndex` among the saved places. */
export function movePlace(userData: UserData, placeId: string, targetIndex: number): UserData {
  const savedPlaces = listSavedPlaces(userData)
  const reordered = savedPlaces.filter((place) => place.id !== placeId)
  reordered.splice(
    Math.max(0, targetIndex),
    0,
    ...savedPlaces.filter((place) => place.id === placeId),
  )
  return replacePlaces(userData, [
    ...userData.places.filter((place) => place.isCurrentLocation),
    ...reordered,
  ])
}

/** Creates or moves the current-location place. Does nothing while the location setting is off. */
export function setCurrentLocation(userData: UserData, position: Coordinates, now: Date): UserData {
  if (!userData.isLocationEnabled) return userData
  const coordinates = roundCoordinates(position, CURRENT_LOCATION_DECIMALS)
  const previous = userData.places.find((place) => place.isCurrentLocation)
  if (previous && computeDistanceKm(previous, coordinates) <= POSITION_NOISE_KM) return userData
  const place: Place = {
    ...coordinates,
    id: CURRENT_LOCATION_ID,
    name: 'Current location',
    isCurrentLocation: true,
    order: 0,
    createdAt: previous?.createdAt ?? now.toISOString(),
  }
  return updateWatch(
    replacePlaces(userData, [place, ...listSavedPlaces(userData)]),
    place.id,
    {},
    now,
  )
}

/** Removes the current-location place and keeps its watch settings for when the permission returns. */
export function hideCurrentLocation(userData: UserData): UserData {
  const savedPlaces = listSavedPlaces(userData)
  return savedPlaces.length === userData.places.length
    ? userData
    : replacePlaces(userData, savedPlaces)
}

/** Returns the data of a fresh install, with the old install id queued for deletion on the server. */
export function resetUserData(userData: UserData): UserData {
  return {
    ...USER_DATA_DOCUMENT.createInitialValue(),
    retiredInstallIds: [...userData.retiredInstallIds, userData.installId],
  }
}
