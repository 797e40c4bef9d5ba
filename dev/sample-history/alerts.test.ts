import { expect, test } from 'vitest'
import { selectActiveFireEvents, selectFireRevisions } from '@/lib/db/fire-events'
import { setUpTestDatabase } from '../../test/support/database'
import { createWatchingPhone } from '../../test/support/phone'
import { seedAlertHistory, startAlertHistorySeeder } from './alerts'

const database = setUpTestDatabase()

async function createSeededPhone() {
  const phone = await createWatchingPhone()
  await seedAlertHistory(database.sql, new Date())
  return phone
}

test('an installation gets sample alerts when its first watch appears', async () => {
  const stopSeeder = startAlertHistorySeeder(database.sql, () => new Date())
  try {
    const phone = await createWatchingPhone()
    await expect.poll(() => phone.listAlerts(), { timeout: 20_000 }).toHaveLength(4)
  } finally {
    await stopSeeder()
  }
})

test('a second watch adds no more alerts', async () => {
  const phone = await createSeededPhone()

  await phone.putWatch('work')
  await seedAlertHistory(database.sql, new Date())

  expect(await phone.listAlerts()).toHaveLength(4)
})

test('the sample warning has a history of levels', async () => {
  const [{ eventId }] = await (await createSeededPhone()).listAlerts()

  const revisions = await selectFireRevisions(database.sql, eventId)

  expect(revisions.map(({ warningLevel }) => warningLevel)).toEqual([
    'advice',
    'watchAndAct',
    'emergency',
    'advice',
  ])
})

test('the sample fires are not listed as active', async () => {
  await createSeededPhone()
  expect(await selectActiveFireEvents(database.sql)).toEqual([])
})
