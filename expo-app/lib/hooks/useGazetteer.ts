import type { Gazetteer } from '@southerly/core'
import { useQuery } from '@tanstack/react-query'
import { createResourceQuery } from '../api/queries'
import { GAZETTEER_RESOURCE } from '../api/resources'
import { useRuntime } from '../contexts/RuntimeContext'
import { toResourceState, type ResourceState } from './useResource'

/** The gazetteer is large and rarely changes, so it stays in memory and is revalidated only when stale. */
export function useGazetteer(): ResourceState<Gazetteer> {
  const { api } = useRuntime()
  const result = useQuery({
    ...createResourceQuery(api, GAZETTEER_RESOURCE),
    gcTime: Infinity,
    refetchInterval: false,
    refetchOnMount: (query) => query.state.error === null,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  })
  return toResourceState(result)
}
