import { gunzipSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { precompressResponses } from './precompress'

/** Returns the decompressed body that a client gets for `second`, after another client got `first`. */
async function readSecondBody(first, second) {
  const responses = [first, second]
  const handleRequest = precompressResponses(() => responses.shift())
  const request = new Request('http://localhost', { headers: { 'Accept-Encoding': 'br, gzip' } })
  await handleRequest(request)
  const response = await handleRequest(request)
  return gunzipSync(await response.arrayBuffer()).toString()
}

test.each([
  ['the same ETag reuses the compressed body', { ETag: '"a"' }, { ETag: '"a"' }, 'first'],
  ['another ETag is compressed again', { ETag: '"a"' }, { ETag: '"b"' }, 'second'],
  ['a body without an ETag is never reused', {}, {}, 'second'],
])('%s', async (_description, firstHeaders, secondHeaders, expectedBody) => {
  const first = new Response('first', { headers: firstHeaders })
  const second = new Response('second', { headers: secondHeaders })

  expect(await readSecondBody(first, second)).toBe(expectedBody)
})
