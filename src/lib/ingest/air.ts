import { enqueuePm25Alerts } from '../alerts/pm25-alerts'
import { updateLatestObservations, upsertMonitors, upsertReadings } from '../db/air-ingest'
import type { Transaction } from '../db/client'
import type { Dataset } from '../db/dataset-versions'
import { AIR_FETCHERS } from '../fetchers/air'
import type { AirFetchResult } from '../fetchers/types'
import { removeNulCharacters } from './remove-nul-characters'
import type { SourcePoller } from './types'

async function storeAirResult(
  transaction: Transaction,
  sourceId: string,
  { monitors, readings }: AirFetchResult,
  now: Date,
): Promise<Dataset[]> {
  const monitorCount = await upsertMonitors(transaction, monitors.map(removeNulCharacters))
  const readingCount = await upsertReadings(transaction, readings.map(removeNulCharacters))
  if (monitorCount + readingCount === 0) return []

  const observations = await updateLatestObservations(transaction, sourceId)
  if (observations.length > 0) await enqueuePm25Alerts(transaction, observations, now)
  return ['air']
}

export const pollAirSource: SourcePoller = async (source, context) => {
  const result = await AIR_FETCHERS[source.id](context)
  return {
    // A response without any value keeps the stored times, so the source becomes late.
    builtAt: result.builtAt ?? undefined,
    newestItemAt: result.builtAt ?? undefined,
    rejectedCount: result.rejected.length,
    isIncomplete: result.rejected.length > 0 && result.readings.length === 0,
    storeChanges: (transaction, now) => storeAirResult(transaction, source.id, result, now),
  }
}
