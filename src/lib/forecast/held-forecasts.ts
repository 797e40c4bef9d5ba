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

/** The runs of the previous load by id, so that one model's new run does not reload the others. */
const loadedRuns = new WeakMap<Database, Map<number, ForecastRun>>()

const getRuns = createDatasetCache('forecasts', (sql) =>
  sql.begin('isolation level repeatable read read only', async (transaction) => {
    const runsById = new Map<number, ForecastRun>()
    for (const { id, model, runAt, latAxis, lonAxis } of await selectForecastRuns(transaction)) {
      const loadedHours = loadedRuns.get(sql)?.get(id)?.grid.hours
      const hours = loadedHours ?? (await selectForecastHours(transaction, id))
      runsById.set(id, { model, runAt, grid: { latAxis, lonAxis, hours } })
    }
    loadedRuns.set(sql, runsById)
    return [...runsById.values()]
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
