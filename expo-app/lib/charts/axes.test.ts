import fc from 'fast-check'
import { computeTimeTicks, computeValueTicks } from './axes'

function buildHours(values) {
  return values.map((pm25) => ({ validAt: new Date(0), pm25 }))
}

function listTicks(startAt, timeZone, labelWidthHours = 7) {
  return computeTimeTicks({
    startMs: Date.parse(startAt),
    hourCount: 48,
    timeZone,
    labelWidthHours,
  })
}

test.each([
  [[0, null], 5, [0, 10, 20, 30]],
  [[60], 25, [0, 20, 40, 60]],
  [[4], 250, [0, 100, 200, 300]],
  [[1204.5], 25, [0, 500, 1000, 1500]],
])('values %j with a threshold of %d have the ticks %j', (values, threshold, expected) => {
  expect(computeValueTicks(buildHours(values), threshold)).toEqual(expected)
})

test('the highest value fills over half of an axis of at most four whole ticks', () => {
  const property = fc.property(fc.integer({ min: 250, max: 100_000 }), (tenths) => {
    const ticks = computeValueTicks(buildHours([tenths / 10]))
    const fraction = tenths / 10 / ticks.at(-1)
    return fraction > 0.5 && fraction <= 1 && ticks.length <= 4 && ticks.every(Number.isInteger)
  })
  fc.assert(property, { seed: 1, numRuns: 1000 })
})

test('time ticks are at local midnight and noon, and name each day once', () => {
  expect(listTicks('2027-01-07T10:00Z', 'Australia/Perth')).toEqual([
    { offsetHours: 6, clock: '00:00', weekday: 'Fri' },
    { offsetHours: 18, clock: '12:00', weekday: null },
    { offsetHours: 30, clock: '00:00', weekday: 'Sat' },
    { offsetHours: 42, clock: '12:00', weekday: null },
  ])
})

test('a half-hour zone has its ticks halfway through a forecast hour', () => {
  expect(listTicks('2027-01-07T10:00Z', 'Australia/Broken_Hill')[0]).toEqual({
    offsetHours: 3.5,
    clock: '00:00',
    weekday: 'Fri',
  })
})

test('time ticks follow the end of daylight saving', () => {
  const ticks = listTicks('2027-04-03T10:00Z', 'Australia/Sydney')

  expect(ticks.map(({ offsetHours }) => offsetHours)).toEqual([3, 16, 28, 40])
})

test('wide labels get fewer time ticks', () => {
  const ticks = listTicks('2027-01-07T10:00Z', 'Australia/Perth', 16)

  expect(ticks.map(({ offsetHours }) => offsetHours)).toEqual([6, 30])
})
