import type { Database } from '@/lib/db/client'
import { seedForecastHistory } from './forecasts'
import { seedReadingHistory } from './readings'

/** Adds made-up past readings and forecasts for the stored monitors. Call it after the first air polls. */
export async function seedSampleHistory(sql: Database, now: Date): Promise<void> {
  await seedReadingHistory(sql, now)
  await seedForecastHistory(sql, now)
}
