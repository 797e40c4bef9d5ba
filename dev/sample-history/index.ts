import type { Database } from '@/lib/db/client'
import { seedFireHistory } from './fires'
import { seedForecastHistory } from './forecasts'
import { seedReadingHistory } from './readings'

/** Adds made-up past readings, forecasts and fire level changes. Call it after the first polls. */
export async function seedSampleHistory(sql: Database, now: Date): Promise<void> {
  await seedReadingHistory(sql, now)
  await seedForecastHistory(sql, now)
  await seedFireHistory(sql)
}
