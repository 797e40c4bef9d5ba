import { HOUR_MS, MINUTE_MS } from '@southerly/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { scoreModels } from './score-models'

const NOW = new Date('2027-01-08T12:00:00Z')
const MONITOR = { id: 'nsw-rozelle', name: 'Rozelle', distanceKm: 4 }
const HISTORY_HOUR_COUNT = 192

/** Hour 0 starts 192 hours before `NOW`. `getValue` returns undefined for a gap. */
function buildSeries(getValue, stampOffsetMs) {
  const startMs = NOW.getTime() - HISTORY_HOUR_COUNT * HOUR_MS + stampOffsetMs
  const entries = Array.from({ length: HISTORY_HOUR_COUNT }, (_, hour) => [
    startMs + hour * HOUR_MS,
    getValue?.(hour),
  ])
  return new Map(entries.filter(([, value]) => value !== undefined))
}

/** Readings are stamped at the end of their hour, and forecasts at the start. */
function scoreSeries({ reading, geoscf, cams, silam }, readingOffsetMs = HOUR_MS) {
  const history = {
    readings: buildSeries(reading, readingOffsetMs),
    forecasts: {
      geoscf: buildSeries(geoscf, 0),
      cams: buildSeries(cams, 0),
      silam: buildSeries(silam, 0),
    },
  }
  return scoreModels(MONITOR, history, NOW)
}

function getScore(scores, model) {
  return scores.models.find((item) => item.model === model).score
}

function getAlternatingValue(hour) {
  return hour % 2 === 0 ? 10 : 30
}

test('a perfect model has no error over the 168 hours of the window', () => {
  const scores = scoreSeries({ reading: getAlternatingValue, cams: getAlternatingValue })

  expect(scores.pairCount).toBe(168)
  expect(getScore(scores, 'cams')).toEqual({ meanError: 0, bias: 0 })
})

test('a model that is exactly one hour late has the error of the hourly change and no bias', () => {
  const scores = scoreSeries({
    reading: getAlternatingValue,
    cams: (hour) => getAlternatingValue(hour - 1),
  })

  expect(getScore(scores, 'cams')).toEqual({ meanError: 20, bias: 0 })
})

test('on a rising series a late model reads low and an early model reads high', () => {
  const scores = scoreSeries({
    reading: (hour) => 2 * hour,
    cams: (hour) => 2 * (hour - 1),
    silam: (hour) => 2 * (hour + 1),
  })

  expect([getScore(scores, 'cams').bias, getScore(scores, 'silam').bias]).toEqual([-2, 2])
})

test('the baseline predicts the reading of 24 hours earlier', () => {
  const scores = scoreSeries({ reading: (hour) => hour, cams: (hour) => hour })

  expect(scores.persistence).toEqual({ meanError: 24, bias: -24 })
})

test('a reading on the half hour is compared with the mean of the two hours that it overlaps', () => {
  const scores = scoreSeries({ reading: () => 20, cams: getAlternatingValue }, 30 * MINUTE_MS)

  expect(getScore(scores, 'cams')).toEqual({ meanError: 0, bias: 0 })
})

test('a reading on the half hour needs both of its forecast hours', () => {
  const scores = scoreSeries(
    { reading: () => 20, cams: (hour) => (hour % 2 === 0 ? 20 : undefined) },
    30 * MINUTE_MS,
  )

  expect(scores).toMatchObject({ status: 'tooFewPairs', pairCount: 0 })
})

test('hours that one compared model lacks count for no model and not for the baseline', () => {
  const isSmoky = (hour) => hour >= 180
  const scores = scoreSeries({
    reading: (hour) => (isSmoky(hour) ? 300 : 10),
    geoscf: () => 12,
    cams: (hour) => (isSmoky(hour) ? undefined : 15),
  })

  expect(scores).toMatchObject({
    pairCount: 156,
    models: [{ score: { meanError: 2 } }, { score: { meanError: 5 } }, { score: null }],
    persistence: { meanError: 0 },
  })
})

test('a model with too few pairs has no score and does not reduce the hours of the others', () => {
  const scores = scoreSeries({
    reading: () => 10,
    geoscf: () => 12,
    silam: (hour) => (hour >= 169 ? 10 : undefined),
  })

  expect([scores.pairCount, getScore(scores, 'silam')]).toEqual([168, null])
})

test.each([
  [23, 'tooFewPairs'],
  [24, 'scored'],
])('%i pairs give the status %s', (pairCount, status) => {
  const scores = scoreSeries({
    reading: () => 10,
    cams: (hour) => (hour >= HISTORY_HOUR_COUNT - pairCount ? 10 : undefined),
  })

  expect(scores).toMatchObject({ status, pairCount, monitor: MONITOR })
})

test('a gap in the readings removes its own hour and the same hour of the next day', () => {
  const scores = scoreSeries({ reading: (hour) => (hour === 100 ? undefined : 10), cams: () => 10 })

  expect(scores.pairCount).toBe(166)
})

test('a value of 0 is not a gap', () => {
  expect(scoreSeries({ reading: () => 0, cams: () => 0 }).pairCount).toBe(168)
})

test('a constant offset is both the bias and the mean error, for any readings', () => {
  const readingsArbitrary = fc.array(fc.nat(900), {
    minLength: HISTORY_HOUR_COUNT,
    maxLength: HISTORY_HOUR_COUNT,
  })
  fc.assert(
    fc.property(readingsArbitrary, fc.integer({ min: 1, max: 80 }), (values, offset) => {
      const scores = scoreSeries({
        reading: (hour) => values[hour],
        silam: (hour) => values[hour] + offset,
      })

      expect(getScore(scores, 'silam')).toEqual({ meanError: offset, bias: offset })
    }),
    { seed: 8, numRuns: 30 },
  )
})
