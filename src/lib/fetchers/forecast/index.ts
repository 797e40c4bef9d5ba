import type { ModelId } from '@southerly/core'
import { fetchCams } from './cams'
import { fetchGeosCf } from './geoscf'
import { fetchSilam } from './silam'
import type { ForecastFetcher } from './types'

export const FORECAST_FETCHERS: Record<ModelId, ForecastFetcher> = {
  geoscf: fetchGeosCf,
  cams: fetchCams,
  silam: fetchSilam,
}
