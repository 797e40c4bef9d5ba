import {
  EARTH_RADIUS_KM,
  listGeometryParts,
  type Bounds,
  type Coordinates,
  type Geometry,
  type GeometryPart,
  type Position,
} from '@southerly/core'
import {
  buildArcTree,
  countCrossingsToNorth,
  createArc,
  updateNearestPoint,
  type Arc,
  type ArcTree,
  type NearestPoint,
} from './arc-tree'
import {
  computeBearing,
  computeChord,
  convertChordToKm,
  expandBounds,
  toUnitVector,
  type Vector,
} from './sphere'

/** A geometry indexed for repeated distance queries. */
export interface PreparedGeometry {
  bounds: Bounds
  parts: ArcTree[]
}

export interface Proximity {
  distanceKm: number
  /** From the origin to the nearest point. Null at distance 0. */
  bearingDegrees: number | null
}

/** A point is a ring of two equal positions. */
function listRings(part: GeometryPart): Position[][] {
  return part.type === 'Point' ? [[part.coordinates, part.coordinates]] : part.coordinates
}

function listArcs(part: GeometryPart): Arc[] {
  return listRings(part).flatMap((ring) =>
    ring.slice(1).map((end, index) => createArc(ring[index], end)),
  )
}

/** Returns the bounding box of the vertices. */
export function computeGeometryBounds(geometry: Geometry): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity]
  for (const ring of listGeometryParts(geometry).flatMap(listRings)) {
    for (const [lon, lat] of ring) {
      west = Math.min(west, lon)
      south = Math.min(south, lat)
      east = Math.max(east, lon)
      north = Math.max(north, lat)
    }
  }
  return [west, south, east, north]
}

export function prepareGeometry(geometry: Geometry): PreparedGeometry {
  const arcsByPart = listGeometryParts(geometry).map(listArcs)
  const longestChord = arcsByPart
    .flat()
    .reduce((longest, arc) => Math.max(longest, computeChord(arc.start, arc.end)), 0)
  // An arc of angle θ passes poleward of its endpoints by about θ² tan(lat) / 8, under θ² / 4 below 60°.
  const marginKm = convertChordToKm(longestChord ** 2 / 4)
  return {
    bounds: expandBounds(computeGeometryBounds(geometry), marginKm),
    parts: arcsByPart.map(buildArcTree),
  }
}

function findNearestPoint(
  geometry: PreparedGeometry,
  origin: Vector,
  originLon: number,
  maxChord: number,
): NearestPoint {
  const nearest = { point: origin, chord: maxChord }
  for (const part of geometry.parts) {
    const isInside = countCrossingsToNorth(part, origin, originLon) % 2 === 1
    if (isInside) return { point: origin, chord: 0 }
    updateNearestPoint(part, origin, nearest)
  }
  return nearest
}

/** Returns the distance of `measureProximity` if it is at most `maxKm`, and otherwise some greater value. */
export function measureDistanceKm(
  geometry: PreparedGeometry,
  origin: Coordinates,
  maxKm: number,
): number {
  // An arc is longer than its chord, so this bound excludes nothing within `maxKm`.
  const maxChord = maxKm / EARTH_RADIUS_KM
  return convertChordToKm(
    findNearestPoint(geometry, toUnitVector(origin), origin.lon, maxChord).chord,
  )
}

/** Measures to the nearest part on a sphere. Inside a polygon the distance is 0; a hole is outside. */
export function measureProximity(geometry: PreparedGeometry, origin: Coordinates): Proximity {
  const originVector = toUnitVector(origin)
  const nearest = findNearestPoint(geometry, originVector, origin.lon, Infinity)
  return {
    distanceKm: convertChordToKm(nearest.chord),
    bearingDegrees: nearest.chord === 0 ? null : computeBearing(originVector, nearest.point),
  }
}
