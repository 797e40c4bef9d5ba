import { expect, test } from 'vitest'
import { setUpTestDatabase } from '../../test/support/database'
import { pollRecording, recordResponses } from '../../test/support/source-responses'
import { seedReadingHistory } from './readings'

const NOW = new Date('2027-01-08T05:20:00Z')
const database = setUpTestDatabase()

async function pollAndSeed(sourceId) {
  await pollRecording(database.sql, await recordResponses(sourceId, NOW))
  await seedReadingHistory(database.sql, NOW)
}

function selectReadings(monitorName) {
  return database.sql`
    select observed_at, pm25 from readings join monitors on id = monitor_id
    where name = ${monitorName} order by observed_at`
}

test('a feed with only the latest hour gets eight days of history on its own hours', async () => {
  await pollAndSeed('nt-air')

  const readings = await selectReadings('Katherine')

  expect(readings).toHaveLength(8 * 24)
  expect(readings[0].observedAt).toEqual(new Date('2026-12-31T05:30:00Z'))
})

test('seeding again changes nothing', async () => {
  await pollAndSeed('vic-air')
  const expectedReadings = await selectReadings('Footscray')

  await seedReadingHistory(database.sql, NOW)

  expect(await selectReadings('Footscray')).toEqual(expectedReadings)
})

test('a stale monitor gets no newer reading', async () => {
  await pollAndSeed('nsw-air')

  expect((await selectReadings('Bathurst')).at(-1).observedAt).toEqual(
    new Date('2027-01-08T00:00:00Z'),
  )
})
