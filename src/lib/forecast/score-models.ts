import {
  DAY_MS,
  HOUR_MS,
  MIN_SCORE_PAIR_COUNT,
  MODEL_IDS,
  SCORE_WINDOW_DAYS,
  roundToTenth,
  type ErrorScore,
  type ModelId,
  type ModelScores,
} from '@southerly/core'
import type { MonitorHistory } from '../db/forecast-history'

type ScoredMonitor = Extract<ModelScores, { status: 'scored' }>['monitor']

/** Signed errors (prediction minus reading), keyed by the end of the reading's hour in epoch milliseconds. */
type ErrorSeries = Map<number, number>

/**
 * Returns the forecast for the hour that ends at `observedAtMs`. South Australian and Northern
 * Territory hours end on the UTC half hour, so they take a weighted mean of two forecast hours.
 */
function findForecast(forecasts: Map<number, number>, observedAtMs: number): number | undefined {
  const offsetMs = observedAtMs % HOUR_MS
  const earlier = forecasts.get(observedAtMs - offsetMs - HOUR_MS)
  if (offsetMs === 0) return earlier
  const later = forecasts.get(observedAtMs - offsetMs)
  if (earlier === undefined || later === undefined) return undefined
  return earlier + (later - earlier) * (offsetMs / HOUR_MS)
}

function computeErrors(
  readings: [observedAtMs: number, pm25: number][],
  findPrediction: (observedAtMs: number) => number | undefined,
): ErrorSeries {
  const errors: ErrorSeries = new Map()
  for (const [observedAtMs, pm25] of readings) {
    const prediction = findPrediction(observedAtMs)
    if (prediction !== undefined) errors.set(observedAtMs, prediction - pm25)
  }
  return errors
}

function computeScore(errors: ErrorSeries, timesMs: Set<number>): ErrorScore {
  let absoluteSum = 0
  let signedSum = 0
  for (const [timeMs, error] of errors) {
    if (!timesMs.has(timeMs)) continue
    absoluteSum += Math.abs(error)
    signedSum += error
  }
  return {
    meanError: roundToTenth(absoluteSum / timesMs.size),
    bias: roundToTenth(signedSum / timesMs.size),
  }
}

/**
 * Chooses the models to compare and the hours that they share. Models join in descending order of
 * pair count. One that would leave too few shared hours is omitted, so it cannot hide the others.
 */
function selectComparison(modelErrors: { model: ModelId; errors: ErrorSeries }[]): {
  comparedModels: ModelId[]
  sharedTimesMs: Set<number>
} {
  const [longest, ...others] = modelErrors.toSorted(
    (first, second) => second.errors.size - first.errors.size,
  )
  const comparedModels = [longest.model]
  let sharedTimesMs = [...longest.errors.keys()]
  for (const { model, errors } of others) {
    const remainingTimesMs = sharedTimesMs.filter((timeMs) => errors.has(timeMs))
    if (remainingTimesMs.length < MIN_SCORE_PAIR_COUNT) continue
    comparedModels.push(model)
    sharedTimesMs = remainingTimesMs
  }
  return { comparedModels, sharedTimesMs: new Set(sharedTimesMs) }
}

/** Scores the models and the "same as yesterday" baseline on the same hours of the last 7 days. */
export function scoreModels(
  monitor: ScoredMonitor,
  { readings, forecasts }: MonitorHistory,
  now: Date,
): ModelScores {
  const windowStartMs = now.getTime() - SCORE_WINDOW_DAYS * DAY_MS
  const scorableReadings = [...readings].filter(
    ([observedAtMs]) => observedAtMs > windowStartMs && readings.has(observedAtMs - DAY_MS),
  )
  const modelErrors = MODEL_IDS.map((model) => ({
    model,
    errors: computeErrors(scorableReadings, (timeMs) => findForecast(forecasts[model], timeMs)),
  }))
  const { comparedModels, sharedTimesMs } = selectComparison(modelErrors)
  const pairCount = sharedTimesMs.size
  if (pairCount < MIN_SCORE_PAIR_COUNT) return { status: 'tooFewPairs', monitor, pairCount }

  const baselineErrors = computeErrors(scorableReadings, (timeMs) => readings.get(timeMs - DAY_MS))
  return {
    status: 'scored',
    monitor,
    pairCount,
    models: modelErrors.map(({ model, errors }) => ({
      model,
      score: comparedModels.includes(model) ? computeScore(errors, sharedTimesMs) : null,
    })),
    persistence: computeScore(baselineErrors, sharedTimesMs),
  }
}
