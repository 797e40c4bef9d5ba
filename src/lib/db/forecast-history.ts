import { DAY_MS, SCORE_WINDOW_DAYS, type Coordinates, type ModelId } from '@southerly/core'
import type { Queryable } from './client'

/** The score window and the day before it, which the "same as yesterday" baseline needs. */
export const HISTORY_DURATION_MS = (SCORE_WINDOW_DAYS + 1) * DAY_MS

export interface MonitorLocation extends Coordinates {
  id: string
}

export interface MonitorForecast {
  monitorId: string
  /** The start of the hour. */
  validAt: string
  pm25: number
}

/** The values at one monitor in µg/m³, keyed by epoch milliseconds. */
export interface MonitorHistory {
  /** Keyed by the end of the hour. */
  readings: Map<number, number>
  /** Keyed by the start of the hour. */
  forecasts: Record<ModelId, Map<number, number>>
}

/** Includes inactive monitors, which may report again before a forecast's hour. */
export async function selectMonitorLocations(sql: Queryable): Promise<MonitorLocation[]> {
  return sql<MonitorLocation[]>`select id, lat, lon from monitors order by id`
}

export async function upsertMonitorForecasts(
  sql: Queryable,
  model: ModelId,
  forecasts: MonitorForecast[],
): Promise<void> {
  await sql`
    insert into monitor_forecasts (model, monitor_id, valid_at, pm25)
    select ${model}, "monitorId", "validAt", pm25
    from json_to_recordset(${JSON.stringify(forecasts)}::text::json)
      as forecast ("monitorId" text, "validAt" timestamptz, pm25 double precision)
    on conflict (monitor_id, valid_at, model) do update set pm25 = excluded.pm25`
}

export async function selectMonitorHistory(
  sql: Queryable,
  monitorId: string,
  now: Date,
): Promise<MonitorHistory> {
  const since = new Date(now.getTime() - HISTORY_DURATION_MS)
  const rows = await sql<{ model: ModelId | null; timeMs: number; pm25: number }[]>`
    select null as model, date_part('epoch', observed_at) * 1000 as time_ms, pm25 from readings
    where monitor_id = ${monitorId} and observed_at between ${since} and ${now} and pm25 is not null
    union all
    select model, date_part('epoch', valid_at) * 1000, pm25 from monitor_forecasts
    where monitor_id = ${monitorId} and valid_at between ${since} and ${now}`
  const history: MonitorHistory = {
    readings: new Map(),
    forecasts: { geoscf: new Map(), cams: new Map(), silam: new Map() },
  }
  for (const { model, timeMs, pm25 } of rows) {
    const series = model === null ? history.readings : history.forecasts[model]
    series.set(timeMs, pm25)
  }
  return history
}

export async function pruneMonitorForecasts(sql: Queryable, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - HISTORY_DURATION_MS)
  await sql`delete from monitor_forecasts where valid_at < ${cutoff}`
}
