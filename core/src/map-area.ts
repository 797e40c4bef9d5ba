import type { Coordinates } from './schemas/common'
import type { Bounds } from './schemas/map'

export const MAX_MAP_ZOOM = 14
/** The most tiles that an area may span on each axis. */
export const MAX_AREA_TILE_SPAN = 5

const TILE_SIZE = 256
const MAX_MERCATOR_LAT = 85.05

/** Zooms are computed for this screen size in points, so a larger screen does not request more. */
const NOMINAL_SCREEN = { width: 390, height: 800 }

/** An inclusive range of Web Mercator tiles. Nearby viewports share one, and so share cached responses. */
export interface MapArea {
  zoom: number
  minX: number
  minY: number
  maxX: number
  maxY: number
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value))
}

/** Returns the Web Mercator x, from 0 at 180° W to 1 at 180° E. */
export function projectLon(lon: number): number {
  return lon / 360 + 0.5
}

/** Returns the Web Mercator y, from 0 in the north to 1 in the south. */
export function projectLat(lat: number): number {
  const radians = (clampNumber(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * Math.PI) / 180
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)
}

function unprojectLon(x: number): number {
  return (x - 0.5) * 360
}

export function unprojectLat(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI
}

/** Returns the width of the world at `zoom`, in screen points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom
}

/** Returns the smallest area that contains `viewport`, at the whole zoom at which it fits a phone. */
export function snapToArea([west, south, east, north]: Bounds): MapArea {
  const [left, right] = [projectLon(west), projectLon(east)]
  const [top, bottom] = [projectLat(north), projectLat(south)]
  const worldSize = Math.min(
    NOMINAL_SCREEN.width / (right - left),
    NOMINAL_SCREEN.height / (bottom - top),
  )
  const zoom = clampNumber(Math.floor(Math.log2(worldSize / TILE_SIZE)), 0, MAX_MAP_ZOOM)
  const [minX, minY, maxX, maxY] = [left, top, right, bottom].map((edge) =>
    clampNumber(Math.floor(edge * 2 ** zoom), 0, 2 ** zoom - 1),
  )
  return { zoom, minX, minY, maxX, maxY }
}

export function getAreaBounds({ zoom, minX, minY, maxX, maxY }: MapArea): Bounds {
  const tileCount = 2 ** zoom
  return [
    unprojectLon(minX / tileCount),
    unprojectLat((maxY + 1) / tileCount),
    unprojectLon((maxX + 1) / tileCount),
    unprojectLat(minY / tileCount),
  ]
}

export function formatAreaQuery({ zoom, minX, minY, maxX, maxY }: MapArea): string {
  return `zoom=${zoom}&minX=${minX}&minY=${minY}&maxX=${maxX}&maxY=${maxY}`
}

export function getBoundsCenter([west, south, east, north]: Bounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 }
}

/** `points` must not be empty. */
export function computePointBounds(points: Coordinates[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity]
  for (const { lat, lon } of points) {
    west = Math.min(west, lon)
    south = Math.min(south, lat)
    east = Math.max(east, lon)
    north = Math.max(north, lat)
  }
  return [west, south, east, north]
}

export function doBoundsIntersect([west, south, east, north]: Bounds, other: Bounds): boolean {
  const [otherWest, otherSouth, otherEast, otherNorth] = other
  return west <= otherEast && east >= otherWest && south <= otherNorth && north >= otherSouth
}
