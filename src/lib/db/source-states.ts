import type postgres from 'postgres'
import type { Queryable, Transaction } from './client'

export interface SourceState {
  sourceId: string
  isConfigured: boolean
  lastAttemptAt: Date | null
  lastSuccessAt: Date | null
  lastError: string | null
  builtAt: Date | null
  newestItemAt: Date | null
  rejectedCount: number
  isIncomplete: boolean
}

export async function selectSourceStates(sql: Queryable): Promise<SourceState[]> {
  return sql<SourceState[]>`
    select source_id, is_configured, last_attempt_at, last_success_at, last_error, built_at,
      newest_item_at, rejected_count, is_incomplete
    from source_states`
}

/** The health fields of a successful poll. An undefined time keeps the stored one. */
export interface PollSummary {
  builtAt: Date | null | undefined
  newestItemAt: Date | null | undefined
  rejectedCount: number
  isIncomplete: boolean
}

/**
 * Takes the source's advisory lock until the transaction or its connection ends. Returns false if
 * another transaction holds it. PostgreSQL closes the connection after `idleTimeoutMs` without a
 * statement, which releases the lock of a frozen or unreachable worker.
 */
export async function tryLockSource(
  transaction: Transaction,
  sourceId: string,
  idleTimeoutMs: number,
): Promise<boolean> {
  const [{ isLocked }] = await transaction<{ isLocked: boolean }[]>`
    select pg_try_advisory_xact_lock(hashtext('poll'), hashtext(${sourceId})) as is_locked,
      set_config('idle_in_transaction_session_timeout', ${String(idleTimeoutMs)}, true)`
  return isLocked
}

async function upsertSourceState(
  sql: Queryable,
  sourceId: string,
  columns: Partial<SourceState>,
): Promise<void> {
  await sql`
    insert into source_states ${sql({ sourceId, ...columns })}
    on conflict (source_id) do update set ${sql(columns)}`
}

export async function recordPollSuccess(
  sql: Queryable,
  sourceId: string,
  { builtAt, newestItemAt, rejectedCount, isIncomplete }: PollSummary,
  now: Date,
): Promise<void> {
  await upsertSourceState(sql, sourceId, {
    isConfigured: true,
    lastAttemptAt: now,
    lastSuccessAt: now,
    lastError: null,
    ...(builtAt !== undefined && { builtAt }),
    ...(newestItemAt !== undefined && { newestItemAt }),
    rejectedCount,
    isIncomplete,
  })
}

/** `lastError` is public: `GET /sources` returns it. */
export async function recordPollFailure(
  sql: Queryable,
  sourceId: string,
  lastError: string,
  now: Date,
): Promise<void> {
  await upsertSourceState(sql, sourceId, { isConfigured: true, lastAttemptAt: now, lastError })
}

export async function recordNotConfigured(sql: Queryable, sourceId: string): Promise<void> {
  await upsertSourceState(sql, sourceId, { isConfigured: false, lastError: null })
}

/** Returns null if the source has saved no checkpoint. */
export async function selectCheckpoint(sql: Queryable, sourceId: string): Promise<unknown> {
  const rows = await sql<{ checkpoint: unknown }[]>`
    select checkpoint from source_states where source_id = ${sourceId}`
  return rows.at(0)?.checkpoint ?? null
}

export async function saveCheckpoint(
  sql: Queryable,
  sourceId: string,
  value: unknown,
): Promise<void> {
  await sql`
    insert into source_states (source_id, checkpoint)
    values (${sourceId}, ${sql.json(value as postgres.JSONValue)})
    on conflict (source_id) do update set checkpoint = excluded.checkpoint`
}
