import { expect, test } from 'vitest'
import { GET } from '@/app/(api)/sources/route'
import { setUpTestDatabase } from '../../../test/support/database'

setUpTestDatabase()

test('a GET with a matching ETag responds 304', async () => {
  const first = await GET(new Request('http://localhost/sources'))
  const headers = { 'If-None-Match': first.headers.get('ETag') }

  const second = await GET(new Request('http://localhost/sources', { headers }))

  expect(second.status).toBe(304)
})
