import { MONITOR_RANGE_KM, type Coordinates, type ModelScores } from '@southerly/core'
import { findNearbyAir, getAirData } from '../conditions/air'
import type { Database } from '../db/client'
import { selectMonitorHistory } from '../db/forecast-history'
import { scoreModels } from './score-models'

/** Scores the models at the monitor that the card for `point` shows, if it is within 50 km. */
export async function getModelScores(
  sql: Database,
  point: Coordinates,
  now: Date,
): Promise<ModelScores> {
  const nearest = findNearbyAir(await getAirData(sql), point, MONITOR_RANGE_KM, now).monitors.at(0)
  if (!nearest || nearest.distanceKm > MONITOR_RANGE_KM) return { status: 'noMonitor' }

  const { id, name, distanceKm } = nearest
  return scoreModels({ id, name, distanceKm }, await selectMonitorHistory(sql, id, now), now)
}
