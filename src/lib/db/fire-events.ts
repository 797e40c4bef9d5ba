import type { FireEvent, FireRevision } from '@southerly/core'
import type { Queryable } from './client'

/** A fire event with the columns that only the server uses. Instants are ISO strings. */
export interface StoredFireEvent extends FireEvent {
  feedKey: string
  matchesByOverlap: boolean
  /** A hash of the agency's fields. */
  contentHash: string
  /** The last poll in which the event appeared, became a warning or rose in level. */
  escalatedAt: string
}

/** The fields that tell a reader whether its copy of an active event is current. */
export type FireEventVersion = Pick<
  StoredFireEvent,
  'id' | 'contentHash' | 'missingSince' | 'escalatedAt'
>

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
