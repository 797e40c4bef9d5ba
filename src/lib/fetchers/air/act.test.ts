import { expect, test } from 'vitest'
import { createContext, listValues } from '../../../../test/support/air-fetcher'
import { fetchActAir } from './act'

// The fixtures are made up.
const ROW = {
  name: 'Civic',
  gps: { latitude: '-35.2', longitude: '149.1' },
  datetime: '2027-01-08T01:00:00.000',
  pm2_5_1_hr: '4.26',
  pm2_5: '80',
  aqi_pm2_5: '320',
}

function fetchRows(...rows) {
  return fetchActAir(createContext([rows]))
}

test('the 1-hour value is read in standard time', async () => {
  expect(listValues(await fetchRows(ROW))).toEqual([['act-civic', '2027-01-07T15:00Z', 4.3]])
})

test('neither the 24-hour mean nor the index fills a gap', async () => {
  const { readings } = await fetchRows({ ...ROW, pm2_5_1_hr: undefined })

  expect(readings).toMatchObject([{ pm25: null, category: null }])
})

test('a known station needs no gps field', async () => {
  expect((await fetchRows({ ...ROW, gps: undefined })).monitors[0].lat).toBeCloseTo(-35.285)
})

test('an unknown station without a gps field is rejected', async () => {
  const { rejected } = await fetchRows(ROW, { ...ROW, name: 'Sample', gps: undefined })

  expect(rejected).toEqual([{ reason: 'Sample: the station has no known coordinates' }])
})

test('an empty list fails the poll', async () => {
  await expect(fetchRows()).rejects.toThrow('no station')
})
