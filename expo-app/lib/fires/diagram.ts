import {
  EARTH_RADIUS_KM,
  computePointBounds,
  formatDistance,
  getBoundsCenter,
  listGeometryParts,
  type Bounds,
  type Coordinates,
  type Geometry,
  type Position,
} from '@southerly/core'
import { formatCoordinates } from '../places/describe-location'
import type { FireProximity } from './fire-report'

const RADIANS_PER_DEGREE = Math.PI / 180
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE

/** The SVG view box. The padding keeps shapes clear of the scale bar and the north arrow. */
export const DIAGRAM_SIZE = { width: 340, height: 250, padding: 42 } as const

/** The smallest distance that each axis spans, which sets the scale for a single point. */
const MIN_SPAN_KM = 1
const MAX_SCALE_BAR_WIDTH = 90
const SCALE_BAR_LENGTHS_KM = [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5]

export interface DiagramPoint {
  x: number
  y: number
}

/** In view box units, with north up. */
export interface Diagram {
  /** SVG path data, one for each polygon. Holes need the `evenodd` fill rule. */
  polygonPaths: string[]
  markers: DiagramPoint[]
  placePoint: DiagramPoint | null
  /** The point of the event that is nearest to the place. Null if the place is inside it. */
  nearestPoint: DiagramPoint | null
  scaleBar: { lengthKm: number; width: number }
}

function toCoordinates([lon, lat]: Position): Coordinates {
  return { lat, lon }
}

function splitGeometry(geometry: Geometry): { points: Coordinates[]; polygons: Coordinates[][][] } {
  const parts = listGeometryParts(geometry)
  return {
    points: parts
      .filter((part) => part.type === 'Point')
      .map((part) => toCoordinates(part.coordinates)),
    polygons: parts
      .filter((part) => part.type === 'Polygon')
      .map((part) => part.coordinates.map((ring) => ring.map(toCoordinates))),
  }
}

function getKmPerLonDegree(lat: number): number {
  return KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)
}

function measureBounds(bounds: Bounds): { widthKm: number; heightKm: number } {
  const [west, south, east, north] = bounds
  return {
    widthKm: (east - west) * getKmPerLonDegree(getBoundsCenter(bounds).lat),
    heightKm: (north - south) * KM_PER_DEGREE,
  }
}

function offsetPoint(origin: DiagramPoint, bearingDegrees: number, distance: number): DiagramPoint {
  const bearing = bearingDegrees * RADIANS_PER_DEGREE
  return { x: origin.x + distance * Math.sin(bearing), y: origin.y - distance * Math.cos(bearing) }
}

function formatRingPath(ring: DiagramPoint[]): string {
  return `M${ring.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`
}

/** Fits `geometry` and the place into the view box, in an equirectangular projection. */
export function buildDiagram(geometry: Geometry, proximity: FireProximity | null): Diagram {
  const { width, height, padding } = DIAGRAM_SIZE
  const { points, polygons } = splitGeometry(geometry)
  const bounds = computePointBounds([
    ...points,
    ...polygons.flat(2),
    ...(proximity ? [proximity.place] : []),
  ])
  const center = getBoundsCenter(bounds)
  const { widthKm, heightKm } = measureBounds(bounds)
  const unitsPerKm = Math.min(
    (width - 2 * padding) / Math.max(widthKm, MIN_SPAN_KM),
    (height - 2 * padding) / Math.max(heightKm, MIN_SPAN_KM),
  )

  function projectPoint({ lat, lon }: Coordinates): DiagramPoint {
    return {
      x: width / 2 + (lon - center.lon) * getKmPerLonDegree(center.lat) * unitsPerKm,
      y: height / 2 - (lat - center.lat) * KM_PER_DEGREE * unitsPerKm,
    }
  }

  function projectNearestPoint({
    place,
    bearingDegrees,
    distanceKm,
  }: FireProximity): DiagramPoint | null {
    if (bearingDegrees === null) return null
    return offsetPoint(projectPoint(place), bearingDegrees, distanceKm * unitsPerKm)
  }

  const [lengthKm] = SCALE_BAR_LENGTHS_KM.filter((km) => km * unitsPerKm <= MAX_SCALE_BAR_WIDTH)
  return {
    polygonPaths: polygons.map((rings) =>
      rings.map((ring) => formatRingPath(ring.map(projectPoint))).join(''),
    ),
    markers: points.map(projectPoint),
    placePoint: proximity && projectPoint(proximity.place),
    nearestPoint: proximity && projectNearestPoint(proximity),
    scaleBar: { lengthKm, width: lengthKm * unitsPerKm },
  }
}

/** Returns the extent of the polygons or, if there are none, the coordinates of the first point. */
export function describeGeometry(geometry: Geometry): string {
  const { points, polygons } = splitGeometry(geometry)
  if (polygons.length === 0) return formatCoordinates(points[0])
  const { widthKm, heightKm } = measureBounds(computePointBounds(polygons.flat(2)))
  return `${formatDistance(widthKm)} east to west, ${formatDistance(heightKm)} north to south`
}
