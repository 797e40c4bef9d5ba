import { expect, test } from 'vitest'
import { isCovered } from './coverage'

test.each([
  ['Bondi', -33.8915, 151.2767],
  ['Rottnest Island', -32.006, 115.512],
  ['Thursday Island', -10.583, 142.219],
  ['Saibai', -9.38, 142.62],
  ['King Island', -39.93, 143.85],
  ['Lord Howe Island', -31.55, 159.08],
])('%s is covered', (_name, lat, lon) => {
  expect(isCovered({ lat, lon })).toBe(true)
})

test.each([
  ['Daru', -9.078, 143.209],
  ['Kupang', -10.18, 123.6],
  ['Auckland', -36.85, 174.76],
  ['Norfolk Island', -29.04, 167.95],
  ['Christmas Island', -10.45, 105.69],
  ['Macquarie Island', -54.62, 158.86],
  ['0, 0', 0, 0],
])('%s is not covered', (_name, lat, lon) => {
  expect(isCovered({ lat, lon })).toBe(false)
})
