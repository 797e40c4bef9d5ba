import type { FetchContext } from '../types'
import { decodeFirmsCsv, type DecodedHotspots } from './firms-decoder'
import type { Hotspot, HotspotFetchResult } from './types'

const DOWNLOAD_TIMEOUT_MS = 60_000

/** Despite its name, a "24h" file holds yesterday and today in UTC. */
const FILE_PATHS = {
  'NOAA-20': 'noaa-20-viirs-c2/csv/J1_VIIRS_C2_Australia_NewZealand_24h.csv',
  'NOAA-21': 'noaa-21-viirs-c2/csv/J2_VIIRS_C2_Australia_NewZealand_24h.csv',
}

function findNewestDetectionTime(hotspots: Hotspot[]): Date | null {
  if (hotspots.length === 0) return null
  const timesMs = hotspots.map(({ detectedAt }) => detectedAt.getTime())
  return new Date(timesMs.reduce((newestMs, timeMs) => Math.max(newestMs, timeMs)))
}

/** Fetches NASA FIRMS detections. It throws only if the file of every satellite fails. */
export async function fetchHotspots({
  sendRequest,
  baseUrl,
  now,
}: FetchContext): Promise<HotspotFetchResult> {
  const files: DecodedHotspots[] = []
  const satelliteErrors: string[] = []
  for (const [satellite, path] of Object.entries(FILE_PATHS)) {
    try {
      const request = { url: `${baseUrl}/${path}`, timeoutMs: DOWNLOAD_TIMEOUT_MS }
      files.push(await decodeFirmsCsv(await sendRequest(request), now))
    } catch (error) {
      satelliteErrors.push(`${satellite}: ${(error as Error).message}`)
    }
  }
  if (files.length === 0) throw new Error(satelliteErrors.join('; '))

  const hotspots = files.flatMap((file) => file.hotspots)
  const rejected = files.flatMap((file) => file.rejected)
  return { hotspots, rejected, satelliteErrors, builtAt: findNewestDetectionTime(hotspots) }
}
