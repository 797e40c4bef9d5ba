import { iso1A2Code } from '@rapideditor/country-coder'
import type { Bounds, Coordinates } from '@southerly/core'

/** Excludes Macquarie Island, which is part of Tasmania. */
const COVERAGE_BOUNDS: Bounds = [112, -44, 160, -9]

export function isInBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  const [west, south, east, north] = bounds
  return lon >= west && lon <= east && lat >= south && lat <= north
}

/** True in Australia's states and mainland territories and their waters. False in its external territories. */
export function isCovered(point: Coordinates): boolean {
  return (
    isInBounds(point, COVERAGE_BOUNDS) &&
    iso1A2Code([point.lon, point.lat], { level: 'territory' }) === 'AU'
  )
}
