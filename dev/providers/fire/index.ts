import type { StandInRegistry } from '../types'
import { createActFiresStandIn } from './act-fires'
import { createNswBurnsStandIn } from './nsw-burns'
import { createNswFiresStandIn } from './nsw-fires'
import { createNtFiresStandIn } from './nt-fires'
import { createQldFiresStandIn } from './qld-fires'
import { createSaFiresStandIn } from './sa-fires'
import { createTasIncidentsStandIn } from './tas-incidents'
import { createTasWarningsStandIn } from './tas-warnings'
import { createVicFiresStandIn } from './vic-fires'
import { createWaBurnsStandIn } from './wa-burns'
import { createWaIncidentsStandIn, createWaWarningsStandIn } from './wa-rss'

export const FIRE_STAND_INS: StandInRegistry = {
  'act-fires': createActFiresStandIn,
  'nsw-burns': createNswBurnsStandIn,
  'nsw-fires': createNswFiresStandIn,
  'nt-fires': createNtFiresStandIn,
  'qld-fires': createQldFiresStandIn,
  'sa-fires': createSaFiresStandIn,
  'tas-incidents': createTasIncidentsStandIn,
  'tas-warnings': createTasWarningsStandIn,
  'vic-fires': createVicFiresStandIn,
  'wa-burns': createWaBurnsStandIn,
  'wa-incidents': createWaIncidentsStandIn,
  'wa-warnings': createWaWarningsStandIn,
}
