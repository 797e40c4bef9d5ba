import { afterEach, describe, expect, test, vi } from 'vitest'
import { NOW, SYDNEY_TIME, getInstantBeforeNow } from '../test/builders'
import { formatAbsoluteTime, formatAge, formatClock, formatLocalTime, formatZone } from './time'

describe('formatLocalTime', () => {
  test.each([
    ['Australia/Perth', 'Thu 21:30 AWST'],
    ['Australia/Brisbane', 'Thu 23:30 AEST'],
    ['Australia/Broken_Hill', 'Fri 00:00 ACDT'],
    ['Australia/Melbourne', 'Fri 00:30'],
  ])('a phone in Sydney shows a time in %s as %s', (timeZone, expected) => {
    const time = { ...SYDNEY_TIME, timeZone, now: new Date('2027-01-06T03:00:00Z') }
    expect(formatLocalTime('2027-01-07T13:30:00Z', time)).toBe(expected)
  })

  test('omits the day for today', () => {
    expect(formatLocalTime(NOW, SYDNEY_TIME)).toBe('21:40')
  })

  test('gives the date for the same weekday of an earlier week', () => {
    expect(formatLocalTime(getInstantBeforeNow(7 * 24 * 60), SYDNEY_TIME)).toBe('31 Dec 21:40')
  })
})

test('formatAbsoluteTime gives the day, date and zone', () => {
  expect(formatAbsoluteTime(NOW, 'Australia/Perth')).toBe('Thu 7 Jan 18:40 AWST')
})

test.each([
  [-1440, 'age unknown'],
  [-2, 'just now'],
  [0, 'just now'],
  [42, '42 min ago'],
  [300, '5 h ago'],
  [4400, '3 days ago'],
])('formatAge shows %d minutes as "%s"', (ageMinutes, expected) => {
  expect(formatAge(getInstantBeforeNow(ageMinutes), NOW)).toBe(expected)
})

describe('with the Intl of Hermes on iOS', () => {
  afterEach(() => vi.restoreAllMocks())

  test('formatClock pads a one-digit hour', () => {
    vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(() => '6:00')
    expect(formatClock(NOW, 'Australia/Perth')).toBe('06:00')
  })

  test('formatZone keeps the offset that formatToParts splits off', () => {
    vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([
      { type: 'timeZoneName', value: 'GMT' },
    ])
    expect(formatZone(NOW, 'Asia/Tokyo')).toBe('GMT+9')
  })
})
