import { expect, test } from 'vitest'
import { NOW, SYDNEY_TIME } from '../test/builders'
import {
  describePartialCoverage,
  describeUnavailableModel,
  hasModelDisagreement,
  summarizeForecast,
} from './forecast-summary'

function summarizeValues(values, startAt = '2027-01-07T10:00:00Z') {
  return summarizeForecast({ model: 'cams', runAt: null, startAt, values }, NOW)
}

test('hours before the current one do not count towards the peak', () => {
  expect(summarizeValues([200, 10, 12], '2027-01-07T09:00:00Z').peak.pm25).toBe(12)
})

test('hours after the 48th do not count towards the peak', () => {
  expect(summarizeValues([...Array(48).fill(5), 200]).peak.pm25).toBe(5)
})

test('the earliest hour wins a tied peak', () => {
  expect(summarizeValues([5, 30, 30]).peak.validAt).toEqual(new Date('2027-01-07T11:00:00Z'))
})

test('a missing hour stays empty', () => {
  const hours = [
    { validAt: '2027-01-07T10:00:00Z', pm25: 4 },
    { validAt: '2027-01-07T12:00:00Z', pm25: 6 },
  ]
  const summary = summarizeForecast({ model: 'cams', runAt: null, hours }, NOW)
  expect(summary.hours.slice(0, 3).map(({ pm25 }) => pm25)).toEqual([4, null, 6])
})

test('a short run states its coverage', () => {
  expect(describePartialCoverage(summarizeValues(Array(31).fill(5)))).toBe('covers 31 of 48 h')
})

test.each([
  [[20, 30, 120], true],
  [[20, 50, null], true],
  [[20, 49.9, 30], false],
  [[400, null, null], false],
])('disagreement between peaks of %j is %s', (peaks, expected) => {
  expect(hasModelDisagreement(peaks.map((peak) => summarizeValues([peak])))).toBe(expected)
})

test.each([
  [null, 'Unavailable – no run yet'],
  ['2027-01-07T00:00:00Z', 'Unavailable – last run 11:00'],
])('an unavailable model with runAt %s reads "%s"', (runAt, expected) => {
  expect(describeUnavailableModel(runAt, SYDNEY_TIME)).toBe(expected)
})
