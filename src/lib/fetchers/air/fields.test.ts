import { expect, test } from 'vitest'
import { assertMicrogramUnit, concentrationSchema, parseIsoTime } from './fields'

test.each(['µg/m³', 'μg/m3', 'UG/M3', 'ug / m^3', '&micro;g/m&sup3;'])('%s is µg/m³', (unit) => {
  expect(() => assertMicrogramUnit(unit)).not.toThrow()
})

test.each([
  ['mg/m³', 'found "mg/m³"'],
  ['ppm', 'found "ppm"'],
  ['µg/m³ (24hr avg)', 'found "µg/m³ (24hr avg)"'],
  [undefined, 'found no unit'],
])('the unit %s is refused', (unit, message) => {
  expect(() => assertMicrogramUnit(unit)).toThrow(message)
})

test.each([
  [' 12.5 ', 12.5],
  ['0', 0],
  ['', null],
  [undefined, null],
])('the concentration %j is %s', (value, expected) => {
  expect(concentrationSchema.parse(value)).toBe(expected)
})

test.each([
  ['2027-01-08T14:00:00.000', '2027-01-08T04:00:00Z'],
  ['2027-01-08 14:00', '2027-01-08T04:00:00Z'],
  ['2027-01-08t14:00:00z', '2027-01-08T14:00:00Z'],
  ['2027-01-08T14:00:00+11:00', '2027-01-08T03:00:00Z'],
])('%s with a default offset of +10:00 is %s', (text, expected) => {
  expect(parseIsoTime(text, '+10:00')).toEqual(new Date(expected))
})

test.each(['', '2027-01-08', '2027-02-30T01:00', '08/01/2027 14:00'])(
  '%j is not an ISO time',
  (text) => {
    expect(parseIsoTime(text, '+10:00')).toBeNull()
  },
)
