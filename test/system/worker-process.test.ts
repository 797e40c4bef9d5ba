import { setTimeout as sleep } from 'node:timers/promises'
import { DAY_MS, MODEL_IDS } from '@southerly/core'
import { expect } from 'vitest'
import { requestPoll } from '@/lib/db/poll-jobs'
import { selectSourceStates } from '@/lib/db/source-states'
import { SOURCES } from '@/lib/sources/catalog'
import { STAND_IN_CREDENTIAL } from '../../dev/providers/server'
import { makeNewerRunDue } from '../../dev/providers/forecast/newer-run'
import { waitUntil } from '../../dev/wait-until'
import { test } from '../support/deployment'
import { buildSiteWarning, getSite } from '../support/deployment/sites'
import { spawnWorker } from '../support/deployment/worker-process'

/** Resolves once a poll of each model holds its lock on a provider that never responds. */
async function startHangingModelPolls({ sql, scenario }) {
  for (const model of MODEL_IDS) {
    scenario.faults.set(model, 'hang')
    await makeNewerRunDue(sql, model, new Date())
    await requestPoll(sql, model)
  }
  await waitUntil('the model polls to start', async () => (await countRunningModelPolls(sql)) === 3)
}

async function countRunningModelPolls(sql) {
  const keys = MODEL_IDS.map((model) => `poll:${model}`)
  const jobs = await sql`
    select from graphile_worker.jobs where key in ${sql(keys)} and locked_at is not null`
  return jobs.count
}

test('polls every configured source at start-up', async ({ deployment }) => {
  await deployment.startProductionWorker({ VIC_AIR_API_KEY: '' })
  const states = await selectSourceStates(deployment.sql)
  expect(states).toHaveLength(SOURCES.length)
  expect(states.filter((state) => state.lastSuccessAt === null)).toMatchObject([
    { sourceId: 'vic-air', isConfigured: false },
  ])
})

test('exits with one line that names an invalid variable', async () => {
  const worker = spawnWorker(['src/worker/main.ts'], { DATABASE_URL: 'not a URL' })
  expect(await worker.exitCode).toBe(1)
  expect(JSON.parse(worker.log).err.message).toContain('DATABASE_URL must be a postgres:// URL')
})

test('pushes a warning while every model download hangs', async ({ deployment }) => {
  await deployment.addWatch({ ...getSite(0), pm25Threshold: 250 })
  await deployment.startWorker([...MODEL_IDS, 'vic-fires'])
  await startHangingModelPolls(deployment)

  deployment.scenario.putFire(buildSiteWarning(0, 'emergency'))
  await requestPoll(deployment.sql, 'vic-fires')
  await waitUntil('the push', () => deployment.pushService.acceptedPushes.length === 1)
  expect(await countRunningModelPolls(deployment.sql)).toBe(3)
})

test('exits cleanly on SIGTERM during downloads, without marking them failed', async ({
  deployment,
}) => {
  const worker = await deployment.startWorker(MODEL_IDS)
  await startHangingModelPolls(deployment)

  expect(await worker.sendSignal('SIGTERM')).toBe(0)
  const states = await selectSourceStates(deployment.sql)
  expect(states.map((state) => state.lastError)).toEqual([null, null, null])
})

test('logs JSON lines without keys, tokens, coordinates or place names', async ({ deployment }) => {
  const { scenario, pushService } = deployment
  const token = await deployment.addWatch({ name: 'Private Name', lat: -36.5123, lon: 142.0456 })
  scenario.putFire(buildSiteWarning(0, 'emergency'))
  scenario.rawBodies.set('vic-air', `Invalid key ${STAND_IN_CREDENTIAL}`)
  pushService.mode = 'refuse'
  const worker = await deployment.startWorker(['vic-air', 'vic-fires'])
  await waitUntil('a refused push', () => pushService.attemptedPushes.length > 0)
  await worker.sendSignal('SIGTERM')

  const messages = worker.log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).msg)
  expect(messages).toContain('Poll failed')
  for (const secret of [STAND_IN_CREDENTIAL, token, 'Private Name', '36.5123', '142.0456']) {
    expect(worker.log).not.toContain(secret)
  }
})

test('prunes expired rows', async ({ deployment }) => {
  const { sql, clock } = deployment
  const worker = await deployment.startWorker(['nsw-air'])
  const startedAt = clock.getNow()
  const countOldReadings = async () =>
    (await sql`select from readings where observed_at <= ${startedAt}`).count
  expect(await countOldReadings()).toBeGreaterThan(0)

  clock.setOffset(10 * DAY_MS)
  await sql`select graphile_worker.add_job('prune')`
  await waitUntil('pruning', () => worker.log.includes('Pruning finished'))
  expect(await countOldReadings()).toBe(0)
})

test('sends nothing twice with two workers', async ({ deployment }) => {
  const siteIndexes = [...Array(20).keys()]
  const levels = ['advice', 'watchAndAct', 'emergency']
  const tokens = await Promise.all(
    Array.from({ length: 200 }, (_, index) => deployment.addWatch(getSite(index % 20))),
  )
  const workers = await Promise.all([deployment.startWorker(), deployment.startWorker()])

  for (const level of levels) {
    for (const siteIndex of siteIndexes) {
      deployment.scenario.putFire(buildSiteWarning(siteIndex, level))
      await requestPoll(deployment.sql, 'vic-fires')
      await sleep(10)
    }
    await deployment.pollSources()
    await deployment.waitForEmptyOutbox()
  }

  const received = deployment.pushService.acceptedPushes.map(
    ({ token, payload }) => `${token} ${payload.warningLevel}`,
  )
  const expected = tokens.flatMap((token) => levels.map((level) => `${token} ${level}`))
  expect(received.sort()).toEqual(expected.sort())
  for (const worker of workers) expect(worker.log).toContain('Poll finished')
})
