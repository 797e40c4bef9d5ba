import fc from 'fast-check'
import { SyncPhone, addWatchedPlace } from '@/test/sync-phone'
import { SYNC_FAULTS } from '@/test/sync-server'
import { deletePlace, resetUserData, updatePlace, updateWatch } from '../storage/user-data-changes'

const RUN_OPTIONS = { seed: 20270108, numRuns: 150 }
const RECOVERY_TIME_MS = 120_000

const placeId = fc.constantFrom('home', 'work', 'farm')
const watchChanges = fc.record(
  { enabled: fc.boolean(), radiusKm: fc.constantFrom(25, 50) },
  { requiredKeys: [] },
)
const action = fc.oneof(
  { weight: 5, arbitrary: fc.record({ type: fc.constant('edit'), placeId, watchChanges }) },
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constant('rename'), placeId, name: fc.constantFrom('A', 'B') }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('delete'), placeId }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('wait'),
      durationMs: fc.constantFrom(100, 500, 5000),
    }),
  },
  { weight: 1, arbitrary: fc.constant({ type: 'relaunch' }) },
  { weight: 1, arbitrary: fc.constant({ type: 'reset' }) },
)
const actions = fc.array(action, { minLength: 5, maxLength: 30 })
const networkOutcomes = fc.array(
  fc.record({
    delayMs: fc.constantFrom(0, 0, 100),
    fault: fc.option(fc.constantFrom(...SYNC_FAULTS), { freq: 2 }),
  }),
  { maxLength: 40, size: 'max' },
)

/** Applies an action on a place. A place that does not exist is added with its watch on. */
function applyPlaceAction(userData, { type, placeId, watchChanges, name }) {
  const place = userData.places.find(({ id }) => id === placeId)
  if (!place) return addWatchedPlace(userData, placeId)
  if (type === 'delete') return deletePlace(userData, placeId)
  if (type === 'rename') return updatePlace(userData, { ...place, name }, new Date())
  return updateWatch(userData, placeId, watchChanges, new Date())
}

function runAction(phone, action) {
  if (action.type === 'wait') return jest.advanceTimersByTimeAsync(action.durationMs)
  if (action.type === 'relaunch') return phone.launch()
  if (action.type === 'reset') return phone.saveChange(resetUserData)
  return phone.saveChange((userData) => applyPlaceAction(userData, action))
}

async function launchPhone(outcomes) {
  jest.clearAllTimers()
  const phone = new SyncPhone()
  const remainingOutcomes = [...outcomes]
  async function takeNextFault() {
    const { delayMs, fault } = remainingOutcomes.shift() ?? {}
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs))
    return fault
  }
  // Requests arrive in order. sync-engine.test.ts covers a write that arrives after a newer one.
  let lastArrival = Promise.resolve()
  phone.server.interceptRequest = () => (lastArrival = lastArrival.then(takeNextFault))
  await phone.launch()
  return phone
}

function getExpectedWatch({ places, watches }, placeId) {
  const { name, lat, lon, isCurrentLocation } = places.find(({ id }) => id === placeId)
  const watch = watches.find((watch) => watch.placeId === placeId)
  return { ...watch, name, lat, lon, isCurrentLocation, lastAlertAt: null }
}

beforeAll(() => {
  jest.useFakeTimers()
  // Fixes the retry jitter, so that the seed determines the whole run.
  jest.spyOn(Math, 'random').mockReturnValue(0.5)
})

test('once the network recovers, the server holds exactly the enabled watches', () =>
  fc.assert(
    fc.asyncProperty(actions, networkOutcomes, async (actions, outcomes) => {
      const phone = await launchPhone(outcomes)
      for (const action of actions) await runAction(phone, action)

      phone.server.interceptRequest = null
      await jest.advanceTimersByTimeAsync(RECOVERY_TIME_MS)

      const { userData, server } = phone
      const expectedWatches = userData.watches
        .filter(({ enabled }) => enabled)
        .map(({ placeId }) => [placeId, getExpectedWatch(userData, placeId)])
      expect(phone.getServerWatches()).toEqual(Object.fromEntries(expectedWatches))
      expect([...server.installations.keys()].filter((id) => id !== userData.installId)).toEqual([])
    }),
    RUN_OPTIONS,
  ))

test('a watch is reported active only while the server holds its current settings', () =>
  fc.assert(
    fc.asyncProperty(actions, networkOutcomes, async (actions, outcomes) => {
      const phone = await launchPhone(outcomes)
      for (const action of actions) {
        await runAction(phone, action)
        const activePlaces = phone.userData.places.filter(
          ({ id }) => phone.getStatus(id).type === 'active',
        )
        for (const { id } of activePlaces) {
          expect(phone.getServerWatches()[id]).toEqual(getExpectedWatch(phone.userData, id))
        }
      }
    }),
    RUN_OPTIONS,
  ))
