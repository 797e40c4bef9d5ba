import { MODEL_IDS } from '@southerly/core'
import pMap from 'p-map'
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'
import { GET as getSources } from '@/app/(api)/sources/route'
import { getApiDatabase } from '@/lib/api/database'
import { createHttpClient } from '@/lib/http/client'
import { pollSource } from '@/lib/ingest/poll-source'
import { createTemporaryDatabase } from '../../dev/database'
import { makeNewerRunDue } from '../../dev/providers/forecast/newer-run'
import { PROVIDER_FAULTS, Scenario } from '../../dev/providers/scenario'
import { buildStandInProviders, startProviderServer } from '../../dev/providers/server'
import { SMALL_STAND_INS, SOURCE_IDS } from '../support/source-responses'
import { selectStoredRows } from '../support/stored-source-data'

const HANG_TIMEOUT_MS = 50
const POLL_CONCURRENCY = 4

const EXPECTED_CAUSES = {
  htmlPage: /File Unav/,
  brokenTransfer: /interrupted/,
  serverError: /HTTP 500/,
  hang: /timed out/,
  oversizedBody: /64 MB/,
}

// The route reads the real clock, so the polls use an instant close to it.
const now = new Date()
const scenario = new Scenario({ getNow: () => now })
let database
let server

beforeAll(async () => {
  database = await createTemporaryDatabase()
  vi.stubEnv('DATABASE_URL', database.url)
  server = await startProviderServer(scenario, SMALL_STAND_INS)
})

afterAll(async () => {
  await server.close()
  await getApiDatabase().end({ timeout: 1 })
  vi.unstubAllEnvs()
  await database.drop()
})

async function mapBySourceId(getValue) {
  const getEntry = async (sourceId) => [sourceId, await getValue(sourceId)]
  return Object.fromEntries(await pMap(SOURCE_IDS, getEntry, { concurrency: POLL_CONCURRENCY }))
}

/** Polls every source while those in `faultySourceIds` have `fault`. */
async function pollAllSources(fault = null, faultySourceIds = []) {
  scenario.faults.clear()
  for (const sourceId of faultySourceIds) scenario.faults.set(sourceId, fault)
  const providers = buildStandInProviders(server.url, SOURCE_IDS)
  const sendRequest = createHttpClient({
    retryDelayMs: 1,
    maxTimeoutMs: fault === 'hang' ? HANG_TIMEOUT_MS : undefined,
  })
  const { sql } = database
  const results = await mapBySourceId((sourceId) =>
    pollSource({ sql, sourceId, provider: providers[sourceId], sendRequest, getNow: () => now }),
  )
  // Otherwise the next poll of a model would not contact its provider.
  for (const model of MODEL_IDS) await makeNewerRunDue(sql, model, now)
  return results
}

async function listFailingSources() {
  const sources = await (await getSources(new Request('http://localhost/sources'))).json()
  return sources
    .filter(({ status }) => status === 'failing')
    .map(({ id, lastError }) => ({ id, lastError }))
}

/** Polls, because the API notices a change in the database after a short delay. */
function expectFailingSources() {
  return expect.poll(listFailingSources, { timeout: 10_000 })
}

describe.each(PROVIDER_FAULTS)('the fault %s', (fault) => {
  let rowsBeforeFault
  let results

  beforeAll(async () => {
    await pollAllSources()
    rowsBeforeFault = await mapBySourceId((sourceId) => selectStoredRows(database.sql, sourceId))
    results = await pollAllSources(fault, SOURCE_IDS)
  })

  test.each(SOURCE_IDS)('fails the poll of %s with its cause', (sourceId) => {
    expect(results[sourceId]).toEqual({
      status: 'failed',
      error: expect.stringMatching(EXPECTED_CAUSES[fault]),
    })
  })

  test.each(SOURCE_IDS)('keeps the stored data of %s', async (sourceId) => {
    expect(rowsBeforeFault[sourceId]).not.toHaveLength(0)
    expect(await selectStoredRows(database.sql, sourceId)).toEqual(rowsBeforeFault[sourceId])
  })

  test.each(SOURCE_IDS)('shows %s as failing in /sources', async (sourceId) => {
    await expectFailingSources().toContainEqual({
      id: sourceId,
      lastError: results[sourceId].error,
    })
  })
})

test("one source's failure affects no other", async () => {
  await pollAllSources('serverError', ['wa-warnings'])

  await expectFailingSources().toMatchObject([{ id: 'wa-warnings' }])
})

test('every source recovers with its next good poll', async () => {
  await pollAllSources('serverError', SOURCE_IDS)
  await expectFailingSources().toHaveLength(SOURCE_IDS.length)

  await pollAllSources()

  await expectFailingSources().toEqual([])
})
