import { EARTH_RADIUS_KM, type Bounds, type Coordinates } from '@southerly/core'

const RADIANS_PER_DEGREE = Math.PI / 180

export interface Vector {
  x: number
  y: number
  z: number
}

export function toUnitVector({ lat, lon }: Coordinates): Vector {
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE)
  return {
    x: cosLat * Math.cos(lon * RADIANS_PER_DEGREE),
    y: cosLat * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  }
}

export function computeDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z
}

export function computeCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x }
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z }
}

/** The zero vector stays zero. */
export function normalizeVector(vector: Vector): Vector {
  const length = Math.sqrt(computeDotProduct(vector, vector)) || 1
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length }
}

/** The straight-line distance between two unit vectors. It orders points as great-circle distance does. */
export function computeChord(a: Vector, b: Vector): number {
  const dx = a.x - b.x
  const dy = a.y - b.y
  const dz = a.z - b.z
  return Math.sqrt(dx * dx + dy * dy + dz * dz)
}

export function convertChordToKm(chord: number): number {
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / 2))
}

/** The initial bearing in whole degrees clockwise from north, from 0 to 359. */
export function computeBearing(from: Vector, to: Vector): number {
  const east = normalizeVector({ x: -from.y, y: from.x, z: 0 })
  const north = computeCrossProduct(from, east)
  const radians = Math.atan2(computeDotProduct(to, east), computeDotProduct(to, north))
  return Math.round(radians / RADIANS_PER_DEGREE + 360) % 360
}

/** Returns a box that contains every point within `distanceKm` of `box`. It does not wrap at 180°. */
export function expandBounds([west, south, east, north]: Bounds, distanceKm: number): Bounds {
  const latMargin = distanceKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE
  const polewardLat = Math.min(89, Math.max(Math.abs(south), Math.abs(north)) + latMargin)
  const lonMargin = latMargin / Math.cos(polewardLat * RADIANS_PER_DEGREE)
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin]
}

export function computeRadiusBounds({ lat, lon }: Coordinates, radiusKm: number): Bounds {
  return expandBounds([lon, lat, lon, lat], radiusKm)
}
