import { expect, test } from 'vitest'
import { setUpTestDatabase } from '../../../test/support/database'
import { insertOutboxRows } from './outbox'

const database = setUpTestDatabase()

const ROW = {
  installationId: 1,
  priority: 0,
  watchIds: [1],
  snapshotIds: [1],
  distancesMetres: [0],
}

test('a row that PostgreSQL refuses fails the whole write', async () => {
  const rows = [ROW, { ...ROW, priority: 1e9 }]

  const write = database.sql.begin((transaction) => insertOutboxRows(transaction, rows, new Date()))

  await expect(write).rejects.toThrow(/out of range/)
  expect(await database.sql`select id from outbox`).toEqual([])
})

test('a connection that is lost during the COPY fails the write instead of hanging', async () => {
  const write = database.sql.begin(async (transaction) => {
    const [{ pid }] = await transaction`select pg_backend_pid() as pid`
    function* generateRows() {
      database.sql`select pg_terminate_backend(${pid})`.execute()
      while (true) yield ROW
    }
    await insertOutboxRows(transaction, generateRows(), new Date())
  })

  await expect(write).rejects.toThrow()
  expect(await database.sql`select id from outbox`).toEqual([])
})
