import { useQueryClient } from '@tanstack/react-query'
import { useCallback } from 'react'
import type { Resource } from '../api/client'
import type { CacheEntry } from '../api/response-cache'
import { useRuntime } from '../contexts/RuntimeContext'
import type { ResourceState } from '../hooks/useResource'

/** A response body and the time at which the phone last received or revalidated it. */
export interface Snapshot<Data> {
  data: Data
  fetchedAt: string
}

export type ReadSnapshot = <Data>(resource: Resource<Data>) => Snapshot<Data> | null

export function toSnapshot<Data>({ data, fetchedAt }: ResourceState<Data>): Snapshot<Data> | null {
  return data === undefined || fetchedAt === null ? null : { data, fetchedAt }
}

/** Returns the item with the latest `fetchedAt`. The lowest index wins a tie. */
export function findNewest<Item extends { fetchedAt: string }>(
  items: (Item | null)[],
): Item | null {
  const newestFirst = items
    .filter((item) => item !== null)
    .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt))
  return newestFirst.at(0) ?? null
}

/** Returns a function that reads a resource from memory or the file cache, without a request. */
export function useReadSnapshot(): ReadSnapshot {
  const { api } = useRuntime()
  const queryClient = useQueryClient()
  return useCallback(
    <Data>(resource: Resource<Data>) => {
      const entry =
        queryClient.getQueryData<CacheEntry<Data>>([resource.path]) ??
        api.readCachedResource(resource)
      return entry && { data: entry.data, fetchedAt: entry.meta.fetchedAt }
    },
    [api, queryClient],
  )
}
