import {
  computePointBounds,
  getBoundsCenter,
  listGeometryParts,
  projectLat,
  unprojectLat,
  type Bounds,
  type Coordinates,
  type Geometry,
} from '@southerly/core'

const KM_PER_DEGREE = 111.2

/** The margin around a framed circle and a framed feature, as multiples of their size. */
const CIRCLE_SCALE = 1.15
const FEATURE_SCALE = 1.6

/** About 2 km, which is past the zoom at which the server stops clustering. */
const MIN_CLUSTER_SPAN_DEGREES = 0.02
/** About 15 km. */
const MIN_FIRE_SPAN_DEGREES = 0.15

/** Fractions of the viewport's height, from the top. */
const SHEET_TOP_FRACTION = 0.35
const REVEALED_POINT_FRACTION = 0.24

function createBounds({ lat, lon }: Coordinates, lonSpan: number, latSpan: number): Bounds {
  return [lon - lonSpan / 2, lat - latSpan / 2, lon + lonSpan / 2, lat + latSpan / 2]
}

/** Returns camera bounds that show the whole circle. */
export function frameCircle(center: Coordinates, radiusKm: number): Bounds {
  const latSpan = (2 * radiusKm * CIRCLE_SCALE) / KM_PER_DEGREE
  return createBounds(center, latSpan / Math.cos((center.lat * Math.PI) / 180), latSpan)
}

function frameBounds(bounds: Bounds, minSpanDegrees: number): Bounds {
  const [west, south, east, north] = bounds
  return createBounds(
    getBoundsCenter(bounds),
    Math.max(minSpanDegrees, (east - west) * FEATURE_SCALE),
    Math.max(minSpanDegrees, (north - south) * FEATURE_SCALE),
  )
}

/** Returns camera bounds that show every member of a cluster. */
export function frameCluster(clusterBounds: Bounds): Bounds {
  return frameBounds(clusterBounds, MIN_CLUSTER_SPAN_DEGREES)
}

/** Returns camera bounds that show all of a fire and its surroundings. */
export function frameGeometry(geometry: Geometry): Bounds {
  const points = listGeometryParts(geometry)
    .flatMap((part) => (part.type === 'Point' ? [part.coordinates] : part.coordinates[0]))
    .map(([lon, lat]) => ({ lat, lon }))
  return frameBounds(computePointBounds(points), MIN_FIRE_SPAN_DEGREES)
}

/** Returns `viewport` moved so that a sheet does not cover `point`, or null if no move is needed. */
export function revealAboveSheet(viewport: Bounds, point: Coordinates): Bounds | null {
  const [west, south, east, north] = viewport
  const [top, bottom] = [projectLat(north), projectLat(south)]
  const fraction = (projectLat(point.lat) - top) / (bottom - top)
  if (fraction <= SHEET_TOP_FRACTION || fraction > 1) return null
  const offset = (fraction - REVEALED_POINT_FRACTION) * (bottom - top)
  return [west, unprojectLat(bottom + offset), east, unprojectLat(top + offset)]
}
