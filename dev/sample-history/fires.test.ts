import { expect, test } from 'vitest'
import { selectFireRevisions } from '@/lib/db/fire-events'
import { setUpTestDatabase } from '../../test/support/database'
import { pollRecording, recordResponses } from '../../test/support/source-responses'
import { seedFireHistory } from './fires'

const NOW = new Date('2027-01-08T05:20:00Z')
const database = setUpTestDatabase()

test('a sample Emergency Warning rises through each level once, however often it is seeded', async () => {
  const { sql } = database
  await pollRecording(sql, await recordResponses('wa-warnings', NOW))

  await seedFireHistory(sql)
  await seedFireHistory(sql)

  const [{ id }] = await sql`select id from fire_events where warning_level = 'emergency'`
  const levels = (await selectFireRevisions(sql, id)).map((revision) => revision.warningLevel)
  expect(levels).toEqual(['advice', 'watchAndAct', 'emergency'])
})
