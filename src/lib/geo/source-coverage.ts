import { STATE_CODES, computeDistanceKm, type Bounds, type Coordinates } from '@southerly/core'
import { FIRE_SOURCES } from '../sources/fire'
import type { SourceDefinition } from '../sources/types'
import { measureProximity, prepareGeometry } from './distance'
import { STATE_OUTLINES } from './source-coverage-areas'
import { computeRadiusBounds, expandBounds } from './sphere'

/** Absorbs the error of the coarse borders, in favour of listing a source. */
const BORDER_TOLERANCE_KM = 5

const STATE_AREAS = STATE_CODES.map((state) => {
  const outline = STATE_OUTLINES[state]
  const geometry = prepareGeometry({ type: 'Polygon', coordinates: [[...outline, outline[0]]] })
  return { state, geometry, bounds: expandBounds(geometry.bounds, BORDER_TOLERANCE_KM) }
})

type StateArea = (typeof STATE_AREAS)[number]

/** Returns null if the boxes do not overlap. */
function intersectBounds(first: Bounds, second: Bounds): Bounds | null {
  const west = Math.max(first[0], second[0])
  const south = Math.max(first[1], second[1])
  const east = Math.min(first[2], second[2])
  const north = Math.min(first[3], second[3])
  return west <= east && south <= north ? [west, south, east, north] : null
}

function isWithinRadius(area: StateArea, center: Coordinates, radiusKm: number): boolean {
  return measureProximity(area.geometry, center).distanceKm <= radiusKm + BORDER_TOLERANCE_KM
}

function listSourcesOfAreas(isIncluded: (area: StateArea) => boolean): SourceDefinition[] {
  const areas = STATE_AREAS.filter(isIncluded)
  return FIRE_SOURCES.filter((source) => areas.some((area) => area.state === source.state))
}

/** Lists the fire and burn sources whose coverage the circle touches. The NSW outline contains the ACT. */
export function listCoveringSources(point: Coordinates, radiusKm: number): SourceDefinition[] {
  const bounds = computeRadiusBounds(point, radiusKm)
  return listSourcesOfAreas(
    (area) =>
      intersectBounds(area.bounds, bounds) !== null && isWithinRadius(area, point, radiusKm),
  )
}

/** Lists the fire and burn sources for a map viewport. It may include a state just outside `bounds`. */
export function listSourcesInBounds(bounds: Bounds): SourceDefinition[] {
  return listSourcesOfAreas((area) => {
    const overlap = intersectBounds(area.bounds, bounds)
    if (overlap === null) return false
    const [west, south, east, north] = overlap
    const center = { lat: (south + north) / 2, lon: (west + east) / 2 }
    // In the southern hemisphere a northern corner is the farthest from the centre.
    return isWithinRadius(area, center, computeDistanceKm(center, { lat: north, lon: west }))
  })
}
