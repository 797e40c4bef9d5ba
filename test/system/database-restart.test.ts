import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE_MS } from '@southerly/core'
import { execa } from 'execa'
import { expect } from 'vitest'
import { requestPoll } from '@/lib/db/poll-jobs'
import { waitUntil } from '../../dev/wait-until'
import { test } from '../support/deployment'
import { buildSiteWarning, getSite } from '../support/deployment/sites'
import { buildWatchInput } from '../support/phone'

const SITE_COUNT = 30
const OUTAGE_MS = 3000
const WARNING_INTERVAL_MS = 200

/** Runs `POSTGRES_RESTART_COMMAND` if it is set. Otherwise simulates a restart for this database only. */
async function restartDatabase({ sql, proxy }) {
  const restartCommand = process.env.POSTGRES_RESTART_COMMAND
  if (restartCommand) {
    await execa(restartCommand, { shell: true, stdio: 'ignore' })
    return
  }
  proxy.isRefusing = true
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`
  proxy.destroyConnections()
  await sleep(OUTAGE_MS)
  proxy.isRefusing = false
}

/** Issues a warning at each site in turn. Poll requests replace the one-minute schedule, and may fail. */
async function issueWarnings({ sql, scenario }) {
  for (let siteIndex = 1; siteIndex < SITE_COUNT; siteIndex += 1) {
    scenario.putFire(buildSiteWarning(siteIndex, 'emergency'))
    await Promise.allSettled([requestPoll(sql, 'vic-fires'), sleep(WARNING_INTERVAL_MS)])
  }
}

/** Calls `sendRequest` repeatedly until the returned `stop` is called. */
function startRequestLoop(sendRequest) {
  const responses = []
  let isStopped = false
  async function runLoop() {
    while (!isStopped) {
      responses.push(await sendRequest())
      await sleep(10)
    }
  }
  const loop = runLoop()
  return {
    responses,
    stop() {
      isStopped = true
      return loop
    },
  }
}

test('loses no alert or watch and reports no false absence when PostgreSQL restarts under load', async ({
  deployment,
}) => {
  const { sql, scenario, pushService } = deployment
  const tokens = await Promise.all(
    Array.from({ length: SITE_COUNT }, (_, index) => deployment.addWatch(getSite(index))),
  )
  scenario.putFire(buildSiteWarning(0, 'emergency'))
  const requestApi = await deployment.startApi()
  const worker = await deployment.startWorker()

  const { lat, lon } = getSite(0)
  const reads = startRequestLoop(() => requestApi(`/conditions?lat=${lat}&lon=${lon}&radiusKm=25`))
  const writes = startRequestLoop(() =>
    requestApi('/watches/perth', {
      method: 'PUT',
      headers: { 'X-Install-Id': randomUUID() },
      body: JSON.stringify(buildWatchInput({ lat: -31.95, lon: 115.86 })),
    }),
  )
  const warnings = issueWarnings(deployment)
  await waitUntil('the first pushes', () => pushService.acceptedPushes.length >= 5)
  await restartDatabase(deployment)
  await warnings
  await waitUntil('the API to recover', () =>
    [reads, writes].every(({ responses }) => responses.at(-1).status === 200),
  )
  await deployment.pollSources()
  await Promise.all([reads.stop(), writes.stop()])

  // Expires the lease of any push whose claim or outcome was interrupted.
  deployment.clock.setOffset(2 * MINUTE_MS)
  await deployment.waitForEmptyOutbox()

  expect(worker.hasExited).toBe(false)
  for (const token of tokens) expect(pushService.listShownPayloads(token)).toHaveLength(1)

  const readOutcomes = reads.responses.map(({ status, body }) => body.fires?.highestLevel ?? status)
  expect(new Set(readOutcomes)).toEqual(new Set(['emergency', 503]))

  const confirmedCount = writes.responses.filter(({ status }) => status === 200).length
  const storedWatches = await sql`select from watches where place_id = 'perth'`
  expect(storedWatches.count).toBeGreaterThanOrEqual(confirmedCount)
})

test('polls a source ahead of its 30-minute schedule after a restart', async ({ deployment }) => {
  const worker = await deployment.startWorker(['nsw-burns'])
  const countSuccessfulPolls = () => worker.log.split('"status":"succeeded"').length - 1
  const previousCount = countSuccessfulPolls()
  await restartDatabase(deployment)
  await expect.poll(countSuccessfulPolls, { timeout: 30_000 }).toBeGreaterThan(previousCount)
})
