import versionOneEntry from '@/test/fixtures/map-view-v1.json'
import { createMemoryCacheFiles } from '@/test/memory-storage'
import { ResponseCache } from '../api/response-cache'
import { readMapView } from './saved-view'

test('a version 1 map view loads unchanged from its cache file', () => {
  const files = createMemoryCacheFiles()
  files.writeText('map-view.json', JSON.stringify(versionOneEntry))
  expect(readMapView(new ResponseCache(files))).toEqual(versionOneEntry.data)
})
