import { buildReadingHours } from './reading-hours'

const NOW = new Date('2027-01-07T10:40Z')

function buildReading(utcClock, pm25) {
  return { observedAt: `2027-01-07T${utcClock}:00Z`, pm25 }
}

function listLastValues(hours, count) {
  return hours.slice(-count).map(({ pm25 }) => pm25)
}

test('null and absent hours are gaps, and 0 is a value', () => {
  const readings = [buildReading('07:00', 0), buildReading('08:00', null), buildReading('10:00', 9)]

  expect(listLastValues(buildReadingHours(readings, readings[2], NOW), 4)).toEqual([
    0,
    null,
    null,
    9,
  ])
})

test('the hours since a monitor stopped reporting are gaps', () => {
  const hours = buildReadingHours([], buildReading('08:00', 5), NOW)

  expect(listLastValues(hours, 3)).toEqual([5, null, null])
})

test('the latest value extends readings that were fetched before it', () => {
  const hours = buildReadingHours([buildReading('09:00', 5)], buildReading('10:00', 80), NOW)

  expect(listLastValues(hours, 2)).toEqual([5, 80])
})

test('hours that end on the UTC half hour keep their times', () => {
  const hours = buildReadingHours([buildReading('09:30', 5)], buildReading('10:30', 6), NOW)

  expect(hours.at(-2)).toEqual({ validAt: new Date('2027-01-07T09:30Z'), pm25: 5 })
})

test("a reading dated ahead of the phone's clock is drawn", () => {
  expect(listLastValues(buildReadingHours([], buildReading('11:00', 7), NOW), 1)).toEqual([7])
})
