import { MINUTE_MS } from '@southerly/core'
import { expect, test } from 'vitest'
import { recordHeartbeat } from '@/lib/db/worker-heartbeats'
import { SOURCES } from '@/lib/sources/catalog'
import { storePollSuccess } from '../../../../test/support/api-data'
import { sendGet } from '../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../test/support/database'
import { GET } from './route'

const database = setUpTestDatabase()

async function storeServerState({
  heartbeatAgeMs = 0,
  hasPushChannel = true,
  isPolled = () => true,
} = {}) {
  const seenAt = new Date(Date.now() - heartbeatAgeMs)
  await recordHeartbeat(database.sql, { workerId: 'worker', seenAt, hasPushChannel })
  for (const source of SOURCES.filter(isPolled)) await storePollSuccess(database.sql, source.id)
}

async function storeUnsentPush(ageMinutes) {
  const createdAt = new Date(Date.now() - ageMinutes * MINUTE_MS)
  await database.sql`
    insert into installations (install_id_hash, push_token, created_at) values ('hash', 'token', ${createdAt})`
  await database.sql`
    insert into outbox (installation_id, created_at, priority, watch_ids, snapshot_ids, distances_metres)
    select id, created_at, 0, '{}', '{}', '{}' from installations`
}

async function getHealthSummary() {
  const response = await sendGet(GET)
  const { status, problems } = await response.json()
  return [response.status, status, problems.map(({ code }) => code)]
}

test('a running worker, current sources and a recent push are ok', async () => {
  await storeServerState()
  await storeUnsentPush(4)

  expect(await getHealthSummary()).toEqual([200, 'ok', []])
})

test('a worker without a heartbeat for over a minute is failing', async () => {
  await storeServerState({ heartbeatAgeMs: 61_000 })

  expect(await getHealthSummary()).toEqual([503, 'failing', ['worker_down']])
})

test('a database that no worker has used is failing', async () => {
  expect(await getHealthSummary()).toEqual([
    503,
    'failing',
    expect.arrayContaining(['worker_down']),
  ])
})

test('a push that is unsent for over 5 minutes is failing', async () => {
  await storeServerState()
  await storeUnsentPush(6)

  expect(await getHealthSummary()).toEqual([503, 'failing', ['outbox_delayed']])
})

test('without a push channel, an unsent push is not a delay', async () => {
  await storeServerState({ hasPushChannel: false })
  await storeUnsentPush(6)

  expect(await getHealthSummary()).toEqual([200, 'degraded', ['no_push_channel']])
})

test('without a push channel, the body says that no push is sent', async () => {
  await storeServerState({ hasPushChannel: false })

  expect(await (await sendGet(GET)).text()).toContain('no push is sent')
})

test('one unavailable source is degraded and is named', async () => {
  await storeServerState({ isPolled: ({ id }) => id !== 'nsw-fires' })

  expect(await (await sendGet(GET)).json()).toMatchObject({
    status: 'degraded',
    unavailableSourceIds: ['nsw-fires'],
  })
})

test('the loss of every fire source is failing', async () => {
  await storeServerState({ isPolled: ({ kind }) => kind !== 'fires' })

  expect(await getHealthSummary()).toEqual([
    503,
    'failing',
    ['no_fire_source', 'sources_unavailable'],
  ])
})
