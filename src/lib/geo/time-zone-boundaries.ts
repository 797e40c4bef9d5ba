import type { Coordinates } from '@southerly/core'
import { find, setCache } from 'geo-tz'
import { LRUCache } from 'lru-cache'

const MAX_CACHED_TILE_COUNT = 2000

// The default cache of decoded boundary tiles is unbounded.
setCache({ store: new LRUCache({ max: MAX_CACHED_TILE_COUNT }) })

/** Returns the Australian IANA zone that contains `point`, or null beyond the territorial sea. */
export function findContainingTimeZone({ lat, lon }: Coordinates): string | null {
  return find(lat, lon).find((timeZone) => timeZone.startsWith('Australia/')) ?? null
}
