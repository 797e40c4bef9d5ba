import { afterEach, expect, test, vi } from 'vitest'
import { assertMicrogramUnit, concentrationSchema, parseIsoTime, parseLocalTime } from './fields'

afterEach(() => vi.unstubAllEnvs())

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

test("a local time that the server's own zone skips is still parsed", () => {
  vi.stubEnv('TZ', 'America/Denver')

  expect(parseLocalTime('14/03/2027 2:00 am', ['d/M/yyyy h:mm a'], '+09:30')).toEqual(
    new Date('2027-03-13T16:30:00Z'),
  )
})
