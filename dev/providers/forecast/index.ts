import type { ModelId } from '@southerly/core'
import type { StandInRegistry } from '../types'
import { createCamsStandIn } from './cams'
import { createGeosCfStandIn } from './geoscf'
import { createSilamStandIn } from './silam'

const NATIVE_STEP_DEGREES: Record<ModelId, number> = { geoscf: 0.25, cams: 0.4, silam: 0.2 }

export interface ForecastStandInOptions {
  /** The grid spacing. `'native'` is each real model's own. */
  stepDegrees: number | 'native'
}

/** Each stand-in publishes a run at the moment when it falls due on the scenario's clock. */
export function createForecastStandIns({ stepDegrees }: ForecastStandInOptions): StandInRegistry {
  const getStep = (model: ModelId): number =>
    stepDegrees === 'native' ? NATIVE_STEP_DEGREES[model] : stepDegrees
  return {
    geoscf: (scenario) => createGeosCfStandIn(scenario, getStep('geoscf')),
    cams: (scenario) => createCamsStandIn(scenario, getStep('cams')),
    silam: (scenario) => createSilamStandIn(scenario, getStep('silam')),
  }
}

/** Coarse enough for a quick start, and fine enough to resolve the sample plumes. */
export const FORECAST_STAND_INS = createForecastStandIns({ stepDegrees: 0.5 })
