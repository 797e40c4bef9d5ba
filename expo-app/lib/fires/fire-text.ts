import {
  formatDistance,
  formatFireDistance,
  formatFireShareText,
  formatLocalTime,
  formatStates,
  getCompassPoint,
  type CompassPoint,
  type NearbyFire,
  type TimeContext,
} from '@southerly/core'
import { isWebUrl } from '../open-link'
import type { FireReport } from './fire-report'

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

export function describeHeldEvent(missingSince: string, time: TimeContext): string {
  return `Missing from the agency’s feed since ${formatLocalTime(missingSince, time)}`
}

/** Dates an event that is held or whose source is unavailable. Returns null for a current event. */
export function describeLastKnown(
  missingSince: string | null,
  lastKnownAt: string | null,
  time: TimeContext,
): string | null {
  if (missingSince !== null) return describeHeldEvent(missingSince, time)
  return lastKnownAt && `Last known report, as of ${formatLocalTime(lastKnownAt, time)}`
}

/** Formats as "40 km NE of Mundaring" or "Inside warning area at Mundaring". */
export function describeProximity(
  { fire, proximity }: FireReport,
  currentLocationName: string,
): string | null {
  if (proximity === null) return null
  const { place, bearingDegrees, distanceKm } = proximity
  const placeName = place.isCurrentLocation ? currentLocationName : place.name
  const distance = formatFireDistance({ ...proximity, areaType: fire.areaType })
  if (distanceKm === 0 && fire.areaType !== null) return `${distance} at ${placeName}`
  return `${distance} ${bearingDegrees === null ? 'from' : 'of'} ${placeName}`
}

export function formatReportShareText(report: FireReport, timeZone: string): string {
  const { fire, currentAsOf, unavailableSource } = report
  return formatFireShareText({
    fire: { ...fire, url: isWebUrl(fire.url) ? fire.url : null },
    distanceText: describeProximity(report, 'my location'),
    outageText: unavailableSource && `${formatStates([unavailableSource])} fire data unavailable`,
    currentAsOf,
    timeZone,
  })
}
