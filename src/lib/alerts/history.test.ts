import { expect, test } from 'vitest'
import { listTitles, setUpAlertHarness } from '../../../test/support/alert-harness'
import { createPhone, createWatchingPhone } from '../../../test/support/phone'
import { pruneAlerts, selectOutboxBacklog } from '../db/outbox'

const { advanceMinutes, database, enqueueFire, publishFire, putFire } = setUpAlertHarness()

const DAY_MINUTES = 24 * 60

async function listNonEmptyTables(tables) {
  const rowCounts = await Promise.all(
    tables.map(async (table) => (await database.sql`select from ${database.sql(table)}`).count),
  )
  return tables.filter((_, index) => rowCounts[index] > 0)
}

test('the log lists sent and unsent alerts, newest first', async () => {
  const phone = await createWatchingPhone()
  await publishFire({ key: 'first', warningLevel: 'emergency' })
  await enqueueFire({ key: 'second' })

  expect(listTitles(await phone.listAlerts())).toEqual(['Advice: Home', 'Emergency Warning: Home'])
})

test('the log keeps an alert that no channel sent for 30 days', async () => {
  const phone = await createWatchingPhone()
  await enqueueFire()

  advanceMinutes(30 * DAY_MINUTES - 1)
  await pruneAlerts(database.sql, new Date())
  expect(await phone.listAlerts()).toMatchObject([{ title: 'Advice: Home', sentAt: null }])
  advanceMinutes(1)
  expect(await phone.listAlerts()).toEqual([])
})

test('the log keeps sent alerts after their watch is switched off', async () => {
  const phone = await createWatchingPhone()
  await publishFire()

  await phone.putWatch('home', { enabled: false })

  expect(await phone.listAlerts()).toMatchObject([{ placeId: 'home', title: 'Advice: Home' }])
})

test('the log returns at most 1000 entries, the most severe of a poll first', async () => {
  const phone = createPhone()
  for (let index = 0; index < 20; index += 1) await phone.putWatch(`place-${index}`)
  for (let index = 0; index < 50; index += 1) putFire({ key: `advice-${index}` })
  await enqueueFire({ warningLevel: 'emergency' })

  const alerts = await phone.listAlerts()

  expect(alerts).toHaveLength(1000)
  expect(alerts.filter(({ warningLevel }) => warningLevel === 'emergency')).toHaveLength(20)
})

test('a watch with no contact for 300 days still pushes', async () => {
  await createWatchingPhone()
  advanceMinutes(300 * DAY_MINUTES)
  await pruneAlerts(database.sql, new Date())

  expect(await publishFire()).toHaveLength(1)
})

test('pruning deletes all alert data after 30 days', async () => {
  const tables = [
    'alert_history',
    'alert_snapshots',
    'former_watches',
    'watch_tombstones',
    'rate_limits',
  ]
  const phone = await createWatchingPhone()
  await publishFire()
  await phone.deleteWatch()
  expect(await listNonEmptyTables(tables)).toEqual(tables)

  advanceMinutes(30 * DAY_MINUTES)
  await pruneAlerts(database.sql, new Date())

  expect(await listNonEmptyTables(tables)).toEqual([])
})

test('deleting an installation erases its token, watches and alerts at once', async () => {
  const tables = ['installations', 'watches', 'former_watches', 'outbox', 'alert_history']
  const phone = await createWatchingPhone()
  await phone.putWatch('old')
  await publishFire({ key: 'sent' })
  await phone.deleteWatch('old')
  await enqueueFire({ key: 'unsent' })
  expect(await listNonEmptyTables(tables)).toEqual(tables)

  await phone.deleteInstallation()

  expect(await listNonEmptyTables(tables)).toEqual([])
})

test('the backlog counts unsent pushes that have a token', async () => {
  await createWatchingPhone()
  await createPhone().putWatch()
  await enqueueFire()

  expect(await selectOutboxBacklog(database.sql, new Date())).toEqual({
    pendingCount: 1,
    oldestCreatedAt: new Date(),
  })
})
