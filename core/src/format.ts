import { roundToTenth } from './bands'

/** Formats as "0.4 km" below 10 km and "19 km" from there. */
export function formatDistance(distanceKm: number): string {
  if (distanceKm < 0.1) return 'under 0.1 km'
  const rounded = distanceKm < 10 ? roundToTenth(distanceKm) : Math.round(distanceKm)
  return `${rounded} km`
}

/** Formats as "1 fire" or "3 fires". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

/** Formats as "A", "A and B" or "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  if (items.length <= 1) return items.join('')
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
}

/** Joins the non-empty `parts`, each ending in a full stop unless it has its own closing mark. */
export function joinSentences(parts: string[]): string {
  return parts
    .filter((part) => part !== '')
    .map((part) => (/[.!?…]$/.test(part) ? part : `${part}.`))
    .join(' ')
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const
export type CompassPoint = (typeof COMPASS_POINTS)[number]

/** `bearingDegrees` is in the range 0 to 360. */
export function getCompassPoint(bearingDegrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length]
}
