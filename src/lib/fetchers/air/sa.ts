import { z } from 'zod'
import { decodeXml, normalizeTerm, quoteExcerpt } from '../decode'
import { parseFeedTime } from '../time'
import type { AirFetchResult, FetchContext } from '../types'
import { AirCollector, type Station } from './collector'
import {
  assertMicrogramUnit,
  CENTRAL_OFFSET,
  compactLabel,
  parseCellValue,
  parseIsoTime,
} from './fields'
import { extractHtmlContent, type Table } from './html-tables'

/** Keyed by the `Site` cell. The feed has no coordinates; these are the ones that OpenAQ lists. */
const STATIONS: Station[] = [
  { key: 'cbd', name: 'Adelaide CBD', lat: -34.928853, lon: 138.600943 },
  { key: 'birkenhead', name: 'Birkenhead', lat: -34.838654, lon: 138.496351 },
  { key: 'north haven', name: 'North Haven', lat: -34.791288, lon: 138.49786 },
  { key: 'northfield', name: 'Northfield', lat: -34.862004, lon: 138.622932 },
  { key: 'elizabeth', name: 'Elizabeth', lat: -34.698472, lon: 138.695751 },
  { key: 'christies', name: 'Christies', lat: -35.134927, lon: 138.495159 },
  { key: 'netley', name: 'Netley', lat: -34.9438, lon: 138.5491 },
  { key: 'oliver st', name: 'Port Pirie Oliver St', lat: -33.194818, lon: 138.020014 },
  { key: 'schulz reserve', name: 'Whyalla Schulz Reserve', lat: -33.023595, lon: 137.533239 },
  { key: 'walls st', name: 'Whyalla Walls St', lat: -33.036096, lon: 137.586088 },
  { key: 'wood smoke program', name: 'Mount Barker', lat: -35.073352, lon: 138.864943 },
]

/** Matches the compacted column name. Whatever follows it is the unit. */
const HOURLY_PM25_PATTERN = /^pm2\.51-?(?:hour|hr)/

const rootSchema = z.object({
  rss: z.object({ channel: z.object({ item: z.array(z.unknown()).default([]) }) }),
})

const itemSchema = z.object({ title: z.string().default(''), description: z.string() })

/** Finds "2027-01-08 14:00:00" or "08/01/2027 2:00 pm" in `text`. The feed has used both. */
function findTime(text: string): Date | null {
  const isoText = /\d{4}-\d\d-\d\d[T ]\d\d:\d\d\S*/i.exec(text)?.[0]
  if (isoText) return parseIsoTime(isoText, CENTRAL_OFFSET)

  const match = /(\d\d?\/\d\d?\/\d{4})\s+(\d\d?:\d\d)(?::\d\d)?\s*([ap]m)?/i.exec(text)
  if (!match) return null
  const [, date, clock, meridiem = ''] = match
  return parseFeedTime(`${date} ${clock}${meridiem}`, CENTRAL_OFFSET)
}

function collectTable([header, ...rows]: Table, title: string, collector: AirCollector): void {
  const columnNames = header.map(compactLabel)
  const siteIndex = columnNames.indexOf('site')
  const timeIndex = columnNames.indexOf('date/time')
  const valueIndex = columnNames.findIndex((name) => HOURLY_PM25_PATTERN.test(name))
  if (siteIndex === -1 || valueIndex === -1) {
    const otherPm25Column = header.find((name) => compactLabel(name).includes('pm2.5'))
    collector.ignoreSeries(
      siteIndex !== -1 && otherPm25Column ? otherPm25Column : header.join(', '),
    )
    return
  }
  const unit = columnNames[valueIndex].replace(HOURLY_PM25_PATTERN, '').replace(/[()]/g, '')
  if (unit !== '') assertMicrogramUnit(unit)

  for (const cells of rows) {
    if (cells.length !== header.length) {
      collector.rejectRecord(`Expected ${header.length} cells in a row, found ${cells.length}`)
      continue
    }
    const value = parseCellValue(cells[valueIndex])
    const station = STATIONS.find(({ key }) => key === normalizeTerm(cells[siteIndex]))
    if (station) {
      const timeText = cells[timeIndex] || title
      collector.addReading(station, findTime(timeText) ?? findTime(title), value, timeText)
    } else if (value !== null) {
      collector.rejectRecord(`Site ${quoteExcerpt(cells[siteIndex])} has no known coordinates`)
    }
  }
}

export async function fetchSaAir(context: FetchContext): Promise<AirFetchResult> {
  const response = await context.sendRequest({ url: `${context.baseUrl}/air_quality/rss` })
  const { rss } = decodeXml(response, rootSchema, ['item'])
  const collector = new AirCollector('SA', context.now)
  for (const { title, description } of collector.parseRecords(rss.channel.item, itemSchema)) {
    for (const table of extractHtmlContent(description).tables) {
      collectTable(table, title, collector)
    }
  }
  return collector.buildResult()
}
