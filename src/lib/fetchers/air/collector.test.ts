import { monitorSchema, readingSchema } from '@southerly/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { NOW } from '../../../../test/support/air-fetcher'
import { AirCollector } from './collector'

const STATION = { key: '39', name: 'Sample Hill', lat: -33.8, lon: 151.1 }
const LAST_HOUR = new Date('2027-01-08T05:00:00Z')
const EARLIER_HOUR = new Date('2027-01-08T04:00:00Z')
const NEXT_HOUR = new Date('2027-01-08T06:00:00Z')

function collectReadings(readings) {
  const collector = new AirCollector('NSW', NOW)
  for (const { observedAt = LAST_HOUR, value = 5, ...station } of readings) {
    collector.addReading({ ...STATION, ...station }, observedAt, value)
  }
  return collector.buildResult()
}

test.each([
  [-999, null, null],
  [-0.3, 0, 'good'],
  [0, 0, 'good'],
  [null, null, null],
  [24.96, 25, 'fair'],
  [1200, 1200, 'extremelyPoor'],
])('the feed value %s becomes %s', (value, pm25, category) => {
  expect(collectReadings([{ value }]).readings).toMatchObject([{ pm25, category }])
})

test.each([[[null, 7]], [[7, null]], [[7, 7]]])(
  'duplicate rows %j reduce to the one with a value',
  (values) => {
    expect(collectReadings(values.map((value) => ({ value }))).readings).toMatchObject([
      { pm25: 7 },
    ])
  },
)

test.each([
  ['in the future', { observedAt: NEXT_HOUR }],
  ['unreadable', { observedAt: null }],
  ['implausible', { observedAt: EARLIER_HOUR, value: 9999 }],
])('a reading that is %s is rejected and the rest load', (cause, reading) => {
  const { readings, rejected } = collectReadings([{}, reading])

  expect(readings).toHaveLength(1)
  expect(rejected).toEqual([{ reason: expect.stringContaining(cause) }])
})

test('a gap in a future hour is dropped without being counted as rejected', () => {
  const { readings, rejected } = collectReadings([{}, { observedAt: NEXT_HOUR, value: null }])

  expect([readings.length, rejected.length]).toEqual([1, 0])
})

test('builtAt is the newest reading that has a value', () => {
  const { builtAt } = collectReadings([{ value: null }, { observedAt: EARLIER_HOUR }])

  expect(builtAt).toEqual(EARLIER_HOUR)
})

test('a poll with no stations fails and names the first rejection', () => {
  expect(() => collectReadings([{ observedAt: NEXT_HOUR }])).toThrow(/no station.*in the future/)
})

test.each([
  ['WAGGA WAGGA NORTH', 'Wagga Wagga North'],
  ['ULTIMO-UTS', 'Ultimo-UTS'],
  ["O'HALLORAN'S HILL", "O'Halloran's Hill"],
  ['McLaren Vale', 'McLaren Vale'],
])('the name %s becomes %s', (name, expectedName) => {
  expect(collectReadings([{ name }]).monitors[0].name).toBe(expectedName)
})

test('a monitor id is URL-safe and independent of case, accents and punctuation', () => {
  const { monitors } = collectReadings([{ key: 'Oliver St/2' }, { key: 'ÓLIVER ST. 2.' }])

  expect(monitors.map(({ id }) => id)).toEqual(['nsw-oliver-st-2'])
})

test('a reference instrument takes precedence over a sensor at the same station', () => {
  const result = collectReadings([{ isIndicative: true, value: 9 }, { value: 4 }])

  expect(result).toMatchObject({ monitors: [{ isIndicative: false }], readings: [{ pm25: 4 }] })
})

test('a sensor replaces a reference instrument that has no value', () => {
  const result = collectReadings([{ value: null }, { isIndicative: true, value: 9 }])

  expect(result).toMatchObject({ monitors: [{ isIndicative: true }], readings: [{ pm25: 9 }] })
})

test('any input gives valid, unique readings that are not in the future', () => {
  const readingArbitrary = fc.record({
    key: fc.constantFrom('a', 'A', 'b'),
    isIndicative: fc.boolean(),
    observedAt: fc.constantFrom(EARLIER_HOUR, LAST_HOUR, NEXT_HOUR, null),
    value: fc.option(fc.double()),
  })
  fc.assert(
    fc.property(fc.array(readingArbitrary), (inputs) => {
      const { monitors, readings } = collectReadings([{}, ...inputs])

      monitorSchema.array().parse(monitors)
      readingSchema.array().parse(readings)
      const keys = readings.map(({ monitorId, observedAt }) => monitorId + observedAt)
      expect(new Set(keys).size).toBe(readings.length)
      expect(readings.filter(({ observedAt }) => new Date(observedAt) > NOW)).toEqual([])
    }),
    { seed: 1 },
  )
})
