import { setTimeout as sleep } from 'node:timers/promises'
import { describe, expect, test, vi } from 'vitest'
import { listTitles, offsetNorth, setUpAlertHarness } from '../../../test/support/alert-harness'
import { HOME, createPhone, createWatchingPhone } from '../../../test/support/phone'
import { claimPushes } from './claim-pushes'

const { advanceMinutes, database, deliverPushes, enqueueFire, publishFire } = setUpAlertHarness()

const EMERGENCY = { key: 'emergency', warningLevel: 'emergency' }
const POLL_OPTIONS = { timeout: 20_000 }

/** Returns the payloads that were attempted. */
async function failDelivery() {
  const send = vi.fn().mockRejectedValue(new Error('Service unavailable'))
  await deliverPushes({ channel: { send } })
  return send.mock.calls.map(([, payload]) => payload)
}

/** Starts a delivery whose first send stays in flight until `finish` is called. */
async function startBlockedDelivery() {
  let resolveSend
  const send = vi.fn().mockReturnValueOnce(new Promise((resolve) => (resolveSend = resolve)))
  const delivery = deliverPushes({ channel: { send } })
  await expect.poll(() => send, POLL_OPTIONS).toHaveBeenCalled()
  return {
    listSentTitles: () => send.mock.calls.map(([, payload]) => payload.title),
    finish: () => {
      resolveSend()
      return delivery
    },
  }
}

async function seedWatchesAtHome(count) {
  await database.sql`
    with created as (
      insert into installations (install_id_hash, push_token, created_at)
      select number::text::bytea, 'seeded-' || number, now() from generate_series(1, ${count}::integer) as number
      returning id
    )
    insert into watches (installation_id, place_id, name, lat, lon, time_zone, fire_mode,
      include_planned_burns, radius_km, pm25_threshold, is_current_location, saved_at)
    select id, 'home', 'Home', ${HOME.lat}, ${HOME.lon}, 'Australia/Melbourne', 'all', false, 25, 25, false, now()
    from created`
}

describe('retries', () => {
  test('a push that fails twice is delivered once under one id, and logged as sent only then', async () => {
    const phone = await createWatchingPhone()
    await enqueueFire()
    const [firstAttempt] = await failDelivery()
    advanceMinutes(1)
    expect(await failDelivery()).toEqual([firstAttempt])
    expect(await phone.listAlerts()).toMatchObject([{ sentAt: null }])
    advanceMinutes(1)

    expect(await deliverPushes()).toEqual([firstAttempt])
    expect(await phone.listAlerts()).toMatchObject([{ sentAt: new Date().toISOString() }])
    advanceMinutes(5)
    expect(await deliverPushes()).toEqual([])
  })

  test('the delay doubles from 2 s up to a minute', async () => {
    await createWatchingPhone()
    await enqueueFire()
    await failDelivery()

    for (const delaySeconds of [2, 4, 8, 16, 32, 60, 60]) {
      vi.setSystemTime(Date.now() + delaySeconds * 1000 - 1)
      expect(await failDelivery()).toHaveLength(0)
      vi.setSystemTime(Date.now() + 1)
      expect(await failDelivery()).toHaveLength(1)
    }
  })

  test.each([
    [359, 1],
    [360, 0],
  ])(
    'after %d minutes unsent, %d pushes are delivered and the log keeps the alert',
    async (minutes, pushCount) => {
      const phone = await createWatchingPhone()
      await enqueueFire()
      advanceMinutes(minutes)

      expect(await deliverPushes()).toHaveLength(pushCount)
      expect(await phone.listAlerts()).toHaveLength(1)
    },
  )

  test.each([
    ['never settles', () => new Promise(() => {})],
    [
      'throws synchronously',
      () => {
        throw new Error('Not connected')
      },
    ],
  ])('a send that %s is retried', async (_name, send) => {
    await createWatchingPhone()
    await enqueueFire()
    await deliverPushes({ channel: { send }, sendTimeoutMs: 20 })
    advanceMinutes(0.1)

    expect(await deliverPushes()).toHaveLength(1)
  })

  test('a push claimed by a worker that died is sent once its lease expires', async () => {
    await createWatchingPhone()
    await enqueueFire()
    const expiresAt = new Date(Date.now() + 60_000)
    await claimPushes(database.sql, {
      holderId: crypto.randomUUID(),
      maxCount: 1,
      now: new Date(),
      expiresAt,
    })

    expect(await deliverPushes()).toEqual([])
    advanceMinutes(1)
    expect(await deliverPushes()).toHaveLength(1)
  })
})

