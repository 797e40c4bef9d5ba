import { coordinatesSchema } from '@southerly/core'
import { router } from 'expo-router'
import type { NamedLocation } from './describe-location'

export type AddPlaceParams = Partial<Record<keyof NamedLocation, string>>

export function openAddPlace({ name, lat, lon }: NamedLocation): void {
  router.navigate({ pathname: '/place/new', params: { name, lat, lon } })
}

/** Returns null if the coordinates are missing or invalid, as they can be in a deep link. */
export function parseAddPlaceParams({ name = '', lat, lon }: AddPlaceParams): NamedLocation | null {
  if (!lat || !lon) return null
  const point = coordinatesSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data
  return point ? { ...point, name: String(name) } : null
}
