import { addHours } from 'date-fns/addHours'
import { expect, test } from 'vitest'
import { setUpTestDatabase } from '../../../test/support/database'
import { selectDatasetVersions } from '../db/dataset-versions'
import { pruneHotspots, selectHotspots } from '../db/hotspots'
import { selectSourceStates } from '../db/source-states'
import { createSavedResponseContext } from '../fetchers/saved-responses'
import { pollSource } from './poll-source'

const NOW = new Date('2027-01-08T12:20:00Z')

// Made-up detections.
const HEADER = 'latitude,longitude,acq_date,acq_time,satellite,confidence,frp'
const NOAA_20_FILE = `${HEADER}\n-33.6,150.3,2027-01-08,0412,N20,high,91.5`
const NOAA_21_FILE = `${HEADER}\n-15.2,132.4,2027-01-07,1434,N21,,`

const database = setUpTestDatabase()

function pollFiles(...files) {
  const bodies = files.map((file) => Buffer.from(file))
  const { baseUrl, sendRequest } = createSavedResponseContext(bodies, NOW)
  const provider = { baseUrl, credential: null, isConfigured: true }
  const getNow = () => NOW
  return pollSource({ sql: database.sql, sourceId: 'hotspots', provider, sendRequest, getNow })
}

async function listStoredSatellites() {
  return (await selectHotspots(database.sql)).map(({ satellite }) => satellite)
}

async function selectVersion() {
  return (await selectDatasetVersions(database.sql)).get('hotspots')
}

test('stores the detections of both satellites', async () => {
  await pollFiles(NOAA_20_FILE, NOAA_21_FILE)

  expect(await selectHotspots(database.sql)).toEqual([
    {
      lat: -15.2,
      lon: 132.4,
      detectedAt: new Date('2027-01-07T14:34:00Z'),
      satellite: 'NOAA-21',
      confidence: null,
      powerMw: null,
    },
    {
      lat: -33.6,
      lon: 150.3,
      detectedAt: new Date('2027-01-08T04:12:00Z'),
      satellite: 'NOAA-20',
      confidence: 'high',
      powerMw: 91.5,
    },
  ])
})

test('does not store a detection that is over 24 hours old', async () => {
  await pollFiles(NOAA_20_FILE, NOAA_21_FILE.replace('1434', '1219'))

  expect(await listStoredSatellites()).toEqual(['NOAA-20'])
})

test('a repeated poll does not make the API reload', async () => {
  await pollFiles(NOAA_20_FILE, NOAA_21_FILE)

  expect(await pollFiles(NOAA_20_FILE, NOAA_21_FILE)).toEqual({ status: 'succeeded' })
  expect(await selectVersion()).toBe('1')
})

test('a failed satellite keeps its stored detections and marks the source incomplete', async () => {
  await pollFiles(HEADER, NOAA_21_FILE)

  await pollFiles(NOAA_20_FILE, '<html>Unavailable</html>')

  expect(await listStoredSatellites()).toEqual(['NOAA-21', 'NOAA-20'])
  const [state] = await selectSourceStates(database.sql)
  expect(state).toMatchObject({ lastError: null, isIncomplete: true })
})

test('pruning removes detections over 24 hours old and makes the API reload', async () => {
  await pollFiles(NOAA_20_FILE, NOAA_21_FILE)

  await pruneHotspots(database.sql, addHours(NOW, 3))

  expect([await listStoredSatellites(), await selectVersion()]).toEqual([['NOAA-20'], '2'])
})

test('files without rows keep the time of the last detection', async () => {
  await pollFiles(NOAA_20_FILE, NOAA_21_FILE)

  await pollFiles(HEADER, HEADER)

  const [state] = await selectSourceStates(database.sql)
  expect(state.builtAt).toEqual(new Date('2027-01-08T04:12:00Z'))
})
