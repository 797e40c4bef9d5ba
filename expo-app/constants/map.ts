import type { Bounds } from '@southerly/core'

export const AUSTRALIA_BOUNDS: Bounds = [110.5, -44, 156.5, -10]

/** The base map is neutral, so that every saturated colour on it is data. */
export const MAP_COLORS = {
  water: '#0e1519',
  land: '#2a221c',
  road: '#463a30',
  border: '#5a4d42',
  /** Pink, because yellow, orange and red belong to air categories and warning levels. */
  hotspot: '#ff6fb5',
} as const
