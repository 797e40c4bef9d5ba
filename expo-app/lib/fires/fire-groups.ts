import {
  WARNING_LEVEL_LABELS,
  countFires,
  formatCount,
  type FireKind,
  type NearbyFire,
} from '@southerly/core'

/** The toggles of the Fires list. */
export const FIRE_GROUPS = ['warnings', 'incidents', 'burns'] as const
export type FireGroup = (typeof FIRE_GROUPS)[number]

export const FIRE_GROUP_LABELS: Record<FireGroup, string> = {
  warnings: 'Warnings',
  incidents: 'Incidents',
  burns: 'Planned burns',
}

function getFireGroup(kind: FireKind): FireGroup {
  if (kind === 'warning' || kind === 'smokeNotice') return 'warnings'
  return kind === 'plannedBurn' ? 'burns' : 'incidents'
}

export function partitionFires(
  fires: NearbyFire[],
  hiddenGroups: FireGroup[],
): { visibleFires: NearbyFire[]; hiddenFires: NearbyFire[] } {
  const isHidden = (fire: NearbyFire): boolean => hiddenGroups.includes(getFireGroup(fire.kind))
  return {
    visibleFires: fires.filter((fire) => !isHidden(fire)),
    hiddenFires: fires.filter(isHidden),
  }
}

/** Returns null if `hiddenFires` is empty. */
export function describeHiddenFires(hiddenFires: NearbyFire[]): string | null {
  if (hiddenFires.length === 0) return null
  const { highestLevel } = countFires(hiddenFires)
  const levelSuffix =
    highestLevel === 'none' ? '' : ` (highest: ${WARNING_LEVEL_LABELS[highestLevel]})`
  return `${formatCount(hiddenFires.length, 'report')} hidden by the filters${levelSuffix}`
}
