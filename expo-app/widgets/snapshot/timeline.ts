import { formatLocalTime, formatWeekday, type TimeContext } from '@southerly/core'

/** Age limits are inclusive, so the entry that follows one starts this much later. */
export const LIMIT_MARGIN_MS = 1

export type EntryContent<Entry> = Omit<Entry, 'startsAtMs'>

/** Builds an entry for `time.now`, and one for each later item of `changeTimesMs` whose content differs. */
export function buildTimeline<Content>(
  time: TimeContext,
  changeTimesMs: number[],
  buildContent: (entryTime: TimeContext) => Content,
): (Content & { startsAtMs: number })[] {
  const nowMs = time.now.getTime()
  const laterTimesMs = [...new Set(changeTimesMs)]
    .filter((timeMs) => timeMs > nowMs)
    .sort((first, second) => first - second)

  const entries = []
  let previousJson = ''
  for (const startsAtMs of [nowMs, ...laterTimesMs]) {
    const content = buildContent({ ...time, now: new Date(startsAtMs) })
    const json = JSON.stringify(content)
    if (json !== previousJson) entries.push({ startsAtMs, ...content })
    previousJson = json
  }
  return entries
}

/** Returns the entry that applies at `now`, or the first if the clock has been set back. */
export function findEntry<Entry extends { startsAtMs: number }>(
  timeline: Entry[],
  now: Date,
): Entry {
  return timeline.findLast(({ startsAtMs }) => startsAtMs <= now.getTime()) ?? timeline[0]
}

/** Formats as "Thu 21:00", with the zone unless it is the phone's. For entries that end within a week. */
export function formatWeekdayTime(instant: string | number, time: TimeContext): string {
  const date = new Date(instant)
  const clock = formatLocalTime(date, { ...time, now: date, isAbsolute: false })
  return `${formatWeekday(date, time.timeZone)} ${clock}`
}
