import { HOUR_MS, MINUTE_MS } from '@southerly/core'
import { Hono } from 'hono'
import type { Scenario } from '../scenario'
import { formatNetworkTime } from './network-time'
import { listSampleMonitors, type SampleMonitor } from './sample-monitors'
import { listSampleReadings, OTHER_SERIES_VALUE } from './sample-readings'

export const TAS_SAMPLE_INTERVAL_MS = 10 * MINUTE_MS
const OFFLINE_CLOCK = '999999'
const NO_DATA_MARKER = -99
const ALTITUDE_METRES = 20

/** Every sample has the value of the hour that contains it, as a whole number. */
function renderRow(scenario: Scenario, monitor: SampleMonitor, sampledAt: Date): string {
  const hourEnd = new Date(Math.ceil(sampledAt.getTime() / HOUR_MS) * HOUR_MS)
  const [{ observedAt, pm25 }] = listSampleReadings(scenario, monitor, 1, hourEnd)
  const isOffline = observedAt < hourEnd
  return [
    monitor.key,
    isOffline ? OFFLINE_CLOCK : formatNetworkTime(sampledAt, 'TAS', 'HHmmss'),
    isOffline || pm25 === null ? NO_DATA_MARKER : Math.round(pm25),
    OTHER_SERIES_VALUE,
    monitor.lat,
    monitor.lon,
    ALTITUDE_METRES,
    monitor.name,
  ].join(',  ')
}

export function createTasAirStandIn(scenario: Scenario): Hono {
  return new Hono().get('/Air/Live/EPA_tas_latest_particle_data.txt', (context) => {
    const nowMs = scenario.getNow().getTime()
    const sampledAt = new Date(nowMs - (nowMs % TAS_SAMPLE_INTERVAL_MS))
    const [date, clock] = formatNetworkTime(sampledAt, 'TAS', 'yyyyMMdd HHmmss').split(' ')
    const lines = [
      '# Made-up particle data',
      `# File production initiated at YYYYMMDD:${date}, HHMMSS: ${clock}`,
      ' # Station, time (AEST), PM2.5, PM10, latitude, longitude, altitude, name',
      ...listSampleMonitors('TAS').map((monitor) => renderRow(scenario, monitor, sampledAt)),
    ]
    return context.text(`${lines.join('\r\n')}\r\n`)
  })
}
