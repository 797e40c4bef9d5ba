import { expect, test } from 'vitest'
import { KATOOMBA, storeFire } from '../../../test/support/api-data'
import { setUpTestDatabase } from '../../../test/support/database'
import { computeRadiusBounds } from '../geo/sphere'
import { refreshSnapshot } from './database-snapshot'
import { getFireIndex } from './fire-index'

const database = setUpTestDatabase()

test('a reload prepares only the changed event', async () => {
  await storeFire(database.sql, { id: 'unchanged' })
  await storeFire(database.sql, { id: 'changed', status: 'Going' })
  const before = await getFireIndex(database.sql)

  await storeFire(database.sql, { id: 'changed', status: 'Contained' })
  await refreshSnapshot(database.sql)
  const after = await getFireIndex(database.sql)

  expect(after.findById('changed').event.status).toBe('Contained')
  expect(after.findById('unchanged')).toBe(before.findById('unchanged'))
})

test('loads more events than one batch holds', async () => {
  await database.sql.begin(async (transaction) => {
    for (let index = 0; index < 101; index++) await storeFire(transaction, { id: `fire-${index}` })
  })

  const fireIndex = await getFireIndex(database.sql)

  expect(fireIndex.findWithinRadius(KATOOMBA, 10)).toHaveLength(101)
})

test('the radius is inclusive', async () => {
  await storeFire(database.sql, {
    id: 'fire',
    geometry: { type: 'Point', coordinates: [150.4, -33.6] },
  })
  const fireIndex = await getFireIndex(database.sql)
  const [{ distanceKm }] = fireIndex.findWithinRadius(KATOOMBA, 100)

  expect(fireIndex.findWithinRadius(KATOOMBA, distanceKm)).toHaveLength(1)
})

test('finds the events in a bounding box', async () => {
  await storeFire(database.sql, { id: 'inside', distanceKm: 9 })
  await storeFire(database.sql, { id: 'outside', distanceKm: 11 })
  const fireIndex = await getFireIndex(database.sql)

  const fires = fireIndex.findInBounds(computeRadiusBounds(KATOOMBA, 10))

  expect(fires.map(({ event }) => event.id)).toEqual(['inside'])
})
