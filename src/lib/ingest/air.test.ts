import { expect, test } from 'vitest'
import { setUpTestDatabase } from '../../../test/support/database'
import { createWatchingPhone } from '../../../test/support/phone'
import { setUpPoller } from '../../../test/support/poller'
import { selectDatasetVersions } from '../db/dataset-versions'

const database = setUpTestDatabase()
const poller = setUpPoller(database, 'nsw-air')

test('enqueues one push for a reading above the threshold that is polled twice', async () => {
  await createWatchingPhone({ lat: -33.71, lon: 150.3, pm25Threshold: 200 })
  poller.scenario.addReading('Katoomba', { observedAt: poller.getNow(), pm25: 210 })
  await poller.runPoll()
  await poller.runPoll()
  expect(await database.sql`select id from outbox`).toHaveLength(1)
})

test('leaves the dataset version alone for an unchanged response', async () => {
  await poller.runPoll()
  await poller.runPoll()
  expect((await selectDatasetVersions(database.sql)).get('air')).toBe('1')
})
