import type { Fragment } from 'postgres'
import type { Queryable } from './client'
import type { MatchColumns } from './outbox'

export interface AlertRow extends MatchColumns {
  id: string
  createdAt: Date
  sentAt: Date | null
}

/** One installation's rows, whether they are still in the outbox or already in the history. */
function buildAlertRowsQuery(sql: Queryable, installationId: number): Fragment {
  return sql`
    select id, created_at, sent_at, watch_ids, snapshot_ids, distances_metres
    from alert_history where installation_id = ${installationId}
    union all
    select id, created_at, null, watch_ids, snapshot_ids, distances_metres
    from outbox where installation_id = ${installationId}`
}

/** Returns the newest `maxCount` rows created after `cutoff`, newest first. */
export async function selectAlertRows(
  sql: Queryable,
  installationId: number,
  cutoff: Date,
  maxCount: number,
): Promise<AlertRow[]> {
  return sql<AlertRow[]>`
    select * from (${buildAlertRowsQuery(sql, installationId)}) as alerts
    where created_at > ${cutoff} order by id desc limit ${maxCount}`
}

/** Returns, by watch id, the time of its newest alert that is not a test. */
export async function selectLastAlertTimes(
  sql: Queryable,
  installationId: number,
): Promise<Map<number, Date>> {
  const rows = await sql<{ watchId: number; lastAlertAt: Date }[]>`
    select watch_id, max(created_at) as last_alert_at
    from (${buildAlertRowsQuery(sql, installationId)}) as alerts, unnest(watch_ids) as watch_id
    where (select content ->> 'type' from alert_snapshots where id = snapshot_ids[1]) <> 'test'
    group by watch_id`
  return new Map(rows.map(({ watchId, lastAlertAt }) => [watchId, lastAlertAt]))
}
