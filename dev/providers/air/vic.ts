import { subHours } from 'date-fns/subHours'
import { Hono } from 'hono'
import type { Scenario } from '../scenario'
import { STAND_IN_CREDENTIAL } from '../server'
import { listSampleMonitors, type SampleMonitor } from './sample-monitors'
import { listSampleReadings, OTHER_SERIES_VALUE } from './sample-readings'

function renderSeries(periodHours: number, until: Date, value: number | null): object {
  const measurement =
    value === null
      ? { confidence: '0', totalSample: '0' }
      : { averageValue: value, unit: '&micro;g/m&sup3;', confidence: '100', totalSample: '12' }
  return {
    timeSeriesName: `${periodHours}HR_AV`,
    readings: [{ since: subHours(until, periodHours), until, ...measurement }],
  }
}

function renderSite(scenario: Scenario, monitor: SampleMonitor): object {
  const [{ observedAt, pm25 }] = listSampleReadings(scenario, monitor, 1)
  return {
    siteID: `00000000-0000-4000-8000-${monitor.key.padStart(12, '0')}`,
    siteName: monitor.name,
    siteType: monitor.isIndicative ? 'Sensor' : 'Standard',
    geometry: { type: 'Point', coordinates: [monitor.lat, monitor.lon] },
    parameters: [
      { name: 'PM10', timeSeriesReadings: [renderSeries(1, observedAt, OTHER_SERIES_VALUE)] },
      {
        name: monitor.isIndicative ? 'Particles' : 'PM2.5',
        timeSeriesReadings: [
          renderSeries(24, observedAt, OTHER_SERIES_VALUE),
          renderSeries(1, observedAt, pm25),
        ],
      },
    ],
  }
}

export function createVicAirStandIn(scenario: Scenario): Hono {
  return new Hono().get('/sites/parameters', (context) => {
    if (context.req.header('X-API-Key') !== STAND_IN_CREDENTIAL) {
      return context.json({ statusCode: 401, message: 'Invalid subscription key.' }, 401)
    }
    if (context.req.query('environmentalSegment') !== 'air') return context.notFound()
    const records = listSampleMonitors('VIC').map((monitor) => renderSite(scenario, monitor))
    return context.json({ totalRecords: String(records.length), records })
  })
}
