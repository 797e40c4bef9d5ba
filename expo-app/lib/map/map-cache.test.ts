import axios from 'axios'
import { NOW, buildMapFeatures, buildMapForecasts } from '@/test/map-data'
import { createMemoryCacheFiles } from '@/test/memory-storage'
import { ResponseCache } from '../api/response-cache'
import { downloadImage, findCachedImage, pruneMapCache } from './map-cache'
import { createMapFeaturesResource } from './resources'

const LISTED_PATH = '/map/forecasts/cams/run/0.png'
const REPLACED_PATH = '/map/forecasts/cams/earlier/0.png'

function createApi(contentType = 'image/png') {
  const adapter = async () => ({
    status: 200,
    data: Uint8Array.of(1),
    headers: { 'content-type': contentType },
  })
  return { http: axios.create({ baseURL: 'https://api.example', adapter }) }
}

test('a response that is not an image is not stored', async () => {
  const files = createMemoryCacheFiles()

  await expect(downloadImage(createApi('text/html'), files, LISTED_PATH)).rejects.toThrow(
    'text/html',
  )

  expect(files.listFiles()).toEqual([])
})

test("with storage full, an image is shown from the server's address", async () => {
  const files = createMemoryCacheFiles()
  files.writeImage = () => {
    throw new Error('No space left')
  }

  expect(await downloadImage(createApi(), files, LISTED_PATH)).toBe(
    `https://api.example${LISTED_PATH}`,
  )
})

test('pruning keeps only the images that the server still lists', async () => {
  const files = createMemoryCacheFiles()
  for (const path of [LISTED_PATH, REPLACED_PATH]) await downloadImage(createApi(), files, path)

  pruneMapCache(files, buildMapForecasts())

  expect([LISTED_PATH, REPLACED_PATH].filter((path) => findCachedImage(files, path))).toEqual([
    LISTED_PATH,
  ])
})

test('pruning keeps the newest 60 areas and every other response', () => {
  const files = createMemoryCacheFiles()
  const cache = new ResponseCache(files)
  const areas = Array.from({ length: 62 }, (_, x) =>
    createMapFeaturesResource({ zoom: 8, minX: x, maxX: x, minY: 0, maxY: 0 }),
  )
  const keys = ['/gazetteer', ...areas.map(({ path }) => path)]
  for (const key of keys)
    cache.writeEntry({
      meta: { key, fetchedAt: NOW.toISOString(), etag: null },
      data: buildMapFeatures([]),
    })

  pruneMapCache(files, [])

  expect(keys.filter((key) => cache.readEntry(key, areas[0].schema) === null)).toEqual(
    keys.slice(1, 3),
  )
})
