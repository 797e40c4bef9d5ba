import {
  formatDistance,
  formatFireDistance,
  formatLocalTime,
  getCompassPoint,
  type CompassPoint,
  type NearbyFire,
  type TimeContext,
} from '@southerly/core'

const COMPASS_POINT_NAMES: Record<CompassPoint, string> = {
  N: 'north',
  NE: 'north-east',
  E: 'east',
  SE: 'south-east',
  S: 'south',
  SW: 'south-west',
  W: 'west',
  NW: 'north-west',
}

/** `formatFireDistance` for a screen reader: "40 km north-east". */
export function formatSpokenDistance(fire: NearbyFire): string {
  if (fire.bearingDegrees === null || fire.distanceKm === 0) return formatFireDistance(fire)
  const direction = COMPASS_POINT_NAMES[getCompassPoint(fire.bearingDegrees)]
  return `${formatDistance(fire.distanceKm)} ${direction}`
}

/** Dates an event that is held or whose source is unavailable. Returns null for a current event. */
export function describeLastKnown(
  missingSince: string | null,
  lastKnownAt: string | null,
  time: TimeContext,
): string | null {
  if (missingSince !== null)
    return `Missing from the agency’s feed since ${formatLocalTime(missingSince, time)}`
  return lastKnownAt && `Last known report, as of ${formatLocalTime(lastKnownAt, time)}`
}
