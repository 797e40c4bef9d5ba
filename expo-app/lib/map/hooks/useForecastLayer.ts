import { MINUTE_MS, type TimeContext } from '@southerly/core'
import {
  keepPreviousData,
  skipToken,
  useQueries,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import type { ApiClient } from '../../api/client'
import { useRuntime } from '../../contexts/RuntimeContext'
import { useServices } from '../../contexts/ServicesContext'
import { useResource } from '../../hooks/useResource'
import type { CacheFiles } from '../../services'
import { selectForecastFrame, type ForecastFrame, type ImageSource } from '../forecast-frame'
import { downloadImage, findCachedImage, pruneMapCache } from '../map-cache'
import { MAP_FORECASTS_RESOURCE } from '../resources'
import type { MapView } from '../saved-view'
import type { MapImage } from '../surface'

export interface ForecastLayer extends Pick<ForecastFrame, 'model' | 'hourOffset' | 'validAt'> {
  /** While `isLoading`, this is the previous image, so that the layer does not flicker. */
  image: MapImage | null
  isLoading: boolean
  /** Why the layer is on but empty, which would otherwise look like clean air. */
  problem: string | null
}

function createImageQuery(
  api: ApiClient,
  files: CacheFiles,
  source: ImageSource | null,
): UseQueryOptions<MapImage> {
  if (source === null) return { queryKey: ['noForecastImage'], queryFn: skipToken }
  const { imagePath, bounds } = source
  return {
    queryKey: [imagePath],
    queryFn: async () => ({ uri: await downloadImage(api, files, imagePath), bounds }),
    initialData: () => {
      const uri = findCachedImage(files, imagePath)
      return uri === null ? undefined : { uri, bounds }
    },
    // An image never changes, so only a failed one is requested again.
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
    // The file is the cache. A URI kept in memory could outlive it.
    gcTime: 0,
    refetchInterval: (query) => query.state.status === 'error' && MINUTE_MS,
  }
}

/** Loads the image for the view's model and hour, and prefetches the neighbouring hours. */
export function useForecastLayer(
  view: MapView,
  isEnabled: boolean,
  time: TimeContext,
): ForecastLayer {
  const { api } = useRuntime()
  const { cacheFiles } = useServices()
  const subscribed = useIsFocused()
  const { data: forecasts, failure } = useResource(MAP_FORECASTS_RESOURCE)
  const { source, neighborSources, problem, ...frame } = selectForecastFrame(forecasts, view, time)

  const {
    data: image,
    isError,
    isFetching,
  } = useQuery({
    ...createImageQuery(api, cacheFiles, isEnabled ? source : null),
    placeholderData: keepPreviousData,
    subscribed,
  })
  useQueries({
    queries: (isEnabled ? neighborSources : []).map((neighbor) => ({
      ...createImageQuery(api, cacheFiles, neighbor),
      notifyOnChangeProps: [],
    })),
    subscribed,
  })

  useEffect(() => {
    try {
      if (forecasts) pruneMapCache(cacheFiles, forecasts)
    } catch {
      // A file error must not take the map down. The next change of `forecasts` prunes again.
    }
  }, [cacheFiles, forecasts])

  const emptyLayer = { ...frame, image: null, isLoading: false, problem: null }
  if (!isEnabled) return emptyLayer
  if (problem !== null) return { ...emptyLayer, problem }
  if (isError || (!forecasts && failure !== null))
    return { ...emptyLayer, problem: 'The forecast for this hour could not be loaded' }
  return { ...emptyLayer, image: image ?? null, isLoading: !forecasts || isFetching }
}
