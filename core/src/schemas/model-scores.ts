import { z } from 'zod'
import { nearbyMonitorSchema } from './air'
import { modelIdSchema } from './forecast'

export const MIN_SCORE_PAIR_COUNT = 24
export const SCORE_WINDOW_DAYS = 7

/** Mean absolute error and mean signed error (forecast minus reading), in µg/m³. */
const errorScoreSchema = z.object({ meanError: z.number(), bias: z.number() })
export type ErrorScore = z.infer<typeof errorScoreSchema>

const monitorPairsSchema = z.object({
  monitor: nearbyMonitorSchema.pick({ id: true, name: true, distanceKm: true }),
  pairCount: z.number().int(),
})

/** The response of `GET /model-scores?lat&lon`. */
export const modelScoresSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('noMonitor') }),
  monitorPairsSchema.extend({ status: z.literal('tooFewPairs') }),
  monitorPairsSchema.extend({
    status: z.literal('scored'),
    /** All three models. `score` is null for a model with too few pairs to be compared. */
    models: z.array(z.object({ model: modelIdSchema, score: errorScoreSchema.nullable() })),
    /** The "same as yesterday" baseline over the same hours. */
    persistence: errorScoreSchema,
  }),
])
export type ModelScores = z.infer<typeof modelScoresSchema>
