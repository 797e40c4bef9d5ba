import { renderToStaticMarkup } from 'react-dom/server'
import { expect, test } from 'vitest'
import { getApiDatabase } from '@/lib/api/database'
import { recordPollFailure } from '@/lib/db/source-states'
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

test('says that all data is unavailable without a database', async () => {
  await getApiDatabase().end()

  expect(await renderPage()).toContain('all data is unavailable')
})
