import versionOneDocument from '@/test/fixtures/user-data-v1.json'
import { createMemoryCacheFiles, createMemoryKeyValueStorage } from '@/test/memory-storage'
import { loadRuntime } from './runtime'
import { NewerFormatError } from './storage/document-store'
import { addPlace } from './storage/user-data-changes'

const KEY = 'southerly.userData'

function createServices(storedText = JSON.stringify(versionOneDocument)) {
  const keyValueStorage = createMemoryKeyValueStorage(
    storedText === null ? {} : { [KEY]: storedText },
  )
  return {
    apiUrl: '',
    keyValueStorage,
    cacheFiles: createMemoryCacheFiles(),
    readDeviceId: async () => 'first-phone',
  }
}

function storePlace(runtime, id) {
  return runtime.userData.update((userData) =>
    addPlace(userData, { id, name: id, lat: -32, lon: 116 }, new Date()),
  )
}

async function readAfterRelaunch(services) {
  return (await loadRuntime({ ...services })).userData.getState()
}

function listPlaceIds(userData) {
  return userData.places.map(({ id }) => id)
}

test('a document in format version 1 opens whole', async () => {
  expect(await readAfterRelaunch(createServices())).toEqual(versionOneDocument.value)
})

test('the install id of a fresh install survives a relaunch', async () => {
  const services = createServices(null)
  const { installId } = await readAfterRelaunch(services)
  expect((await readAfterRelaunch(services)).installId).toBe(installId)
})

test('concurrent updates are all stored', async () => {
  const services = createServices(null)
  const runtime = await loadRuntime(services)

  await Promise.all([storePlace(runtime, 'first'), storePlace(runtime, 'second')])

  expect(listPlaceIds(await readAfterRelaunch(services))).toEqual(['first', 'second'])
})

test('one damaged place does not cost the others', async () => {
  const services = createServices(JSON.stringify(versionOneDocument).replace('-33.869', '"north"'))
  expect(listPlaceIds(await readAfterRelaunch(services))).toEqual(['mum'])
})

test('an unparseable document is copied before it is replaced', async () => {
  const services = createServices('{"version":1,"val')
  await loadRuntime(services)
  expect(await services.keyValueStorage.getItem(`${KEY}.backup`)).toBe('{"version":1,"val')
})

test('a document in a newer format is left unchanged', async () => {
  const storedText = JSON.stringify({ version: 2, value: {} })
  const services = createServices(storedText)

  await expect(loadRuntime(services)).rejects.toThrow(NewerFormatError)

  expect(await services.keyValueStorage.getItem(KEY)).toBe(storedText)
})

test('a failed read loses nothing and can be retried', async () => {
  const services = createServices()
  jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'))

  await expect(loadRuntime(services)).rejects.toThrow('I/O error')

  expect((await loadRuntime(services)).userData.getState()).toEqual(versionOneDocument.value)
})

test('a place is stored when the cache has filled the disk', async () => {
  const services = createServices(null)
  const runtime = await loadRuntime(services)
  services.cacheFiles.writeText('large.json', '{}')
  const { setItem } = services.keyValueStorage
  services.keyValueStorage.setItem = (key, value) =>
    services.cacheFiles.listFiles().length > 0
      ? Promise.reject(new Error('Disk full'))
      : setItem(key, value)

  await storePlace(runtime, 'home')

  expect(listPlaceIds(await readAfterRelaunch(services))).toEqual(['home'])
})

test('a failed write leaves the displayed state unchanged', async () => {
  const services = createServices(null)
  const runtime = await loadRuntime(services)
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'))

  await expect(storePlace(runtime, 'home')).rejects.toThrow('Disk full')

  expect(runtime.userData.getState().places).toEqual([])
})

test('a backup restored to another phone keeps everything but the install id', async () => {
  const services = createServices()
  await loadRuntime(services)

  const restored = await readAfterRelaunch({
    ...services,
    readDeviceId: async () => 'second-phone',
  })

  const { installId: originalInstallId, ...expected } = versionOneDocument.value
  expect(restored).toMatchObject(expected)
  expect(restored.installId).not.toBe(originalInstallId)
})

test('an unreadable device id keeps the install id', async () => {
  const services = createServices()
  await loadRuntime(services)

  const { installId } = await readAfterRelaunch({ ...services, readDeviceId: async () => null })

  expect(installId).toBe(versionOneDocument.value.installId)
})
