import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@southerly/core'
import { parse as parseDate } from 'date-fns/parse'
import type { ForecastGrid } from '../../forecast/grid'
import { packGrid } from '../../forecast/pack-grid'
import { normalizeTerm, quoteExcerpt } from '../decode'

export const GEOSCF_VARIABLE = 'pm25_rh35'

/** A time stamp marks the middle of an hourly mean. */
const STAMP_OFFSET_MS = 30 * MINUTE_MS

/** 1970-01-01 on the GrADS time axis, which counts days from 1-1-1 in the Julian calendar. */
const UNIX_EPOCH_DAY = 719_164

const HEADER_PATTERN = new RegExp(
  String.raw`^${GEOSCF_VARIABLE},\s*\[(\d+)\]\[1\]\[(\d+)\]\[(\d+)\]$`,
  'i',
)

export interface GeosCfRunInfo {
  runAt: Date
  stepCount: number
}

/** Returns a string attribute of a DAS block in lower case. */
function readAttribute(das: string, blockName: string, name: string, pattern: RegExp): string {
  const block = new RegExp(String.raw`\b${blockName} \{[^{}]*\}`, 'i').exec(das)?.[0] ?? ''
  const value = normalizeTerm(new RegExp(String.raw`\b${name} "([^"]*)"`, 'i').exec(block)?.[1])
  if (!pattern.test(value)) {
    const received = JSON.stringify(value.slice(-40))
    throw new Error(`Expected ${blockName}.${name} to match ${pattern}, received ${received}`)
  }
  return value
}

/** Reads the run from an OPeNDAP attribute document (DAS), and checks the unit and the time step. */
export function decodeGeosCfDas(das: string): GeosCfRunInfo {
  if (!/^\s*Attributes \{/i.test(das)) {
    throw new Error(`Expected OPeNDAP attributes, received ${quoteExcerpt(das)}`)
  }
  readAttribute(das, GEOSCF_VARIABLE, 'long_name', /\(ug m-3\)$/)
  readAttribute(das, 'time', 'grads_step', /^(60mn|1hr)$/)
  const stepCount = Number(readAttribute(das, 'time', 'grads_size', /^[1-9]\d{0,2}$/))
  const stamp = readAttribute(das, 'time', 'grads_min', /^\d\d:30z\d\d[a-z]{3}\d{4}$/)
  const stampMs = parseDate(stamp.toUpperCase(), 'HH:mmXddMMMyyyy', 0).getTime()
  if (Number.isNaN(stampMs)) throw new Error(`time.grads_min is not a valid time: "${stamp}"`)
  return { runAt: new Date(stampMs - STAMP_OFFSET_MS), stepCount }
}

function parseNumbers(fields: string[], expectedCount: number, label: string): number[] {
  if (fields.length !== expectedCount) {
    throw new Error(`Expected ${expectedCount} values in ${label}, received ${fields.length}`)
  }
  // Number('') is 0, which would turn a gap into clean air.
  return fields.map((field) => (field.trim() === '' ? NaN : Number(field)))
}

function parseAxis(axisLines: string[], name: string, count: number): number[] {
  const headerIndex = axisLines.findIndex((line) => normalizeTerm(line) === `${name}, [${count}]`)
  const valueLine = headerIndex === -1 ? undefined : axisLines.at(headerIndex + 1)
  if (valueLine === undefined) {
    throw new Error(`Expected the axis "${name}, [${count}]" after the last row of values`)
  }
  return parseNumbers(valueLine.split(','), count, `the ${name} axis`)
}

function parseRow(line: string, label: string, columnCount: number): number[] {
  const fields = line.split(',')
  if (fields.shift() !== label) {
    throw new Error(`Expected row ${label}, received ${quoteExcerpt(line)}`)
  }
  return parseNumbers(fields, columnCount, `row ${label}`)
}

/** The time axis can hold a stray value, so the first hour is the one that most stamps imply. */
function findFirstHourMs(axisDays: number[]): number {
  const impliedTimesMs = axisDays.map((days, index) => {
    const stampMs = Math.round(((days - UNIX_EPOCH_DAY) * DAY_MS) / MINUTE_MS) * MINUTE_MS
    return stampMs - STAMP_OFFSET_MS - index * HOUR_MS
  })
  const medianMs = Float64Array.from(impliedTimesMs).sort()[Math.floor(axisDays.length / 2)]
  if (impliedTimesMs.filter((timeMs) => timeMs === medianMs).length <= axisDays.length / 2) {
    throw new Error('Expected consecutive hours on the time axis')
  }
  return medianMs
}

/** Decodes an OPeNDAP `.ascii` response: a header, one line per hour and latitude, then the axes. */
export async function decodeGeosCfAscii(text: string): Promise<ForecastGrid> {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
  const header = HEADER_PATTERN.exec(lines.shift() ?? '')
  if (!header) {
    throw new Error(`Expected a ${GEOSCF_VARIABLE} grid, received ${quoteExcerpt(text)}`)
  }
  const [hourCount, rowCount, columnCount] = header.slice(1).map(Number)
  const axisLines = lines.slice(hourCount * rowCount)
  const firstHourMs = findFirstHourMs(parseAxis(axisLines, 'time', hourCount))
  const latitudes = parseAxis(axisLines, 'lat', rowCount)
  const longitudes = parseAxis(axisLines, 'lon', columnCount)

  const hourlyValues: Float64Array[] = []
  for (let hourIndex = 0; hourIndex < hourCount; hourIndex++) {
    const values = new Float64Array(rowCount * columnCount)
    for (let row = 0; row < rowCount; row++) {
      const line = lines[hourIndex * rowCount + row]
      values.set(parseRow(line, `[${hourIndex}][0][${row}]`, columnCount), row * columnCount)
    }
    hourlyValues.push(values)
    await yieldToEventLoop()
  }
  const validTimesMs = hourlyValues.map((_, hourIndex) => firstHourMs + hourIndex * HOUR_MS)
  return packGrid({ latitudes, longitudes, validTimesMs, hourlyValues, unitFactor: 1 })
}
