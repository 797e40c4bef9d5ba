import { afterEach, beforeEach, expect, test } from 'vitest'
import { CleanupStack } from '@/lib/cleanup-stack'
import { selectActiveFireEvents } from '@/lib/db/fire-events'
import { setUpTestDatabase } from '../../../test/support/database'
import { createWatchingPhone } from '../../../test/support/phone'
import { startDevWorker } from '../../worker'
import { Scenario } from '../scenario'
import { buildStandInProviders, startProviderServer } from '../server'
import { ALL_STAND_INS } from '../stand-ins'
import { createControlApp } from '.'

const SOURCE_IDS = ['nsw-air', 'nsw-fires']

const database = setUpTestDatabase()
const cleanups = new CleanupStack()
let scenario, server, worker

beforeEach(async () => {
  const { sql, url: databaseUrl } = database
  scenario = new Scenario({ hasSampleFires: false })
  const control = () => createControlApp({ scenario, sql, getWorker: () => worker })
  server = await startProviderServer(scenario, { ...ALL_STAND_INS, control })
  cleanups.add(server.close)
  const providers = buildStandInProviders(server.url, SOURCE_IDS)
  worker = await startDevWorker({
    databaseUrl,
    sql,
    providers,
    getNow: scenario.getNow,
    pushPort: 0,
  })
  cleanups.add(worker.stop)
  await worker.waitForFirstPolls(SOURCE_IDS)
  await createWatchingPhone({ lat: -33.72, lon: 150.31, pm25Threshold: 200 })
})
afterEach(() => cleanups.runAll())

/** Submits a form and returns the page that it redirects to. */
async function submitForm(actionName, fields) {
  const response = await fetch(`${server.url}/control/${actionName}`, {
    method: 'POST',
    headers: { Origin: server.url },
    body: new URLSearchParams(fields),
  })
  return response.text()
}

async function startFire() {
  await submitForm('startFire', { place: ' katoomba,nsw ', type: 'advice', distanceKm: 5 })
  return [...scenario.fires.keys()][0]
}

test('pushes a started fire and its rise in level', async () => {
  await submitForm('raiseLevel', { key: await startFire() })
  expect(worker.sentPushes.map(({ payload }) => payload.warningLevel)).toEqual([
    'advice',
    'watchAndAct',
  ])
})

test('retires a withdrawn fire', async () => {
  await submitForm('withdrawFire', { key: await startFire() })
  expect(await selectActiveFireEvents(database.sql)).toEqual([])
})

test('pushes a reading that replaces the current hour', async () => {
  const [{ id }] = await database.sql`select id from monitors where name = 'Katoomba'`
  await submitForm('setReading', { monitorId: id, pm25: 260 })
  expect(worker.sentPushes).toMatchObject([{ payload: { type: 'pm25' } }])
})

test('breaks and restores a feed', async () => {
  const sourceId = 'nsw-fires'
  expect(await submitForm('breakFeed', { sourceId, fault: 'htmlPage' })).toContain(
    'The poll failed',
  )
  expect(await submitForm('restoreFeed', { sourceId })).toContain(
    'Restored nsw-fires. Pushes sent: 0.',
  )
})

test('shows an unknown place as text', async () => {
  const page = await submitForm('startFire', { place: '<b>Nowhere', type: 'advice', distanceKm: 5 })
  expect(page).toContain('No place is named &quot;&lt;b&gt;Nowhere&quot;.')
})
