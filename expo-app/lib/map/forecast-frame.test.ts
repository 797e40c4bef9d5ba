import { HOUR_MS, floorToHour } from '@southerly/core'
import { NOW, TIME, buildMapForecasts } from '@/test/map-data'
import { selectForecastFrame } from './forecast-frame'

function selectFrame({ hourCounts = undefined, model = 'cams', hourOffset = 0 }) {
  const validAtMs = floorToHour(NOW).getTime() + hourOffset * HOUR_MS
  return selectForecastFrame(buildMapForecasts(hourCounts), { model, validAtMs }, TIME)
}

test.each([
  [-5, 0],
  [12, 12],
  [60, 48],
])('a saved hour %i h from now shows hour %i', (hourOffset, expectedOffset) => {
  expect(selectFrame({ hourOffset }).source.imagePath).toBe(
    `/map/forecasts/cams/run/${expectedOffset}.png`,
  )
})

test('defaults to the first available model', () => {
  expect(selectFrame({ model: null, hourCounts: [0, 0, 72] }).model).toBe('silam')
})

test('an unavailable model names its last run', () => {
  expect(selectFrame({ hourCounts: [72, 0, 72] }).problem).toBe(
    'CAMS: Unavailable – last run 08:00',
  )
})

test('an hour past the end of a short run says so', () => {
  expect(selectFrame({ hourCounts: [72, 31, 72], hourOffset: 31 }).problem).toBe(
    'CAMS has no forecast for this hour',
  )
})
