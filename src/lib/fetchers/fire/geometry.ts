import type { Geometry, GeometryPart, Position } from '@southerly/core'
import { AUSTRALIA_BOUNDS } from '../australia-bounds'

const MIN_CLOSED_RING_LENGTH = 4

export interface NormalizedGeometry {
  geometry: Geometry
  /** True if an invalid polygon was omitted, so that `geometry` understates the area. */
  hasInvalidPolygon: boolean
}

interface UncheckedPart {
  type: GeometryPart['type']
  coordinates: unknown
}

export function buildPoint(lat: unknown, lon: unknown): UncheckedPart {
  return { type: 'Point', coordinates: [lon, lat] }
}

export function buildCollection(geometries: unknown[]): unknown {
  return { type: 'GeometryCollection', geometries }
}

/** Reads alternating latitudes and longitudes, separated by spaces, commas, semicolons or bars. */
export function parseLatLonPolygon(text: string): UncheckedPart {
  const ordinates = text.split(/[\s,;|]+/).filter(Boolean)
  const ring: string[][] = []
  for (let index = 0; index < ordinates.length; index += 2) {
    ring.push([ordinates[index + 1], ordinates[index]])
  }
  return { type: 'Polygon', coordinates: [ring] }
}

/** `parts` must not be empty. */
export function combineParts(parts: GeometryPart[]): Geometry {
  return parts.length === 1 ? parts[0] : { type: 'GeometryCollection', geometries: parts }
}

function listElements(value: unknown): unknown[] {
  return Array.isArray(value) ? value : []
}

function flattenGeometry(geometry: unknown): UncheckedPart[] {
  const { type, coordinates, geometries } = (geometry ?? {}) as Record<string, unknown>
  switch (typeof type === 'string' ? type.trim().toLowerCase() : null) {
    case 'point':
      return [{ type: 'Point', coordinates }]
    case 'polygon':
      return [{ type: 'Polygon', coordinates }]
    case 'multipoint':
      return listElements(coordinates).map((point) => ({ type: 'Point', coordinates: point }))
    case 'multipolygon':
      return listElements(coordinates).map((rings) => ({ type: 'Polygon', coordinates: rings }))
    case 'geometrycollection':
      return listElements(geometries).flatMap(flattenGeometry)
    default:
      return []
  }
}

/** Returns null unless `value` starts with a longitude and a latitude in Australia. */
function readPosition(value: unknown): Position | null {
  if (!Array.isArray(value)) return null
  const [west, south, east, north] = AUSTRALIA_BOUNDS
  const lon = Number(value[0])
  const lat = Number(value[1])
  return lon >= west && lon <= east && lat >= south && lat <= north ? [lon, lat] : null
}

/** Returns the closed ring, or null if any position is invalid. */
function readRing(value: unknown): Position[] | null {
  if (!Array.isArray(value)) return null
  const ring = value.map(readPosition)
  if (!ring.every((position) => position !== null)) return null
  if (ring.length === 0) return ring
  const [first, last] = [ring[0], ring[ring.length - 1]]
  return first[0] === last[0] && first[1] === last[1] ? ring : [...ring, first]
}

function hasArea(ring: Position[]): boolean {
  return ring.length >= MIN_CLOSED_RING_LENGTH
}

/** Returns null if the exterior is invalid. An exterior too short to have an area becomes points. */
function readPolygonParts(coordinates: unknown): GeometryPart[] | null {
  if (!Array.isArray(coordinates)) return null
  const [exterior = [], ...holes] = coordinates.map(readRing)
  if (exterior === null) return null
  if (!hasArea(exterior)) return exterior.slice(0, 2).flatMap(readPointParts)
  const validHoles = holes.filter((hole) => hole !== null).filter(hasArea)
  return [{ type: 'Polygon', coordinates: [exterior, ...validHoles] }]
}

function readPointParts(coordinates: unknown): GeometryPart[] {
  const position = readPosition(coordinates)
  return position ? [{ type: 'Point', coordinates: position }] : []
}

/**
 * Normalises the first of `candidates` (unchecked GeoJSON) that has a valid part: collections are
 * flattened, extra ordinates dropped and rings closed. Throws if none has a valid part.
 */
export function normalizeGeometry(...candidates: unknown[]): NormalizedGeometry {
  let hasInvalidPolygon = false
  for (const candidate of candidates) {
    const partLists = flattenGeometry(candidate).map(({ type, coordinates }) =>
      type === 'Point' ? readPointParts(coordinates) : readPolygonParts(coordinates),
    )
    hasInvalidPolygon ||= partLists.includes(null)
    const parts = partLists.flatMap((partList) => partList ?? [])
    if (parts.length > 0) return { geometry: combineParts(parts), hasInvalidPolygon }
  }
  throw new Error('Geometry is missing, malformed or outside Australia')
}
