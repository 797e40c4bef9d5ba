import { createMemoryCacheFiles } from '@/test/memory-storage'
import { CorrectedClock } from './corrected-clock'
import { ResponseCache } from './response-cache'

const PHONE_TIME = new Date('2027-01-07T10:00:00Z')
const LATER_TIME = new Date('2027-01-08T10:00:00Z')

let cache
let clock

beforeEach(() => {
  jest.useFakeTimers({ now: PHONE_TIME })
  cache = new ResponseCache(createMemoryCacheFiles())
  clock = new CorrectedClock(cache)
})

test('a phone that is behind takes the time of the server', () => {
  clock.recordServerDate(LATER_TIME.toUTCString())
  expect(clock.getNow()).toEqual(LATER_TIME)
})

test.each(['Wed, 06 Jan 2027 10:00:00 GMT', 'Thu, 07 Jan 2027 10:00:30 GMT', 'soon', undefined])(
  'the header %s leaves the time unchanged',
  (dateHeader) => {
    clock.recordServerDate(dateHeader)
    expect(clock.getNow()).toEqual(PHONE_TIME)
  },
)

test('the correction survives an offline relaunch', () => {
  clock.recordServerDate(LATER_TIME.toUTCString())
  expect(new CorrectedClock(cache).getNow()).toEqual(LATER_TIME)
})

test('the correction ends once the phone has the right time', () => {
  clock.recordServerDate(LATER_TIME.toUTCString())
  jest.setSystemTime(LATER_TIME)
  clock.recordServerDate(LATER_TIME.toUTCString())
  expect(clock.getNow()).toEqual(LATER_TIME)
})
