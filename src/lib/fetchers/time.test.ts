import { tz } from '@date-fns/tz'
import { format } from 'date-fns/format'
import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { parseFeedTime } from './time'

test.each([
  ['2027-01-08T01:02:03.1234567Z', '2027-01-08T01:02:03.123Z'],
  ['2027-01-08t12:00:00+10:30', '2027-01-08T01:30:00.000Z'],
  ['2027-01-08 12:00:00', '2027-01-08T01:00:00.000Z'],
  ['Fri, 08 Jan 2027 12:00:00 +0800', '2027-01-08T04:00:00.000Z'],
  ['02/01/2027 12:05:00 am', '2027-01-01T13:05:00.000Z'],
  [' 8 JANUARY  2027 12:00', '2027-01-08T01:00:00.000Z'],
  ['22 Jul 2027 12:00:00', '2027-07-22T02:00:00.000Z'],
  ['1799370000000', '2027-01-08T01:00:00.000Z'],
])('reads "%s" from a Sydney feed as %s', (text, expected) => {
  expect(parseFeedTime(text, 'Australia/Sydney')?.toISOString()).toBe(expected)
})

test.each(['', 'today', '31/02/2027', '8/01/27', '0001-01-01T00:00:00Z'])(
  'returns null for "%s"',
  (text) => {
    expect(parseFeedTime(text, 'UTC')).toBeNull()
  },
)

test('reads back any instant in any of the agencies’ formats', () => {
  const instants = fc.integer({ min: 1.6e9, max: 2e9 }).map((seconds) => new Date(seconds * 1000))
  const patterns = fc.constantFrom(
    'dd/MM/yyyy h:mm:ss a',
    'dd MMM yyyy HH:mm:ss',
    'EEE, dd MMM yyyy HH:mm:ss xx',
    "yyyy-MM-dd'T'HH:mm:ssxxx",
  )
  const zones = fc.constantFrom('UTC', 'Australia/Darwin', 'Australia/Perth')
  const property = fc.property(instants, patterns, zones, (instant, pattern, zone) => {
    expect(parseFeedTime(format(instant, pattern, { in: tz(zone) }), zone)).toEqual(instant)
  })
  fc.assert(property, { seed: 1 })
})

describe.each(['America/Denver', 'Australia/Sydney', 'Australia/Lord_Howe'])(
  'on a server in %s',
  (serverZone) => {
    afterEach(() => vi.unstubAllEnvs())

    test.each([
      ['14/03/2027 2:30:00 AM', 'UTC', '2027-03-14T02:30:00.000Z'],
      ['3/10/2027 2:15:00 AM', 'UTC', '2027-10-03T02:15:00.000Z'],
      ['4/04/2027 2:30:00 AM', 'UTC', '2027-04-04T02:30:00.000Z'],
      ['14/03/2027 2:00am', '+09:30', '2027-03-13T16:30:00.000Z'],
      ['03/10/2027 2:00am', '+09:30', '2027-10-02T16:30:00.000Z'],
      ['14 Mar 2027 02:30:00', 'Australia/Sydney', '2027-03-13T15:30:00.000Z'],
      ['03 Oct 2027 03:30:00', 'Australia/Sydney', '2027-10-02T16:30:00.000Z'],
      ['04 Apr 2027 01:30:00', 'Australia/Sydney', '2027-04-03T14:30:00.000Z'],
      ['04 Apr 2027 02:30:00', 'Australia/Sydney', '2027-04-03T16:30:00.000Z'],
    ])('reads "%s" in %s, near a daylight saving change', (text, zone, expected) => {
      vi.stubEnv('TZ', serverZone)
      expect(parseFeedTime(text, zone)?.toISOString()).toBe(expected)
    })
  },
)
