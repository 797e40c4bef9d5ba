import { DAY_MS, MINUTE_MS, normalizePm25 } from '@southerly/core'
import { parse as parseCsv } from 'csv-parse/sync'
import { z } from 'zod'
import { decodeText, quoteExcerpt } from '../decode'
import type { AirFetchResult, FetchContext } from '../types'
import { AirCollector, MIN_IMPLAUSIBLE_PM25 } from './collector'
import {
  concentrationSchema,
  EASTERN_OFFSET,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
  parseIsoTime,
} from './fields'
import {
  checkpointSchema,
  computeHourlyMeans,
  retainRecentSamples,
  type Sample,
} from './tas-samples'

const FILE_TIME_PATTERN = /YYYYMMDD:\s*(\d{8})\s*,\s*HHMMSS:\s*(\d{1,6})/i
const OFFLINE_CLOCK = '999999'
/** The tolerated difference between the clocks of the stations, the provider and this server. */
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS
const COLUMNS = ['code', 'clock', 'pm25', 'pm10', 'lat', 'lon', 'altitude', 'name']

const rowSchema = z.object({
  code: labelSchema.transform((code) => code.toUpperCase()),
  clock: z.string().regex(/^\d{1,6}$/, 'Expected a time as hhmmss'),
  pm25: concentrationSchema.refine(
    (value) => value === null || value < MIN_IMPLAUSIBLE_PM25,
    'The concentration is implausible',
  ),
  lat: latitudeSchema,
  lon: longitudeSchema,
  name: labelSchema.optional().catch(undefined),
})
type Row = z.infer<typeof rowSchema>

interface FileHeader {
  /** The local date as YYYYMMDD. */
  date: string
  fileTime: Date
}

function parseClock(date: string, clock: string): Date | null {
  return parseIsoTime(`${date}T${clock.padStart(6, '0')}`, EASTERN_OFFSET)
}

function parseFileHeader(text: string, now: Date): FileHeader {
  const [, date = '', clock = ''] = FILE_TIME_PATTERN.exec(text) ?? []
  const fileTime = parseClock(date, clock)
  if (!fileTime) {
    throw new Error(
      `Expected a header with the file's production time, found ${quoteExcerpt(text)}`,
    )
  }
  if (fileTime.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw new Error(`The file's production time, ${fileTime.toISOString()}, is in the future`)
  }
  return { date, fileTime }
}

function parseRows(text: string, collector: AirCollector): Row[] {
  const records = parseCsv(text, {
    columns: COLUMNS,
    comment: '#',
    record_delimiter: ['\r\n', '\n', '\r'],
    quote: false,
    trim: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  })
  return collector.parseRecords(records, rowSchema)
}

function listSamples(rows: Row[], header: FileHeader, collector: AirCollector): Sample[] {
  return rows.flatMap((row) => {
    const pm25 = normalizePm25(row.pm25)
    if (pm25 === null || row.clock === OFFLINE_CLOCK) return []
    const sameDayMs = parseClock(header.date, row.clock)?.getTime()
    if (sameDayMs === undefined) {
      collector.rejectRecord(`${row.code}: the time ${row.clock} is unreadable`)
      return []
    }
    // Rows have no date. A time later than the file's own belongs to the previous day.
    const isPreviousDay = sameDayMs > header.fileTime.getTime() + MAX_CLOCK_SKEW_MS
    return { stationKey: row.code, sampledAtMs: sameDayMs - (isPreviousDay ? DAY_MS : 0), pm25 }
  })
}

/** The file has only the latest 10-minute values, so they accumulate in the checkpoint. */
export async function fetchTasAir(context: FetchContext): Promise<AirFetchResult> {
  const { sendRequest, baseUrl, checkpoint, now } = context
  const url = `${baseUrl}/Air/Live/EPA_tas_latest_particle_data.txt`
  const text = decodeText(await sendRequest({ url }))
  const header = parseFileHeader(text, now)
  const collector = new AirCollector('TAS', now)
  const rows = parseRows(text, collector)

  const savedSamples = checkpointSchema.parse(checkpoint.value).samples
  const newSamples = listSamples(rows, header, collector)
  const samples = retainRecentSamples([...savedSamples, ...newSamples], header.fileTime)

  for (const { code, name = `Station ${code}`, lat, lon } of rows) {
    const station = { key: code, name, lat, lon, isIndicative: true }
    collector.addStation(station)
    const stationSamples = samples.filter(({ stationKey }) => stationKey === code)
    for (const { observedAt, pm25 } of computeHourlyMeans(stationSamples, now)) {
      collector.addReading(station, observedAt, pm25)
    }
  }
  const result = collector.buildResult()
  await checkpoint.save({ samples })

  // A frozen file never completes an hour, so without a reading its own time must reveal the freeze.
  return { ...result, builtAt: result.builtAt ?? (samples.length > 0 ? header.fileTime : null) }
}
