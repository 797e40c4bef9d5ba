import { AxiosError } from 'axios'
import { z } from 'zod'
import { createMemoryCacheFiles } from '@/test/memory-storage'
import { ApiClient, classifyFailure } from './client'
import { createQueryClient, createResourceQuery } from './queries'
import { ResponseCache } from './response-cache'

const RESOURCE = { path: '/fires?lat=-31.9', schema: z.array(z.string()), refreshIntervalMs: 1000 }
const SUCCESS = { status: 200, data: ['fire'], headers: { etag: '"v1"' } }
const NOT_MODIFIED = { status: 304, data: '', headers: {} }

function createClient(responses) {
  const files = createMemoryCacheFiles()
  const client = new ApiClient('', () => 'install-id', new ResponseCache(files))
  const requests = []
  client.http.defaults.adapter = async (config) => responses[requests.push(config) - 1]
  return { client, requests, files }
}

test('a request carries the install id', async () => {
  const { client, requests } = createClient([SUCCESS])
  await client.fetchResource(RESOURCE)
  expect(requests[0].headers.get('X-Install-Id')).toBe('install-id')
})

test('a repeated request carries the cached ETag', async () => {
  const { client, requests } = createClient([SUCCESS, NOT_MODIFIED])
  await client.fetchResource(RESOURCE)
  await client.fetchResource(RESOURCE)
  expect(requests[1].headers.get('If-None-Match')).toBe('"v1"')
})

test('a 304 resolves to the cached body', async () => {
  const { client } = createClient([SUCCESS, NOT_MODIFIED])
  await client.fetchResource(RESOURCE)
  expect((await client.fetchResource(RESOURCE)).data).toEqual(['fire'])
})

test('a query revalidates its data without reading the file again', async () => {
  const { client, files } = createClient([SUCCESS, NOT_MODIFIED])
  const queryClient = createQueryClient()
  const query = { ...createResourceQuery(client, RESOURCE), staleTime: 0, gcTime: Infinity }
  await queryClient.query(query)
  const readText = jest.spyOn(files, 'readText')

  await queryClient.query(query)

  expect(readText).not.toHaveBeenCalled()
})

test('a 304 without a cached body is fetched again without the ETag', async () => {
  const { client, requests } = createClient([NOT_MODIFIED, SUCCESS])
  expect((await client.fetchResource(RESOURCE)).data).toEqual(['fire'])
  expect(requests[1].headers.has('If-None-Match')).toBe(false)
})

test('a response is dated by the server if the phone is behind it', async () => {
  const { client } = createClient([
    { ...SUCCESS, headers: { date: 'Sat, 01 Jan 2101 00:00:00 GMT' } },
  ])
  expect((await client.fetchResource(RESOURCE)).meta.fetchedAt).toMatch(/^2101-01-01/)
})

test('an invalid body leaves the cached entry in place', async () => {
  const { client } = createClient([SUCCESS, { ...SUCCESS, data: '<html>Sign in to Wi-Fi</html>' }])
  await client.fetchResource(RESOURCE)
  await expect(client.fetchResource(RESOURCE)).rejects.toThrow()
  expect(client.readCachedResource(RESOURCE).data).toEqual(['fire'])
})

test('a response is returned when the cache cannot be written', async () => {
  const { client, files } = createClient([SUCCESS])
  files.writeText = () => {
    throw new Error('Disk full')
  }
  expect((await client.fetchResource(RESOURCE)).data).toEqual(['fire'])
})

test('pruning keeps the most recently written entries', async () => {
  const { client, files } = createClient([SUCCESS, SUCCESS])
  await client.fetchResource({ ...RESOURCE, path: '/older' })
  await client.fetchResource({ ...RESOURCE, path: '/newer' })
  client.cache.pruneEntries(1)
  expect(files.listFiles().map(({ name }) => name)).toEqual(['_newer.json'])
})

test('a timeout counts as offline', () => {
  expect(classifyFailure(new AxiosError('timeout', AxiosError.ECONNABORTED))).toBe('offline')
})
