import { expect, test, vi } from 'vitest'
import { setUpTestDatabase } from '../../../test/support/database'
import { incrementDatasetVersion } from '../db/dataset-versions'
import { refreshSnapshot } from './database-snapshot'
import { createDatasetCache } from './dataset-cache'

const database = setUpTestDatabase()

test('concurrent callers share one load', async () => {
  const loadValue = vi.fn(async () => 'value')
  const getValue = createDatasetCache('air', loadValue)

  await Promise.all([getValue(database.sql), getValue(database.sql)])

  expect(loadValue).toHaveBeenCalledOnce()
})

test.each([
  ['air', 2],
  ['fires', 1],
])(
  'after a change of %s, a copy of air has been loaded %i times',
  async (dataset, expectedCount) => {
    const getLoadCount = createDatasetCache('air', async (_sql, previous = 0) => previous + 1)
    await getLoadCount(database.sql)

    await incrementDatasetVersion(database.sql, dataset)
    await refreshSnapshot(database.sql)

    expect(await getLoadCount(database.sql)).toBe(expectedCount)
  },
)

test('a failed load is retried by the next caller', async () => {
  const loadValue = vi.fn().mockRejectedValueOnce(new Error('failure')).mockResolvedValue('value')
  const getValue = createDatasetCache('air', loadValue)
  await expect(getValue(database.sql)).rejects.toThrow('failure')

  expect(await getValue(database.sql)).toBe('value')
})
