import type { StandInRegistry } from '../types'
import { createActAirStandIn } from './act'
import { createNswAirStandIn } from './nsw'
import { createNtAirStandIn } from './nt'
import { createQldAirStandIn } from './qld'
import { createSaAirStandIn } from './sa'
import { createTasAirStandIn } from './tas'
import { createVicAirStandIn } from './vic'
import { createWaAirStandIn } from './wa'

export const AIR_STAND_INS: StandInRegistry = {
  'nsw-air': createNswAirStandIn,
  'vic-air': createVicAirStandIn,
  'qld-air': createQldAirStandIn,
  'sa-air': createSaAirStandIn,
  'wa-air': createWaAirStandIn,
  'tas-air': createTasAirStandIn,
  'nt-air': createNtAirStandIn,
  'act-air': createActAirStandIn,
}
