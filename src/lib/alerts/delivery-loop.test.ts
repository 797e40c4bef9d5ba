import { setTimeout as sleep } from 'node:timers/promises'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createLocalPushChannel } from '../../../dev/push/local-channel'
import { setUpAlertHarness } from '../../../test/support/alert-harness'
import { createWatchingPhone } from '../../../test/support/phone'
import { startDeliveryLoop } from './delivery-loop'

const { advanceMinutes, database, deliverPushes, enqueueFire } = setUpAlertHarness()

const POLL_OPTIONS = { timeout: 20_000 }

function startLoop(channel, pollIntervalMs) {
  const loop = startDeliveryLoop({
    sql: database.sql,
    channel,
    getNow: () => new Date(),
    pollIntervalMs,
  })
  onTestFinished(loop.stop)
  return loop
}

test('wakes on a notification, without waiting for its poll interval', async () => {
  await createWatchingPhone()
  const channel = createLocalPushChannel()
  startLoop(channel, 600_000)

  for (const [index, fire] of [{ key: 'first' }, { key: 'second' }].entries()) {
    await enqueueFire(fire)
    await expect.poll(() => channel.sentPushes, POLL_OPTIONS).toHaveLength(index + 1)
  }
})

test('finds a retry by polling', async () => {
  await createWatchingPhone()
  await enqueueFire()
  await deliverPushes({ channel: { send: () => Promise.reject(new Error('Service unavailable')) } })
  const channel = createLocalPushChannel()
  startLoop(channel, 20)
  await sleep(100)

  advanceMinutes(1)

  await expect.poll(() => channel.sentPushes, POLL_OPTIONS).toHaveLength(1)
})

test('stop records the send in flight', async () => {
  const phone = await createWatchingPhone()
  await enqueueFire()
  const send = vi.fn(() => sleep(300))
  const loop = startLoop({ send }, 20)
  await expect.poll(() => send, POLL_OPTIONS).toHaveBeenCalled()

  await loop.stop()

  expect(await phone.listAlerts()).toMatchObject([{ sentAt: expect.any(String) }])
})
