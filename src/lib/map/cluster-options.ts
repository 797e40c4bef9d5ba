import { MAX_MAP_ZOOM, type MapFeature } from '@southerly/core'
import type { ClusterOptions } from './cluster'

/** The spacing is a little more than the size of the type's marker. */
const LIMITS: Record<MapFeature['type'], Omit<ClusterOptions, 'zoom'>> = {
  monitor: { spacing: 32, maxClusterCount: 80 },
  fire: { spacing: 32, maxClusterCount: 80 },
  hotspot: { spacing: 14, maxClusterCount: 120 },
}

/** The highest zoom has no spacing, so it clusters only what exceeds `maxClusterCount`. */
export function getClusterOptions(type: MapFeature['type'], zoom: number): ClusterOptions {
  const { spacing, maxClusterCount } = LIMITS[type]
  return { zoom, maxClusterCount, spacing: zoom === MAX_MAP_ZOOM ? 0 : spacing }
}
