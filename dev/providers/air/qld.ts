import { Hono } from 'hono'
import type { Scenario, ScriptedReading } from '../scenario'
import { listSampleMonitors, type SampleMonitor } from './sample-monitors'
import { listSampleReadings, OTHER_SERIES_VALUE } from './sample-readings'

const HISTORY_HOURS = 48
const NO_DATA_MARKER = -9999

const CLOSED_STATION = {
  station_id: 'old',
  station_name: 'Closed Station',
  end_date: '2015-06-29T14:00:00.000Z',
  latitude: 0,
  longitude: 0,
}

function renderStation(monitor: SampleMonitor): object {
  return {
    station_id: monitor.key,
    station_name: monitor.name,
    start_date: '2009-12-31T14:00:00.000Z',
    end_date: '9999-12-30T14:00:00.000Z',
    latitude: monitor.lat,
    longitude: monitor.lon,
  }
}

function renderMeasurement(monitor: SampleMonitor, reading: ScriptedReading): object {
  return {
    station_id: monitor.key,
    parameter_id: 31,
    date_measured: reading.observedAt,
    mvalue: reading.pm25 ?? NO_DATA_MARKER,
    mvalue_units: 'µg/m³',
    mvalue_running_avg: OTHER_SERIES_VALUE,
    air_quality_index: OTHER_SERIES_VALUE,
    validated: 'N',
    category_id: 1,
  }
}

export function createQldAirStandIn(scenario: Scenario): Hono {
  const monitors = listSampleMonitors('QLD')
  return new Hono()
    .get('/stations', (context) => context.json([...monitors.map(renderStation), CLOSED_STATION]))
    .get('/stations/:stationId/parameters/31/measurements', (context) => {
      const monitor = monitors.find(({ key }) => key === context.req.param('stationId'))
      if (!monitor) return context.json({ message: 'Station not found' }, 404)
      const startDate = new Date(context.req.query('start_date') ?? 0)
      return context.json(
        listSampleReadings(scenario, monitor, HISTORY_HOURS)
          .filter(({ observedAt }) => observedAt >= startDate)
          .map((reading) => renderMeasurement(monitor, reading)),
      )
    })
}
