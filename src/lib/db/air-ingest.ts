import { DAY_MS, type Monitor, type Reading } from '@southerly/core'
import type { NewObservation } from '../ingest/types'
import type { Queryable } from './client'

const READING_RETENTION_MS = 9 * DAY_MS

/** Returns the number of monitors that were added or changed. */
export async function upsertMonitors(sql: Queryable, monitors: Monitor[]): Promise<number> {
  const { count } = await sql`
    insert into monitors (id, source_id, name, state, lat, lon, is_indicative)
    select * from jsonb_to_recordset(${sql.json(monitors)}) as monitor (
      id text, source text, name text, state text, lat float8, lon float8, "isIndicative" boolean)
    on conflict (id) do update set
      name = excluded.name, state = excluded.state, lat = excluded.lat, lon = excluded.lon,
      is_indicative = excluded.is_indicative
    where (monitors.name, monitors.state, monitors.lat, monitors.lon, monitors.is_indicative)
      <> (excluded.name, excluded.state, excluded.lat, excluded.lon, excluded.is_indicative)`
  return count
}

/** Returns the number of readings that were added or changed. A null never replaces a value. */
export async function upsertReadings(sql: Queryable, readings: Reading[]): Promise<number> {
  const { count } = await sql`
    insert into readings (monitor_id, observed_at, pm25)
    select * from jsonb_to_recordset(${sql.json(readings)}) as reading (
      "monitorId" text, "observedAt" timestamptz, pm25 float8)
    on conflict (monitor_id, observed_at) do update set pm25 = excluded.pm25
    where excluded.pm25 is not null and excluded.pm25 is distinct from readings.pm25`
  return count
}

/**
 * Copies each monitor's latest value to its `latest_*` columns. Returns the values that are later
 * than the previous latest, which excludes a correction of the same hour.
 */
export async function updateLatestObservations(
  sql: Queryable,
  sourceId: string,
): Promise<NewObservation[]> {
  const rows = await sql<{ monitorId: string; observedAt: Date; pm25: number; isNew: boolean }[]>`
    update monitors set latest_observed_at = latest.observed_at, latest_pm25 = latest.pm25
    from monitors previous, lateral (
      select observed_at, pm25 from readings
      where monitor_id = previous.id and pm25 is not null
      order by observed_at desc
      limit 1
    ) latest
    where monitors.id = previous.id and previous.source_id = ${sourceId}
      and (previous.latest_observed_at, previous.latest_pm25)
        is distinct from (latest.observed_at, latest.pm25)
    returning monitors.id as monitor_id, latest.observed_at, latest.pm25,
      latest.observed_at > coalesce(previous.latest_observed_at, '-infinity') as is_new`
  return rows
    .filter((row) => row.isNew)
    .map(({ monitorId, observedAt, pm25 }) => ({
      monitorId,
      observedAt: observedAt.toISOString(),
      pm25,
    }))
}

export async function pruneReadings(sql: Queryable, now: Date): Promise<void> {
  await sql`delete from readings where observed_at < ${new Date(now.getTime() - READING_RETENTION_MS)}`
}
