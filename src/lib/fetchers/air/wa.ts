import { addMinutes } from 'date-fns/addMinutes'
import { decodeText, normalizeTerm, quoteExcerpt } from '../decode'
import { parseFeedTime } from '../time'
import type { AirFetchResult, FetchContext } from '../types'
import { AirCollector } from './collector'
import { compactLabel, MICROGRAM_UNIT_PATTERN, parseCellValue, WESTERN_OFFSET } from './fields'
import { extractHtmlContent, type Table } from './html-tables'
import { WA_STATIONS } from './wa-stations'

// Western Australia publishes no feed, and the markup of its page is unverified. The page is read
// by its labels, and a number counts only where they mark it as 1-hour PM2.5 in µg/m³.

const STATION_SUFFIX_PATTERN = /A\.?Q\.?M\.?S\.?$/i
const STATION_QUALIFIER_PATTERN = /\b(?:Nth|Particles|Mobile)\b/gi
const ONE_HOUR_PATTERN = /(?<![\d.])1[ -]?(?:hour|hr|h)\b|\bhourly\b/i
const OTHER_QUANTITY_PATTERN = /index|aqi|standard|limit|max|peak|daily|\b(?:[2-9]|\d\d)[ -]?h/i
const CLOCK_PATTERN = /AQI at ([01]?\d|2[0-4]):?([0-5]\d)? ?hrs/i
const DATE_PATTERN = /\b(\d\d?)(?:st|nd|rd|th)?[ /-]([a-z]{3,9}|\d\d?),?[ /-](\d{4})/i
const PAGE_HEADING_PATTERN = /Air Quality Index(?=(.{0,40}))/gi

interface StationSection {
  heading: string
  table: Table
  /** The text of the following table, which has the time, and of `table`. */
  text: string
}

function hasStationHeading(table: Table): boolean {
  return STATION_SUFFIX_PATTERN.test(table[0][0])
}

function listStationSections(tables: Table[]): StationSection[] {
  return tables.flatMap((table, index) => {
    if (!hasStationHeading(table)) return []
    const nextTable = tables.at(index + 1)
    const timeRows = nextTable && !hasStationHeading(nextTable) ? nextTable : []
    return { heading: table[0][0], table, text: [...timeRows, ...table].flat().join(' ') }
  })
}

/** Returns the start of the first day that `text` names, such as "8 January 2027" or "08/01/2027". */
function findDayStart(text: string): Date | null {
  const match = DATE_PATTERN.exec(text)
  return match && parseFeedTime(match.slice(1).join('/'), WESTERN_OFFSET)
}

function getPageDayStart(pageText: string): Date {
  const headings = [...pageText.matchAll(PAGE_HEADING_PATTERN)]
  const text = headings.map(([, followingText]) => followingText).join('\n')
  const dayStart = findDayStart(text)
  if (!dayStart) {
    throw new Error(`Expected a date after "Air Quality Index", found ${quoteExcerpt(text)}`)
  }
  return dayStart
}

function findObservedAt(sectionText: string, pageDayStart: Date): Date | null {
  const dayStart = findDayStart(sectionText) ?? pageDayStart
  const clock = CLOCK_PATTERN.exec(sectionText)
  if (!clock) return null
  const [, hours, minutes = '0'] = clock
  return addMinutes(dayStart, Number(hours) * 60 + Number(minutes))
}

function listHourlyConcentrationCells(header: string[], row: string[]): string[] {
  // With merged cells the header does not say which column is which.
  const columnNames = header.length === row.length ? header : []
  return row.filter((cell, index) => {
    const columnLabels = `${columnNames[index] ?? ''}; ${cell}`
    const allLabels = `${row[0]}; ${columnLabels}`
    return (
      index > 0 &&
      MICROGRAM_UNIT_PATTERN.test(compactLabel(columnLabels)) &&
      ONE_HOUR_PATTERN.test(allLabels) &&
      !OTHER_QUANTITY_PATTERN.test(allLabels)
    )
  })
}

/** Fails the poll if the rows have numbers, but not exactly one that is a 1-hour concentration. */
function getHourlyConcentration(header: string[], pm25Rows: string[][]): number | null {
  const cells = pm25Rows.flatMap((row) => listHourlyConcentrationCells(header, row))
  if (cells.length === 1) {
    const [numberText] = compactLabel(cells[0]).split(MICROGRAM_UNIT_PATTERN)
    return parseCellValue(numberText)
  }
  const hasNumber = pm25Rows.some((row) => /\d/.test(row.slice(1).join()))
  if (!hasNumber) return null
  const [columns, row] = [header, pm25Rows[0]].map((texts) => quoteExcerpt(texts.join(' | ')))
  throw new Error(
    `Expected one value marked as 1-hour PM2.5 in µg/m³, found ${row} under ${columns}`,
  )
}

export async function fetchWaAir(context: FetchContext): Promise<AirFetchResult> {
  const response = await context.sendRequest({
    url: `${context.baseUrl}/your-environment/air/air-quality-index`,
  })
  const page = extractHtmlContent(decodeText(response))
  const sections = listStationSections(page.tables)
  if (sections.length === 0) {
    throw new Error(`Expected tables headed "<name> A.Q.M.S.", found ${quoteExcerpt(page.text)}`)
  }

  const collector = new AirCollector('WA', context.now)
  const pageDayStart = getPageDayStart(page.text)
  for (const { heading, table, text } of sections) {
    const [header, ...rows] = table
    const pm25Rows = rows.filter(([pollutant]) => compactLabel(pollutant).includes('pm2.5'))
    if (pm25Rows.length === 0) {
      rows.forEach(([pollutant]) => collector.ignoreSeries(pollutant))
      continue
    }
    const value = getHourlyConcentration(header, pm25Rows)
    const name = heading.replace(STATION_SUFFIX_PATTERN, '').replace(STATION_QUALIFIER_PATTERN, '')
    const station = WA_STATIONS.find(({ key }) => key === normalizeTerm(name))
    if (station) collector.addReading(station, findObservedAt(text, pageDayStart), value, text)
    else collector.rejectRecord(`Station ${quoteExcerpt(heading)} has no known coordinates`)
  }
  return collector.buildResult()
}
