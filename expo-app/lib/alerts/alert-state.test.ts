import alertStateDocument from '@/test/fixtures/alert-state-v1.json'
import userDataDocument from '@/test/fixtures/user-data-v1.json'
import { SyncPhone } from '@/test/sync-phone'
import { resetUserData } from '../storage/user-data-changes'
import { listUnreadAlerts, markAlertsRead, recordPushId } from './alert-state'

let phone
let store

beforeEach(async () => {
  jest.useFakeTimers()
  phone = new SyncPhone({
    'southerly.userData': JSON.stringify(userDataDocument),
    'southerly.alertState': JSON.stringify(alertStateDocument),
  })
  await phone.launch()
  store = phone.runtime.alertState
})

test('a document in format version 1 opens whole', () => {
  expect(store.getState()).toEqual(alertStateDocument.value)
})

test('a reset erases the read state and the push ids', async () => {
  await phone.saveChange(resetUserData)
  expect(store.getState()).toMatchObject({ readAlertIds: [], receivedPushIds: [] })
})

test('an alert that appears between two read ones is unread', () => {
  const state = markAlertsRead(store.getState(), [{ id: 'c' }, { id: 'a' }])
  expect(listUnreadAlerts(state, [{ id: 'c' }, { id: 'b' }, { id: 'a' }])).toEqual([{ id: 'b' }])
})

test('of two simultaneous deliveries of a push, one is new', async () => {
  const results = await Promise.all([recordPushId(store, 'push'), recordPushId(store, 'push')])
  expect(results).toEqual([true, false])
})

test('a push is new although its id cannot be stored', async () => {
  phone.storage.setItem = () => Promise.reject(new Error('Disk full'))
  expect(await recordPushId(store, 'push')).toBe(true)
})
