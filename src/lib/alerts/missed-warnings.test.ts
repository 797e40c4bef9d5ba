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
  async function waitForBlockedSessions(expectedCount) {
    const countBlockedSessions = async () => {
      const sessions = await database.sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
      return sessions.count
    }
    await expect.poll(countBlockedSessions, { timeout: 20_000 }).toBe(expectedCount)
  }

  /** Pauses `startFirst` at its write to `table` until `startSecond` has started and is waiting too. */
  async function runOverlapped(table, startFirst, startSecond) {
    const operations = []
    await database.sql.begin(async (transaction) => {
      await transaction`lock table ${transaction(table)} in exclusive mode`
      operations.push(startFirst())
      await waitForBlockedSessions(1)
      advanceMinutes(0.01)
      operations.push(startSecond())
      await waitForBlockedSessions(2)
    })
    await Promise.all(operations)
  }

  test('pushes once if the poll has already matched but not committed', async () => {
    const phone = createPhone()
    await phone.register()

    await runOverlapped('dataset_versions', harness.enqueueFire, () =>
      phone.putWatch('home', getSavedAt()),
    )

    expect(await pollAndDeliver()).toHaveLength(1)
    expect(await phone.listAlerts()).toHaveLength(1)
  })

  test('pushes once if the PUT has started but not committed', async () => {
    const phone = createPhone()
    await phone.register()

    await runOverlapped('watches', () => phone.putWatch('home', getSavedAt()), harness.enqueueFire)

    expect(await pollAndDeliver()).toHaveLength(1)
    expect(await phone.listAlerts()).toHaveLength(1)
  })
})
