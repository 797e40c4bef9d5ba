import { HOUR_MS } from '@southerly/core'
import type { Queryable } from '../db/client'
import { selectMonitorLocations, upsertMonitorForecasts } from '../db/forecast-history'
import { listHoursAtPoint, type ForecastRun } from './grid'

/** A forecast is scored only if the server held it at least this long before its hour started. */
export const MIN_SCORED_LEAD_MS = 12 * HOUR_MS

/**
 * Keeps the run's values at every monitor for scoring. `heldAt` is when the server obtained the run.
 * Hours that start too soon after it keep the values of an earlier run.
 */
export async function recordMonitorForecasts(
  sql: Queryable,
  { model, grid }: ForecastRun,
  heldAt: Date,
): Promise<void> {
  const firstScoredMs = heldAt.getTime() + MIN_SCORED_LEAD_MS
  const hours = new Map([...grid.hours].filter(([validAtMs]) => validAtMs >= firstScoredMs))
  const monitors = await selectMonitorLocations(sql)
  const forecasts = monitors.flatMap((monitor) =>
    listHoursAtPoint({ ...grid, hours }, monitor).map((hour) => ({
      monitorId: monitor.id,
      ...hour,
    })),
  )
  await upsertMonitorForecasts(sql, model, forecasts)
}
