import {
  countFires,
  type Conditions,
  type Coordinates,
  type RadiusKm,
  type SourceHealth,
} from '@southerly/core'
import type { Database } from '../db/client'
import { getForecastSeries } from '../forecast/point-forecast'
import { isCovered } from '../geo/coverage'
import { listCoveringSources } from '../geo/source-coverage'
import { findStateAndTimeZone } from '../geo/time-zone'
import { getSource } from '../sources/catalog'
import type { SourceDefinition } from '../sources/types'
import { findNearbyAir, getAirData } from './air'
import { getFireIndex } from './fire-index'
import { computeSourceHealth, getSourceStates } from './source-health'

/** Gathers everything that a card or widget shows for `point`. */
export async function getConditions(
  sql: Database,
  point: Coordinates,
  radiusKm: RadiusKm,
  now: Date,
): Promise<Conditions> {
  if (!isCovered(point)) return { isCovered: false }

  // The states come first, so that "as of" is never newer than the data.
  const sourceStates = await getSourceStates(sql)
  const [air, fireIndex, forecasts] = await Promise.all([
    getAirData(sql),
    getFireIndex(sql),
    getForecastSeries(sql, point, now),
  ])
  const getHealth = (source: SourceDefinition): SourceHealth =>
    computeSourceHealth(source, sourceStates.get(source.id), now)

  const { state, timeZone } = findStateAndTimeZone(point)
  const nearbyEvents = fireIndex.findWithinRadius(point, radiusKm).map(({ fire }) => fire.event)
  return {
    isCovered: true,
    state,
    timeZone,
    air: {
      ...findNearbyAir(air, point, radiusKm, now),
      source: getHealth(getSource(`${state.toLowerCase()}-air`)),
    },
    forecasts,
    fires: {
      radiusKm,
      ...countFires(nearbyEvents),
      sources: listCoveringSources(point, radiusKm).map(getHealth),
    },
  }
}
