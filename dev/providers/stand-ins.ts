import { AIR_STAND_INS } from './air'
import { FIRE_STAND_INS } from './fire'
import { FORECAST_STAND_INS } from './forecast'
import { HOTSPOT_STAND_INS } from './hotspots'
import type { StandInRegistry } from './types'

export const ALL_STAND_INS: StandInRegistry = {
  ...AIR_STAND_INS,
  ...FIRE_STAND_INS,
  ...FORECAST_STAND_INS,
  ...HOTSPOT_STAND_INS,
}
