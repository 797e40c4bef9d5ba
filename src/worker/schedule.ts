import { parseCronItems, type CronItem, type ParsedCronItem } from 'graphile-worker'
import { getPollJobKey, POLL_TASK } from '@/lib/db/poll-jobs'
import { SOURCES } from '@/lib/sources/catalog'
import type { SourceDefinition } from '@/lib/sources/types'

export const PRUNE_TASK = 'prune'

/** Each source is offset by its catalogue index, so the large downloads start in different minutes. */
export function isPollDue(source: SourceDefinition, minuteOfDay: number): boolean {
  return (minuteOfDay + SOURCES.indexOf(source)) % source.cadenceMinutes === 0
}

export function buildSchedule(sources: SourceDefinition[]): ParsedCronItem[] {
  const pollItems = sources.map((source): CronItem => ({
    task: POLL_TASK,
    identifier: getPollJobKey(source.id),
    match: ({ hour, min }) => isPollDue(source, hour * 60 + min),
    payload: { sourceId: source.id },
    options: { maxAttempts: 1, jobKey: getPollJobKey(source.id) },
  }))
  return parseCronItems([
    ...pollItems,
    { task: PRUNE_TASK, match: '17 * * * *', options: { maxAttempts: 1, jobKey: PRUNE_TASK } },
  ])
}
