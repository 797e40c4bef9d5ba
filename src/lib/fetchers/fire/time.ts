import { tz } from '@date-fns/tz'
import { parse } from 'date-fns/parse'
import { parseISO } from 'date-fns/parseISO'
import { collapseWhitespace } from '../decode'

const EPOCH_MILLISECONDS_PATTERN = /^\d{12,13}$/
const EXPLICIT_OFFSET_PATTERN = /:\d\d(\.\d+)? ?(Z|GMT|UTC|[+-]\d\d:?\d\d)$/
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d/
const WEEKDAY_PATTERN = /^(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*,? /

const DATE_FORMATS = ['d/M/yyyy', 'd MMMM yyyy']
const CLOCK_FORMATS = [' h:mm:ss a', ' H:mm:ss', ' h:mm a', ' H:mm', '']
const LOCAL_FORMATS = DATE_FORMATS.flatMap((date) => CLOCK_FORMATS.map((clock) => date + clock))

const MIN_TIMESTAMP = Date.UTC(2000, 0)
const MAX_TIMESTAMP = Date.UTC(2200, 0)

function parseTimestamp(text: string, timeZone: string): number {
  if (EPOCH_MILLISECONDS_PATTERN.test(text)) return Number(text)
  // Date.parse reads ISO 8601 and RFC 822, but would read a date with slashes month first.
  if (EXPLICIT_OFFSET_PATTERN.test(text) && !text.includes('/')) return Date.parse(text)

  const options = { in: tz(timeZone) }
  if (ISO_DATE_PATTERN.test(text)) return parseISO(text, options).getTime()
  for (const format of LOCAL_FORMATS) {
    const timestamp = parse(text, format, 0, options).getTime()
    if (!Number.isNaN(timestamp)) return timestamp
  }
  return NaN
}

/**
 * Parses ISO 8601, RFC 822, epoch milliseconds or a day-first date. `timeZone` applies when `text`
 * has no offset. Returns null if `text` is unreadable or the year is implausible.
 */
export function parseFeedTime(text: string, timeZone: string): Date | null {
  const normalizedText = collapseWhitespace(text).toUpperCase().replace(WEEKDAY_PATTERN, '')
  if (normalizedText === '') return null
  const timestamp = parseTimestamp(normalizedText, timeZone)
  return timestamp >= MIN_TIMESTAMP && timestamp < MAX_TIMESTAMP ? new Date(timestamp) : null
}
