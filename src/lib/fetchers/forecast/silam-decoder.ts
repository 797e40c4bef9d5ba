import { HOUR_MS, MINUTE_MS } from '@southerly/core'
import { NetCDFReader, type Attribute, type Variable } from 'netcdfjs'
import type { ForecastGrid } from '../../forecast/grid'
import { MICROGRAMS_PER_KILOGRAM, packGrid } from '../../forecast/pack-grid'
import { normalizeTerm, quoteExcerpt } from '../decode'
import { assertSignature, assertUnits } from './binary-checks'

export const SILAM_VARIABLE = 'cnc_PM2_5'

const TIME_UNITS_PATTERN =
  /^(hours?|seconds?) since (\d{4}-\d\d-\d\d)[ t](\d\d:\d\d:\d\d)(?:\.0+)? ?(?:z|utc|\+00:?00)?$/

/** Replaces the library's RangeError, which names no cause. */
function readNetcdf<Result>(read: () => Result): Result {
  try {
    return read()
  } catch (cause) {
    throw new Error('The netCDF-3 file is truncated or corrupt', { cause })
  }
}

function getVariable(reader: NetCDFReader, name: string): Variable {
  const variable = reader.variables.find((candidate) => candidate.name === name)
  if (!variable) {
    const names = reader.variables.map((candidate) => candidate.name).join(', ')
    throw new Error(`Expected the variable ${quoteExcerpt(name)}, received ${quoteExcerpt(names)}`)
  }
  return variable
}

function findAttribute(variable: Variable, name: string): string | null {
  const attributes: Attribute[] = variable.attributes
  return attributes.find((attribute) => attribute.name === name)?.value.toString() ?? null
}

/** The library returns one array per step if the time dimension is unlimited, else one flat array. */
function readValues(reader: NetCDFReader, variable: Variable): number[] {
  if (!['int', 'float', 'double'].includes(variable.type)) {
    throw new Error(`Unexpected type ${variable.type} of the variable ${variable.name}`)
  }
  const data = readNetcdf(() => reader.getDataVariable(variable)) as number[]
  return variable.record ? data.flat() : data
}

/** A stamp marks the end of an hourly mean. Returns the start of each hour. */
function readValidTimesMs(reader: NetCDFReader, variable: Variable): number[] {
  const units = findAttribute(variable, 'units') ?? ''
  assertUnits(variable.name, units, TIME_UNITS_PATTERN)
  const [, unit, date, time] = TIME_UNITS_PATTERN.exec(normalizeTerm(units))!
  const originMs = Date.parse(`${date}T${time}Z`)
  const unitMs = unit.startsWith('hour') ? HOUR_MS : 1000
  return readValues(reader, variable).map(
    (offset) => Math.round((originMs + offset * unitMs) / MINUTE_MS) * MINUTE_MS - HOUR_MS,
  )
}

/** Decodes a NetCDF Subset Service response that holds `cnc_PM2_5(time, lat, lon)`. */
export async function decodeSilamGrid(bytes: Uint8Array): Promise<ForecastGrid> {
  assertSignature(bytes, 'CDF', 'a netCDF-3 file')
  const reader = readNetcdf(() => new NetCDFReader(bytes))
  // The library allocates what the header declares before it reads any value.
  for (const { name, size, record } of reader.variables) {
    if (size * (record ? reader.recordDimension.length : 1) > bytes.byteLength) {
      throw new Error(`The netCDF-3 file is truncated within the variable ${quoteExcerpt(name)}`)
    }
  }

  const variable = getVariable(reader, SILAM_VARIABLE)
  assertUnits(SILAM_VARIABLE, findAttribute(variable, 'units') ?? '', /^kg(\/m3| m-3)$/)
  if (findAttribute(variable, 'scale_factor') !== null) {
    throw new Error(`Expected unpacked values, but ${SILAM_VARIABLE} has a scale_factor`)
  }
  const dimensions = variable.dimensions.map((id) => reader.dimensions.at(id)?.name).join(', ')
  // THREDDS numbers its time dimensions (time, time1) if a dataset has several.
  const timeName = /^(time\d*), lat, lon$/.exec(dimensions)?.[1]
  if (timeName === undefined) {
    throw new Error(`Expected the dimensions time, lat, lon, received ${quoteExcerpt(dimensions)}`)
  }

  const validTimesMs = readValidTimesMs(reader, getVariable(reader, timeName))
  const latitudes = readValues(reader, getVariable(reader, 'lat'))
  const longitudes = readValues(reader, getVariable(reader, 'lon'))
  const values = readValues(reader, variable)
  const cellCount = latitudes.length * longitudes.length
  if (values.length !== validTimesMs.length * cellCount) {
    throw new Error(
      `Expected ${validTimesMs.length} × ${cellCount} values, received ${values.length}`,
    )
  }
  const hourlyValues = validTimesMs.map((_, hourIndex) =>
    values.slice(hourIndex * cellCount, (hourIndex + 1) * cellCount),
  )
  return packGrid({
    latitudes,
    longitudes,
    validTimesMs,
    hourlyValues,
    unitFactor: MICROGRAMS_PER_KILOGRAM,
  })
}
