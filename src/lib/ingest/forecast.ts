import { modelIdSchema, type ModelId } from '@southerly/core'
import type { Database } from '../db/client'
import { replaceForecastRun, selectForecastRuns } from '../db/forecasts'
import { selectSourceStates } from '../db/source-states'
import { FORECAST_FETCHERS } from '../fetchers/forecast'
import type { FetchContext } from '../fetchers/types'
import type { ForecastRun } from '../forecast/grid'
import { recordMonitorForecasts } from '../forecast/monitor-forecasts'
import { getDueRunAt, isNewerRun } from '../forecast/run-schedule'
import { validateRun } from '../forecast/validate-run'
import type { SourcePoller } from './types'

async function isFailing(sql: Database, model: ModelId): Promise<boolean> {
  const states = await selectSourceStates(sql)
  return states.some(({ sourceId, lastError }) => sourceId === model && lastError !== null)
}

async function fetchRunIfNeeded(
  model: ModelId,
  heldRunAt: Date | null,
  context: FetchContext,
  sql: Database,
): Promise<ForecastRun | null> {
  const fetchRun = FORECAST_FETCHERS[model]
  if (isNewerRun(getDueRunAt(model, context.now), heldRunAt)) return fetchRun(context, heldRunAt)
  // A successful poll clears the failure, so it must be based on a response from the provider.
  return (await isFailing(sql, model)) ? fetchRun(context, null) : null
}

/** Replaces a model's held run once a newer one is due and published. Until then a poll changes nothing. */
export const pollForecastSource: SourcePoller = async (source, context, sql) => {
  const model = modelIdSchema.parse(source.id)
  const heldRuns = await selectForecastRuns(sql)
  const heldRunAt = heldRuns.find((heldRun) => heldRun.model === model)?.runAt ?? null

  const run = await fetchRunIfNeeded(model, heldRunAt, context, sql)
  if (run) validateRun(run, context.now)
  const newRun = run && isNewerRun(run.runAt, heldRunAt) ? run : null

  const runAt = newRun?.runAt ?? heldRunAt
  return {
    builtAt: runAt,
    newestItemAt: runAt,
    rejectedCount: 0,
    isIncomplete: false,
    storeChanges: async (transaction, now) => {
      if (newRun === null) return []
      await replaceForecastRun(transaction, newRun)
      await recordMonitorForecasts(transaction, newRun, now)
      return ['forecasts']
    },
  }
}
