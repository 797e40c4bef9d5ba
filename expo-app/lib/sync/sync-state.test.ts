import syncStateDocument from '@/test/fixtures/sync-state-v1.json'
import userDataDocument from '@/test/fixtures/user-data-v1.json'
import { createMemoryKeyValueStorage } from '@/test/memory-storage'
import { loadDocumentStore } from '../storage/document-store'
import { getWatchStatus, listPendingWrites } from './pending-writes'
import { SYNC_STATE_DOCUMENT } from './sync-state'

const userData = { ...userDataDocument.value, retiredInstallIds: [] }

test('a document in format version 1 opens whole', async () => {
  const storage = createMemoryKeyValueStorage({
    'southerly.syncState': JSON.stringify(syncStateDocument),
  })
  const store = await loadDocumentStore(storage, SYNC_STATE_DOCUMENT)
  expect(store.getState()).toEqual(syncStateDocument.value)
})

test('a watch is active only for the installation that it was confirmed for', () => {
  expect(getWatchStatus(userData, syncStateDocument.value, 'mum').type).toBe('active')
  expect(
    getWatchStatus({ ...userData, installId: 'other' }, syncStateDocument.value, 'mum').type,
  ).toBe('pending')
})

test('an enabled watch without its place, as for a hidden current location, is deleted', () => {
  const writes = listPendingWrites({ ...userData, places: [] }, syncStateDocument.value)
  expect(writes).toContainEqual(expect.objectContaining({ type: 'deleteWatch', placeId: 'mum' }))
})
