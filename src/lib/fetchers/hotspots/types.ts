import type { Coordinates } from '@southerly/core'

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
