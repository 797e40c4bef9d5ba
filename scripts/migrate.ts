import '@/lib/load-env-file'
import { readDatabaseUrl } from '@/lib/config'
import { migrateDatabase } from '@/lib/db/migrate'
import { runCommand } from './run-command'

await runCommand(async () => {
  const migrationCount = await migrateDatabase(readDatabaseUrl(process.env))
  console.log(`The database is up to date. Migrations applied: ${migrationCount}`)
})
