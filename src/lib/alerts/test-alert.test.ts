import { expect, test } from 'vitest'
import { listTitles, setUpAlertHarness } from '../../../test/support/alert-harness'
import { createWatchingPhone } from '../../../test/support/phone'

const { deliverPushes, enqueueFire, publishFire } = setUpAlertHarness()

test('a test alert is delivered and logged as a test', async () => {
  const phone = await createWatchingPhone()

  expect(await phone.requestTestAlert()).toMatchObject({ status: 204 })

  expect(await deliverPushes()).toMatchObject([
    { type: 'test', title: 'Test alert: Home', placeIds: ['home'] },
  ])
  expect(await phone.listAlerts()).toMatchObject([{ type: 'test', sentAt: expect.any(String) }])
})

test('a test alert does not displace an unsent real alert', async () => {
  const phone = await createWatchingPhone()
  await enqueueFire({ kind: 'incident', warningLevel: 'none' })
  await phone.requestTestAlert()

  const pushes = await deliverPushes()

  expect(listTitles(pushes)).toEqual(['Incident: Home'])
  expect(pushes[0].body).not.toMatch(/test|more/i)
})

test('a test alert names an active warning, and says that it is not part of the test', async () => {
  const phone = await createWatchingPhone()
  await publishFire({ warningLevel: 'emergency' })
  await phone.requestTestAlert()

  const [push] = await deliverPushes()

  expect(push.body).toContain('Not a test: Emergency Warning still active for Home (5 km away)')
})

test('only a real alert sets lastAlertAt', async () => {
  const phone = await createWatchingPhone()

  await phone.requestTestAlert()
  expect(await phone.listWatches()).toMatchObject([{ lastAlertAt: null }])
  await publishFire()
  expect(await phone.listWatches()).toMatchObject([{ lastAlertAt: new Date().toISOString() }])
})

test('a place with no watch gets a 404', async () => {
  const phone = await createWatchingPhone()

  expect(await phone.requestTestAlert('elsewhere')).toMatchObject({ status: 404 })
})

test('the sixth test alert in ten minutes is refused', async () => {
  const phone = await createWatchingPhone()

  const responses = await Promise.all(Array.from({ length: 6 }, () => phone.requestTestAlert()))

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429])
  expect(await phone.listAlerts()).toHaveLength(5)
})
