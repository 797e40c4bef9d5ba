import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { classifyFailure, type RequestFailure, type Resource } from '../api/client'
import { createResourceQuery } from '../api/queries'
import type { CacheEntry } from '../api/response-cache'
import { useRuntime } from '../contexts/RuntimeContext'

export interface ResourceState<Data> {
  /** The latest response, possibly from the cache. Undefined if there has never been one. */
  data: Data | undefined
  fetchedAt: string | null
  /** Why the latest request failed. `data` is kept. */
  failure: RequestFailure | null
  refetch(): Promise<unknown>
}

export function toResourceState<Data>({
  data: entry,
  error,
  refetch,
}: UseQueryResult<CacheEntry<Data>>): ResourceState<Data> {
  return {
    data: entry?.data,
    fetchedAt: entry?.meta.fetchedAt ?? null,
    failure: error ? classifyFailure(error) : null,
    refetch: () => refetch(),
  }
}

/** Returns the cached response at once, and keeps it current while the screen is focused. */
export function useResource<Data>(resource: Resource<Data>): ResourceState<Data> {
  const { api } = useRuntime()
  const subscribed = useIsFocused()
  return toResourceState(useQuery({ ...createResourceQuery(api, resource), subscribed }))
}

/** `useResource` for a list, which may contain the same resource more than once. */
export function useResources<Data>(resources: Resource<Data>[]): ResourceState<Data>[] {
  const { api } = useRuntime()
  const subscribed = useIsFocused()
  const uniqueResources = [
    ...new Map(resources.map((resource) => [resource.path, resource])).values(),
  ]
  const results = useQueries({
    queries: uniqueResources.map((resource) => createResourceQuery(api, resource)),
    subscribed,
  })
  return resources.map(({ path }) =>
    toResourceState(results[uniqueResources.findIndex((unique) => unique.path === path)]),
  )
}
