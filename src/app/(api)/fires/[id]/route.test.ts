import { fireDetailSchema } from '@southerly/core'
import { expect, test } from 'vitest'
import { KATOOMBA, getTimeHoursAgo, storeFire } from '../../../../../test/support/api-data'
import { readValidBody, sendGet } from '../../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../../test/support/database'
import { GET } from './route'

const database = setUpTestDatabase()

async function getDetail(id, query = {}) {
  return readValidBody(await sendGet(GET, query, { id }), fireDetailSchema)
}

test('has the time zone of the event', async () => {
  const geometry = { type: 'Point', coordinates: [141.45, -31.96] }
  await storeFire(database.sql, { id: 'fire', geometry })

  expect((await getDetail('fire')).timeZone).toBe('Australia/Broken_Hill')
})

test('a rise in level shows in the next response, with both revisions', async () => {
  await storeFire(database.sql, { id: 'fire', warningLevel: 'advice' })
  await getDetail('fire')

  await storeFire(database.sql, { id: 'fire', warningLevel: 'emergency' })

  expect(await getDetail('fire')).toMatchObject({
    warningLevel: 'emergency',
    revisions: [{ warningLevel: 'advice' }, { warningLevel: 'emergency' }],
  })
})

test('returns a retired event', async () => {
  const retiredAt = getTimeHoursAgo(48)
  await storeFire(database.sql, { id: 'fire', retiredAt })

  expect(await getDetail('fire')).toMatchObject({ id: 'fire', retiredAt })
})

test('lat and lon add the distance and bearing', async () => {
  await storeFire(database.sql, { id: 'fire', distanceKm: 140 })

  expect(await getDetail('fire', KATOOMBA)).toMatchObject({ distanceKm: 140, bearingDegrees: 0 })
})

test("one request's distance is absent from the next response", async () => {
  await storeFire(database.sql, { id: 'fire' })
  await getDetail('fire', KATOOMBA)

  expect(await getDetail('fire')).not.toHaveProperty('distanceKm')
})

test('an unknown id is a 404', async () => {
  expect((await sendGet(GET, {}, { id: "' or true --" })).status).toBe(404)
})
