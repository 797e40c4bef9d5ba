import { Hono } from 'hono'
import type { Scenario } from '../scenario'
import { renderHtmlTable } from './html-table'
import { formatNetworkTime } from './network-time'
import { listSampleMonitors } from './sample-monitors'
import { listSampleReadings, OTHER_SERIES_VALUE } from './sample-readings'

const HISTORY_HOURS = 6
const HEADER = ['Region', 'Site', 'Date/time', 'PM10 1 Hour', 'PM2.5 1 Hour', 'CO 8 Hours']

/** Renders one item per hour, with a table row per site. */
function renderItems(scenario: Scenario): string[] {
  const rowsByTime = new Map<string, (string | number)[][]>()
  for (const monitor of listSampleMonitors('SA')) {
    for (const { observedAt, pm25 } of listSampleReadings(scenario, monitor, HISTORY_HOURS)) {
      const time = formatNetworkTime(observedAt, 'SA', 'dd/MM/yyyy h:mm aaa')
      const row = ['Sample Region', monitor.key, time, OTHER_SERIES_VALUE, pm25 ?? 'NA', 'NM']
      rowsByTime.set(time, [...(rowsByTime.get(time) ?? []), row])
    }
  }
  return [...rowsByTime].map(
    ([time, rows]) => `<item>
<title>Air quality at ${time}</title>
<description><![CDATA[${renderHtmlTable(HEADER, rows)}]]></description>
</item>`,
  )
}

export function createSaAirStandIn(scenario: Scenario): Hono {
  return new Hono().get('/air_quality/rss', (context) => {
    const feed = `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0"><channel>
<title>Sample air quality</title>
${renderItems(scenario).join('\n')}
</channel></rss>`
    return context.body(feed, 200, { 'Content-Type': 'application/rss+xml' })
  })
}
