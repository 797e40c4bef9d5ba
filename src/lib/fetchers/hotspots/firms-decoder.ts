import { Readable } from 'node:stream'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { HOUR_MS, coordinatesSchema } from '@southerly/core'
import { parse as parseCsv } from 'csv-parse'
import { z } from 'zod'
import { isCovered } from '../../geo/coverage'
import { describeValidationError } from '../../validation'
import { decodeText, normalizeTerm, numericSchema, quoteExcerpt } from '../decode'
import type { ProviderResponse, RejectedRecord } from '../types'
import type { Hotspot, HotspotConfidence } from './types'

/** About 400 rows, which are parsed between two yields to the event loop. */
const CHUNK_LENGTH = 32 * 1024

const MAX_CLOCK_SKEW_MS = HOUR_MS

/** The columns that VIIRS and MODIS files share. */
const REQUIRED_COLUMNS = ['latitude', 'longitude', 'acq_date', 'acq_time', 'satellite']

const SATELLITE_NAMES = new Map([
  ['n20', 'NOAA-20'],
  ['n21', 'NOAA-21'],
  ['n', 'Suomi NPP'],
  ['t', 'Terra'],
  ['a', 'Aqua'],
])

const CONFIDENCE_CLASSES: HotspotConfidence[] = ['low', 'nominal', 'high']

/** The lower bounds of the classes on the MODIS scale of 0 to 100. */
const MIN_NOMINAL_PERCENT = 30
const MIN_HIGH_PERCENT = 80

const rowSchema = z.object({
  latitude: numericSchema.pipe(coordinatesSchema.shape.lat),
  longitude: numericSchema.pipe(coordinatesSchema.shape.lon),
  acq_date: z.iso.date(),
  acq_time: z
    .string()
    .min(1)
    .transform((time) => time.replace(':', '').padStart(4, '0'))
    .pipe(z.string().regex(/^([01]\d|2[0-3])[0-5]\d$/, 'must be HHMM')),
  satellite: z.string().regex(/^[\w -]{1,20}$/, 'must be a short name'),
  confidence: z.string().default(''),
  frp: z.string().default(''),
})

export interface DecodedHotspots {
  hotspots: Hotspot[]
  rejected: RejectedRecord[]
}

function parseConfidence(field: string): HotspotConfidence | null {
  if (/^\d+$/.test(field)) {
    if (Number(field) >= MIN_HIGH_PERCENT) return 'high'
    return Number(field) >= MIN_NOMINAL_PERCENT ? 'nominal' : 'low'
  }
  const term = field.toLowerCase()
  return CONFIDENCE_CLASSES.find((name) => term === name || term === name[0]) ?? null
}

/** The retrieval can give a slightly negative power for a weak detection. */
function parsePowerMw(field: string): number | null {
  const powerMw = Number.parseFloat(field)
  return Number.isFinite(powerMw) ? Math.max(0, powerMw) : null
}

function parseRow(row: unknown, now: Date): Hotspot | RejectedRecord {
  const { data, error } = rowSchema.safeParse(row)
  if (error) return { reason: describeValidationError(error) }
  const { acq_date: date, acq_time: time } = data
  const detectedAt = new Date(`${date}T${time.slice(0, 2)}:${time.slice(2)}:00Z`)
  if (detectedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) {
    return { reason: `The detection time ${detectedAt.toISOString()} is in the future` }
  }
  return {
    lat: data.latitude,
    lon: data.longitude,
    satellite: SATELLITE_NAMES.get(data.satellite.toLowerCase()) ?? data.satellite.toUpperCase(),
    detectedAt,
    powerMw: parsePowerMw(data.frp),
    confidence: parseConfidence(data.confidence),
  }
}

function readColumns(text: string): string[] {
  const [header] = text.slice(0, CHUNK_LENGTH).split(/[\r\n]/, 1)
  const columns = header.split(',').map(normalizeTerm)
  const missingColumn = REQUIRED_COLUMNS.find((name) => !columns.includes(name))
  if (missingColumn) {
    throw new Error(`Expected a CSV header with ${missingColumn}, received ${quoteExcerpt(text)}`)
  }
  return columns
}

async function* generateChunks(text: string): AsyncGenerator<string> {
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    yield text.slice(offset, offset + CHUNK_LENGTH)
    await yieldToEventLoop()
  }
}

/** Decodes a FIRMS CSV file of VIIRS or MODIS detections, and keeps those in Australia. */
export async function decodeFirmsCsv(
  response: ProviderResponse,
  now: Date,
): Promise<DecodedHotspots> {
  const text = decodeText(response).trimStart()
  const parser = parseCsv({
    columns: readColumns(text),
    fromLine: 2,
    // The format has no quoting, so a stray quote must not swallow the rows after it.
    quote: false,
    recordDelimiter: ['\r\n', '\n', '\r'],
    relaxColumnCount: true,
    skipRecordsWithEmptyValues: true,
    trim: true,
  })
  const decoded: DecodedHotspots = { hotspots: [], rejected: [] }
  let rowCount = 0
  for await (const row of Readable.from(generateChunks(text)).pipe(parser)) {
    rowCount += 1
    const parsed = parseRow(row, now)
    if ('reason' in parsed) decoded.rejected.push(parsed)
    else if (isCovered(parsed)) decoded.hotspots.push(parsed)
  }
  if (rowCount > 0 && decoded.rejected.length === rowCount) {
    throw new Error(`All ${rowCount} rows were rejected (${decoded.rejected[0].reason})`)
  }
  return decoded
}
