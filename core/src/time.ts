import { differenceInMinutes } from 'date-fns/differenceInMinutes'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** The inputs that decide how an instant is displayed. */
export interface TimeContext {
  now: Date
  /** The IANA zone of the place. */
  timeZone: string
  /** The IANA zone of the phone. */
  deviceTimeZone: string
  /** Set for text that is read later or elsewhere: every time carries its date and zone. */
  isAbsolute?: boolean
}

const FORMAT_OPTIONS = {
  clock: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  weekday: { weekday: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  zone: { timeZoneName: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

/** Beyond this many days a weekday alone is ambiguous. */
const MAX_WEEKDAY_DISTANCE_DAYS = 5

/** A reading is dated at the end of its hour, so an instant can be a little ahead of a correct clock. */
const MAX_FUTURE_OFFSET_MS = 2 * HOUR_MS

// Constructing a formatter costs far more than using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>()

function getFormatter(format: keyof typeof FORMAT_OPTIONS, timeZone: string): Intl.DateTimeFormat {
  const cacheKey = `${format} ${timeZone}`
  let formatter = formatterCache.get(cacheKey)
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-AU', { ...FORMAT_OPTIONS[format], timeZone })
    formatterCache.set(cacheKey, formatter)
  }
  return formatter
}

/** Returns the start of the UTC hour that contains `instant`. */
export function floorToHour(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / HOUR_MS) * HOUR_MS)
}

/** Formats as "06:30". Hermes on iOS can omit the leading zero. */
export function formatClock(instant: Date | string, timeZone: string): string {
  return getFormatter('clock', timeZone).format(new Date(instant)).padStart('00:00'.length, '0')
}

/** Formats as "Thu". */
export function formatWeekday(instant: Date | string, timeZone: string): string {
  return getFormatter('weekday', timeZone).format(new Date(instant))
}

/** Formats as "AWST" or "GMT+9". Hermes on iOS cuts the latter to "GMT" in `formatToParts`. */
export function formatZone(instant: Date | string, timeZone: string): string {
  const dateAndZone = getFormatter('zone', timeZone).format(new Date(instant))
  return dateAndZone.split(/\s/).at(-1) ?? timeZone
}

/** Formats as "Thu 7 Jan 21:30 AWST", for text that is read later or elsewhere. */
export function formatAbsoluteTime(instant: Date | string, timeZone: string): string {
  return [
    formatWeekday(instant, timeZone),
    getFormatter('dayAndMonth', timeZone).format(new Date(instant)),
    formatClock(instant, timeZone),
    formatZone(instant, timeZone),
  ].join(' ')
}

function formatDayPrefix(date: Date, { now, timeZone }: TimeContext): string {
  if (Math.abs(date.getTime() - now.getTime()) > MAX_WEEKDAY_DISTANCE_DAYS * DAY_MS) {
    return `${getFormatter('dayAndMonth', timeZone).format(date)} `
  }
  const weekday = formatWeekday(date, timeZone)
  return weekday === formatWeekday(now, timeZone) ? '' : `${weekday} `
}

/** Formats in the place's time, with the day unless it is today and the zone unless it is the phone's. */
export function formatLocalTime(instant: Date | string, context: TimeContext): string {
  if (context.isAbsolute) return formatAbsoluteTime(instant, context.timeZone)
  const date = new Date(instant)
  const clock = formatClock(date, context.timeZone)
  const isDeviceZone = clock === formatClock(date, context.deviceTimeZone)
  const zoneSuffix = isDeviceZone ? '' : ` ${formatZone(date, context.timeZone)}`
  return `${formatDayPrefix(date, context)}${clock}${zoneSuffix}`
}

/** True if `instant` is so far after `now` that the clock must be wrong, so its age is unknown. */
export function isAheadOfClock(instant: Date | string, now: Date): boolean {
  return new Date(instant).getTime() - now.getTime() > MAX_FUTURE_OFFSET_MS
}

/** Formats as "just now", "42 min ago", "5 h ago" or "3 days ago". */
export function formatAge(instant: Date | string, now: Date): string {
  if (isAheadOfClock(instant, now)) return 'age unknown'
  const minutes = differenceInMinutes(now, instant)
  if (minutes < 1) return 'just now'
  if (minutes < 60) return `${minutes} min ago`
  const hours = Math.floor(minutes / 60)
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`
}

/** Returns the earliest non-null instant, or null if there is none. */
export function findEarliest(instants: (string | null)[]): string | null {
  const known = instants.filter((instant) => instant !== null)
  return known.sort((first, second) => Date.parse(first) - Date.parse(second)).at(0) ?? null
}
