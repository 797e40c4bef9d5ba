import { HOUR_MS, type ModelId } from '@southerly/core'
import type { ForecastGrid, ForecastRun, GridAxis } from '../forecast/grid'
import type { Queryable, Transaction } from './client'
import { pruneMonitorForecasts } from './forecast-history'

/** Covers the current hour and a client whose clock is slightly behind. */
const PAST_HOUR_RETENTION_MS = 3 * HOUR_MS

/** The number of hours per round trip, which bounds the memory that a reload needs. */
const CURSOR_ROW_COUNT = 8

export interface StoredRun {
  id: number
  model: ModelId
  runAt: Date
  latAxis: GridAxis
  lonAxis: GridAxis
}

/** Returns the held run of each model that has one, without its values. */
export async function selectForecastRuns(sql: Queryable): Promise<StoredRun[]> {
  return sql<StoredRun[]>`select id, model, run_at, lat_axis, lon_axis from forecast_runs`
}

export async function selectForecastHours(
  sql: Queryable,
  runId: number,
): Promise<ForecastGrid['hours']> {
  const hours: ForecastGrid['hours'] = new Map()
  const cursor = sql<{ validAt: Date; cells: Buffer }[]>`
    select valid_at, cells from forecast_hours where run_id = ${runId} order by valid_at
  `.cursor(CURSOR_ROW_COUNT)
  for await (const rows of cursor) {
    for (const { validAt, cells } of rows) {
      // The copy is aligned to 4 bytes, which a pooled Buffer need not be.
      hours.set(validAt.getTime(), new Int32Array(new Uint8Array(cells).buffer))
    }
  }
  return hours
}

/** Makes `run` its model's held run. */
export async function replaceForecastRun(
  transaction: Transaction,
  { model, runAt, grid }: ForecastRun,
): Promise<void> {
  await transaction`delete from forecast_runs where model = ${model}`
  const [{ id }] = await transaction<{ id: number }[]>`
    insert into forecast_runs (model, run_at, lat_axis, lon_axis)
    values (${model}, ${runAt}, ${transaction.json(grid.latAxis)}, ${transaction.json(grid.lonAxis)})
    returning id`
  for (const [validAtMs, cells] of grid.hours) {
    const bytes = Buffer.from(cells.buffer, cells.byteOffset, cells.byteLength)
    await transaction`
      insert into forecast_hours (run_id, valid_at, cells)
      values (${id}, ${new Date(validAtMs)}, ${bytes})`
  }
}

/** Deletes past hours and old monitor forecasts. A run's time stays, for "last run HH:MM". */
export async function pruneForecasts(sql: Queryable, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - PAST_HOUR_RETENTION_MS)
  // Skipping locked rows avoids a deadlock with a poll that is replacing the run.
  await sql`
    delete from forecast_hours where (run_id, valid_at) in (
      select run_id, valid_at from forecast_hours where valid_at < ${cutoff}
      for update skip locked)`
  await pruneMonitorForecasts(sql, now)
}
