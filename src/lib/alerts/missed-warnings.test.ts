import { describe, expect, test } from 'vitest'
import { listTitles, offsetNorth, setUpAlertHarness } from '../../../test/support/alert-harness'
import { HOME, createPhone, createWatchingPhone } from '../../../test/support/phone'

const harness = setUpAlertHarness()
const { advanceMinutes, database, deliverPushes, pollAndDeliver, publishFire } = harness

const FAR_AWAY = offsetNorth(200)

function getSavedAt() {
  return { savedAt: new Date().toISOString() }
}

describe('a warning that was there before the edit', () => {
  test.each([
    ['saving', { enabled: false }],
    ['moving', FAR_AWAY],
    ['widening', { radiusKm: 10 }],
  ])('%s a watch sends nothing', async (_name, earlierSettings) => {
    const phone = await createWatchingPhone(earlierSettings)
    await publishFire({ warningLevel: 'emergency', ...offsetNorth(20) })
    advanceMinutes(1)

    await phone.putWatch('home', getSavedAt())

    expect(await pollAndDeliver()).toEqual([])
  })

  test('re-enabling a watch sends nothing', async () => {
    const phone = await createWatchingPhone()
    await phone.putWatch('home', { enabled: false })
    await publishFire()
    advanceMinutes(1)

    await phone.putWatch('home', getSavedAt())

    expect(await pollAndDeliver()).toEqual([])
  })
})

describe('a watch that reaches the server late', () => {
  async function syncAfter(publishEvent, phone = createPhone()) {
    const savedAt = getSavedAt()
    advanceMinutes(10)
    await publishEvent()
    advanceMinutes(20)
    await phone.register()
    await phone.putWatch('home', savedAt)
    return { phone, savedAt }
  }

  test('an emergency that appeared after it was saved pushes once on sync', async () => {
    await syncAfter(() => publishFire({ warningLevel: 'emergency' }))

    expect(listTitles(await pollAndDeliver())).toEqual(['Emergency Warning: Home'])
  })

  test('a warning that rose after it was saved pushes on sync', async () => {
    await publishFire({ areaRadiusKm: 2 })
    advanceMinutes(1)
    await syncAfter(() => publishFire({ areaRadiusKm: 2, warningLevel: 'watchAndAct' }))

    expect(listTitles(await deliverPushes())).toEqual(['Watch and Act: Home'])
  })

  test('an incident does not push on sync', async () => {
    await syncAfter(() => publishFire({ kind: 'incident', warningLevel: 'none' }))

    expect(await deliverPushes()).toEqual([])
  })

  test('repeating the PUT does not push again', async () => {
    const { phone, savedAt } = await syncAfter(publishFire)
    await deliverPushes()

    await phone.putWatch('home', savedAt)

    expect(await deliverPushes()).toEqual([])
  })

  test('a late edit does not repeat a warning that the earlier version was sent', async () => {
    const phone = await createWatchingPhone({ name: 'Old name' })
    advanceMinutes(1)
    await syncAfter(publishFire, phone)

    expect(await deliverPushes()).toEqual([])
  })
})

describe('a current location that moves', () => {
  async function moveTo(destination) {
    const settings = { isCurrentLocation: true, ...getSavedAt() }
    const phone = await createWatchingPhone({ ...settings, ...FAR_AWAY })
    advanceMinutes(1)
    await publishFire({ ...HOME, areaRadiusKm: 5 })
    await phone.putWatch('home', { ...settings, ...destination })
    return { phone, settings }
  }

  test('pushes for a warning that now covers it', async () => {
    await moveTo(HOME)

    expect(await deliverPushes()).toMatchObject([
      { body: expect.stringContaining('Inside warning area') },
    ])
  })

  test('does not push for a warning that is only nearby', async () => {
    await moveTo(offsetNorth(15))

    expect(await deliverPushes()).toEqual([])
  })

  test('does not push again while it stays inside the area', async () => {
    const { phone, settings } = await moveTo(HOME)
    await deliverPushes()

    await phone.putWatch('home', { ...settings, ...offsetNorth(1) })

    expect(await deliverPushes()).toEqual([])
  })
})

describe('a PUT that overlaps a poll with a new warning', () => {
  async function waitForSessions(minCount, condition) {
    const countSessions = async () => {
      const sessions = await database.sql`
        select from pg_stat_activity where datname = current_database() and ${condition}`
      return sessions.count
    }
    await expect.poll(countSessions, { timeout: 20_000 }).toBeGreaterThanOrEqual(minCount)
  }

  function waitForBlockedSessions(minCount) {
    return waitForSessions(minCount, database.sql`wait_event_type = 'Lock'`)
  }

  /** Blocks writes to `table` until `startOperations` returns, then waits for the operations that it started. */
  async function runWithBlockedTable(table, startOperations) {
    const { operations } = await database.sql.begin(async (transaction) => {
      await transaction`lock table ${transaction(table)} in exclusive mode`
      return { operations: await startOperations() }
    })
    await Promise.all(operations)
  }

  test('alerts once if the poll has matched but not committed, with more PUTs than connections', async () => {
    const phones = Array.from({ length: 15 }, () => createPhone())
    await Promise.all(phones.map((phone) => phone.register()))

    await runWithBlockedTable('dataset_versions', async () => {
      const poll = harness.enqueueFire()
      await waitForBlockedSessions(1)
      advanceMinutes(0.01)
      const puts = phones.map((phone) => phone.putWatch('home', getSavedAt()))
      // A PUT rolls back when it finds the lock taken, and the read queues behind the other PUTs.
      await waitForSessions(1, database.sql`query ilike 'rollback%'`)
      await phones[0].listWatches()
      return [poll, ...puts]
    })

    expect(await pollAndDeliver()).toHaveLength(phones.length)
    for (const phone of phones) expect(await phone.listAlerts()).toHaveLength(1)
  })

  test('alerts once if the PUT has started but not committed', async () => {
    const phone = createPhone()
    await phone.register()

    await runWithBlockedTable('watches', async () => {
      const put = phone.putWatch('home', getSavedAt())
      await waitForBlockedSessions(1)
      const poll = harness.enqueueFire()
      await waitForBlockedSessions(2)
      return [put, poll]
    })

    expect(await pollAndDeliver()).toHaveLength(1)
    expect(await phone.listAlerts()).toHaveLength(1)
  })
})
