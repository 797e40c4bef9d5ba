import type { Queryable } from './client'

export async function selectDisarmedWatchIds(sql: Queryable): Promise<Set<number>> {
  const [{ watchIds }] = await sql<{ watchIds: number[] | null }[]>`
    select json_agg(watch_id) as watch_ids from pm25_disarmed_watches`
  return new Set(watchIds)
}

export async function disarmWatches(sql: Queryable, watchIds: number[], now: Date): Promise<void> {
  await sql`
    insert into pm25_disarmed_watches (watch_id, alerted_at)
    select watch_id, ${now} from unnest(${watchIds}::integer[]) as watch_id order by watch_id`
}

export async function rearmWatches(sql: Queryable, watchIds: number[]): Promise<void> {
  await sql`
    delete from pm25_disarmed_watches where watch_id in (select unnest(${watchIds}::integer[]))`
}

export async function rearmWatchesAlertedBy(sql: Queryable, cutoff: Date): Promise<void> {
  await sql`delete from pm25_disarmed_watches where alerted_at <= ${cutoff}`
}
