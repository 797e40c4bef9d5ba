import { renderToStaticMarkup } from 'react-dom/server'
import { expect, test } from 'vitest'
import { getApiDatabase } from '@/lib/api/database'
import { recordPollFailure, recordPollSuccess } from '@/lib/db/source-states'
import { storePollSuccess } from '../../../test/support/api-data'
import { setUpTestDatabase } from '../../../test/support/database'
import StatusPage from './page'

const database = setUpTestDatabase()

async function renderPage() {
  return renderToStaticMarkup(await StatusPage())
}

test('counts the sources that are up to date', async () => {
  await storePollSuccess(database.sql, 'nsw-fires')

  expect(await renderPage()).toContain('1 of 24 sources up to date.')
})

test("shows a provider's error as text", async () => {
  await recordPollFailure(database.sql, 'nsw-fires', 'Unexpected <script>', new Date())

  expect(await renderPage()).toContain('The last check failed: Unexpected &lt;script&gt;')
})

async function storeIncompletePoll(sourceId) {
  const summary = { builtAt: null, newestItemAt: null, rejectedCount: 0, isIncomplete: true }
  await recordPollSuccess(database.sql, sourceId, summary, new Date())
}

test('says that a source is incomplete although no record was rejected', async () => {
  await storeIncompletePoll('hotspots')

  expect(await renderPage()).toContain('>Incomplete<')
})

test('does not count an incomplete source as up to date', async () => {
  await storeIncompletePoll('nsw-fires')

  expect(await renderPage()).toContain('0 of 24 sources up to date.')
})

test('says that all data is unavailable without a database', async () => {
  await getApiDatabase().end()

  expect(await renderPage()).toContain('all data is unavailable')
})
