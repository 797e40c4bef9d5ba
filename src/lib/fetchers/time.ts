import { tzOffset } from '@date-fns/tz'
import { MINUTE_MS } from '@southerly/core'
import { parseISO } from 'date-fns/parseISO'
import { collapseWhitespace } from './decode'

const EPOCH_MILLISECONDS_PATTERN = /^\d{12,13}$/
const EXPLICIT_OFFSET_PATTERN = /:\d\d(\.\d+)? ?(Z|GMT|UTC|[+-]\d\d:?\d\d)$/
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d/
const WEEKDAY_PATTERN = /^(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*,? /

const MONTH = '\\d\\d?|(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)[A-Z]*'
const CLOCK = '\\d\\d?:\\d\\d(?::\\d\\d)?'
const DAY_FIRST_PATTERN = new RegExp(
  `^(\\d\\d?)[-/ ](${MONTH})[-/ ](\\d{4})(?: (${CLOCK}) ?(AM|PM)?)?$`,
)

const MIN_TIMESTAMP = Date.UTC(2000, 0)
const MAX_TIMESTAMP = Date.UTC(2200, 0)

/**
 * Reads a time without an offset as if it were UTC. date-fns `parse` is not used, because near a
 * daylight saving change its result depends on the server's zone, even when it is given a zone.
 */
function parseWallClock(text: string): number {
  if (ISO_DATE_PATTERN.test(text)) return parseISO(`${text}Z`).getTime()
  const match = DAY_FIRST_PATTERN.exec(text)
  if (!match) return NaN
  const [, day, month, year, clock = '0:00', meridiem = ''] = match
  const date = new Date(`${month}/${day}/${year} ${clock} ${meridiem} UTC`)
  // A day beyond the end of the month rolls over into the next month.
  return date.getUTCDate() === Number(day) ? date.getTime() : NaN
}

function parseTimestamp(text: string, timeZone: string): number {
  if (EPOCH_MILLISECONDS_PATTERN.test(text)) return Number(text)
  // Date.parse reads ISO 8601 and RFC 822, but would read a date with slashes month first.
  if (EXPLICIT_OFFSET_PATTERN.test(text) && !text.includes('/')) return Date.parse(text)

  const wallClock = parseWallClock(text)
  if (Number.isNaN(wallClock)) return NaN
  // The second look-up corrects an estimate on the wrong side of a daylight saving change.
  const estimate = wallClock - tzOffset(timeZone, new Date(wallClock)) * MINUTE_MS
  return wallClock - tzOffset(timeZone, new Date(estimate)) * MINUTE_MS
}

/**
 * Parses ISO 8601, RFC 822, epoch milliseconds or a day-first date. `timeZone`, an IANA zone or a
 * fixed offset, applies when `text` has no offset.
 * Returns null if `text` is unreadable or the year is implausible.
 */
export function parseFeedTime(text: string, timeZone: string): Date | null {
  const normalizedText = collapseWhitespace(text).toUpperCase().replace(WEEKDAY_PATTERN, '')
  const timestamp = parseTimestamp(normalizedText, timeZone)
  return timestamp >= MIN_TIMESTAMP && timestamp < MAX_TIMESTAMP ? new Date(timestamp) : null
}
