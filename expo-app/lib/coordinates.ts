import type { Coordinates } from '@southerly/core'

/** The highest precision that is stored or sent, about 11 m. */
const MAX_COORDINATE_DECIMALS = 4

export function roundCoordinates(
  { lat, lon }: Coordinates,
  decimals: number = MAX_COORDINATE_DECIMALS,
): Coordinates {
  return { lat: Number(lat.toFixed(decimals)), lon: Number(lon.toFixed(decimals)) }
}
