import {
  FORECAST_HOUR_COUNT,
  describePartialCoverage,
  type ForecastSummary,
} from './forecast-summary'
import { formatCount, formatList } from './format'
import { MODEL_LABELS } from './labels'
import { HOUR_MS, floorToHour, formatLocalTime, type TimeContext } from './time'

/** Consecutive hours with the same `aboveCount` and `modelCount`. */
export interface ThresholdSpan {
  startAt: Date
  /** The end of the last hour. */
  endAt: Date
  /** The models strictly above the threshold. At least 1. */
  aboveCount: number
  /** The models that have data for these hours. */
  modelCount: number
  /** True if a model's data ends at `endAt` while it is above the threshold. */
  isOpenEnded: boolean
}

/** Returns the spans in which a model is above `threshold`, earliest first. */
export function findThresholdSpans(
  forecasts: ForecastSummary[],
  threshold: number,
): ThresholdSpan[] {
  const spans: ThresholdSpan[] = []
  for (let index = 0; index < FORECAST_HOUR_COUNT; index += 1) {
    const modelsAbove = forecasts.filter(({ hours }) => (hours[index].pm25 ?? 0) > threshold)
    if (modelsAbove.length === 0) continue

    const startAt = floorToHour(modelsAbove[0].hours[index].validAt)
    const span: ThresholdSpan = {
      startAt,
      endAt: new Date(startAt.getTime() + HOUR_MS),
      aboveCount: modelsAbove.length,
      modelCount: forecasts.filter(({ hours }) => hours[index].pm25 !== null).length,
      isOpenEnded: modelsAbove.some(({ hours }) => (hours.at(index + 1)?.pm25 ?? null) === null),
    }
    const previous = spans.at(-1)
    if (previous && isContinuation(previous, span)) {
      previous.endAt = span.endAt
      previous.isOpenEnded = span.isOpenEnded
    } else {
      spans.push(span)
    }
  }
  return spans
}

function isContinuation(previous: ThresholdSpan, next: ThresholdSpan): boolean {
  return (
    previous.endAt.getTime() === next.startAt.getTime() &&
    previous.aboveCount === next.aboveCount &&
    previous.modelCount === next.modelCount
  )
}

/** Formats as "2 of 3 models". */
export function formatSpanModels({ aboveCount, modelCount }: ThresholdSpan): string {
  return `${aboveCount} of ${formatCount(modelCount, 'model')}`
}

/** Formats as "Fri 06:00 to 10:00" or "now to at least Sat 21:00 AWST". A day or zone is not repeated. */
export function formatSpanTimes(
  { startAt, endAt, isOpenEnded }: ThresholdSpan,
  time: TimeContext,
): string {
  const hasStarted = startAt <= time.now
  const timeWithoutZone = { ...time, deviceTimeZone: time.timeZone }
  const start = hasStarted ? 'now' : formatLocalTime(startAt, timeWithoutZone)
  const end = formatLocalTime(endAt, hasStarted ? time : { ...time, now: startAt })
  return `${start} to ${isOpenEnded ? 'at least ' : ''}${end}`
}

/** Names the models that lack hours. Returns null if every model is complete. */
function describeMissingData(forecasts: ForecastSummary[]): string | null {
  const phrases = forecasts
    .filter(({ coveredHourCount }) => coveredHourCount < FORECAST_HOUR_COUNT)
    .map(
      (forecast) =>
        `${MODEL_LABELS[forecast.model]} ${describePartialCoverage(forecast) ?? 'is unavailable'}`,
    )
  return phrases.length > 0 ? formatList(phrases) : null
}

function describeTotal(spans: ThresholdSpan[], time: TimeContext): string {
  const totalMs = spans.reduce(
    (sum, { startAt, endAt }) => sum + endAt.getTime() - startAt.getTime(),
    0,
  )
  const { startAt } = spans[0]
  const start = startAt <= time.now ? 'now' : formatLocalTime(startAt, time)
  return `At least one model is above it for ${totalMs / HOUR_MS} h in total, starting ${start}.`
}

export interface ThresholdSummary {
  /** With spans, it describes the one that has the most models above. The earliest wins a tie. */
  headline: string
  /** Sentences that qualify the headline. */
  details: string[]
  spans: ThresholdSpan[]
}

/** Answers "When will it be above my threshold?". "No model is above" needs every hour of every model. */
export function summarizeThreshold(
  forecasts: ForecastSummary[],
  threshold: number,
  time: TimeContext,
): ThresholdSummary {
  const thresholdLabel = `your threshold of ${threshold}`
  const spans = findThresholdSpans(forecasts, threshold)
  const missingData = describeMissingData(forecasts)

  if (spans.length > 0) {
    const lead = spans.reduce((best, span) => (span.aboveCount > best.aboveCount ? span : best))
    const verb = lead.aboveCount === 1 ? 'is' : 'are'
    const details: string[] = []
    if (spans.length > 1) details.push(describeTotal(spans, time))
    if (missingData !== null) details.push(`Only models with data are counted: ${missingData}.`)
    const headline = `${formatSpanModels(lead)} ${verb} above ${thresholdLabel} from ${formatSpanTimes(lead, time)}.`
    return { headline, details, spans }
  }
  if (forecasts.every(({ coveredHourCount }) => coveredHourCount === 0)) {
    const headline = `No forecast to compare with ${thresholdLabel}.`
    return { headline, details: [], spans }
  }
  if (missingData !== null) {
    return {
      headline: `Forecast incomplete: ${missingData}.`,
      details: [`The available values are not above ${thresholdLabel}.`],
      spans,
    }
  }
  const headline = `No model is above ${thresholdLabel} in the next ${FORECAST_HOUR_COUNT} h.`
  return { headline, details: [], spans }
}
