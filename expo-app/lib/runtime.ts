import { Platform } from 'react-native'
import { WIDGET_BINDINGS_DOCUMENT, type WidgetBindings } from '@/widgets/android/bindings'
import { loadAlertState, type AlertState } from './alerts/alert-state'
import { ApiClient } from './api/client'
import { ResponseCache } from './api/response-cache'
import type { DataServices, KeyValueStorage } from './services'
import { bindInstallIdToDevice } from './storage/device-binding'
import { loadDocumentStore, type DocumentStore } from './storage/document-store'
import { USER_DATA_DOCUMENT, type UserData } from './storage/user-data'
import { createSyncApi } from './sync/sync-api'
import { SyncEngine } from './sync/sync-engine'
import { SYNC_STATE_DOCUMENT, type SyncState } from './sync/sync-state'

/** The stored state and the API client. It does not depend on React. */
export interface Runtime {
  userData: DocumentStore<UserData>
  syncState: DocumentStore<SyncState>
  alertState: DocumentStore<AlertState>
  widgetBindings: DocumentStore<WidgetBindings>
  api: ApiClient
  syncEngine: SyncEngine
}

/** Wraps `storage` so that a failed write deletes the response cache to free space, then runs again. */
function addCacheEviction(storage: KeyValueStorage, cache: ResponseCache): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem: async (key, value) => {
      try {
        await storage.setItem(key, value)
      } catch {
        cache.deleteAllEntries()
        await storage.setItem(key, value)
      }
    },
  }
}

async function createRuntime(services: DataServices): Promise<Runtime> {
  const cache = new ResponseCache(services.cacheFiles)
  const storage = addCacheEviction(services.keyValueStorage, cache)
  const userData = await loadDocumentStore(storage, USER_DATA_DOCUMENT)
  await bindInstallIdToDevice(storage, userData, await services.readDeviceId())
  const [syncState, alertState, widgetBindings] = await Promise.all([
    loadDocumentStore(storage, SYNC_STATE_DOCUMENT),
    loadAlertState(storage, userData),
    loadDocumentStore(storage, WIDGET_BINDINGS_DOCUMENT),
  ])
  const api = new ApiClient(services.apiUrl, () => userData.getState().installId, cache)
  const syncEngine = new SyncEngine({
    userData,
    syncState,
    api: createSyncApi(api.http),
    clock: api.clock,
    pushChannel: services.pushChannel,
    platform: Platform.OS,
  })
  return { userData, syncState, alertState, widgetBindings, api, syncEngine }
}

const runtimes = new WeakMap<DataServices, Promise<Runtime>>()

/** Returns one runtime per `services`, so screens and background tasks in a process share their state. */
export function loadRuntime(services: DataServices): Promise<Runtime> {
  let runtime = runtimes.get(services)
  if (!runtime) {
    runtime = createRuntime(services)
    runtimes.set(services, runtime)
    runtime.catch(() => runtimes.delete(services))
  }
  return runtime
}
