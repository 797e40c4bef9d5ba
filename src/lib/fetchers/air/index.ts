import type { AirFetcher } from '../types'
import { fetchActAir } from './act'
import { fetchNswAir } from './nsw'
import { fetchNtAir } from './nt'
import { fetchQldAir } from './qld'
import { fetchSaAir } from './sa'
import { fetchTasAir } from './tas'
import { fetchVicAir } from './vic'
import { fetchWaAir } from './wa'

export const AIR_FETCHERS: Record<string, AirFetcher> = {
  'nsw-air': fetchNswAir,
  'vic-air': fetchVicAir,
  'qld-air': fetchQldAir,
  'sa-air': fetchSaAir,
  'wa-air': fetchWaAir,
  'tas-air': fetchTasAir,
  'nt-air': fetchNtAir,
  'act-air': fetchActAir,
}
