import { formatDistance, getCompassPoint } from './format'
import { FIRE_KIND_LABELS, WARNING_LEVEL_LABELS } from './labels'
import type { FireConditions, FireCounts } from './schemas/conditions'
import { WARNING_LEVELS, type FireEvent, type NearbyFire, type WarningLevel } from './schemas/fire'

/** Returns 0 for `none` up to 3 for `emergency`. */
export function getLevelRank(level: WarningLevel): number {
  return WARNING_LEVELS.indexOf(level)
}

type FireClassification = Pick<FireEvent, 'kind' | 'warningLevel'>

/** Returns the level of a warning or incident. A smoke notice or burn has none, even if issued at Advice. */
export function getEffectiveLevel({ kind, warningLevel }: FireClassification): WarningLevel {
  return kind === 'warning' || kind === 'incident' ? warningLevel : 'none'
}

type FireSortKey = Pick<NearbyFire, 'warningLevel' | 'distanceKm'>

/** Orders by descending warning level, then by ascending distance. */
export function compareFires(first: FireSortKey, second: FireSortKey): number {
  const rankDifference = getLevelRank(second.warningLevel) - getLevelRank(first.warningLevel)
  return rankDifference || first.distanceKm - second.distanceKm
}

/** Counts the unfinished events by kind, and finds the highest level among warnings and incidents. */
export function countFires(
  events: Pick<FireEvent, 'kind' | 'warningLevel' | 'isFinished' | 'missingSince'>[],
): Pick<FireConditions, 'counts' | 'highestLevel' | 'heldSince'> {
  const counts: FireCounts = { warning: 0, incident: 0, smokeNotice: 0, plannedBurn: 0 }
  let highestLevel: WarningLevel = 'none'
  let heldSince: string | null = null
  for (const { kind, warningLevel, isFinished, missingSince } of events) {
    if (isFinished || kind === 'hotspot') continue
    counts[kind] += 1
    const level = getEffectiveLevel({ kind, warningLevel })
    if (getLevelRank(level) > getLevelRank(highestLevel)) highestLevel = level
    if (missingSince !== null && (heldSince === null || missingSince < heldSince))
      heldSince = missingSince
  }
  return { counts, highestLevel, heldSince }
}

/** Returns the level of a warning or incident that has one, otherwise the name of the kind. */
export function getFireLabel(event: FireClassification): string {
  const level = getEffectiveLevel(event)
  return level === 'none' ? FIRE_KIND_LABELS[event.kind] : WARNING_LEVEL_LABELS[level]
}

/** Formats as "40 km NE", "Inside warning area" or "Inside mapped fire area". */
export function formatFireDistance({
  distanceKm,
  bearingDegrees,
  areaType,
}: Pick<NearbyFire, 'distanceKm' | 'bearingDegrees' | 'areaType'>): string {
  if (distanceKm === 0 && areaType !== null) {
    return areaType === 'warningArea' ? 'Inside warning area' : 'Inside mapped fire area'
  }
  const distance = formatDistance(distanceKm)
  return bearingDegrees === null ? distance : `${distance} ${getCompassPoint(bearingDegrees)}`
}
