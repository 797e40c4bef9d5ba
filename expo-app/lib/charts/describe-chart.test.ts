import { HOUR_MS } from '@southerly/core'
import { describeChart, describeHour } from './describe-chart'

const NOW = new Date('2027-01-07T01:00Z')
const TIME = { now: NOW, timeZone: 'Australia/Sydney', deviceTimeZone: 'Australia/Sydney' }
const HOURS = [0, null, 25, 120].map((pm25, index) => ({
  validAt: new Date(NOW.getTime() + index * HOUR_MS),
  pm25,
}))

test('a value of 0 reads differently from a missing hour', () => {
  expect(describeHour(HOURS[0], TIME)).toBe('12:00 · 0 µg/m³ · Good')
  expect(describeHour(HOURS[1], TIME)).toBe('13:00 · No data')
})

test('the spoken label has the highest hour, the hours above the threshold and the gaps', () => {
  expect(describeChart({ title: 'Forecast', hours: HOURS, threshold: 25 }, TIME)).toBe(
    'Forecast. Highest 120 µg/m³, Very poor, at 15:00. 1 hour above your threshold of 25. No data for 1 hour',
  )
})
