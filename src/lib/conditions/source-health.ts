import {
  MAX_MISSED_CADENCES,
  MINUTE_MS,
  type Source,
  type SourceHealth,
  type SourceStatus,
} from '@southerly/core'
import type { Database } from '../db/client'
import type { SourceState } from '../db/source-states'
import { SOURCES } from '../sources/catalog'
import type { SourceDefinition } from '../sources/types'
import { getSnapshot } from './database-snapshot'

/**
 * Returns the stored state of each source, keyed by source id. Call it before, not after, the getter
 * of the data that it dates: the data is then at least as new as the states.
 */
export async function getSourceStates(sql: Database): Promise<Map<string, SourceState>> {
  return (await getSnapshot(sql)).sourceStates
}

function isOlderThan(instant: Date, minutes: number, now: Date): boolean {
  return now.getTime() - instant.getTime() > minutes * MINUTE_MS
}

/** Derives health from timestamps at read time, so a stopped worker cannot leave a source `ok`. */
export function computeSourceHealth(
  source: SourceDefinition,
  state: SourceState | undefined,
  now: Date,
): SourceHealth {
  const {
    isConfigured = true,
    lastSuccessAt = null,
    lastError = null,
    builtAt = null,
  } = state ?? {}
  // The build time of an air source is its newest value, so null means that it has given none.
  const lastDataAt = source.kind === 'air' && builtAt === null ? null : lastSuccessAt
  const isOverdue =
    lastDataAt === null || isOlderThan(lastDataAt, MAX_MISSED_CADENCES * source.cadenceMinutes, now)
  const isFrozen =
    builtAt !== null &&
    source.frozenAfterMinutes !== null &&
    isOlderThan(builtAt, source.frozenAfterMinutes, now)

  let status: SourceStatus = 'ok'
  if (!isConfigured) status = 'notConfigured'
  else if (lastError !== null) status = 'failing'
  else if (isOverdue || isFrozen) status = 'late'

  return {
    id: source.id,
    kind: source.kind,
    state: source.state,
    cadenceMinutes: source.cadenceMinutes,
    status,
    isAvailable: isConfigured && !isOverdue && !isFrozen,
    isIncomplete: state?.isIncomplete ?? false,
    currentAsOf: (isFrozen ? builtAt : lastDataAt)?.toISOString() ?? null,
  }
}

export async function listSources(sql: Database, now: Date): Promise<Source[]> {
  const states = await getSourceStates(sql)
  return SOURCES.map((source) => {
    const state = states.get(source.id)
    return {
      ...computeSourceHealth(source, state, now),
      name: source.name,
      coverage: source.coverage,
      attribution: source.attribution.replace('{year}', String(now.getUTCFullYear())),
      attributionUrl: source.attributionUrl,
      lastFetchedAt: state?.lastAttemptAt?.toISOString() ?? null,
      lastSuccessAt: state?.lastSuccessAt?.toISOString() ?? null,
      lastError: state?.lastError ?? null,
      newestItemAt: state?.newestItemAt?.toISOString() ?? null,
      rejectedCount: state?.rejectedCount ?? 0,
    }
  })
}
