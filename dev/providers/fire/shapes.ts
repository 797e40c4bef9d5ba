import type { Coordinates, PointGeometry, PolygonGeometry, Position } from '@southerly/core'
import type { ScenarioFire } from '../scenario'
import { getFireNumber } from './identifiers'

const KM_PER_DEGREE = 111.195
const VERTEX_COUNT = 72

/** Waves around the outline. Their amplitudes sum to 0.3, the most that the radius varies. */
const HARMONICS = [
  { frequency: 2, amplitude: 0.13 },
  { frequency: 3, amplitude: 0.08 },
  { frequency: 5, amplitude: 0.045 },
  { frequency: 9, amplitude: 0.03 },
  { frequency: 17, amplitude: 0.015 },
]

function offsetPoint({ lat, lon }: Coordinates, eastKm: number, northKm: number): Coordinates {
  return {
    lat: lat + northKm / KM_PER_DEGREE,
    lon: lon + eastKm / (KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  }
}

function buildRing(center: Coordinates, radiusKm: number, seed: number): Position[] {
  const ring = Array.from({ length: VERTEX_COUNT }, (_, index): Position => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT
    let distanceKm = radiusKm
    for (const { frequency, amplitude } of HARMONICS) {
      const phase = seed % (frequency * 101)
      distanceKm += radiusKm * amplitude * Math.sin(frequency * angle + phase)
    }
    const vertex = offsetPoint(center, distanceKm * Math.cos(angle), distanceKm * Math.sin(angle))
    return [Number(vertex.lon.toFixed(5)), Number(vertex.lat.toFixed(5))]
  })
  return [...ring, ring[0]]
}

export function buildMarker({ lat, lon }: Coordinates): PointGeometry {
  return { type: 'Point', coordinates: [lon, lat] }
}

/** Builds an irregular polygon whose outline depends only on the fire's key. Null for a point. */
export function buildArea(fire: ScenarioFire): PolygonGeometry | null {
  const { areaRadiusKm, hasHole } = fire
  if (areaRadiusKm === undefined) return null
  const seed = getFireNumber(fire)
  const rings = [buildRing(fire, areaRadiusKm, seed)]
  if (hasHole) {
    const holeCenter = offsetPoint(fire, areaRadiusKm * 0.38, 0)
    rings.push(buildRing(holeCenter, areaRadiusKm * 0.2, seed + 1).reverse())
  }
  return { type: 'Polygon', coordinates: rings }
}

/** Builds a flat collection of the marker and, if the fire has one, its area. */
export function buildMarkerAndArea(fire: ScenarioFire): object {
  const geometries = [buildMarker(fire), buildArea(fire)].filter((part) => part !== null)
  return { type: 'GeometryCollection', geometries }
}

/** Lists the vertices of the area's exterior ring. Empty for a point. */
export function listOutlinePoints(fire: ScenarioFire): Coordinates[] {
  return buildArea(fire)?.coordinates[0].map(([lon, lat]) => ({ lat, lon })) ?? []
}

/** Formats the exterior ring as "lat,lon lat,lon …". Empty for a point. */
export function formatOutline(fire: ScenarioFire): string {
  return listOutlinePoints(fire)
    .map(({ lat, lon }) => `${lat},${lon}`)
    .join(' ')
}

export function buildFeature(geometry: object | null, properties: object): object {
  return { type: 'Feature', geometry, properties }
}

export function computeHectares({ areaRadiusKm = 0 }: ScenarioFire): number {
  return Math.round(100 * Math.PI * areaRadiusKm ** 2)
}
