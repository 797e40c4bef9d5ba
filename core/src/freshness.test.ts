import { expect, test } from 'vitest'
import { NOW, getInstantBeforeNow } from '../test/builders'
import { getFreshness } from './freshness'

test.each([
  [0, 'fresh'],
  [180, 'fresh'],
  [181, 'stale'],
  [1440, 'stale'],
  [1441, 'expired'],
])('a reading %d minutes old is %s', (ageMinutes, expected) => {
  expect(getFreshness(getInstantBeforeNow(ageMinutes), NOW)).toBe(expected)
})

test('a reading is stale if the clock has been set back a day since', () => {
  expect(getFreshness(getInstantBeforeNow(-1440), NOW)).toBe('stale')
})
