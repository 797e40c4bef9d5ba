import { fileURLToPath } from 'node:url'
import { runMigrations } from 'graphile-worker'
import Postgrator from 'postgrator'
import { jobQueueLogger } from '../job-queue-logger'
import { connectDatabase } from './client'

const MIGRATION_PATTERN = fileURLToPath(new URL('migrations/*.sql', import.meta.url))

/** Upgrades the job queue's schema, then applies the pending migrations in one transaction. Returns their count. */
export async function migrateDatabase(databaseUrl: string): Promise<number> {
  await runMigrations({ connectionString: databaseUrl, logger: jobQueueLogger })
  const sql = connectDatabase(databaseUrl, 1)
  try {
    return await sql.begin(async (transaction) => {
      await transaction`select pg_advisory_xact_lock(hashtext('migrate'))`
      const postgrator = new Postgrator({
        driver: 'pg',
        migrationPattern: MIGRATION_PATTERN,
        schemaTable: 'public.schema_version',
        // Postgrator expects the original column names.
        execQuery: async (query) => {
          const rows = await transaction.unsafe(query)
          return { rows: rows.map((row) => ({ ...row, column_name: row.columnName })) }
        },
      })
      return (await postgrator.migrate()).length
    })
  } finally {
    await sql.end()
  }
}
