import { expect, test } from 'vitest'
import { getDueRunAt } from './run-schedule'

test.each([
  ['geoscf', '2027-01-08T20:59Z', '2027-01-07T09:00Z'],
  ['geoscf', '2027-01-08T21:00Z', '2027-01-08T09:00Z'],
  ['cams', '2027-01-08T09:59Z', '2027-01-07T12:00Z'],
  ['cams', '2027-01-08T10:00Z', '2027-01-08T00:00Z'],
  ['cams', '2027-01-08T22:00Z', '2027-01-08T12:00Z'],
  ['silam', '2027-01-08T23:59Z', '2027-01-07T00:00Z'],
  ['silam', '2027-01-09T00:00Z', '2027-01-08T00:00Z'],
])('the due run of %s at %s is %s', (model, now, expected) => {
  expect(getDueRunAt(model, new Date(now))).toEqual(new Date(expected))
})
