import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { NOW, SYDNEY_TIME } from '../test/builders'
import { summarizeForecast } from './forecast-summary'
import { MODEL_IDS } from './schemas/forecast'
import { findThresholdSpans, summarizeThreshold } from './threshold-spans'
import { HOUR_MS, floorToHour } from './time'

const THRESHOLD = 25

/** Hour 0 is Thu 21:00 in Sydney, so hour 9 is Fri 06:00. */
const START_AT = floorToHour(NOW)

const LOW_VALUES = Array(48).fill(5)

function buildValuesAbove(startIndex, endIndex) {
  return [...LOW_VALUES].fill(40, startIndex, endIndex)
}

function buildForecasts(valuesByModel) {
  const startAt = START_AT.toISOString()
  return valuesByModel.map((values, index) =>
    summarizeForecast({ model: MODEL_IDS[index], runAt: startAt, startAt, values }, NOW),
  )
}

function summarizeValues(valuesByModel, time = SYDNEY_TIME) {
  return summarizeThreshold(buildForecasts(valuesByModel), THRESHOLD, time)
}

test('a span runs from the start of its first hour to the end of its last', () => {
  const summary = summarizeValues([buildValuesAbove(9, 13), buildValuesAbove(9, 13), LOW_VALUES])

  expect(summary.headline).toBe(
    '2 of 3 models are above your threshold of 25 from Fri 06:00 to 10:00.',
  )
})

test('a value equal to the threshold is not above it', () => {
  const summary = summarizeValues([Array(48).fill(25), LOW_VALUES, LOW_VALUES])

  expect(summary.headline).toBe('No model is above your threshold of 25 in the next 48 h.')
})

test('an unavailable model is named and not counted', () => {
  const summary = summarizeValues([buildValuesAbove(9, 13), [], LOW_VALUES])

  expect(summary.headline).toContain('1 of 2 models is above')
  expect(summary.details).toEqual(['Only models with data are counted: CAMS is unavailable.'])
})

test('the span with the most models leads, and the details give the earliest start', () => {
  const summary = summarizeValues([buildValuesAbove(2, 13), buildValuesAbove(9, 13), LOW_VALUES])

  expect(summary.headline).toMatch(/^2 of 3 models .* Fri 06:00 to 10:00/)
  expect(summary.details).toEqual([
    'At least one model is above it for 11 h in total, starting 23:00.',
  ])
})

test.each([
  ['includes the current hour', buildValuesAbove(0, 2), 'from now to 23:00.'],
  ['crosses midnight', buildValuesAbove(25, 29), 'from Fri 22:00 to Sat 02:00.'],
  ['reaches hour 48', buildValuesAbove(45, 48), 'from Sat 18:00 to at least 21:00.'],
  ['ends with its run', buildValuesAbove(9, 13).slice(0, 13), 'from Fri 06:00 to at least 10:00.'],
])('a span that %s is worded accordingly', (_description, values, expected) => {
  expect(summarizeValues([values, LOW_VALUES, LOW_VALUES]).headline).toContain(expected)
})

test('a place in another zone names the zone once', () => {
  const perthTime = { ...SYDNEY_TIME, timeZone: 'Australia/Perth' }

  const summary = summarizeValues([buildValuesAbove(9, 13), LOW_VALUES, LOW_VALUES], perthTime)

  expect(summary.headline).toContain('from Fri 03:00 to 07:00 AWST.')
})

test('low values from incomplete data lead with what is missing', () => {
  expect(summarizeValues([LOW_VALUES, [], LOW_VALUES.slice(0, 31)]).headline).toBe(
    'Forecast incomplete: CAMS is unavailable and SILAM covers 31 of 48 h.',
  )
})

test('with no data there is no comparison', () => {
  expect(summarizeValues([[], [], []]).headline).toBe(
    'No forecast to compare with your threshold of 25.',
  )
})

describe('properties', () => {
  const options = { seed: 25 }
  const valuesArbitrary = fc.array(fc.constantFrom(null, 0, 25, 25.1, 1200), {
    maxLength: 48,
    size: 'max',
  })
  const modelsArbitrary = fc.tuple(valuesArbitrary, valuesArbitrary, valuesArbitrary)

  test('each hour with a model above is in exactly one span, which has its counts', () => {
    const property = fc.property(modelsArbitrary, (valuesByModel) => {
      const spans = findThresholdSpans(buildForecasts(valuesByModel), THRESHOLD)
      for (let index = 0; index < 48; index += 1) {
        const hour = new Date(START_AT.getTime() + index * HOUR_MS)
        const values = valuesByModel.flatMap((modelValues) => modelValues[index] ?? [])
        const aboveCount = values.filter((pm25) => pm25 > THRESHOLD).length
        expect(spans.filter(({ startAt, endAt }) => startAt <= hour && hour < endAt)).toMatchObject(
          aboveCount > 0 ? [{ aboveCount, modelCount: values.length }] : [],
        )
      }
    })
    fc.assert(property, options)
  })

  test('adjacent spans have different counts', () => {
    const property = fc.property(modelsArbitrary, (valuesByModel) => {
      const spans = findThresholdSpans(buildForecasts(valuesByModel), THRESHOLD)
      spans.slice(1).forEach(({ startAt, aboveCount, modelCount }, previousIndex) => {
        expect(spans[previousIndex]).not.toMatchObject({ endAt: startAt, aboveCount, modelCount })
      })
    })
    fc.assert(property, options)
  })

  test('one missing hour in any model makes low values read as incomplete', () => {
    const property = fc.property(fc.nat(2), fc.nat(47), (modelIndex, hourIndex) => {
      const valuesByModel = MODEL_IDS.map(() => [...LOW_VALUES])
      valuesByModel[modelIndex][hourIndex] = null
      expect(summarizeValues(valuesByModel).headline).toMatch(/^Forecast incomplete/)
    })
    fc.assert(property, options)
  })
})
