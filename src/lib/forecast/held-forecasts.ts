import { MODEL_IDS, type ModelId } from '@southerly/core'
import { createDatasetCache } from '../conditions/dataset-cache'
import { getSourceStates } from '../conditions/source-health'
import type { Database } from '../db/client'
import { selectForecastHours, selectForecastRuns } from '../db/forecasts'
import type { ForecastGrid, ForecastRun } from './grid'

export interface HeldForecast {
  model: ModelId
  /** Null if the model has never had a run. */
  runAt: Date | null
  /** Null while the model is unavailable: it has no run, is failing or is not configured. */
  grid: ForecastGrid | null
}

interface LoadedRun extends ForecastRun {
  id: number
}

/** One model's new run does not reload the hours of the others. */
const getRuns = createDatasetCache<LoadedRun[]>('forecasts', (sql, previousRuns = []) =>
  sql.begin('isolation level repeatable read read only', async (transaction) => {
    const runs: LoadedRun[] = []
    for (const { id, model, runAt, latAxis, lonAxis } of await selectForecastRuns(transaction)) {
      const loadedHours = previousRuns.find((run) => run.id === id)?.grid.hours
      const hours = loadedHours ?? (await selectForecastHours(transaction, id))
      runs.push({ id, model, runAt, grid: { latAxis, lonAxis, hours } })
    }
    return runs
  }),
)

/** Returns one item per model, in the order of `MODEL_IDS`, from the in-process copy. */
export async function getHeldForecasts(sql: Database): Promise<HeldForecast[]> {
  const [runs, states] = await Promise.all([getRuns(sql), getSourceStates(sql)])
  return MODEL_IDS.map((model) => {
    const run = runs.find((candidate) => candidate.model === model)
    const { isConfigured = true, lastError = null } = states.get(model) ?? {}
    const isAvailable = run !== undefined && isConfigured && lastError === null
    return { model, runAt: run?.runAt ?? null, grid: isAvailable ? run.grid : null }
  })
}
