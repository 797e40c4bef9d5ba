import type { Gazetteer, Monitor } from '@southerly/core'
import { findNearestRegionId, listLocalities, listRegions } from './localities'

/** Omits the monitors' readings, so that the result rarely changes. */
export function buildGazetteer(monitors: Monitor[]): Gazetteer {
  return {
    places: listLocalities().map(({ timeZone, ...place }) => place),
    regions: listRegions(),
    monitors: monitors.map(({ id, name, state, lat, lon, source, isIndicative }) => {
      const regionId = findNearestRegionId({ lat, lon }, state)
      return { id, name, state, lat, lon, source, isIndicative, regionId }
    }),
  }
}
