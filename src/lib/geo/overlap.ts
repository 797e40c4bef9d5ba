import {
  doBoundsIntersect,
  listGeometryParts,
  type Bounds,
  type Geometry,
  type PolygonGeometry,
} from '@southerly/core'
import { computeGeometryBounds } from './distance'

/**
 * Areas are sampled along this many parallels, which gives a ratio accurate to about 0.005.
 * Exact clipping takes seconds on the self-crossing polygons that agencies publish.
 */
const SCANLINE_COUNT = 256

/** A range of longitudes on one scanline. */
type Interval = [west: number, east: number]

export interface OverlapShape {
  bounds: Bounds
  polygons: PolygonGeometry[]
}

/** Returns null if the geometry has no polygon. */
export function prepareOverlapShape(geometry: Geometry): OverlapShape | null {
  const polygons = listGeometryParts(geometry).filter((part) => part.type === 'Polygon')
  if (polygons.length === 0) return null
  return {
    polygons,
    bounds: computeGeometryBounds({ type: 'GeometryCollection', geometries: polygons }),
  }
}

/** Lists the intervals of the parallel `lat` that are inside `polygon`, by the even-odd rule. */
function listInsideIntervals(polygon: PolygonGeometry, lat: number): Interval[] {
  const crossingLons: number[] = []
  for (const ring of polygon.coordinates) {
    for (let index = 1; index < ring.length; index += 1) {
      const start = ring[index - 1]
      const end = ring[index]
      const startsSouth = start[1] <= lat
      const endsSouth = end[1] <= lat
      if (startsSouth === endsSouth) continue
      const fraction = (lat - start[1]) / (end[1] - start[1])
      crossingLons.push(start[0] + fraction * (end[0] - start[0]))
    }
  }
  crossingLons.sort((first, second) => first - second)

  const intervals: Interval[] = []
  for (let index = 1; index < crossingLons.length; index += 2) {
    intervals.push([crossingLons[index - 1], crossingLons[index]])
  }
  return intervals
}

/** Returns the length that `intervals` cover, counting overlaps once. */
function computeCoveredLength(intervals: Interval[]): number {
  let length = 0
  let coveredUntil = -Infinity
  for (const [west, east] of intervals.toSorted((first, second) => first[0] - second[0])) {
    if (east <= coveredUntil) continue
    length += east - Math.max(west, coveredUntil)
    coveredUntil = east
  }
  return length
}

/** Returns the intersection over union, or null if it is below `minRatio` or the shapes have no area. */
export function measureOverlap(
  first: OverlapShape,
  second: OverlapShape,
  minRatio: number,
): number | null {
  if (!doBoundsIntersect(first.bounds, second.bounds)) return null

  const [, firstSouth, , firstNorth] = first.bounds
  const [, secondSouth, , secondNorth] = second.bounds
  const south = Math.min(firstSouth, secondSouth)
  const spacing = (Math.max(firstNorth, secondNorth) - south) / SCANLINE_COUNT
  let summedLength = 0
  let unionLength = 0
  for (let index = 0; index < SCANLINE_COUNT; index += 1) {
    const lat = south + (index + 0.5) * spacing
    const firstIntervals = first.polygons.flatMap((polygon) => listInsideIntervals(polygon, lat))
    const secondIntervals = second.polygons.flatMap((polygon) => listInsideIntervals(polygon, lat))
    summedLength += computeCoveredLength(firstIntervals) + computeCoveredLength(secondIntervals)
    unionLength += computeCoveredLength([...firstIntervals, ...secondIntervals])
  }
  if (unionLength === 0) return null

  const ratio = (summedLength - unionLength) / unionLength
  return ratio >= minRatio ? ratio : null
}
