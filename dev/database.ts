import { randomUUID } from 'node:crypto'
import { connectDatabase, type Database } from '@/lib/db/client'
import { migrateDatabase } from '@/lib/db/migrate'

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/southerly_dev'

export interface TemporaryDatabase {
  url: string
  sql: Database
  drop(): Promise<void>
}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl())
  url.pathname = `/${databaseName}`
  return url.href
}

async function runOnMaintenanceDatabase(
  runStatement: (sql: Database) => Promise<unknown>,
): Promise<void> {
  const sql = connectDatabase(buildDatabaseUrl('postgres'), 1)
  try {
    await runStatement(sql)
  } finally {
    await sql.end()
  }
}

/** Creates a migrated database with a unique name on the development PostgreSQL server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `southerly_tmp_${randomUUID().replaceAll('-', '')}`
  const url = buildDatabaseUrl(name)
  await runOnMaintenanceDatabase((admin) => admin`create database ${admin(name)}`)
  await migrateDatabase(url)
  const sql = connectDatabase(url)
  return {
    url,
    sql,
    drop: async () => {
      await sql.end({ timeout: 1 })
      await runOnMaintenanceDatabase((admin) => admin`drop database ${admin(name)} with (force)`)
    },
  }
}
