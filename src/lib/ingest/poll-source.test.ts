import { beforeEach, describe, expect, test, vi } from 'vitest'
import { setUpTestDatabase } from '../../../test/support/database'
import { createWatchingPhone, HOME } from '../../../test/support/phone'
import { setUpPoller } from '../../../test/support/poller'
import { selectDatasetVersions } from '../db/dataset-versions'
import {
  pruneFireEvents,
  selectActiveFireEvents,
  selectFireEventsByIds,
  selectFireRevisions,
} from '../db/fire-events'
import { createHttpClient } from '../http/client'

const ADVICE = {
  ...HOME,
  key: 'example',
  state: 'VIC',
  kind: 'warning',
  warningLevel: 'advice',
  locality: 'Example Creek',
  areaRadiusKm: 3,
}
const EMERGENCY = { ...ADVICE, warningLevel: 'emergency' }

const database = setUpTestDatabase()
const poller = setUpPoller(database, 'vic-fires')
const selectEvents = () => selectActiveFireEvents(database.sql)

/** Starts a poll and resolves once it has its response. The poll continues after `resume()`. */
async function startPausedPoll() {
  let resume
  const result = poller.runPoll({
    sendRequest: async (request) => {
      const response = await createHttpClient()(request)
      await new Promise((resolve) => (resume = resolve))
      return response
    },
  })
  await vi.waitUntil(() => resume, 30_000)
  return { result, resume }
}

beforeEach(() => poller.scenario.putFire(ADVICE))

describe('storage', () => {
  test('keeps one row with its revisions across re-issues', async () => {
    for (const fire of [ADVICE, ADVICE, EMERGENCY]) {
      poller.scenario.putFire(fire)
      await poller.runPoll()
    }
    const events = await selectEvents()
    expect(events).toHaveLength(1)
    expect(await selectFireRevisions(database.sql, events[0].id)).toMatchObject([
      { warningLevel: 'advice' },
      { warningLevel: 'emergency' },
    ])
  })

  test('writes no event for an unchanged response', async () => {
    const selectRowVersions = () => database.sql`select xmin::text from fire_events`
    await poller.runPoll()
    const rowVersions = await selectRowVersions()
    poller.advanceMinutes(1)
    await poller.runPoll()
    expect(await selectRowVersions()).toEqual(rowVersions)
    expect((await selectDatasetVersions(database.sql)).get('fires')).toBe('1')
  })

  test('gives a retired id to a re-issue within 10 minutes', async () => {
    await poller.runPoll()
    const [{ id }] = await selectEvents()
    poller.scenario.fires.clear()
    await poller.runPoll()
    await poller.runPoll()
    poller.advanceMinutes(9)
    poller.scenario.putFire({ ...ADVICE, key: 'other' })
    await poller.runPoll()
    expect(await selectEvents()).toMatchObject([{ id }])
  })

  test('stores text that contains a NUL character or a lone surrogate', async () => {
    poller.scenario.putFire({ ...ADVICE, text: 'Leave\0 now \ud83d' })
    await poller.runPoll()
    expect((await selectEvents())[0].description).toContain('Leave now')
  })

  test.each([
    { dayCount: 31, expectedCount: 1 },
    { dayCount: 36, expectedCount: 0 },
  ])(
    'keeps $expectedCount retired events after $dayCount days',
    async ({ dayCount, expectedCount }) => {
      await poller.runPoll()
      const [{ id }] = await selectEvents()
      poller.scenario.fires.clear()
      await poller.runPoll()
      await poller.runPoll()
      poller.advanceMinutes(dayCount * 24 * 60)
      await pruneFireEvents(database.sql, poller.getNow())
      expect(await selectFireEventsByIds(database.sql, [id])).toHaveLength(expectedCount)
    },
  )
})

describe('failures', () => {
  test('keeps the stored events and records the cause', async () => {
    await poller.runPoll()
    const lastSuccessAt = poller.getNow()
    poller.scenario.faults.set('vic-fires', 'serverError')
    poller.advanceMinutes(1)
    await poller.runPoll()
    await poller.runPoll()
    expect(await selectEvents()).toMatchObject([{ missingSince: null }])
    expect(await poller.selectState()).toMatchObject({
      lastSuccessAt,
      lastAttemptAt: poller.getNow(),
      lastError: 'The provider responded with HTTP 500',
    })
  })

  test('commits a change only together with its alerts', async () => {
    const phone = await createWatchingPhone()
    await database.sql`alter table outbox add constraint reject_rows check (false)`
    await poller.runPoll({ getNow: () => new Date() })
    expect(await selectEvents()).toEqual([])
    expect((await poller.selectState()).lastError).toBe('The server could not store the data')

    await database.sql`alter table outbox drop constraint reject_rows`
    await poller.runPoll({ getNow: () => new Date() })
    expect(await phone.listAlerts()).toHaveLength(1)
  })

  test('records a source that is not configured and sends no request', async () => {
    const sendRequest = vi.fn()
    await poller.runPoll({
      sendRequest,
      provider: { baseUrl: '', credential: null, isConfigured: false },
    })
    expect(sendRequest).not.toHaveBeenCalled()
    expect(await poller.selectState()).toMatchObject({ isConfigured: false, lastAttemptAt: null })
  })

  test('does not record a cancelled poll as a failure', async () => {
    const signal = AbortSignal.abort()
    const result = await poller.runPoll({ signal, sendRequest: createHttpClient({ signal }) })
    expect(result.status).toBe('skipped')
    expect(await poller.selectState()).toBeUndefined()
  })
})

describe('locking', () => {
  test('skips a poll while another holds the lock', async () => {
    const pausedPoll = await startPausedPoll()
    expect((await poller.runPoll()).status).toBe('skipped')
    pausedPoll.resume()
    expect((await pausedPoll.result).status).toBe('succeeded')
  })

  test('never stores the older response of a poll that lost its connection', async () => {
    const pausedPoll = await startPausedPoll()
    await database.sql`
      select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and state = 'idle in transaction'`
    poller.scenario.putFire(EMERGENCY)
    await poller.runPoll()

    pausedPoll.resume()
    expect((await pausedPoll.result).status).toBe('failed')
    await poller.runPoll()
    const [{ id }] = await selectEvents()
    expect(await selectFireRevisions(database.sql, id)).toMatchObject([
      { warningLevel: 'emergency' },
    ])
  })
})
