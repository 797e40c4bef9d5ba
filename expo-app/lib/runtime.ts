import { ApiClient } from './api/client'
import { ResponseCache } from './api/response-cache'
import type { DataServices, KeyValueStorage } from './services'
import { loadDocumentStore, type DocumentStore } from './storage/document-store'
import { USER_DATA_DOCUMENT, type UserData } from './storage/user-data'

/** The stored state and the API client. It does not depend on React. */
export interface Runtime {
  /** Use this, not `services.keyValueStorage`, to load other documents. */
  storage: KeyValueStorage
  userData: DocumentStore<UserData>
  api: ApiClient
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
  return {
    storage,
    userData,
    api: new ApiClient(services.apiUrl, () => userData.getState().installId, cache),
  }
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
