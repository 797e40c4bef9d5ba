import { getLevelRank, type Coordinates, type MapFeature, type Position } from '@southerly/core'
import { COLORS, WARNING_COLORS } from '@/constants/theme'
import { getDisplayedLevel } from './appearance'
import { getMarkerId } from './markers'
import type { MapCircle, MapPolygon } from './surface'

/** Alpha suffixes for #rrggbb colours. */
const WARNING_FILL_ALPHA = '47'
const AREA_FILL_ALPHA = '24'
const CIRCLE_FILL_ALPHA = '0f'

const CHECKSUM_PRECISION = 1e5

function computeChecksum(rings: Position[][]): number {
  return rings
    .flat(2)
    .reduce(
      (sum, degrees) => (Math.imul(sum, 31) + Math.round(degrees * CHECKSUM_PRECISION)) | 0,
      0,
    )
}

export function createFirePolygons(feature: MapFeature): MapPolygon[] {
  if (feature.type !== 'fire') return []
  const markerId = getMarkerId(feature)
  const level = getDisplayedLevel(feature)
  const isActiveIncident = feature.kind === 'incident' && !feature.isFinished
  const neutralColor = isActiveIncident ? COLORS.text : COLORS.muted
  const color = level === 'none' ? neutralColor : WARNING_COLORS[level].fill

  return feature.polygons.map((rings, index) => ({
    id: [markerId, index, color, computeChecksum(rings)].join(':'),
    markerId,
    rings,
    strokeColor: color,
    fillColor: color + (level === 'none' ? AREA_FILL_ALPHA : WARNING_FILL_ALPHA),
    // A smoke notice covers a district, and must not take the presses on the shapes inside it.
    zIndex: feature.kind === 'smokeNotice' ? 1 : 2 + getLevelRank(level),
  }))
}

export function createRadiusCircle({ lat, lon }: Coordinates, radiusKm: number): MapCircle {
  return {
    lat,
    lon,
    radiusKm,
    strokeColor: COLORS.accent,
    fillColor: COLORS.accent + CIRCLE_FILL_ALPHA,
  }
}
