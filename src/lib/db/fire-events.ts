import { DAY_MS, type FireEvent, type FireRevision } from '@southerly/core'
import type { Queryable } from './client'

/** Longer than the 30-day alert history, so every listed alert opens its event. */
const RETENTION_MS = 35 * DAY_MS

/** A fire event with the columns that only the server uses. Instants are ISO strings. */
export interface StoredFireEvent extends FireEvent {
  feedKey: string
  matchesByOverlap: boolean
  /** A hash of the agency's fields. */
  contentHash: string
  /** The last poll in which the event appeared, became a warning or rose in level. */
  escalatedAt: string
}

/** A stored event with the state that only ingest reads and writes. */
export interface TrackedFireEvent extends StoredFireEvent {
  /** True if the event left the feed in a response that was probably partial. */
  isHeld: boolean
}

/** The fields that tell a reader whether its copy of an active event is current. */
export type FireEventVersion = Pick<
  StoredFireEvent,
  'id' | 'contentHash' | 'missingSince' | 'escalatedAt'
>

export interface FeedVersion {
  feedKey: string
  contentHash: string
  isMissing: boolean
}

interface TimestampColumns {
  updatedAt: Date
  escalatedAt: Date
  missingSince: Date | null
  retiredAt: Date | null
}

type FireEventRow = Omit<StoredFireEvent, keyof TimestampColumns> & TimestampColumns

function parseRow(row: FireEventRow): StoredFireEvent {
  return {
    ...row,
    updatedAt: row.updatedAt.toISOString(),
    escalatedAt: row.escalatedAt.toISOString(),
    missingSince: row.missingSince?.toISOString() ?? null,
    retiredAt: row.retiredAt?.toISOString() ?? null,
  }
}

/** Removes the server-only fields. */
export function toFireEvent(stored: StoredFireEvent): FireEvent {
  const { feedKey, matchesByOverlap, contentHash, escalatedAt, ...event } = stored
  return event
}

const COLUMNS = [
  'id',
  'sourceId',
  'feedKey',
  'matchesByOverlap',
  'agency',
  'state',
  'kind',
  'warningLevel',
  'title',
  'status',
  'action',
  'description',
  'isFinished',
  'geometry',
  'areaType',
  'updatedAt',
  'url',
  'contentHash',
  'escalatedAt',
  'missingSince',
  'retiredAt',
] satisfies (keyof StoredFireEvent)[]

/** Returns the events that are not retired, from one source or from all. */
export async function selectActiveFireEvents(
  sql: Queryable,
  sourceId?: string,
): Promise<StoredFireEvent[]> {
  const rows = await sql<FireEventRow[]>`
    select ${sql(COLUMNS)} from fire_events
    where retired_at is null ${sourceId ? sql`and source_id = ${sourceId}` : sql``}
    order by id`
  return rows.map(parseRow)
}

/** Includes retired events. Unknown ids are omitted. */
export async function selectFireEventsByIds(
  sql: Queryable,
  ids: string[],
): Promise<StoredFireEvent[]> {
  if (ids.length === 0) return []
  const rows = await sql<FireEventRow[]>`
    select ${sql(COLUMNS)} from fire_events where id = any(${ids}::text[]) order by id`
  return rows.map(parseRow)
}

export async function selectActiveFireVersions(sql: Queryable): Promise<FireEventVersion[]> {
  const rows = await sql<Pick<FireEventRow, keyof FireEventVersion>[]>`
    select id, content_hash, missing_since, escalated_at from fire_events
    where retired_at is null
    order by id`
  return rows.map((row) => ({
    ...row,
    missingSince: row.missingSince?.toISOString() ?? null,
    escalatedAt: row.escalatedAt.toISOString(),
  }))
}

/** Returns an event's revisions, oldest first. */
export async function selectFireRevisions(
  sql: Queryable,
  eventId: string,
): Promise<FireRevision[]> {
  const rows = await sql<(Omit<FireRevision, 'recordedAt'> & { recordedAt: Date })[]>`
    select kind, warning_level, status, action, recorded_at from fire_revisions
    where event_id = ${eventId}
    order by id`
  return rows.map((row) => ({ ...row, recordedAt: row.recordedAt.toISOString() }))
}

/** Returns the feed key, hash and presence of each active event of a source. */
export async function selectFeedVersions(sql: Queryable, sourceId: string): Promise<FeedVersion[]> {
  return sql<FeedVersion[]>`
    select feed_key, content_hash, missing_since is not null as is_missing from fire_events
    where source_id = ${sourceId} and retired_at is null`
}

/** Returns a source's events that are active, have one of `feedKeys`, or left the feed since `missingSince`. */
export async function selectTrackedFireEvents(
  sql: Queryable,
  sourceId: string,
  feedKeys: string[],
  missingSince: Date,
): Promise<TrackedFireEvent[]> {
  const rows = await sql<(FireEventRow & { isHeld: boolean })[]>`
    select ${sql(COLUMNS)}, is_held from fire_events
    where source_id = ${sourceId}
      and (retired_at is null or feed_key = any(${feedKeys}::text[]) or missing_since >= ${missingSince})
    order by feed_key`
  return rows.map((row) => ({ ...parseRow(row), isHeld: row.isHeld }))
}

export async function upsertFireEvents(sql: Queryable, events: TrackedFireEvent[]): Promise<void> {
  await Promise.all(
    events.map((event) => {
      const row = { ...event, geometry: sql.json(event.geometry) }
      return sql`
        insert into fire_events ${sql(row, ...COLUMNS, 'isHeld')}
        on conflict (id) do update set
          feed_key = excluded.feed_key, matches_by_overlap = excluded.matches_by_overlap,
          agency = excluded.agency, state = excluded.state, kind = excluded.kind,
          warning_level = excluded.warning_level, title = excluded.title, status = excluded.status,
          action = excluded.action, description = excluded.description,
          is_finished = excluded.is_finished, geometry = excluded.geometry,
          area_type = excluded.area_type, updated_at = excluded.updated_at, url = excluded.url,
          content_hash = excluded.content_hash, escalated_at = excluded.escalated_at,
          missing_since = excluded.missing_since, is_held = excluded.is_held,
          retired_at = excluded.retired_at`
    }),
  )
}

/** Records the stored kind, level, status and action of each event as a revision. */
export async function insertFireRevisions(
  sql: Queryable,
  eventIds: string[],
  recordedAt: Date,
): Promise<void> {
  await sql`
    insert into fire_revisions (event_id, recorded_at, kind, warning_level, status, action)
    select id, ${recordedAt}::timestamptz, kind, warning_level, status, action from fire_events
    where id = any(${eventIds}::text[])`
}

/** Deletes old retired events with their revisions. */
export async function pruneFireEvents(sql: Queryable, now: Date): Promise<void> {
  await sql`delete from fire_events where retired_at < ${new Date(now.getTime() - RETENTION_MS)}`
}
