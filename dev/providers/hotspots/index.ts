import { Hono } from 'hono'
import { listSampleFires } from '../fire/sample-fires'
import type { Scenario } from '../scenario'
import type { StandInRegistry } from '../types'
import { listSampleDetections, type SampleDetection } from './sample-detections'

const HEADER =
  'latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,confidence,version,bright_ti5,frp,daynight'

const SATELLITES = [
  { code: 'N20', pathPrefix: '/noaa-20-viirs-c2/csv/J1', leadMinutes: 0 },
  { code: 'N21', pathPrefix: '/noaa-21-viirs-c2/csv/J2', leadMinutes: 50 },
]

export interface HotspotStandInOptions {
  /** Each savanna fire gives 20 detections in 24 hours: 5 on each of two passes of two satellites. */
  savannaFireCount: number
}

function getConfidence(powerMw: number): string {
  if (powerMw > 80) return 'high'
  return powerMw > 1.5 ? 'nominal' : 'low'
}

function formatRow({ lat, lon, detectedAt, powerMw }: SampleDetection, satellite: string): string {
  const [date, time] = detectedAt.toISOString().slice(0, 16).replace(':', '').split('T')
  const confidence = getConfidence(powerMw)
  const dayOrNight = detectedAt.getUTCHours() < 12 ? 'D' : 'N'
  return `${lat},${lon},338.52,0.42,0.38,${date},${time},${satellite},${confidence},2.0NRT,297.14,${powerMw.toFixed(2)},${dayOrNight}`
}

function createFirmsStandIn(scenario: Scenario, { savannaFireCount }: HotspotStandInOptions): Hono {
  const app = new Hono()
  for (const { code, pathPrefix, leadMinutes } of SATELLITES) {
    app.get(`${pathPrefix}_VIIRS_C2_Australia_NewZealand_24h.csv`, (context) => {
      const now = scenario.getNow()
      const fires = scenario.hasSampleFires ? listSampleFires(now) : []
      const detections = listSampleDetections({ fires, savannaFireCount, leadMinutes, now })
      const rows = detections.map((detection) => formatRow(detection, code))
      return context.body([HEADER, ...rows, ''].join('\n'), 200, { 'Content-Type': 'text/csv' })
    })
  }
  return app
}

export function createHotspotStandIns(options: HotspotStandInOptions): StandInRegistry {
  return { hotspots: (scenario) => createFirmsStandIn(scenario, options) }
}

export const HOTSPOT_STAND_INS = createHotspotStandIns({ savannaFireCount: 30 })
