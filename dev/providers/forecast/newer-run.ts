import type { ModelId } from '@southerly/core'
import type { Queryable } from '@/lib/db/client'
import { incrementDatasetVersion } from '@/lib/db/dataset-versions'
import { getDueRunAt, getPreviousRunAt } from '@/lib/forecast/run-schedule'

/**
 * Relabels the model's held run as the previous one, so that the next poll contacts the stand-in
 * and meets a scripted field or fault. The stored values stay.
 */
export async function makeNewerRunDue(sql: Queryable, model: ModelId, now: Date): Promise<void> {
  const previousRunAt = getPreviousRunAt(model, getDueRunAt(model, now))
  await sql`
    update forecast_runs set run_at = least(run_at, ${previousRunAt}) where model = ${model}`
  await incrementDatasetVersion(sql, 'forecasts')
}
