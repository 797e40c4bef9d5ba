import { sourceSchema } from '@southerly/core'
import { expect, test } from 'vitest'
import { storePollSuccess } from '../../../../test/support/api-data'
import { readValidBody, sendGet } from '../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../test/support/database'
import { GET } from './route'

const database = setUpTestDatabase()

async function getSources() {
  return readValidBody(await sendGet(GET), sourceSchema.array())
}

test('all 24 sources are unavailable before the first poll', async () => {
  const sources = await getSources()

  expect(sources.map(({ isAvailable }) => isAvailable)).toEqual(Array(24).fill(false))
})

test('a poll shows in the next response', async () => {
  const polledAt = new Date()
  await getSources()

  await storePollSuccess(database.sql, 'nsw-fires', polledAt)

  expect((await getSources()).find(({ id }) => id === 'nsw-fires')).toMatchObject({
    status: 'ok',
    lastFetchedAt: polledAt.toISOString(),
    lastSuccessAt: polledAt.toISOString(),
  })
})
