import type { FireFetcher } from '../types'
import { fetchNswFires } from './nsw-fires'
import { fetchVicFires } from './vic-fires'

/** By source id. */
export const FIRE_FETCHERS: Record<string, FireFetcher> = {
  'nsw-fires': fetchNswFires,
  'vic-fires': fetchVicFires,
}
