import { MINUTE_MS, type Conditions } from '@southerly/core'
import { noop, type QueryClient } from '@tanstack/react-query'
import { classifyFailure, type ApiClient } from '../api/client'
import { createResourceQuery } from '../api/queries'
import type { CacheEntry } from '../api/response-cache'
import type { PlaceTarget } from './place-targets'
import { listPrefetchTasks, type PlaceConditions, type PrefetchTask } from './prefetch-tasks'

/** The age at which conditions that no focused screen displays are refreshed. */
const CONDITIONS_MAX_AGE_MS = 5 * MINUTE_MS

const MAX_CONCURRENT_REQUESTS = 2

/** A failed resource is skipped for this long, so that an overloaded server gets no quick retry. */
const RETRY_DELAY_MS = 5 * MINUTE_MS

export interface PrefetchClients {
  api: ApiClient
  queryClient: QueryClient
}

/** Fetches the conditions that are too old. It shares any request that a screen has in flight. */
export function refreshConditions(
  { api, queryClient }: PrefetchClients,
  targets: PlaceTarget[],
): void {
  for (const { conditionsResource } of targets) {
    const query = createResourceQuery(api, conditionsResource)
    // The query's state keeps the error for the screens.
    queryClient.query({ ...query, staleTime: CONDITIONS_MAX_AGE_MS }).catch(noop)
  }
}

/** Returns the covered places whose latest `/conditions` request of this launch succeeded. */
function listCurrentConditions(
  queryClient: QueryClient,
  targets: PlaceTarget[],
): PlaceConditions[] {
  return targets.flatMap(({ place, conditionsResource }) => {
    const state = queryClient.getQueryState<CacheEntry<Conditions>>([conditionsResource.path])
    const isCurrent = state?.status === 'success' && state.dataUpdateCount > 0
    const conditions = state?.data?.data
    return isCurrent && conditions?.isCovered ? { place, conditions } : []
  })
}

async function runTask(
  { api, queryClient }: PrefetchClients,
  task: PrefetchTask,
  now: Date,
): Promise<void> {
  const query = createResourceQuery(api, task.resource)
  const state = queryClient.getQueryState(query.queryKey)
  const hasServerError = state?.error && classifyFailure(state.error) !== 'offline'
  if (hasServerError && now.getTime() - state.errorUpdatedAt < RETRY_DELAY_MS) return

  const { meta, data } = await queryClient.query({ ...query, staleTime: 'static' })
  const isExpired = now.getTime() - Date.parse(meta.fetchedAt) >= task.maxAgeMs
  if (isExpired || task.isOutdated?.(data)) await queryClient.query({ ...query, staleTime: 0 })
}

/**
 * Caches what the detail screens of `targets` need offline. It starts no request once `signal`
 * aborts, and each worker stops at the first request that gets no response.
 */
export async function prefetchDetails(
  clients: PrefetchClients,
  targets: PlaceTarget[],
  now: Date,
  signal: AbortSignal,
): Promise<void> {
  const queue = listPrefetchTasks(listCurrentConditions(clients.queryClient, targets), now)

  async function runWorker(): Promise<void> {
    for (let task = queue.shift(); task; task = queue.shift()) {
      // Cache files are read synchronously, so yield to the event loop between tasks.
      await new Promise((resolve) => setTimeout(resolve))
      if (signal.aborted) return
      try {
        await runTask(clients, task, now)
      } catch (error) {
        if (classifyFailure(error) === 'offline') return
      }
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, runWorker))
}
