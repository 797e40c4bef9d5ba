import { SyncPhone, flushPromises } from '@/test/sync-phone'
import { SYNC_FAULTS } from '@/test/sync-server'
import { addPlace, deletePlace, resetUserData, updatePlace } from '../storage/user-data-changes'

const MAX_RETRY_DELAY_MS = 60_000

let phone
let server

beforeEach(async () => {
  jest.useFakeTimers()
  phone = new SyncPhone()
  server = phone.server
  await phone.launch()
})

afterEach(() => jest.clearAllTimers())

function setFault(fault) {
  server.interceptRequest = () => fault
}

/** Holds every request until the returned function is called. */
function holdRequests() {
  let resolveHold
  const hold = new Promise((resolve) => (resolveHold = resolve))
  server.interceptRequest = () => hold
  return () => {
    resolveHold()
    return flushPromises()
  }
}

function renameHome(name) {
  return phone.saveChange((userData) =>
    updatePlace(userData, { ...userData.places[0], name }, new Date()),
  )
}

async function reconnectNetwork() {
  setFault(null)
  server.requests = []
  await phone.runtime.syncEngine.revalidate()
}

describe('watches', () => {
  test('nothing is sent until a watch is switched on', async () => {
    await phone.saveChange((userData) =>
      addPlace(userData, { id: 'home', name: 'Home', lat: -32, lon: 116 }, new Date()),
    )
    await phone.editWatch('home', { radiusKm: 50 })
    await phone.launch()

    expect(server.requests).toEqual([])
    expect(phone.pushChannel.register).not.toHaveBeenCalled()
  })

  test('a watch is pending until the server confirms it', async () => {
    const releaseRequests = holdRequests()
    await phone.addWatch('home')
    expect(phone.getStatus('home')).toEqual({ type: 'pending' })

    await releaseRequests()

    expect(phone.getStatus('home')).toEqual({ type: 'active' })
  })

  test('an edit sends one request, for that watch alone', async () => {
    await phone.addWatch('home')
    await phone.addWatch('work')
    server.requests = []

    await phone.editWatch('work', { radiusKm: 50 })

    expect(server.requests).toEqual(['PUT /watches/work'])
  })

  test('switching a watch off deletes it', async () => {
    await phone.addWatch('home')
    await phone.editWatch('home', { enabled: false })
    expect(phone.getServerWatches()).toEqual({})
  })

  test('only the latest offline edit is sent after a relaunch, with the time it was saved', async () => {
    setFault('offline')
    await phone.addWatch('home')
    await phone.editWatch('home', { radiusKm: 50 })
    await phone.editWatch('home', { radiusKm: 100 })
    const savedAt = new Date().toISOString()
    await jest.advanceTimersByTimeAsync(30 * 60_000)
    await phone.launch()

    await reconnectNetwork()

    expect(server.requests).toEqual(['GET /watches', 'PUT /watches/home', 'PUT /installation'])
    expect(phone.getServerWatches().home).toMatchObject({ radiusKm: 100, savedAt })
  })

  test('a place that replaces one of 20 is accepted, because the delete goes first', async () => {
    for (let index = 0; index < 20; index += 1) await phone.addWatch(`place-${index}`)
    setFault('offline')
    await phone.saveChange((userData) => deletePlace(userData, 'place-19'))
    await phone.addWatch('added')

    await reconnectNetwork()

    expect(phone.getStatus('added')).toEqual({ type: 'active' })
  })

  test('an edit during a PUT is sent after it', async () => {
    await phone.addWatch('home')
    const releaseRequests = holdRequests()
    await phone.editWatch('home', { radiusKm: 50 })
    await phone.editWatch('home', { radiusKm: 100 })

    await releaseRequests()

    expect(phone.getServerWatches().home.radiusKm).toBe(100)
  })

  test('a watch is deleted although the response to its first PUT was lost', async () => {
    await phone.addWatch('home')
    setFault('lostResponse')
    await phone.addWatch('work')
    expect(phone.getServerWatches()).toHaveProperty('work')
    setFault(null)

    await phone.editWatch('work', { enabled: false })

    expect(phone.getServerWatches()).not.toHaveProperty('work')
  })

  test('undoing an edit whose response was lost is sent too', async () => {
    await phone.addWatch('home')
    setFault('lostResponse')
    await renameHome('Farm')
    setFault(null)

    await renameHome('home')

    expect(phone.getServerWatches().home.name).toBe('home')
  })

  test('an old PUT that arrives after a newer one is corrected', async () => {
    await phone.addWatch('home')
    const releaseOldRequest = holdRequests()
    await phone.editWatch('home', { radiusKm: 10 })
    setFault(null)
    await phone.launch()
    await phone.editWatch('home', { radiusKm: 100 })
    await releaseOldRequest()
    expect(phone.getServerWatches().home.radiusKm).toBe(10)

    await jest.advanceTimersByTimeAsync(30_000)

    expect(phone.getServerWatches().home.radiusKm).toBe(100)
  })

  test('a server watch that the phone does not have is deleted', async () => {
    await phone.addWatch('home')
    const watches = phone.getServerWatches()
    watches.restored = { ...watches.home, placeId: 'restored' }

    await phone.launch()

    expect(Object.keys(watches)).toEqual(['home'])
  })

  test('the watches and the token are sent again after the server loses them', async () => {
    await phone.addWatch('home')
    server.installations.clear()

    await phone.runtime.syncEngine.revalidate()

    expect(phone.getServerWatches()).toHaveProperty('home')
    expect(phone.getServerToken()).toBe('token')
  })
})

