import { listGeometryParts, type Coordinates, type Geometry, type Position } from '@southerly/core'
import { computeGeometryBounds } from '../geo/distance'

interface Span extends Coordinates {
  width: number
}

/** Returns the stretches of the polygon's middle latitude that lie inside it and outside its holes. */
function listInteriorSpans(rings: Position[][]): Span[] {
  const [, south, , north] = computeGeometryBounds({ type: 'Polygon', coordinates: rings })
  const lat = (south + north) / 2
  const crossings: number[] = []
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [startLon, startLat] = ring[index - 1]
      const [endLon, endLat] = ring[index]
      if (startLat > lat !== endLat > lat)
        crossings.push(startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon))
    }
  }
  crossings.sort((first, second) => first - second)

  const spans: Span[] = []
  for (let index = 1; index < crossings.length; index += 2) {
    const [west, east] = [crossings[index - 1], crossings[index]]
    spans.push({ lat, lon: (west + east) / 2, width: east - west })
  }
  return spans
}

/** Returns the agency's own point, or else a point inside the widest polygon. A centroid can lie outside. */
export function findMarkerPosition(geometry: Geometry): Coordinates {
  const spans: Span[] = []
  for (const part of listGeometryParts(geometry)) {
    if (part.type === 'Point') return { lon: part.coordinates[0], lat: part.coordinates[1] }
    // The first vertex serves for a polygon that has no area.
    const [lon, lat] = part.coordinates[0][0]
    spans.push({ lat, lon, width: 0 }, ...listInteriorSpans(part.coordinates))
  }
  const { lat, lon } = spans.reduce((widest, span) => (span.width > widest.width ? span : widest))
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) }
}
