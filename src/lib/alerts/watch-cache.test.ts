import { expect, test } from 'vitest'
import { listTitles, offsetNorth, setUpAlertHarness } from '../../../test/support/alert-harness'
import { createWatchingPhone } from '../../../test/support/phone'
import { lockWatchIndex, warmWatchCache } from './watch-cache'

const { database, publishFire } = setUpAlertHarness()

test('a warm cache sees the watches that were added, moved and deleted since', async () => {
  await createWatchingPhone({ name: 'Unchanged' })
  const deleted = await createWatchingPhone({ name: 'Deleted' })
  const movedAway = await createWatchingPhone()
  const movedIn = await createWatchingPhone(offsetNorth(200))
  await warmWatchCache(database.sql)

  await deleted.deleteWatch()
  await movedAway.putWatch('home', { name: 'Moved away', ...offsetNorth(200) })
  await movedIn.putWatch('home', { name: 'Moved in' })
  await createWatchingPhone({ name: 'Added' })

  expect(listTitles(await publishFire()).sort()).toEqual([
    'Advice: Added',
    'Advice: Moved in',
    'Advice: Unchanged',
  ])
})

test('a watch that was loaded by a poll that rolled back is still matched', async () => {
  await warmWatchCache(database.sql)
  await createWatchingPhone()
  const failedPoll = database.sql.begin(async (transaction) => {
    await lockWatchIndex(transaction)
    throw new Error('Poll failed')
  })
  await expect(failedPoll).rejects.toThrow('Poll failed')

  expect(await publishFire()).toHaveLength(1)
})

test('a poll during the warm-up matches every watch', async () => {
  await createWatchingPhone()

  const [, pushes] = await Promise.all([warmWatchCache(database.sql), publishFire()])

  expect(pushes).toHaveLength(1)
})
