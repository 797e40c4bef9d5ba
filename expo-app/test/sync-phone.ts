import { loadRuntime } from '@/lib/runtime'
import { addPlace, updateWatch } from '@/lib/storage/user-data-changes'
import { getWatchStatus } from '@/lib/sync/pending-writes'
import { createMemoryCacheFiles, createMemoryKeyValueStorage } from './memory-storage'
import { SyncServer } from './sync-server'

/** Runs every pending promise callback. Requires Jest's fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0)
}

export function addWatchedPlace(userData, id) {
  const now = new Date()
  return updateWatch(
    addPlace(userData, { id, name: id, lat: -32, lon: 116 }, now),
    id,
    { enabled: true },
    now,
  )
}

/** The app's runtime on in-memory storage, connected to a `SyncServer`. */
export class SyncPhone {
  server = new SyncServer()
  pushChannel = { register: jest.fn(async () => 'token') }

  constructor(storedEntries = {}) {
    this.storage = createMemoryKeyValueStorage(storedEntries)
  }

  get userData() {
    return this.runtime.userData.getState()
  }

  /** Ends the previous process, which can no longer write or send anything, and starts a new one. */
  async launch() {
    this.stopEngine?.()
    const processId = (this.processId = Symbol())
    const requireProcess =
      (operation) =>
      (...args) =>
        this.processId === processId ? operation(...args) : new Promise(() => {})
    this.runtime = await loadRuntime({
      apiUrl: '',
      keyValueStorage: {
        ...this.storage,
        setItem: requireProcess((key, value) => this.storage.setItem(key, value)),
      },
      cacheFiles: createMemoryCacheFiles(),
      readDeviceId: async () => 'test-phone',
      pushChannel: this.pushChannel,
    })
    this.runtime.api.http.defaults.adapter = requireProcess(this.server.adapter)
    this.stopEngine = this.runtime.syncEngine.start()
    await flushPromises()
  }

  async saveChange(applyChange) {
    await this.runtime.userData.update(applyChange)
    await flushPromises()
  }

  addWatch(placeId) {
    return this.saveChange((userData) => addWatchedPlace(userData, placeId))
  }

  editWatch(placeId, changes) {
    return this.saveChange((userData) => updateWatch(userData, placeId, changes, new Date()))
  }

  getStatus(placeId) {
    return getWatchStatus(this.userData, this.runtime.syncState.getState(), placeId)
  }

  getServerWatches() {
    return this.server.getWatches(this.userData.installId)
  }

  getServerToken() {
    return this.server.installations.get(this.userData.installId)?.pushToken
  }
}
