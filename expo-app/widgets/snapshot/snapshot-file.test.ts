import versionOneSnapshot from '@/test/fixtures/widget-snapshot-v1.json'
import { readSnapshot } from './snapshot-file'

test('a version 1 snapshot loads unchanged', () => {
  const host = { readSnapshotText: () => JSON.stringify(versionOneSnapshot) }
  expect(readSnapshot(host)).toEqual(versionOneSnapshot)
})
