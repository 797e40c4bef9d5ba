import { Hono } from 'hono'
import { getCookie, setCookie } from 'hono/cookie'
import type { Scenario } from '../scenario'
import { listSampleMonitors, type SampleMonitor } from './sample-monitors'
import { listSampleReadings, OTHER_SERIES_VALUE } from './sample-readings'

const SESSION_COOKIE = 'ASP.NET_SessionId'
const SESSION_ID = 'samplesession'
const NO_DATA_MARKER = -9999

function renderPollutant(name: string, observedAt: Date, value: number): object {
  return {
    name,
    Date: `/Date(${observedAt.getTime()})/`,
    IndexValue: OTHER_SERIES_VALUE,
    pollutantValue: [{ value, timebase: 60 }],
  }
}

function renderStation(scenario: Scenario, monitor: SampleMonitor): object {
  const [{ observedAt, pm25 }] = listSampleReadings(scenario, monitor, 1)
  return {
    serialCode: Number(monitor.key),
    name: monitor.name,
    IndexValue: OTHER_SERIES_VALUE,
    pollutants: [
      renderPollutant('PM10', observedAt, OTHER_SERIES_VALUE),
      renderPollutant('PM2.5', observedAt, pm25 ?? NO_DATA_MARKER),
    ],
  }
}

export function createNtAirStandIn(scenario: Scenario): Hono {
  return new Hono()
    .get('/HomePageNew.aspx', (context) => {
      setCookie(context, SESSION_COOKIE, SESSION_ID, { httpOnly: true })
      return context.html('<!DOCTYPE html><title>Sample air quality network</title>')
    })
    .post('/Services/AirQualityPima.asmx/GetAllStationIndexValuePerPollutant', (context) => {
      const isJson = context.req.header('Content-Type')?.startsWith('application/json')
      if (!isJson || getCookie(context, SESSION_COOKIE) !== SESSION_ID) {
        return context.json({ Message: 'There was an error processing the request.' }, 500)
      }
      const stations = listSampleMonitors('NT').map((monitor) => renderStation(scenario, monitor))
      return context.json({ d: stations })
    })
}
