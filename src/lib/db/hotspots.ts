import { DAY_MS } from '@southerly/core'
import type { Hotspot } from '../fetchers/hotspots/types'
import type { Database, Queryable } from './client'
import { incrementDatasetVersion } from './dataset-versions'

/** Older detections are neither stored nor shown. */
export const HOTSPOT_MAX_AGE_MS = DAY_MS

/** Bounds the time for which serialising one statement blocks the event loop. */
const INSERT_BATCH_SIZE = 5000

/** Adds the hotspots that are not stored yet. Returns their count. */
export async function insertHotspots(sql: Queryable, hotspots: Hotspot[]): Promise<number> {
  let insertedCount = 0
  for (let offset = 0; offset < hotspots.length; offset += INSERT_BATCH_SIZE) {
    const batch = hotspots.slice(offset, offset + INSERT_BATCH_SIZE)
    const { count } = await sql`
      insert into hotspots (detected_at, satellite, lat, lon, power_mw, confidence)
      select * from json_to_recordset(${JSON.stringify(batch)}::text::json) as hotspot (
        "detectedAt" timestamptz, satellite text, lat double precision, lon double precision,
        "powerMw" double precision, confidence text)
      on conflict do nothing`
    insertedCount += count
  }
  return insertedCount
}

/** Returns every stored hotspot, oldest first. Some may have expired since the last pruning. */
export async function selectHotspots(sql: Queryable): Promise<Hotspot[]> {
  return sql<Hotspot[]>`
    select detected_at, satellite, lat, lon, power_mw, confidence from hotspots
    order by detected_at, satellite, lat, lon`
}

export async function pruneHotspots(sql: Database, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - HOTSPOT_MAX_AGE_MS)
  await sql.begin(async (transaction) => {
    const { count } = await transaction`delete from hotspots where detected_at < ${cutoff}`
    if (count > 0) await incrementDatasetVersion(transaction, 'hotspots')
  })
}