describe('failures', () => {
  test.each(SYNC_FAULTS)('after %s an edit stays pending and is retried', async (fault) => {
    await phone.addWatch('home')
    setFault(fault)
    await phone.editWatch('home', { radiusKm: 50 })
    expect(phone.getStatus('home')).toEqual({ type: 'pending' })
    setFault(null)

    await jest.advanceTimersByTimeAsync(2000)

    expect(phone.getStatus('home')).toEqual({ type: 'active' })
  })

  test('a captive portal’s 200 does not confirm a delete', async () => {
    await phone.addWatch('home')
    setFault('captivePortal')
    await phone.saveChange(resetUserData)
    expect(phone.userData.retiredInstallIds).toHaveLength(1)
  })

  test('the retry delay doubles up to a minute', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(1)
    const startMs = Date.now()
    const attemptSeconds = []
    server.interceptRequest = () => {
      attemptSeconds.push((Date.now() - startMs) / 1000)
      return 'offline'
    }
    await phone.addWatch('home')

    await jest.advanceTimersByTimeAsync(200_000)

    random.mockRestore()
    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182])
  })

  test('a refused watch does not block a later one', async () => {
    server.refusedPlaceIds.add('refused')
    await phone.addWatch('refused')
    await phone.addWatch('home')
    expect(phone.getStatus('home')).toEqual({ type: 'active' })
  })

  test('a watch that causes a server error does not block a later one', async () => {
    server.interceptRequest = (request) =>
      request === 'PUT /watches/failing' ? 'serverError' : null
    await phone.addWatch('failing')
    await phone.addWatch('home')
    expect(phone.getStatus('home')).toEqual({ type: 'active' })
  })

  test('the reason for a refusal survives an offline relaunch', async () => {
    server.refusedPlaceIds.add('home')
    await phone.addWatch('home')
    setFault('offline')

    await phone.launch()

    expect(phone.getStatus('home')).toEqual({ type: 'refused', reason: 'name: scripted refusal' })
  })

  test('a refusal starts no retry timer', async () => {
    server.refusedPlaceIds.add('home')
    await phone.addWatch('home')
    server.requests = []

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS)

    expect(server.requests).toEqual([])
  })

  test('a failed write of the sync state is retried', async () => {
    const { setItem } = phone.storage
    phone.storage.setItem = (key, value) =>
      key === 'southerly.syncState' ? Promise.reject(new Error('Disk full')) : setItem(key, value)
    await phone.addWatch('home')
    phone.storage.setItem = setItem

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS)

    expect(phone.getStatus('home')).toEqual({ type: 'active' })
  })
})

describe('reset', () => {
  test('an offline reset deletes the old installation later, and leaves the new one', async () => {
    await phone.addWatch('home')
    setFault('offline')
    await phone.saveChange(resetUserData)
    await phone.addWatch('work')
    await phone.launch()

    await reconnectNetwork()

    expect([...server.installations.keys()]).toEqual([phone.userData.installId])
    expect(Object.keys(phone.getServerWatches())).toEqual(['work'])
  })

  test('a reset during a PUT leaves nothing on the server', async () => {
    await phone.addWatch('home')
    const releaseRequests = holdRequests()
    await phone.addWatch('work')
    await phone.saveChange(resetUserData)

    await releaseRequests()

    expect(server.installations.size).toBe(0)
  })

  test('an installation that a delayed PUT recreates is deleted again', async () => {
    await phone.addWatch('home')
    const releaseOldRequest = holdRequests()
    await phone.addWatch('work')
    setFault(null)
    await phone.launch()
    await phone.saveChange(resetUserData)
    await releaseOldRequest()
    expect(server.installations.size).toBe(1)

    await jest.advanceTimersByTimeAsync(30_000)

    expect(server.installations.size).toBe(0)
  })

  test('the old install id is forgotten after the second delete', async () => {
    await phone.addWatch('home')
    await phone.saveChange(resetUserData)

    await jest.advanceTimersByTimeAsync(30_000)

    expect(phone.userData.retiredInstallIds).toEqual([])
  })

  test('an offline reset erases the confirmed places from the phone', async () => {
    await phone.addWatch('home')
    setFault('offline')

    await phone.saveChange(resetUserData)

    expect(await phone.storage.getItem('southerly.syncState')).not.toContain('home')
  })
})

describe('push token', () => {
  test('a failed registration is retried', async () => {
    phone.pushChannel.register.mockRejectedValueOnce(new Error('Service unavailable'))
    await phone.addWatch('home')
    expect(phone.getServerToken()).toBeNull()

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS)

    expect(phone.getServerToken()).toBe('token')
  })

  test('a failed registration keeps the previous token', async () => {
    await phone.addWatch('home')
    phone.pushChannel.register.mockRejectedValue(new Error('Service unavailable'))
    await phone.launch()
    expect(phone.getServerToken()).toBe('token')
  })

  test('a refused registration clears the token', async () => {
    await phone.addWatch('home')
    phone.pushChannel.register.mockResolvedValue(null)
    await phone.launch()
    expect(phone.getServerToken()).toBeNull()
  })

  test('a registration that never settles delays an edit by at most 10 s', async () => {
    phone.pushChannel.register.mockReturnValue(new Promise(() => {}))
    await phone.addWatch('home')
    await phone.editWatch('home', { radiusKm: 50 })

    await jest.advanceTimersByTimeAsync(10_000)

    expect(phone.getServerWatches().home.radiusKm).toBe(50)
  })
})
