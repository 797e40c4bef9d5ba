import type { Bounds, Coordinates, StateCode } from '@southerly/core'
import { findNearestLocality } from '../gazetteer/localities'
import { isInBounds } from './coverage'
import { findContainingTimeZone } from './time-zone-boundaries'

/** Zone boundaries follow state borders, apart from the two cases in `findState`. */
const STATES_BY_TIME_ZONE: Record<string, StateCode | undefined> = {
  'Australia/Sydney': 'NSW',
  'Australia/Broken_Hill': 'NSW',
  'Australia/Lord_Howe': 'NSW',
  'Australia/Melbourne': 'VIC',
  'Australia/Brisbane': 'QLD',
  'Australia/Lindeman': 'QLD',
  'Australia/Adelaide': 'SA',
  'Australia/Perth': 'WA',
  'Australia/Eucla': 'WA',
  'Australia/Hobart': 'TAS',
  'Australia/Darwin': 'NT',
}

const ACT_BOUNDS: Bounds = [148.76, -35.93, 149.4, -35.12]
const WA_BORDER_LON = 129

function findState(point: Coordinates, timeZone: string): StateCode {
  if (isInBounds(point, ACT_BOUNDS)) return findNearestLocality(point).state
  if (timeZone === 'Australia/Eucla' && point.lon > WA_BORDER_LON) return 'SA'
  return STATES_BY_TIME_ZONE[timeZone] ?? findNearestLocality(point).state
}

/** Returns the state and IANA zone of `point`. At sea they are those of the nearest locality. */
export function findStateAndTimeZone(point: Coordinates): { state: StateCode; timeZone: string } {
  const timeZone = findContainingTimeZone(point)
  if (timeZone !== null) return { state: findState(point, timeZone), timeZone }

  const locality = findNearestLocality(point)
  return { state: locality.state, timeZone: locality.timeZone }
}
