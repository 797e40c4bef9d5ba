import type { Database } from '@/lib/db/client'
import { getSource } from '@/lib/sources/catalog'

/** Returns the rows that a source's polls have stored, in a fixed order and without generated ids. */
export function selectStoredRows(sql: Database, sourceId: string) {
  switch (getSource(sourceId).kind) {
    case 'air':
      return sql`
        select * from monitors left join readings on monitor_id = id
        where source_id = ${sourceId} order by id, observed_at`
    case 'fires':
    case 'burns':
      return sql`
        select to_jsonb(fire_events) - 'id' as event from fire_events
        where source_id = ${sourceId} order by feed_key`
    case 'forecast':
      return sql`
        select run_at, valid_at, md5(cells) from forecast_runs join forecast_hours on run_id = id
        where model = ${sourceId} order by valid_at`
    case 'hotspots':
      return sql`select * from hotspots order by detected_at, satellite, lat, lon`
  }
}
