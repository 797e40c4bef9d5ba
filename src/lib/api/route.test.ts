import { expect, test } from 'vitest'
import { sendGet } from '../../../test/support/api-request'
import { setUpTestDatabase } from '../../../test/support/database'
import { defineRoute } from './route'

setUpTestDatabase()

test.each([
  [{ monitorId: 'a\0b' }, {}, 'monitorId: must not contain a NUL character'],
  [{}, { id: 'a'.repeat(201) }, 'id: must have at most 200 characters'],
])('malformed parameter %# is a 400 that names it', async (query, params, message) => {
  const handler = defineRoute('live', async () => 'value')

  const response = await sendGet(handler, query, params)

  expect(response.status).toBe(400)
  expect(await response.json()).toEqual({ error: { code: 'invalid_input', message } })
})

test('an unexpected error is a 500 that omits its cause', async () => {
  const handler = defineRoute('live', async ({ sql }) => sql`select secret_column`)

  const response = await sendGet(handler)

  expect(response.status).toBe(500)
  expect(await response.text()).not.toContain('secret_column')
})
