import type { StandInRegistry } from '../types'
import { createNswFiresStandIn } from './nsw-fires'
import { createVicFiresStandIn } from './vic-fires'

export const FIRE_STAND_INS: StandInRegistry = {
  'nsw-fires': createNswFiresStandIn,
  'vic-fires': createVicFiresStandIn,
}
