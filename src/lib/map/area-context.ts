import {
  getAreaBounds,
  getBoundsCenter,
  type MapArea,
  type MapFeatures,
  type SourceHealth,
} from '@southerly/core'
import { listSourcesInBounds } from '../geo/source-coverage'
import { findStateAndTimeZone } from '../geo/time-zone'
import { SOURCES } from '../sources/catalog'
import type { SourceDefinition } from '../sources/types'

/** A wider area spans several time zones. */
const MIN_TIME_ZONE_ZOOM = 5

/** Returns everything in a response but its features. */
export function describeArea(
  area: MapArea,
  getHealth: (source: SourceDefinition) => SourceHealth,
): Omit<MapFeatures, 'features'> {
  const bounds = getAreaBounds(area)
  const states = new Set(listSourcesInBounds(bounds).map(({ state }) => state))
  if (states.size === 0) return { bounds, timeZone: null, sources: [] }

  const hasOneTimeZone = area.zoom >= MIN_TIME_ZONE_ZOOM
  return {
    bounds,
    timeZone: hasOneTimeZone ? findStateAndTimeZone(getBoundsCenter(bounds)).timeZone : null,
    sources: SOURCES.filter(({ kind, state }) => kind === 'hotspots' || states.has(state)).map(
      getHealth,
    ),
  }
}
