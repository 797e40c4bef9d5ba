import { tz } from '@date-fns/tz'
import { floorToHour, HOUR_MS, type StateCode } from '@southerly/core'
import { format } from 'date-fns/format'

/** Every network reports in standard time all year. */
const OFFSET_HOURS: Record<StateCode, number> = {
  NSW: 10,
  VIC: 10,
  QLD: 10,
  TAS: 10,
  ACT: 10,
  SA: 9.5,
  NT: 9.5,
  WA: 8,
}

function shiftToNetworkClock(instant: Date, state: StateCode): Date {
  return new Date(instant.getTime() + OFFSET_HOURS[state] * HOUR_MS)
}

/** Returns the network's last whole hour, which in SA and the NT is a UTC half hour. */
export function floorToNetworkHour(instant: Date, state: StateCode): Date {
  const clockHour = floorToHour(shiftToNetworkClock(instant, state))
  return new Date(clockHour.getTime() - OFFSET_HOURS[state] * HOUR_MS)
}

/** Formats the network's clock time as "2027-01-08T14:00:00.000", with no offset. */
export function formatNetworkIsoTime(instant: Date, state: StateCode): string {
  return shiftToNetworkClock(instant, state).toISOString().replace('Z', '')
}

/** Formats the network's clock time with a date-fns pattern. */
export function formatNetworkTime(instant: Date, state: StateCode, pattern: string): string {
  return format(shiftToNetworkClock(instant, state), pattern, { in: tz('UTC') })
}
