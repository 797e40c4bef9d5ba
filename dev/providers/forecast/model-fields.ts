import { HOUR_MS, type ModelId } from '@southerly/core'
import { computeSamplePm25 } from '../sample-smoke'
import type { ForecastField } from '../scenario'

/** The part of the sample field below this value is background air. The rest is smoke. */
const BACKGROUND_PM25 = 10

interface ModelError {
  backgroundFactor: number
  smokeFactor: number
  /** How late the model's smoke arrives. Negative if it is early. */
  lagHours: number
}

function createSampleField({ backgroundFactor, smokeFactor, lagHours }: ModelError): ForecastField {
  return (point, validAt) => {
    const midHourMs = validAt.getTime() + HOUR_MS / 2
    const pm25 = computeSamplePm25(point, new Date(midHourMs - lagHours * HOUR_MS))
    const background = Math.min(pm25, BACKGROUND_PM25)
    return backgroundFactor * background + smokeFactor * (pm25 - background)
  }
}

/** The sample smoke with a made-up error per model. The errors say nothing about the real models. */
export const SAMPLE_MODEL_FIELDS: Record<ModelId, ForecastField> = {
  geoscf: createSampleField({ backgroundFactor: 1.5, smokeFactor: 1.3, lagHours: 0 }),
  cams: createSampleField({ backgroundFactor: 1.05, smokeFactor: 0.85, lagHours: 2 }),
  silam: createSampleField({ backgroundFactor: 0.75, smokeFactor: 0.33, lagHours: -3 }),
}
