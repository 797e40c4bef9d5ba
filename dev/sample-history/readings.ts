import type { Database } from '@/lib/db/client'
import { incrementDatasetVersion } from '@/lib/db/dataset-versions'
import { listSampleReadings, type MonitorSite } from '../providers/air/sample-readings'
import { Scenario } from '../providers/scenario'

const HISTORY_HOURS = 8 * 24

/**
 * Fills eight days of made-up hourly readings for the stored monitors, because several feeds give
 * only the latest hour. It keeps existing readings and adds none after a monitor's latest value.
 */
export async function seedReadingHistory(sql: Database, now: Date): Promise<void> {
  const scenario = new Scenario({ getNow: () => now })
  const monitors = await sql<(MonitorSite & { id: string; latestObservedAt: Date })[]>`
    select id, name, state, lat, lon, latest_observed_at
    from monitors
    where latest_observed_at is not null`

  const rows = monitors.flatMap((monitor) =>
    listSampleReadings(scenario, monitor, HISTORY_HOURS)
      .filter(({ observedAt }) => observedAt < monitor.latestObservedAt)
      .map(({ observedAt, pm25 }) => ({ monitor_id: monitor.id, observed_at: observedAt, pm25 })),
  )
  await sql.begin(async (transaction) => {
    await transaction`
      insert into readings (monitor_id, observed_at, pm25)
      select monitor_id, observed_at, pm25
      from jsonb_populate_recordset(null::readings, ${sql.json(rows)})
      on conflict do nothing`
    await incrementDatasetVersion(transaction, 'air')
  })
}
