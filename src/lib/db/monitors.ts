import { DAY_MS, getCategory, type ActiveMonitor, type Monitor } from '@southerly/core'
import type { Queryable } from './client'

const ACTIVE_WINDOW_MS = 7 * DAY_MS

/** True if the monitor reported a value in the 7 days before `now`. */
export function isMonitorActive({ latest }: ActiveMonitor, now: Date): boolean {
  return now.getTime() - Date.parse(latest.observedAt) <= ACTIVE_WINDOW_MS
}

/** Returns the monitors that have ever reported a value, ordered by id. */
export async function selectMonitorsWithValue(sql: Queryable): Promise<ActiveMonitor[]> {
  const rows = await sql<(Monitor & { latestObservedAt: Date; latestPm25: number })[]>`
    select id, name, state, lat, lon, source_id as source, is_indicative,
      latest_observed_at, latest_pm25
    from monitors
    where latest_observed_at is not null
    order by id`
  return rows.map(({ latestObservedAt, latestPm25, ...monitor }) => ({
    ...monitor,
    latest: {
      observedAt: latestObservedAt.toISOString(),
      pm25: latestPm25,
      category: getCategory(latestPm25),
    },
  }))
}

export async function selectActiveMonitors(sql: Queryable, now: Date): Promise<ActiveMonitor[]> {
  const monitors = await selectMonitorsWithValue(sql)
  return monitors.filter((monitor) => isMonitorActive(monitor, now))
}
