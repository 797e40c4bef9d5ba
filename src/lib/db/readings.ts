import { getCategory, type Reading } from '@southerly/core'
import type { Queryable } from './client'

/**
 * Returns every monitor's readings, oldest first, from 26 h before its latest value. That contains
 * the last 24 h at any later time, even if the latest value is dated slightly ahead of the clock.
 */
export async function selectRecentReadings(sql: Queryable): Promise<Map<string, Reading[]>> {
  const rows = await sql<{ monitorId: string; observedAt: Date | null; pm25: number | null }[]>`
    select monitors.id as monitor_id, observed_at, pm25
    from monitors
    left join readings on monitor_id = monitors.id
      and observed_at >= coalesce(latest_observed_at - interval '26 hours', '-infinity')
    order by observed_at`

  const readingsByMonitorId = new Map<string, Reading[]>()
  for (const { monitorId, observedAt, pm25 } of rows) {
    const readings = readingsByMonitorId.get(monitorId) ?? []
    readingsByMonitorId.set(monitorId, readings)
    if (observedAt === null) continue
    const category = pm25 === null ? null : getCategory(pm25)
    readings.push({ monitorId, observedAt: observedAt.toISOString(), pm25, category })
  }
  return readingsByMonitorId
}
