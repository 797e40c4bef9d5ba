import { DEFAULT_WATCH_SETTINGS } from '@southerly/core'
import { USER_DATA_DOCUMENT, getWatchSettings } from '../storage/user-data'
import { addPlaceWithWatch } from './place-form'

const NOW = new Date('2027-01-08T01:00:00Z')
const VALUES = {
  name: 'Farm',
  point: { lat: -31.9, lon: 116.17 },
  watch: { ...DEFAULT_WATCH_SETTINGS, enabled: true, radiusKm: 50 },
}

function addFarm(userData = USER_DATA_DOCUMENT.createInitialValue()) {
  return addPlaceWithWatch(userData, 'farm', VALUES, NOW)
}

test('stores the watch with the place', () => {
  expect(getWatchSettings(addFarm(), 'farm')).toMatchObject(VALUES.watch)
})

test('a repeated submission adds one place', () => {
  expect(addFarm(addFarm()).places).toHaveLength(1)
})
