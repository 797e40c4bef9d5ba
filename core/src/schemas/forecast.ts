import { z } from 'zod'
import { coordinatesSchema, instantSchema } from './common'

export const MODEL_IDS = ['geoscf', 'cams', 'silam'] as const
export const modelIdSchema = z.enum(MODEL_IDS)
export type ModelId = z.infer<typeof modelIdSchema>

/** An item of `GET /forecasts`. `validAt` is the start of the hour. An unavailable model has no hours. */
export const modelForecastSchema = coordinatesSchema.extend({
  model: modelIdSchema,
  runAt: instantSchema.nullable(),
  hours: z.array(z.object({ validAt: instantSchema, pm25: z.number() })),
})
export type ModelForecast = z.infer<typeof modelForecastSchema>

/** The compact form of a forecast: `values[i]` is the hour that starts `i` hours after `startAt`. */
export const forecastSeriesSchema = z.object({
  model: modelIdSchema,
  runAt: instantSchema.nullable(),
  startAt: instantSchema,
  values: z.array(z.number().nullable()),
})
export type ForecastSeries = z.infer<typeof forecastSeriesSchema>
