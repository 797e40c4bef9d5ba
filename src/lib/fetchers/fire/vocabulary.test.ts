import { expect, test } from 'vitest'
import { classifyIncident, isFinishedStatus, isTestTitle, parseWarningLevel } from './vocabulary'

test.each(['Watch and Act', 'WATCH & ACT', ' watch_and_act '])('reads the level "%s"', (text) => {
  expect(parseWarningLevel(text)).toBe('watchAndAct')
})

test.each(['Crop Fire', 'Heath Fire', 'FIRE PLANTATION', 'Peat Fire'])(
  'keeps a "%s" as a vegetation fire',
  (type) => {
    expect(classifyIncident(type).kind).toBe('incident')
  },
)

test.each(['Safe', 'COMPLETE', 'finished', 'Out', 'Out / Completed'])(
  'treats "%s" as finished',
  (status) => {
    expect(isFinishedStatus(status)).toBe(true)
  },
)

test.each(['Out of control', 'Under Control', 'Not safe', ''])(
  'treats "%s" as unfinished',
  (status) => {
    expect(isFinishedStatus(status)).toBe(false)
  },
)

test.each([
  'TEST ONLY - Hall',
  'Bushfire (test)',
  'Bush Fire – TEST',
  '***TEST*** Leave now',
  'Test Emergency Warning',
  'This is a test',
])('treats "%s" as a test', (title) => {
  expect(isTestTitle(title)).toBe(true)
})

test.each([
  'TEST CREEK RD',
  'Bush Fire – Test Fire Trail',
  'Vehicle Test Track, Hillend',
  'Protest Hill',
])('treats "%s" as a place name', (title) => {
  expect(isTestTitle(title)).toBe(false)
})
