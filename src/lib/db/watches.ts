import type { Coordinates, RadiusKm, Watch } from '@southerly/core'
import type { MatchableWatch } from './alert-matching'
import type { Queryable, Transaction } from './client'

/** What an alert's wording needs of a watch. */
export interface WatchLabel {
  id: number
  placeId: string
  name: string
  timeZone: string
}

export interface LocatedWatch extends WatchLabel, Coordinates {
  installationId: number
  radiusKm: RadiusKm
}

export interface StoredWatch extends MatchableWatch, WatchLabel, Pick<Watch, 'isCurrentLocation'> {
  savedAt: Date
}

export type WatchFields = Omit<StoredWatch, 'id'>

/** Returns one installation's watches, oldest first. */
export async function selectWatches(
  sql: Queryable,
  installationId: number,
): Promise<StoredWatch[]> {
  return sql<StoredWatch[]>`
    select id, installation_id, place_id, name, lat, lon, time_zone, fire_mode,
      include_planned_burns, radius_km, pm25_threshold, is_current_location, saved_at
    from watches where installation_id = ${installationId} order by id`
}

export async function selectLocatedWatches(
  sql: Queryable,
  installationIds: number[],
): Promise<LocatedWatch[]> {
  return sql<LocatedWatch[]>`
    select id, installation_id, place_id, name, lat, lon, time_zone, radius_km
    from watches where installation_id = any(${installationIds}::integer[])`
}

/** Includes the deleted watches that the alert history refers to. */
export async function selectWatchLabels(
  sql: Queryable,
  installationId: number,
): Promise<WatchLabel[]> {
  return sql<WatchLabel[]>`
    select id, place_id, name, time_zone from watches where installation_id = ${installationId}
    union all
    select id, place_id, name, time_zone from former_watches where installation_id = ${installationId}`
}

/** Requires a transaction from `beginWatchWrite`. Returns the new id. */
export async function insertWatch(transaction: Transaction, fields: WatchFields): Promise<number> {
  const [{ id }] = await transaction<{ id: number }[]>`
    insert into watches ${transaction(fields)} returning id`
  return id
}

/** Requires a transaction from `beginWatchWrite`. */
export async function updateWatch(
  transaction: Transaction,
  id: number,
  fields: WatchFields,
): Promise<void> {
  await transaction`update watches set ${transaction(fields)}, revision = default where id = ${id}`
}

/** Requires a transaction from `beginWatchWrite`. Leaves a tombstone, and the label if the alert history needs it. */
export async function deleteWatch(transaction: Transaction, id: number, now: Date): Promise<void> {
  await transaction`
    with deleted as (delete from watches where id = ${id} returning *),
    tombstone as (insert into watch_tombstones (watch_id, deleted_at) select id, ${now} from deleted)
    insert into former_watches (installation_id, id, place_id, name, time_zone, deleted_at)
    select installation_id, id, place_id, name, time_zone, ${now} from deleted
    where exists (
      select from alert_history
      where alert_history.installation_id = deleted.installation_id and deleted.id = any(watch_ids)
    )`
}
