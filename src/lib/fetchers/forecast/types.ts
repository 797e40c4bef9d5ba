import type { ForecastRun } from '../../forecast/grid'
import type { FetchContext } from '../types'

/** Returns the provider's newest run, or null if none later than `heldRunAt` is ready yet. */
export type ForecastFetcher = (
  context: FetchContext,
  heldRunAt: Date | null,
) => Promise<ForecastRun | null>
