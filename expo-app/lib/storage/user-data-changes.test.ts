import { CURRENT_LOCATION_ID, USER_DATA_DOCUMENT, getWatchSettings } from './user-data'
import {
  PlaceLimitError,
  addPlace,
  deletePlace,
  hideCurrentLocation,
  movePlace,
  resetUserData,
  setCurrentLocation,
  updatePlace,
  updateWatch,
} from './user-data-changes'

const EARLIER = new Date('2027-01-07T10:00:00Z')
const LATER = new Date('2027-01-07T11:00:00Z')
const POSITION = { lat: -33.868819, lon: 151.209295 }

function buildPlaceInput(index) {
  return { id: `place-${index}`, name: 'Home', lat: -32, lon: 116 }
}

function buildUserData(placeCount) {
  let userData = { ...USER_DATA_DOCUMENT.createInitialValue(), isLocationEnabled: true }
  for (let index = 0; index < placeCount; index++) {
    userData = updateWatch(
      addPlace(userData, buildPlaceInput(index), EARLIER),
      `place-${index}`,
      { enabled: true },
      EARLIER,
    )
  }
  return userData
}

test('a 21st place is refused', () => {
  expect(() => addPlace(buildUserData(20), buildPlaceInput(20), LATER)).toThrow(PlaceLimitError)
})

test('the current location does not count towards the limit', () => {
  const userData = setCurrentLocation(buildUserData(19), POSITION, LATER)
  expect(addPlace(userData, buildPlaceInput(19), LATER).places).toHaveLength(21)
})

test('the current location is rounded to three decimals', () => {
  expect(setCurrentLocation(buildUserData(1), POSITION, LATER).places[0]).toMatchObject({
    lat: -33.869,
    lon: 151.209,
  })
})

test.each([
  ['220 m, which is noise, keeps', -33.871, -33.869],
  ['330 m moves', -33.872, -33.872],
])('a difference of %s the current location', (_description, lat, expectedLat) => {
  const userData = setCurrentLocation(buildUserData(0), POSITION, EARLIER)
  expect(setCurrentLocation(userData, { ...POSITION, lat }, LATER).places[0].lat).toBe(expectedLat)
})

test('the current location keeps its watch settings while the permission is off', () => {
  const watched = updateWatch(
    setCurrentLocation(buildUserData(0), POSITION, EARLIER),
    CURRENT_LOCATION_ID,
    { enabled: true },
    EARLIER,
  )
  const restored = setCurrentLocation(hideCurrentLocation(watched), POSITION, LATER)
  expect(getWatchSettings(restored, CURRENT_LOCATION_ID).enabled).toBe(true)
})

test('reordering keeps the current location first', () => {
  const { places } = movePlace(setCurrentLocation(buildUserData(3), POSITION, LATER), 'place-2', 0)
  expect(places.map(({ id, order }) => `${order} ${id}`)).toEqual([
    '0 current-location',
    '1 place-2',
    '2 place-0',
    '3 place-1',
  ])
})

test.each([
  ['renaming keeps', { name: 'Work' }, EARLIER],
  ['moving renews', { lat: -33 }, LATER],
])("%s the watch's savedAt", (_description, changes, expected) => {
  const { watches } = updatePlace(buildUserData(1), { ...buildPlaceInput(0), ...changes }, LATER)
  expect(watches[0].savedAt).toBe(expected.toISOString())
})

test('deleting a place deletes its watch', () => {
  expect(deletePlace(buildUserData(1), 'place-0').watches).toEqual([])
})

test('a reset queues the old install id for deletion', () => {
  const userData = buildUserData(1)
  expect(resetUserData(userData)).toMatchObject({
    places: [],
    retiredInstallIds: [userData.installId],
  })
})
