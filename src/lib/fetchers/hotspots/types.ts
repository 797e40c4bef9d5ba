import type { Coordinates } from '@southerly/core'
import type { FetchResult } from '../types'

export type HotspotConfidence = 'low' | 'nominal' | 'high'

/** One satellite detection. The satellite, position and time together identify it. */
export interface Hotspot extends Coordinates {
  /** The satellite's name, such as "NOAA-20". */
  satellite: string
  detectedAt: Date
  /** Fire radiative power in megawatts. */
  powerMw: number | null
  confidence: HotspotConfidence | null
}

export interface HotspotFetchResult extends FetchResult {
  /** The detections in Australia, of any age. */
  hotspots: Hotspot[]
  /** One message per satellite whose file failed while another loaded. */
  satelliteErrors: string[]
}
