import type { MapFeatures } from '@southerly/core'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { createResourceQuery } from '../../api/queries'
import { useRuntime } from '../../contexts/RuntimeContext'
import { useResource, type ResourceState } from '../../hooks/useResource'
import { chooseArea, coversViewport } from '../area'
import { createMapFeaturesResource } from '../resources'
import type { MapView } from '../saved-view'
import type { UpdateMapView } from './useMapView'

export interface MapFeaturesState extends ResourceState<MapFeatures> {
  /** `data` if it covers the viewport. Counts and source health must come from here. */
  coveringData: MapFeatures | null
}

/** Loads the features of the viewport. Until they arrive, `data` is that of the last loaded area. */
export function useMapFeatures(
  { viewport, loadedArea }: MapView,
  updateView: UpdateMapView,
): MapFeaturesState {
  const { api } = useRuntime()
  const area = useMemo(() => chooseArea(viewport, loadedArea), [viewport, loadedArea])
  const state = useResource(createMapFeaturesResource(area))
  const { data: loadedEntry } = useQuery({
    ...createResourceQuery(api, createMapFeaturesResource(loadedArea ?? area)),
    enabled: false,
  })

  const isLoaded = state.data !== undefined
  useEffect(() => {
    if (isLoaded) updateView({ loadedArea: area })
  }, [isLoaded, area, updateView])

  const data = state.data ?? loadedEntry?.data
  return {
    ...state,
    data,
    fetchedAt: state.fetchedAt ?? loadedEntry?.meta.fetchedAt ?? null,
    coveringData: data && (isLoaded || coversViewport(data.bounds, viewport)) ? data : null,
  }
}
