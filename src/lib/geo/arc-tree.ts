import type { Position } from '@southerly/core'
import {
  computeChord,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  subtractVectors,
  toUnitVector,
  type Vector,
} from './sphere'

const MAX_LEAF_ARC_COUNT = 8

/** A great-circle segment. A point is an arc of length zero, whose normal and tangents are zero. */
export interface Arc {
  start: Vector
  end: Vector
  startLon: number
  endLon: number
  normal: Vector
  /** Each tangent points from its endpoint into the arc. */
  startTangent: Vector
  endTangent: Vector
}

/** A bounding volume hierarchy over consecutive arcs. A leaf has `arcs`; any other node has `children`. */
export interface ArcTree {
  center: Vector
  /** The chord from `center` that bounds every arc under this node. */
  radius: number
  minLon: number
  maxLon: number
  arcs: Arc[]
  children: [ArcTree, ArcTree] | null
}

/** The best candidate so far in a nearest-point search. */
export interface NearestPoint {
  point: Vector
  chord: number
}

export function createArc([startLon, startLat]: Position, [endLon, endLat]: Position): Arc {
  const start = toUnitVector({ lat: startLat, lon: startLon })
  const end = toUnitVector({ lat: endLat, lon: endLon })
  // start × (end − start) equals start × end and keeps its precision for very short arcs.
  const normal = normalizeVector(computeCrossProduct(start, subtractVectors(end, start)))
  const startTangent = computeCrossProduct(normal, start)
  const endTangent = computeCrossProduct(end, normal)
  return { start, end, startLon, endLon, normal, startTangent, endTangent }
}

/** `arcs` must not be empty. */
export function buildArcTree(arcs: Arc[]): ArcTree {
  const sum = { x: 0, y: 0, z: 0 }
  for (const { start, end } of arcs) {
    sum.x += start.x + end.x
    sum.y += start.y + end.y
    sum.z += start.z + end.z
  }
  const center = normalizeVector(sum)

  let radius = 0
  let minLon = Infinity
  let maxLon = -Infinity
  for (const arc of arcs) {
    radius = Math.max(radius, computeChord(center, arc.start), computeChord(center, arc.end))
    minLon = Math.min(minLon, arc.startLon, arc.endLon)
    maxLon = Math.max(maxLon, arc.startLon, arc.endLon)
  }

  if (arcs.length <= MAX_LEAF_ARC_COUNT)
    return { center, radius, minLon, maxLon, arcs, children: null }
  const middleIndex = Math.floor(arcs.length / 2)
  const first = buildArcTree(arcs.slice(0, middleIndex))
  const second = buildArcTree(arcs.slice(middleIndex))
  return { center, radius, minLon, maxLon, arcs: [], children: [first, second] }
}

function findNearestPointOnArc(arc: Arc, origin: Vector): Vector {
  const isAlongsideArc =
    computeDotProduct(origin, arc.startTangent) > 0 && computeDotProduct(origin, arc.endTangent) > 0
  if (!isAlongsideArc) {
    return computeDotProduct(origin, arc.start) >= computeDotProduct(origin, arc.end)
      ? arc.start
      : arc.end
  }
  // The projection of `origin` onto the plane of the arc.
  return normalizeVector(computeCrossProduct(arc.normal, computeCrossProduct(origin, arc.normal)))
}

/** Overwrites `nearest` if `tree` has a point that is closer to `origin`. */
export function updateNearestPoint(tree: ArcTree, origin: Vector, nearest: NearestPoint): void {
  if (tree.children === null) {
    for (const arc of tree.arcs) {
      const point = findNearestPointOnArc(arc, origin)
      const chord = computeChord(origin, point)
      if (chord < nearest.chord) {
        nearest.point = point
        nearest.chord = chord
      }
    }
    return
  }
  const [first, second] = tree.children
  const firstBound = computeChord(origin, first.center) - first.radius
  const secondBound = computeChord(origin, second.center) - second.radius
  // Visiting the closer child first lets the bound exclude the other more often.
  const isFirstCloser = firstBound <= secondBound
  if (Math.min(firstBound, secondBound) < nearest.chord)
    updateNearestPoint(isFirstCloser ? first : second, origin, nearest)
  if (Math.max(firstBound, secondBound) < nearest.chord)
    updateNearestPoint(isFirstCloser ? second : first, origin, nearest)
}

/** Counts the arcs that cross the meridian `originLon` north of `origin`. */
export function countCrossingsToNorth(tree: ArcTree, origin: Vector, originLon: number): number {
  if (originLon < tree.minLon || originLon > tree.maxLon) return 0
  if (tree.children !== null) {
    const [first, second] = tree.children
    return (
      countCrossingsToNorth(first, origin, originLon) +
      countCrossingsToNorth(second, origin, originLon)
    )
  }
  let crossingCount = 0
  for (const arc of tree.arcs) {
    const startsWest = arc.startLon <= originLon
    const endsWest = arc.endLon <= originLon
    // An eastward arc is north of the points on its right, and a westward arc of those on its left.
    const isOriginOnRight = computeDotProduct(origin, arc.normal) < 0
    if (startsWest !== endsWest && startsWest === isOriginOnRight) crossingCount += 1
  }
  return crossingCount
}
