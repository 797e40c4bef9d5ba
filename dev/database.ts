import { randomUUID } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import { readDatabaseUrl } from '@/lib/config'
import { connectDatabase, type Database } from '@/lib/db/client'
import { migrateDatabase } from '@/lib/db/migrate'

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/southerly'

/** SQLSTATE class 28: invalid authorization specification. */
const AUTHORIZATION_ERROR_CLASS = '28'
const INSUFFICIENT_PRIVILEGE_CODE = '42501'

export interface TemporaryDatabase {
  url: string
  sql: Database
  drop(): Promise<void>
}

/** Returns `DATABASE_URL` from the environment or `.env`, else the default. Dev tools use only its server. */
export function getDevDatabaseUrl(): string {
  const fileVariables = parseEnv(existsSync('.env') ? readFileSync('.env', 'utf8') : '')
  const variables = { ...fileVariables, ...process.env }
  return variables.DATABASE_URL ? readDatabaseUrl(variables) : DEFAULT_DATABASE_URL
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl())
  url.pathname = `/${databaseName}`
  return url.href
}

function explainConnectionError(cause: Error & { code?: string }): never {
  const { host, username } = new URL(getDevDatabaseUrl())
  const remedy =
    'set DATABASE_URL=postgres://user:password@host:port/southerly in the environment or .env'
  const message = cause.code?.startsWith(AUTHORIZATION_ERROR_CLASS)
    ? `PostgreSQL at ${host} refused the login of user "${username}": ${remedy}.`
    : `Cannot reach PostgreSQL at ${host} (${cause.code ?? cause.message}): start it, or ${remedy}.`
  throw new Error(message, { cause })
}

export async function runOnMaintenanceDatabase(
  runStatement: (sql: Database) => Promise<unknown>,
): Promise<void> {
  const sql = connectDatabase(buildDatabaseUrl('postgres'), 1)
  try {
    await sql`select 1`.catch(explainConnectionError)
    await runStatement(sql)
  } finally {
    await sql.end()
  }
}

async function createDatabase(admin: Database, name: string): Promise<void> {
  await admin`create database ${admin(name)}`.catch((cause: Error & { code?: string }) => {
    if (cause.code !== INSUFFICIENT_PRIVILEGE_CODE) throw cause
    throw new Error(
      `Cannot create database "${name}": give the user in DATABASE_URL the CREATEDB privilege.`,
      { cause },
    )
  })
}

/**
 * Creates and migrates the persistent development database, and returns its URL. Its name is the one
 * in `DATABASE_URL` plus a suffix, so sample data never reaches a database that holds live data.
 */
export async function prepareDevDatabase(isLive: boolean): Promise<string> {
  const baseName = new URL(getDevDatabaseUrl()).pathname.slice(1).toLowerCase() || 'southerly'
  const name = `${baseName}_${isLive ? 'dev_live' : 'dev'}`
  await runOnMaintenanceDatabase(async (admin) => {
    const existing = await admin`select from pg_database where datname = ${name}`
    if (existing.count === 0) await createDatabase(admin, name)
  })
  const url = buildDatabaseUrl(name)
  await migrateDatabase(url).catch((cause: Error) => {
    throw new Error(
      `Cannot migrate database "${name}" (${cause.message}): drop it to start afresh.`,
      { cause },
    )
  })
  return url
}

/** Creates a migrated database with a unique name on the development PostgreSQL server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `southerly_tmp_${randomUUID().replaceAll('-', '')}`
  const url = buildDatabaseUrl(name)
  await runOnMaintenanceDatabase((admin) => createDatabase(admin, name))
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
