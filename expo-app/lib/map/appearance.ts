import {
  CATEGORY_COLORS,
  getCategory,
  getEffectiveLevel,
  getFreshness,
  type Freshness,
  type MapFeature,
  type MapFire,
} from '@southerly/core'
import { MAP_COLORS } from '@/constants/map'
import { COLORS, WARNING_COLORS } from '@/constants/theme'
import type { MarkerAppearance } from './surface'

type FireClass = Pick<MapFire, 'kind' | 'warningLevel' | 'isFinished'>

const MAX_BADGE_COUNT = 99

const FILLED_COLORS = { borderColor: COLORS.background, contentColor: COLORS.onLight }
const HOLLOW_COLORS = {
  fillColor: COLORS.card,
  borderColor: COLORS.muted,
  contentColor: COLORS.text,
}
const MUTED_COLORS = {
  fillColor: COLORS.card,
  borderColor: COLORS.outline,
  contentColor: COLORS.muted,
}

/** The levels also differ in size and symbol, so that colour does not stand alone. */
const LEVEL_SYMBOLS = {
  advice: { size: 24, icon: 'warning-outline', borderColor: COLORS.background },
  watchAndAct: { size: 28, icon: 'warning', borderColor: COLORS.background },
  emergency: { size: 32, icon: 'warning', borderColor: WARNING_COLORS.emergency.text },
} as const

export const PLACE_APPEARANCE: MarkerAppearance = {
  ...FILLED_COLORS,
  shape: 'pin',
  size: 22,
  icon: 'bookmark',
  fillColor: COLORS.accent,
}

/** Returns the level that the map shows, which is `none` for burns, smoke notices and finished events. */
export function getDisplayedLevel(fire: FireClass): MapFire['warningLevel'] {
  return fire.isFinished ? 'none' : getEffectiveLevel(fire)
}

export function getFireAppearance(fire: FireClass): MarkerAppearance {
  const level = getDisplayedLevel(fire)
  if (level !== 'none') {
    const { fill, text } = WARNING_COLORS[level]
    return { shape: 'square', fillColor: fill, contentColor: text, ...LEVEL_SYMBOLS[level] }
  }
  const square = { shape: 'square', size: 24 } as const
  const isBurn = fire.kind === 'plannedBurn'
  if (fire.isFinished)
    return {
      ...square,
      ...MUTED_COLORS,
      size: 20,
      icon: isBurn ? 'bonfire-outline' : 'flame-outline',
    }
  if (isBurn) return { ...square, ...HOLLOW_COLORS, icon: 'bonfire' }
  if (fire.kind === 'smokeNotice') return { ...square, ...HOLLOW_COLORS, icon: 'cloud' }
  const icon = fire.kind === 'warning' ? 'warning' : 'flame'
  return { ...square, ...FILLED_COLORS, fillColor: COLORS.text, icon }
}

export function getMonitorAppearance(pm25: number, freshness: Freshness): MarkerAppearance {
  if (freshness === 'expired') return { ...MUTED_COLORS, shape: 'circle', size: 20, icon: 'help' }
  return {
    ...FILLED_COLORS,
    shape: 'circle',
    size: 28,
    fillColor: freshness === 'stale' ? COLORS.muted : CATEGORY_COLORS[getCategory(pm25)],
    // Rounding down keeps the number in the band that the colour shows.
    text: String(Math.floor(pm25)),
  }
}

/** A cluster grows with the order of magnitude of its count. */
export function getHotspotAppearance(count: number): MarkerAppearance {
  const size = 8 + 2 * Math.min(3, Math.ceil(Math.log10(count)))
  return { ...FILLED_COLORS, shape: 'diamond', size, fillColor: MAP_COLORS.hotspot }
}

export function getFeatureAppearance(feature: MapFeature, now: Date): MarkerAppearance {
  if (feature.type === 'hotspot') return getHotspotAppearance(feature.count)
  const appearance =
    feature.type === 'fire'
      ? getFireAppearance(feature)
      : getMonitorAppearance(feature.latest.pm25, getFreshness(feature.latest.observedAt, now))
  if (feature.count === 1) return appearance
  const badge = feature.count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(feature.count)
  return { ...appearance, badge }
}
