import { listGeometryParts, type Geometry, type Position } from '@southerly/core'
import { intersection, union } from 'polyclip-ts'
import simplify from 'simplify-js'
import { computeGeometryBounds } from './distance'
import type { BoundingBox } from './sphere'

type Ring = Position[]
type MultiPolygon = Ring[][]

/** Clipping blocks the event loop, for a time that is quadratic in the vertex count at worst. */
const MAX_VERTEX_COUNT = 300

/** Simplification tolerances as shares of a shape's extent, finest first. */
const RELATIVE_TOLERANCES = [0.001, 0.01]

/** The polygons of a geometry, prepared for repeated comparisons. */
export interface OverlapShape {
  bounds: BoundingBox
  /** Equal for shapes that have identical coordinates. */
  fingerprint: string
  /** Returns the polygons without self-intersections or mutual overlaps. The result is cached. */
  getValidPolygons(): MultiPolygon
}

function simplifyRing(ring: Ring, tolerance: number): Ring {
  const points = ring.map(([x, y]) => ({ x, y }))
  return simplify(points, tolerance, true).map(({ x, y }) => [x, y])
}

/** Simplifies to at most `MAX_VERTEX_COUNT` vertices. Throws if the coarsest tolerance leaves more. */
function simplifyPolygons(
  polygons: MultiPolygon,
  [west, south, east, north]: BoundingBox,
): MultiPolygon {
  const extent = Math.min(east - west, north - south)
  for (const relativeTolerance of RELATIVE_TOLERANCES) {
    const simplified = polygons.map((rings) =>
      rings.map((ring) => simplifyRing(ring, relativeTolerance * extent)),
    )
    if (simplified.flat(2).length <= MAX_VERTEX_COUNT) return simplified
  }
  throw new RangeError(`polygons has over ${MAX_VERTEX_COUNT} vertices after simplification`)
}

/** Returns null if the geometry has no polygon. */
export function prepareOverlapShape(geometry: Geometry): OverlapShape | null {
  const parts = listGeometryParts(geometry).filter((part) => part.type === 'Polygon')
  if (parts.length === 0) return null

  const polygons = parts.map((part) => part.coordinates)
  const bounds = computeGeometryBounds({ type: 'GeometryCollection', geometries: parts })
  let validPolygons: MultiPolygon | undefined
  return {
    bounds,
    fingerprint: JSON.stringify(polygons),
    getValidPolygons: () => {
      validPolygons ??= union(simplifyPolygons(polygons, bounds))
      return validPolygons
    },
  }
}

function computeRingArea(ring: Ring): number {
  let doubleArea = 0
  for (let index = 1; index < ring.length; index += 1) {
    const [startLon, startLat] = ring[index - 1]
    const [endLon, endLat] = ring[index]
    doubleArea += (endLon - startLon) * (endLat + startLat)
  }
  return Math.abs(doubleArea) / 2
}

/** Returns square degrees. The unit cancels in the ratio of two areas at the same latitude. */
function computeArea(polygons: MultiPolygon): number {
  let area = 0
  for (const [exterior, ...holes] of polygons) {
    area += computeRingArea(exterior)
    for (const hole of holes) area -= computeRingArea(hole)
  }
  return area
}

function computeSharedBoundsArea(first: BoundingBox, second: BoundingBox): number {
  const width = Math.min(first[2], second[2]) - Math.max(first[0], second[0])
  const height = Math.min(first[3], second[3]) - Math.max(first[1], second[1])
  return Math.max(width, 0) * Math.max(height, 0)
}

/** Returns the intersection over union, or null if it is below `minRatio` or cannot be computed. */
export function measureOverlap(
  first: OverlapShape,
  second: OverlapShape,
  minRatio: number,
): number | null {
  const sharedBoundsArea = computeSharedBoundsArea(first.bounds, second.bounds)
  if (sharedBoundsArea === 0) return null
  if (first.fingerprint === second.fingerprint) return 1

  try {
    const firstArea = computeArea(first.getValidPolygons())
    const secondArea = computeArea(second.getValidPolygons())
    const computeRatio = (sharedArea: number): number =>
      sharedArea / (firstArea + secondArea - sharedArea)

    const maxRatio = computeRatio(Math.min(firstArea, secondArea, sharedBoundsArea))
    if (maxRatio < minRatio) return null
    const sharedPolygons = intersection(first.getValidPolygons(), second.getValidPolygons())
    const ratio = computeRatio(computeArea(sharedPolygons))
    return ratio >= minRatio ? ratio : null
  } catch {
    // A shape has too many vertices, or polyclip-ts rejected a degenerate ring.
    return null
  }
}
