import { QueryClient, type UseQueryOptions } from '@tanstack/react-query'
import { MINUTE_MS } from '@southerly/core'
import type { ApiClient, Resource } from './client'
import type { CacheEntry } from './response-cache'

/** A screen that opens refetches data older than this fraction of its refresh interval. */
const STALE_INTERVAL_FRACTION = 0.25

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Requests run while offline and are not retried, so a failure shows the banner at once.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
    },
  })
}

/** Builds the query for `resource`. It starts from the file cache and revalidates at once. */
export function createResourceQuery<Data>(
  api: ApiClient,
  resource: Resource<Data>,
): UseQueryOptions<CacheEntry<Data>> {
  const { path, refreshIntervalMs } = resource
  return {
    queryKey: [path],
    // The entry in memory saves reading and validating its file on the JS thread at each refresh.
    queryFn: ({ signal, client }) =>
      api.fetchResource(resource, signal, client.getQueryData<CacheEntry<Data>>([path])),
    initialData: () => api.readCachedResource(resource) ?? undefined,
    initialDataUpdatedAt: 0,
    staleTime: refreshIntervalMs * STALE_INTERVAL_FRACTION,
    refetchInterval: (query) =>
      query.state.error ? Math.min(refreshIntervalMs, MINUTE_MS) : refreshIntervalMs,
  }
}
