import { Hono } from 'hono'
import type { Scenario } from '../scenario'
import { formatNetworkIsoTime } from './network-time'
import { listSampleMonitors } from './sample-monitors'
import { listSampleReadings, OTHER_SERIES_VALUE } from './sample-readings'

const HISTORY_HOURS = 48
const DEFAULT_ROW_LIMIT = 1000

export function createActAirStandIn(scenario: Scenario): Hono {
  return new Hono().get('/resource/94a5-zqnn.json', (context) => {
    const rows = listSampleMonitors('ACT').flatMap((monitor) =>
      listSampleReadings(scenario, monitor, HISTORY_HOURS).map(({ observedAt, pm25 }) => ({
        name: monitor.key,
        gps: { latitude: String(monitor.lat), longitude: String(monitor.lon) },
        datetime: formatNetworkIsoTime(observedAt, 'ACT'),
        pm2_5_1_hr: pm25?.toString(),
        pm2_5: String(OTHER_SERIES_VALUE),
        aqi_pm2_5: String(OTHER_SERIES_VALUE),
      })),
    )
    rows.sort((first, second) => first.datetime.localeCompare(second.datetime))
    if (context.req.query('$order') === 'datetime DESC') rows.reverse()
    return context.json(rows.slice(0, Number(context.req.query('$limit') ?? DEFAULT_ROW_LIMIT)))
  })
}
