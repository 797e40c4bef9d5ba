import type { Gazetteer, Monitor } from '@southerly/core'
import { findNearestLocality, listLocalities, listRegions } from './localities'

/** Combines the places and regions with `monitors`. A monitor takes the region of its state's nearest locality. */
export function buildGazetteer(monitors: Monitor[]): Gazetteer {
  return {
    places: listLocalities().map(({ timeZone, ...place }) => place),
    regions: listRegions(),
    monitors: monitors.map(({ id, name, state, lat, lon, source, isIndicative }) => {
      const { regionId } = findNearestLocality({ lat, lon }, state)
      return { id, name, state, lat, lon, source, isIndicative, regionId }
    }),
  }
}
