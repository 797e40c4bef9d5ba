import type { FireFetcher } from '../types'
import { fetchActFires } from './act-fires'
import { fetchNswBurns } from './nsw-burns'
import { fetchNswFires } from './nsw-fires'
import { fetchNtFires } from './nt-fires'
import { fetchQldFires } from './qld-fires'
import { fetchSaFires } from './sa-fires'
import { fetchTasIncidents } from './tas-incidents'
import { fetchTasWarnings } from './tas-warnings'
import { fetchVicFires } from './vic-fires'
import { fetchWaBurns } from './wa-burns'
import { fetchWaIncidents } from './wa-incidents'
import { fetchWaWarnings } from './wa-warnings'

/** By source id. */
export const FIRE_FETCHERS: Record<string, FireFetcher> = {
  'act-fires': fetchActFires,
  'nsw-burns': fetchNswBurns,
  'nsw-fires': fetchNswFires,
  'nt-fires': fetchNtFires,
  'qld-fires': fetchQldFires,
  'sa-fires': fetchSaFires,
  'tas-incidents': fetchTasIncidents,
  'tas-warnings': fetchTasWarnings,
  'vic-fires': fetchVicFires,
  'wa-burns': fetchWaBurns,
  'wa-incidents': fetchWaIncidents,
  'wa-warnings': fetchWaWarnings,
}
