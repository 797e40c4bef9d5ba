import fc from 'fast-check'
import { expect, test } from 'vitest'
import { CATEGORY_LOWER_BOUNDS, getCategory, normalizePm25 } from './bands'
import { CATEGORIES } from './schemas/air'

test.each([
  [24.9, 'good'],
  [24.96, 'fair'],
  [25, 'fair'],
  [50, 'poor'],
  [100, 'veryPoor'],
  [299.9, 'veryPoor'],
  [300, 'extremelyPoor'],
])('a feed value of %d is %s', (feedValue, expected) => {
  expect(getCategory(normalizePm25(feedValue))).toBe(expected)
})

test.each([
  [-999, null],
  [-0.3, 0],
  [0, 0],
  [null, null],
  [NaN, null],
  [1200, 1200],
  [24.96, 25],
])('a feed value of %s is stored as %s', (feedValue, expected) => {
  expect(normalizePm25(feedValue)).toBe(expected)
})

test('the category is the last one whose lower bound the value reaches', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4000 }), (tenths) => {
      const expected = CATEGORIES.findLast(
        (category) => tenths >= CATEGORY_LOWER_BOUNDS[category] * 10,
      )
      expect(getCategory(tenths / 10)).toBe(expected)
    }),
    { seed: 25, numRuns: 500 },
  )
})
