import { Hono } from 'hono'
import type { Scenario } from '../scenario'
import { renderHtmlTable } from './html-table'
import { formatNetworkTime } from './network-time'
import { listSampleMonitors, type SampleMonitor } from './sample-monitors'
import { listSampleReadings, OTHER_SERIES_VALUE } from './sample-readings'

// The concentration column and a station's own date are assumptions: the real page may have neither.

function formatDate(instant: Date): string {
  return formatNetworkTime(instant, 'WA', 'EEEE, d MMMM yyyy')
}

function renderStation(scenario: Scenario, monitor: SampleMonitor, pageDate: string): string {
  const [{ observedAt, pm25 }] = listSampleReadings(scenario, monitor, 1)
  const dataTable = renderHtmlTable(
    [`${monitor.key} A.Q.M.S.`, '1-hour average (&micro;g/m<sup>3</sup>)', 'Index'],
    [
      ['PM<sub>10</sub>', OTHER_SERIES_VALUE, OTHER_SERIES_VALUE],
      ['PM<sub>2.5</sub>', pm25 ?? '-', OTHER_SERIES_VALUE],
    ],
  )
  const clock = formatNetworkTime(observedAt, 'WA', 'HHmm')
  const date = formatDate(observedAt)
  const time = `AQI at ${clock} hrs${date === pageDate ? '' : ` on ${date}`}`
  return `${dataTable}\n${renderHtmlTable([], [[time]])}`
}

export function createWaAirStandIn(scenario: Scenario): Hono {
  return new Hono().get('/your-environment/air/air-quality-index', (context) => {
    const pageDate = formatDate(scenario.getNow())
    const stations = listSampleMonitors('WA').map((monitor) =>
      renderStation(scenario, monitor, pageDate),
    )
    return context.html(`<!DOCTYPE html>
<html><head><title>Sample page</title></head><body><div id="MainContent">
<a href="#stations">Air Quality Index ${pageDate}</a>
${stations.join('\n')}
</div></body></html>`)
  })
}
