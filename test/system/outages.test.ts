import {
  HOUR_MS,
  MINUTE_MS,
  MODEL_IDS,
  summarizeAir,
  summarizeFires,
  summarizeForecast,
} from '@southerly/core'
import { describe, expect } from 'vitest'
import { SOURCES } from '@/lib/sources/catalog'
import { makeNewerRunDue } from '../../dev/providers/forecast/newer-run'
import { waitUntil } from '../../dev/wait-until'
import { test } from '../support/deployment'
import { buildSiteWarning, getSite } from '../support/deployment/sites'

// The API uses real time, so each outage starts with the worker's clock set in the past.

const SOURCE_IDS = SOURCES.map((source) => source.id)

/** Returns what the app shows for the first site. */
async function fetchSummaries(requestApi) {
  const { lat, lon } = getSite(0)
  const { body } = await requestApi(`/conditions?lat=${lat}&lon=${lon}&radiusKm=25`)
  const time = { now: new Date(), timeZone: body.timeZone, deviceTimeZone: body.timeZone }
  return {
    fires: summarizeFires(body.fires, time),
    air: summarizeAir(body.air, time),
    forecastPeaks: body.forecasts.map((forecast) => summarizeForecast(forecast, time.now).peak),
  }
}

async function expectHealthProblem(requestApi, code) {
  const { status, body } = await requestApi('/health')
  expect(status).toBe(503)
  expect(body.problems[0].code).toBe(code)
}

describe('with no worker running', () => {
  test('reports fire data as unavailable on a new database', async ({ deployment }) => {
    const requestApi = await deployment.startApi()
    expect((await fetchSummaries(requestApi)).fires.status).toBe('unavailable')
    await expectHealthProblem(requestApi, 'worker_down')
  })

  test('dates the outage, and reports no fires only after a worker returns', async ({
    deployment,
  }) => {
    const requestApi = await deployment.startApi()
    deployment.clock.setOffset(-4 * MINUTE_MS)
    const worker = await deployment.startWorker()
    await worker.sendSignal('SIGKILL')

    expect((await fetchSummaries(requestApi)).fires.headline).toMatch(
      /^VIC fire data unavailable since /,
    )
    await expectHealthProblem(requestApi, 'worker_down')

    deployment.clock.setOffset(0)
    await deployment.startWorker()
    expect((await fetchSummaries(requestApi)).fires.status).toBe('none')
  })
})

test('shows every provider failing as unavailable, then pushes the warning issued meanwhile', async ({
  deployment,
}) => {
  const { sql, clock, scenario, pushService } = deployment
  const requestApi = await deployment.startApi()
  clock.setOffset(-4 * HOUR_MS)
  const token = await deployment.addWatch({ ...getSite(0), pm25Threshold: 250 })
  await deployment.startWorker(SOURCE_IDS)

  for (const sourceId of SOURCE_IDS) scenario.faults.set(sourceId, 'serverError')
  await deployment.waitForPollJobs()
  clock.setOffset(0)
  for (const model of MODEL_IDS) await makeNewerRunDue(sql, model, clock.getNow())
  scenario.putFire(buildSiteWarning(0, 'emergency'))
  await deployment.pollSources(SOURCE_IDS)

  const { body: sources } = await requestApi('/sources')
  expect(sources).toMatchObject(
    SOURCE_IDS.map((id) => ({ id, status: 'failing', isAvailable: false })),
  )
  expect(await fetchSummaries(requestApi)).toMatchObject({
    fires: { status: 'unavailable' },
    air: { status: 'unavailable' },
    forecastPeaks: [null, null, null],
  })

  scenario.faults.clear()
  await deployment.pollSources(SOURCE_IDS)
  await deployment.waitForEmptyOutbox()
  expect(pushService.listShownPayloads(token)).toMatchObject([{ warningLevel: 'emergency' }])
  expect((await requestApi('/health')).body.unavailableSourceIds).toEqual([])
})

test('delivers every alert after the push channel is down for an hour', async ({ deployment }) => {
  const { sql, clock, scenario, pushService } = deployment
  const requestApi = await deployment.startApi()
  clock.setOffset(-HOUR_MS)
  const tokens = [await deployment.addWatch(getSite(0)), await deployment.addWatch(getSite(1))]
  const worker = await deployment.startWorker()

  pushService.mode = 'refuse'
  scenario.putFire(buildSiteWarning(1, 'advice'))
  for (const [index, level] of ['advice', 'watchAndAct', 'emergency'].entries()) {
    clock.setOffset(-HOUR_MS + index * 25 * MINUTE_MS)
    scenario.putFire(buildSiteWarning(0, level))
    await deployment.pollSources()
    await waitUntil(`a refused push at ${level}`, () =>
      pushService.attemptedPushes.some(({ payload }) => payload.warningLevel === level),
    )
  }
  await worker.sendSignal('SIGTERM')
  clock.setOffset(0)
  await deployment.startWorker()
  await expectHealthProblem(requestApi, 'outbox_delayed')

  pushService.mode = 'accept'
  clock.setOffset(2 * MINUTE_MS)
  await deployment.waitForEmptyOutbox()
  expect(tokens.map(pushService.listShownPayloads)).toMatchObject([
    [{ warningLevel: 'emergency' }],
    [{ warningLevel: 'advice' }],
  ])
  expect(await sql`select id from alert_history where sent_at is not null`).toHaveLength(4)
})
