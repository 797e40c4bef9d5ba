import { STATE_CODES, type Coordinates, type StateCode } from '@southerly/core'
import { FIRE_SOURCES } from '../sources/fire'
import type { SourceDefinition } from '../sources/types'
import { measureProximity, prepareGeometry } from './distance'
import { STATE_OUTLINES } from './source-coverage-areas'
import {
  computeDistanceKm,
  computeRadiusBounds,
  expandBoundingBox,
  type BoundingBox,
} from './sphere'

/** Absorbs the error of the coarse borders, in favour of listing a source. */
const BORDER_TOLERANCE_KM = 5

const STATE_AREAS = STATE_CODES.flatMap((state) =>
  STATE_OUTLINES[state].map((outline) => {
    const geometry = prepareGeometry({ type: 'Polygon', coordinates: [[...outline, outline[0]]] })
    return { state, geometry, bounds: expandBoundingBox(geometry.bounds, BORDER_TOLERANCE_KM) }
  }),
)

function doBoundsIntersect([west, south, east, north]: BoundingBox, other: BoundingBox): boolean {
  const [otherWest, otherSouth, otherEast, otherNorth] = other
  return west <= otherEast && east >= otherWest && south <= otherNorth && north >= otherSouth
}

/** Lists the sources of every state that touches both `bounds` and the circle. */
function listSources(
  bounds: BoundingBox,
  center: Coordinates,
  radiusKm: number,
): SourceDefinition[] {
  const states: (StateCode | null)[] = STATE_AREAS.filter(
    (area) =>
      doBoundsIntersect(area.bounds, bounds) &&
      measureProximity(area.geometry, center).distanceKm <= radiusKm + BORDER_TOLERANCE_KM,
  ).map((area) => area.state)
  return FIRE_SOURCES.filter((source) => states.includes(source.state))
}

/** Lists the fire and burn sources whose coverage the circle touches. The NSW outline contains the ACT. */
export function listCoveringSources(point: Coordinates, radiusKm: number): SourceDefinition[] {
  return listSources(computeRadiusBounds(point, radiusKm), point, radiusKm)
}

/** Lists the fire and burn sources for a map viewport. It may include a state just outside `bounds`. */
export function listSourcesInBounds(bounds: BoundingBox): SourceDefinition[] {
  const [west, south, east, north] = bounds
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 }
  const cornerDistanceKm = Math.max(
    computeDistanceKm(center, { lat: south, lon: west }),
    computeDistanceKm(center, { lat: north, lon: west }),
  )
  return listSources(bounds, center, cornerDistanceKm)
}
