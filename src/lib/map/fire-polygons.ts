import {
  doBoundsIntersect,
  getAreaBounds,
  getWorldSize,
  listGeometryParts,
  type Bounds,
  type Geometry,
  type MapArea,
  type Position,
} from '@southerly/core'
import simplify from 'simplify-js'
import { computeGeometryBounds } from '../geo/distance'

/** In screen points. A smaller ring is hidden by its fire's marker or cannot be seen. */
const MIN_RING_EXTENT = 4
const SIMPLIFICATION_TOLERANCE = 0.5

const MIN_RING_POSITION_COUNT = 4

interface RingData {
  bounds: Bounds
  simplifiedByZoom: Position[][]
}

/** The fire index keeps an unchanged event's rings, so an entry lasts as long as its event. */
const ringCache = new WeakMap<Position[], RingData>()

function getRingData(ring: Position[]): RingData {
  const data = ringCache.get(ring) ?? {
    bounds: computeGeometryBounds({ type: 'Polygon', coordinates: [ring] }),
    simplifiedByZoom: [],
  }
  ringCache.set(ring, data)
  return data
}

function getDegreesPerPoint(zoom: number): number {
  return 360 / getWorldSize(zoom)
}

/** Returns the approximate length of the longer side of `bounds`, in screen points. */
export function measureScreenExtent([west, south, east, north]: Bounds, zoom: number): number {
  return Math.max(east - west, north - south) / getDegreesPerPoint(zoom)
}

function simplifyRing(ring: Position[], zoom: number): Position[] {
  const tolerance = SIMPLIFICATION_TOLERANCE * getDegreesPerPoint(zoom)
  const roundingFactor = 10 ** Math.ceil(-Math.log10(tolerance))
  const points = simplify(
    ring.map(([x, y]) => ({ x, y })),
    tolerance,
  )
  const simplified = points.map(({ x, y }): Position => [
    Math.round(x * roundingFactor) / roundingFactor,
    Math.round(y * roundingFactor) / roundingFactor,
  ])
  // A long, narrow ring collapses to a line, which is still drawn by its outline.
  while (simplified.length < MIN_RING_POSITION_COUNT) simplified.push(simplified[0])
  return simplified
}

function getSimplifiedRing(ring: Position[], zoom: number): Position[] {
  return (getRingData(ring).simplifiedByZoom[zoom] ??= simplifyRing(ring, zoom))
}

/** Returns the polygons and holes of `geometry` that can be seen in `area`, simplified for its zoom. */
export function listVisiblePolygons(geometry: Geometry, area: MapArea): Position[][][] {
  const areaBounds = getAreaBounds(area)

  function isRingVisible(ring: Position[]): boolean {
    const { bounds } = getRingData(ring)
    return (
      doBoundsIntersect(bounds, areaBounds) &&
      measureScreenExtent(bounds, area.zoom) >= MIN_RING_EXTENT
    )
  }

  return listGeometryParts(geometry)
    .filter((part) => part.type === 'Polygon')
    .filter(({ coordinates: [exterior] }) => isRingVisible(exterior))
    .map(({ coordinates: [exterior, ...holes] }) =>
      [exterior, ...holes.filter(isRingVisible)].map((ring) => getSimplifiedRing(ring, area.zoom)),
    )
}
