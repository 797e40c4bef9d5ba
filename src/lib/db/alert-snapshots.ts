import type { AlertSnapshot } from '../alerts/snapshot'
import type { Queryable } from './client'

/** Returns the new ids in the order of `snapshots`. */
export async function insertSnapshots(
  sql: Queryable,
  snapshots: AlertSnapshot[],
  now: Date,
): Promise<number[]> {
  const rows = await sql<{ id: number }[]>`
    insert into alert_snapshots (created_at, content)
    select ${now}, content
    from json_array_elements(${JSON.stringify(snapshots)}::text::json)
      with ordinality as snapshot (content, position)
    order by position
    returning id`
  return rows.map(({ id }) => id)
}

export async function selectSnapshots(
  sql: Queryable,
  ids: number[],
): Promise<Map<number, AlertSnapshot>> {
  const rows = await sql<{ id: number; content: AlertSnapshot }[]>`
    select id, content from alert_snapshots where id = any(${[...new Set(ids)]}::integer[])`
  return new Map(rows.map(({ id, content }) => [id, content]))
}
