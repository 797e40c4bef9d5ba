import { MAX_PM25_THRESHOLD, MIN_PM25_THRESHOLD } from '@southerly/core'
import { THRESHOLD_STOPS, findNearestStopIndex, parseThreshold, stepThreshold } from './threshold'

test.each([
  ['5', 5],
  ['250', 250],
  [' 25 ', 25],
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['12.', 12],
  ['025', 25],
])('"%s" is read as %d', (text, expected) => {
  expect(parseThreshold(text)).toBe(expected)
})

test.each(['', '4.9', '251', '-25', '1e2', '0x20', '12.55', '1,000', 'ten'])(
  '"%s" is invalid',
  (text) => {
    expect(parseThreshold(text)).toBeNull()
  },
)

test.each([
  [25, 'up', 26],
  [12.5, 'up', 13],
  [12.5, 'down', 12],
  [250, 'up', 250],
  [5, 'down', 5],
])('%d steps %s to %d', (threshold, direction, expected) => {
  expect(stepThreshold(threshold, direction)).toBe(expected)
})

test('the slider spans the allowed range', () => {
  expect([THRESHOLD_STOPS.at(0), THRESHOLD_STOPS.at(-1)]).toEqual([
    MIN_PM25_THRESHOLD,
    MAX_PM25_THRESHOLD,
  ])
})

test('a value between two stops is shown at the nearer one', () => {
  expect(THRESHOLD_STOPS[findNearestStopIndex(118)]).toBe(125)
})
