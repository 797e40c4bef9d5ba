import { HOUR_MS, MODEL_IDS, floorToHour, roundToTenth } from '@southerly/core'
import type { Queryable } from '@/lib/db/client'
import {
  HISTORY_DURATION_MS,
  selectMonitorLocations,
  upsertMonitorForecasts,
} from '@/lib/db/forecast-history'
import { MIN_SCORED_LEAD_MS } from '@/lib/forecast/monitor-forecasts'
import { SAMPLE_MODEL_FIELDS } from '../providers/forecast/model-fields'
import { listSteps } from '../providers/forecast/sampling'

/**
 * Stores the made-up forecasts that the server would hold at each known monitor had it run for the
 * past week, up to the first hour that a run fetched at `now` supplies.
 */
export async function seedForecastHistory(sql: Queryable, now: Date): Promise<void> {
  const monitors = await selectMonitorLocations(sql)
  const currentHourMs = floorToHour(now).getTime()
  const firstHourMs = currentHourMs - HISTORY_DURATION_MS
  const validTimesMs = listSteps(firstHourMs, currentHourMs + MIN_SCORED_LEAD_MS, HOUR_MS)
  for (const model of MODEL_IDS) {
    const forecasts = validTimesMs.flatMap((validAtMs) => {
      const hour = new Date(validAtMs)
      const validAt = hour.toISOString()
      return monitors.map((monitor) => ({
        monitorId: monitor.id,
        validAt,
        pm25: roundToTenth(SAMPLE_MODEL_FIELDS[model](monitor, hour)),
      }))
    })
    await upsertMonitorForecasts(sql, model, forecasts)
  }
}
