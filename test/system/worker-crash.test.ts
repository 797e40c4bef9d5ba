import { getLevelRank, HOUR_MS, MINUTE_MS } from '@southerly/core'
import { describe } from 'vitest'
import { selectActiveFireEvents } from '@/lib/db/fire-events'
import { requestPoll } from '@/lib/db/poll-jobs'
import { createRandom } from '../../bench/support/random'
import { waitUntil } from '../../dev/wait-until'
import { test } from '../support/deployment'
import { buildSiteWarning, getSite } from '../support/deployment/sites'

const MAX_RECOVERY_MS = 2 * MINUTE_MS

/** Starts a worker and suspends it, so that another takes the work and this one survives it. */
async function startSuspendedWorker(deployment) {
  const worker = await deployment.startWorker()
  worker.sendSignal('SIGSTOP')
  return worker
}

/** Kills `worker` when it has sent `chunkCount` more chunks to the database. */
function killAfterChunks(worker, proxy, chunkCount) {
  let remainingCount = chunkCount
  proxy.onClientData = () => {
    remainingCount -= 1
    if (remainingCount === 0) worker.sendSignal('SIGKILL')
  }
  return worker.exitCode
}

// The first two tests wait in real time for the next scheduled poll and for a lease to expire.
describe.concurrent('a killed worker', () => {
  test('between ingest and match is replaced within two minutes', async ({
    deployment,
    expect,
  }) => {
    const { sql, scenario, pushService } = deployment
    await deployment.addWatch(getSite(0))
    const worker = await deployment.startWorker()
    const survivor = await startSuspendedWorker(deployment)

    await sql.begin(async (transaction) => {
      // The poll writes its events and then blocks on the first write of the match.
      await transaction`lock table alert_snapshots in exclusive mode`
      scenario.putFire(buildSiteWarning(0, 'emergency'))
      await requestPoll(sql, 'vic-fires')
      await waitUntil('the poll to block', async () => {
        const blockedLocks = await sql`
          select from pg_locks join pg_database on pg_database.oid = database
          where datname = current_database() and relation = 'alert_snapshots'::regclass and not granted`
        return blockedLocks.count > 0
      })
      await worker.sendSignal('SIGKILL')
    })
    expect(await selectActiveFireEvents(sql)).toEqual([])

    survivor.sendSignal('SIGCONT')
    await waitUntil('the push', () => pushService.acceptedPushes.length > 0, MAX_RECOVERY_MS)
    expect(pushService.acceptedPushes).toMatchObject([{ payload: { warningLevel: 'emergency' } }])
  })

  test('in mid-delivery is replaced within two minutes', async ({ deployment, expect }) => {
    const { scenario, pushService } = deployment
    await deployment.addWatch(getSite(0))
    scenario.putFire(buildSiteWarning(0, 'emergency'))
    pushService.mode = 'hang'
    const worker = await deployment.startWorker()
    await waitUntil('the send to start', () => pushService.attemptedPushes.length > 0)
    await worker.sendSignal('SIGKILL')

    pushService.mode = 'accept'
    await Promise.all([
      deployment.startWorker(),
      waitUntil('the push', () => pushService.acceptedPushes.length > 0, MAX_RECOVERY_MS),
    ])
    expect(pushService.acceptedPushes).toEqual([pushService.attemptedPushes[0]])
  })

  test('at random points of a made-up day loses no rise in level', async ({
    deployment,
    expect,
  }) => {
    const { sql, proxy, clock, scenario, pushService } = deployment
    const random = createRandom(20270108)
    const sites = []
    for (let index = 0; index < 20; index += 1) {
      const token = await deployment.addWatch(getSite(index))
      sites.push({ index, token, level: 'none', expectedLevels: [] })
    }

    function reissueWarnings() {
      for (const site of sites) {
        const level = random.pickItem(['advice', 'watchAndAct', 'emergency'])
        if (getLevelRank(level) > getLevelRank(site.level)) site.expectedLevels.push(level)
        site.level = level
        scenario.putFire(buildSiteWarning(site.index, level))
      }
    }

    // The first poll measures the database traffic of one poll with its deliveries.
    let worker = await deployment.startWorker()
    let chunksPerPoll = 0
    proxy.onClientData = () => (chunksPerPoll += 1)
    reissueWarnings()
    await deployment.pollSources()
    await deployment.waitForEmptyOutbox()
    proxy.onClientData = () => {}

    for (let hour = 2; hour <= 24; hour += 2) {
      clock.setOffset(hour * HOUR_MS)
      reissueWarnings()
      const exited = killAfterChunks(worker, proxy, random.nextInteger(1, chunksPerPoll))
      await requestPoll(sql, 'vic-fires')
      await exited

      clock.setOffset(hour * HOUR_MS + MAX_RECOVERY_MS)
      worker = await deployment.startWorker()
      await deployment.waitForEmptyOutbox()
    }

    for (const { token, expectedLevels } of sites) {
      const shownLevels = pushService
        .listShownPayloads(token)
        .map((payload) => payload.warningLevel)
      expect(shownLevels).toEqual(expectedLevels)
    }
  })
})
