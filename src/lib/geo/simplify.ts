import type { Geometry, GeometryPart, Position } from '@southerly/core'
import simplify from 'simplify-js'
import { computeGeometryBounds } from './distance'

/** The tolerance as a fraction of a ring's extent: under a pixel when the ring fills a phone's screen. */
const RELATIVE_TOLERANCE = 1 / 500
/** About 5 m and 50 m. */
const MIN_TOLERANCE_DEGREES = 0.000045
const MAX_TOLERANCE_DEGREES = 0.00045

const MIN_RING_POSITION_COUNT = 4

/** Five decimals are about 1 m. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5
}

function simplifyRing(ring: Position[]): Position[] {
  const [west, south, east, north] = computeGeometryBounds({ type: 'Polygon', coordinates: [ring] })
  const extent = Math.max(east - west, north - south)
  const tolerance = Math.min(
    MAX_TOLERANCE_DEGREES,
    Math.max(MIN_TOLERANCE_DEGREES, extent * RELATIVE_TOLERANCE),
  )
  const points = ring.map(([x, y]) => ({ x, y }))
  const simplified = simplify(points, tolerance, true)
  const keptPoints = simplified.length >= MIN_RING_POSITION_COUNT ? simplified : points
  return keptPoints.map(({ x, y }) => [roundDegrees(x), roundDegrees(y)])
}

function simplifyPart(part: GeometryPart): GeometryPart {
  if (part.type === 'Point') return part
  return { type: 'Polygon', coordinates: part.coordinates.map(simplifyRing) }
}

/** Removes vertices for drawing. Every part and hole stays, and no edge moves by more than about 50 m. */
export function simplifyGeometry(geometry: Geometry): Geometry {
  if (geometry.type !== 'GeometryCollection') return simplifyPart(geometry)
  return { type: 'GeometryCollection', geometries: geometry.geometries.map(simplifyPart) }
}
