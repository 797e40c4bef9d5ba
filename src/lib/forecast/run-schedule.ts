import { HOUR_MS, type ModelId } from '@southerly/core'

interface RunSchedule {
  /** The UTC hour of the day's first run. */
  firstRunHour: number
  intervalHours: number
  /** The age from which the provider may have published a run. */
  dueAfterHours: number
}

const RUN_SCHEDULES: Record<ModelId, RunSchedule> = {
  geoscf: { firstRunHour: 9, intervalHours: 24, dueAfterHours: 12 },
  cams: { firstRunHour: 0, intervalHours: 12, dueAfterHours: 10 },
  silam: { firstRunHour: 0, intervalHours: 24, dueAfterHours: 24 },
}

/** Returns the time of the newest run that is due at `now`. */
export function getDueRunAt(model: ModelId, now: Date): Date {
  const { firstRunHour, intervalHours, dueAfterHours } = RUN_SCHEDULES[model]
  const hoursSinceFirstRun = now.getTime() / HOUR_MS - dueAfterHours - firstRunHour
  const runCount = Math.floor(hoursSinceFirstRun / intervalHours)
  return new Date((firstRunHour + runCount * intervalHours) * HOUR_MS)
}

export function getPreviousRunAt(model: ModelId, runAt: Date): Date {
  return new Date(runAt.getTime() - RUN_SCHEDULES[model].intervalHours * HOUR_MS)
}

export function isNewerRun(runAt: Date, heldRunAt: Date | null): boolean {
  return heldRunAt === null || runAt > heldRunAt
}
