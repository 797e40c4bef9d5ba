import type { Queryable } from './client'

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
