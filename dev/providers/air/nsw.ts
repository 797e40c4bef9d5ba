import { subHours } from 'date-fns/subHours'
import { Hono } from 'hono'
import { z } from 'zod'
import type { Scenario } from '../scenario'
import { formatNetworkIsoTime } from './network-time'
import { listSampleMonitors, type SampleMonitor } from './sample-monitors'
import { listSampleReadings } from './sample-readings'

const HISTORY_HOURS = 48

const NON_MONITOR_SITES = [
  { Site_Id: 805, SiteName: 'Test Site', Longitude: 151.05, Latitude: -33.88, Region: 'Test' },
  { Site_Id: 30_000_000, SiteName: 'Illawarra', Longitude: null, Latitude: null, Region: 'Total' },
]

const querySchema = z.object({
  Parameters: z.array(z.string()),
  Sites: z.array(z.int()),
  StartDate: z.iso.date(),
  EndDate: z.iso.date(),
  Frequency: z.tuple([z.literal('Hourly average')]),
})
type Query = z.infer<typeof querySchema>

function renderSite(monitor: SampleMonitor): object {
  return {
    Site_Id: Number(monitor.key),
    SiteName: monitor.isIndicative ? monitor.name : monitor.name.toUpperCase(),
    Longitude: monitor.lon,
    Latitude: monitor.lat,
    Region: 'Sample Region',
  }
}

function renderObservations(scenario: Scenario, monitor: SampleMonitor, query: Query): object[] {
  const code = monitor.isIndicative ? 'PM2.5d' : 'PM2.5'
  if (!query.Sites.includes(Number(monitor.key)) || !query.Parameters.includes(code)) return []
  return listSampleReadings(scenario, monitor, HISTORY_HOURS)
    .map(({ observedAt, pm25 }) => {
      const [date, startClock] = formatNetworkIsoTime(subHours(observedAt, 1), 'NSW').split('T')
      return {
        Site_Id: Number(monitor.key),
        Parameter: {
          ParameterCode: code,
          Units: 'µg/m³',
          Category: 'Averages',
          SubCategory: 'Hourly',
          Frequency: 'Hourly average',
        },
        Date: date,
        Hour: Number.parseInt(startClock, 10) + 1,
        Value: pm25,
        DeterminingPollutant: null,
      }
    })
    .filter((row) => row.Date >= query.StartDate && row.Date < query.EndDate)
    .reverse()
}

export function createNswAirStandIn(scenario: Scenario): Hono {
  const monitors = listSampleMonitors('NSW')
  return new Hono()
    .get('/get_SiteDetails', (context) =>
      context.json([...monitors.map(renderSite), ...NON_MONITOR_SITES]),
    )
    .post('/get_Observations', async (context) => {
      const { data: query } = querySchema.safeParse(await context.req.json())
      if (!query) return context.json({ Message: 'The request is invalid.' }, 400)
      return context.json(
        monitors.flatMap((monitor) => renderObservations(scenario, monitor, query)),
      )
    })
}
