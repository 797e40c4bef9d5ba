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

test('rows of any size are stored exactly', async () => {
  const createdAt = new Date('2027-01-08T10:00:00.123Z')
  const rows = [1, 20_000, 3, 2000, 2000].map((length, index) => ({
    installationId: 2 ** 31 - 1 - index,
    priority: index - 1,
    watchIds: Array.from({ length }, (_, match) => 2 ** 31 - 1 - match),
    snapshotIds: Array.from({ length }, (_, match) => match + 1),
    distancesMetres: Array.from({ length }, (_, match) => 5 * match),
  }))

  await database.sql.begin((transaction) => insertOutboxRows(transaction, rows, createdAt))

  expect(await database.sql`select * from outbox order by id`).toMatchObject(
    rows.map((row) => ({ ...row, createdAt })),
  )
})

test('a row that PostgreSQL refuses fails the whole write', async () => {
  await database.sql`alter table outbox add check (priority = 0)`
  const rows = [ROW, { ...ROW, priority: 1 }]

  const write = database.sql.begin((transaction) => insertOutboxRows(transaction, rows, new Date()))

  await expect(write).rejects.toThrow(/check constraint/)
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