describe('order', () => {
  test('an Advice that waits on a retry is folded into a later emergency', async () => {
    const phone = await createWatchingPhone()
    await enqueueFire()
    const [failedAttempt] = await failDelivery()

    const pushes = await publishFire(EMERGENCY)
    advanceMinutes(5)
    pushes.push(...(await deliverPushes()))

    expect(listTitles(pushes)).toEqual(['Emergency Warning: Home'])
    expect(pushes[0].id).not.toBe(failedAttempt.id)
    expect(await phone.listAlerts()).toMatchObject([
      { sentAt: expect.any(String) },
      { sentAt: expect.any(String) },
    ])
  })

  test('an emergency is sent before an older backlog', async () => {
    await seedWatchesAtHome(1200)
    await createWatchingPhone({ name: 'Farm', ...offsetNorth(200) })
    await enqueueFire()

    const pushes = await publishFire({ ...EMERGENCY, ...offsetNorth(200) })

    expect(pushes).toHaveLength(1201)
    expect(listTitles(pushes).indexOf('Emergency Warning: Farm')).toBe(0)
  })

  test('a second worker does not overtake a send in flight to the same phone', async () => {
    await createWatchingPhone()
    await enqueueFire()
    const firstWorker = await startBlockedDelivery()

    expect(await publishFire(EMERGENCY)).toEqual([])
    await firstWorker.finish()
    expect(firstWorker.listSentTitles()).toEqual(['Advice: Home', 'Emergency Warning: Home'])
  })

  test('a send that hangs does not delay a later push to another phone', async () => {
    await createWatchingPhone()
    await createWatchingPhone({ name: 'Farm', ...offsetNorth(200) })
    await enqueueFire()
    const worker = await startBlockedDelivery()

    await enqueueFire({ ...EMERGENCY, ...offsetNorth(200) })

    await expect
      .poll(worker.listSentTitles, { timeout: 10_000 })
      .toContain('Emergency Warning: Farm')
    await worker.finish()
  })

  test('two workers send each push once', async () => {
    await seedWatchesAtHome(2000)
    await enqueueFire()
    const send = vi.fn(() => sleep(5))

    await Promise.all([deliverPushes({ channel: { send } }), deliverPushes({ channel: { send } })])

    expect(send).toHaveBeenCalledTimes(2000)
    expect(new Set(send.mock.calls.map(([token]) => token)).size).toBe(2000)
  })

  test('a lower push names the higher warning that is active at another watched place', async () => {
    const phone = await createWatchingPhone()
    await phone.putWatch('farm', { name: 'Farm', ...offsetNorth(200) })
    await publishFire({ ...EMERGENCY, ...offsetNorth(200), areaRadiusKm: 5, action: 'Leave Now' })

    const [push] = await publishFire()

    expect(push.body).toContain(
      'Emergency Warning still active for Farm (inside warning area): Leave Now.',
    )
  })

  test('a lower push does not name a warning that has since been downgraded', async () => {
    await createWatchingPhone()
    await publishFire({ ...EMERGENCY, areaRadiusKm: 5 })
    await publishFire({ ...EMERGENCY, areaRadiusKm: 5, warningLevel: 'advice' })

    const [push] = await publishFire()

    expect(push.body).not.toContain('Emergency Warning')
  })
})

describe('tokens', () => {
  test('a dead token is cleared, so it is not tried again', async () => {
    await createWatchingPhone()
    await enqueueFire()
    await deliverPushes({ channel: { send: async () => 'invalidToken' } })

    expect(await publishFire(EMERGENCY)).toEqual([])
    expect(await database.sql`select push_token from installations`).toEqual([{ pushToken: null }])
  })

  test('a push with no token waits in the log, and is sent when a token arrives', async () => {
    const phone = createPhone()
    await phone.putWatch()
    expect(await publishFire()).toEqual([])
    expect(await phone.listAlerts()).toMatchObject([{ sentAt: null }])

    await phone.register()

    expect(await deliverPushes()).toHaveLength(1)
  })

  test('a token registered by a new installation no longer gets the pushes of the old one', async () => {
    const oldInstallation = await createWatchingPhone({ name: 'Old' })
    const newInstallation = await createWatchingPhone({ name: 'New' })

    await newInstallation.register(oldInstallation.token)

    expect(listTitles(await publishFire())).toEqual(['Advice: New'])
  })
})

describe('removed watches', () => {
  test.each([
    ['deleting the watch', (phone) => phone.deleteWatch()],
    ['disabling the watch', (phone) => phone.putWatch('home', { enabled: false })],
    ['deleting the installation', (phone) => phone.deleteInstallation()],
  ])('%s drops its unsent alerts and stops later ones', async (_name, removeWatch) => {
    const phone = await createWatchingPhone()
    await enqueueFire()

    await removeWatch(phone)
    await enqueueFire(EMERGENCY)

    expect(await database.sql`select id from outbox`).toEqual([])
  })

  test('a shared push keeps the matches of the remaining watch', async () => {
    const phone = await createWatchingPhone()
    await phone.putWatch('mum', { name: 'Mum', ...offsetNorth(1) })
    await enqueueFire()

    await phone.deleteWatch('mum')

    expect(await deliverPushes()).toMatchObject([
      { placeIds: ['home'], body: expect.stringContaining('Home: 5 km away') },
    ])
  })
})
