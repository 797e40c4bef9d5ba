import { afterEach, beforeEach, vi } from 'vitest'
import { getApiDatabase } from '@/lib/api/database'
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/database'

/** Gives each test a fresh database, which route handlers also use through `DATABASE_URL`. */
export function setUpTestDatabase() {
  const database = {} as TemporaryDatabase
  beforeEach(async () => {
    Object.assign(database, await createTemporaryDatabase())
    vi.stubEnv('DATABASE_URL', database.url)
  })
  afterEach(async () => {
    await getApiDatabase().end({ timeout: 1 })
    vi.unstubAllEnvs()
    await database.drop()
  })
  return database
}
