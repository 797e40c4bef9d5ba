import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest'
import { getSource } from '@/lib/sources/catalog'
import { createTemporaryDatabase } from '../../dev/database'
import {
  fetchRecording,
  pollRecording,
  recordResponses,
  SOURCE_IDS,
} from '../support/source-responses'
import { selectStoredRows } from '../support/stored-source-data'

const SERVER_TIME_ZONES = ['UTC', 'America/Denver', 'Australia/Perth']

/** The date is the 8th in Australia, and the 7th in UTC and Denver. */
const SUMMER_INSTANT = new Date('2027-01-07T17:40:00Z')

/** Denver skips from 02:00 to 03:00 on 14 March 2027. Each Australian zone has that hour at one of these. */
const SKIPPED_HOUR_INSTANTS = ['2027-03-13T15:55Z', '2027-03-13T16:55Z', '2027-03-13T18:55Z']

/** The national sources send only UTC times. */
const STATE_SOURCE_IDS = SOURCE_IDS.filter((sourceId) => getSource(sourceId).state !== null)

const databases = new Map()

beforeAll(async () => {
  for (const timeZone of SERVER_TIME_ZONES) databases.set(timeZone, await createTemporaryDatabase())
})

afterEach(() => vi.unstubAllEnvs())

afterAll(async () => {
  for (const database of databases.values()) await database.drop()
})

function setServerTimeZone(timeZone) {
  vi.stubEnv('TZ', timeZone)
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone)
}

/** Records one poll's responses, then passes the same recording to `readRecording` in each zone. */
async function readInEachTimeZone(sourceId, now, readRecording) {
  setServerTimeZone('UTC')
  const recording = await recordResponses(sourceId, now)
  const outputs = []
  for (const timeZone of SERVER_TIME_ZONES) {
    setServerTimeZone(timeZone)
    outputs.push(await readRecording(recording, timeZone))
  }
  return outputs
}

async function storeRecording(recording, timeZone) {
  const { sql } = databases.get(timeZone)
  await pollRecording(sql, recording)
  return selectStoredRows(sql, recording.sourceId)
}

test.each(SOURCE_IDS)('%s stores the same rows in every server time zone', async (sourceId) => {
  const [utcRows, ...otherRows] = await readInEachTimeZone(sourceId, SUMMER_INSTANT, storeRecording)

  expect(utcRows).not.toHaveLength(0)
  expect(otherRows).toEqual([utcRows, utcRows])
})

describe.each(SKIPPED_HOUR_INSTANTS)('at %s', (instant) => {
  test.each(STATE_SOURCE_IDS)(
    "%s is unaffected by the server's daylight saving change",
    async (sourceId) => {
      const [utcOutput, ...otherOutputs] = await readInEachTimeZone(
        sourceId,
        new Date(instant),
        fetchRecording,
      )

      expect(otherOutputs).toEqual([utcOutput, utcOutput])
    },
  )
})
