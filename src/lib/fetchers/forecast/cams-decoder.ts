import { isDeepStrictEqual } from 'node:util'
import { HOUR_MS } from '@southerly/core'
import type { ForecastRun } from '../../forecast/grid'
import { MICROGRAMS_PER_KILOGRAM, packGrid, type RawGrid } from '../../forecast/pack-grid'
import { assertUnits } from './binary-checks'
import { readNetcdf4Variables, type Netcdf4Variable } from './netcdf4'
import { extractZipMember } from './zip-member'

const PM25_VARIABLE = 'pm2p5'

/** In storage order. */
const DIMENSIONS = [
  { name: 'forecast_period', unitsPattern: /^hours$/ },
  { name: 'forecast_reference_time', unitsPattern: /^seconds since 1970-01-01/ },
  { name: 'latitude', unitsPattern: /^degrees_north$/ },
  { name: 'longitude', unitsPattern: /^degrees_east$/ },
]
const DIMENSION_NAMES = DIMENSIONS.map(({ name }) => name)

/** One run of one variable, in the file's own units. */
export interface CamsField extends Omit<RawGrid, 'unitFactor'> {
  runAt: Date
  units: string
}

function getFloatValues(
  { dimensions, shape, isPacked, values }: Netcdf4Variable,
  expectedShape: number[],
): Float32Array | Float64Array {
  if (!isDeepStrictEqual([dimensions, shape], [DIMENSION_NAMES, expectedShape])) {
    throw new Error(
      `Expected the dimensions ${DIMENSION_NAMES} (${expectedShape}), received ${dimensions} (${shape})`,
    )
  }
  if (isPacked || !(values instanceof Float32Array || values instanceof Float64Array)) {
    throw new Error('Expected floating-point values with no scale_factor')
  }
  return values
}

/** Reads every run of `variableName` from a `netcdf_zip` download. */
export async function readCamsFields(zip: Uint8Array, variableName: string): Promise<CamsField[]> {
  const file = await extractZipMember(zip, '.nc')
  const [variable, ...scales] = await readNetcdf4Variables(file, [variableName, ...DIMENSION_NAMES])
  const axes = DIMENSIONS.map(({ name, unitsPattern }, index) => {
    assertUnits(name, scales[index].units, unitsPattern)
    return Array.from(scales[index].values, Number)
  })
  const shape = axes.map((axis) => axis.length)
  const values = getFloatValues(variable, shape)
  const [leadHours, runSeconds, latitudes, longitudes] = axes
  const cellCount = latitudes.length * longitudes.length

  return runSeconds.map((seconds, runIndex) => ({
    runAt: new Date(seconds * 1000),
    units: variable.units,
    latitudes,
    longitudes,
    validTimesMs: leadHours.map((hours) => seconds * 1000 + hours * HOUR_MS),
    hourlyValues: leadHours.map((_, leadIndex) => {
      const offset = (leadIndex * runSeconds.length + runIndex) * cellCount
      return values.subarray(offset, offset + cellCount)
    }),
  }))
}

/** Decodes the PM2.5 of a single run. A value is an instant, and stands for the hour that it starts. */
export async function decodeCamsRun(zip: Uint8Array): Promise<ForecastRun> {
  const fields = await readCamsFields(zip, PM25_VARIABLE)
  if (fields.length !== 1) throw new Error(`Expected one run, received ${fields.length}`)
  const [{ runAt, units, ...raw }] = fields
  assertUnits(PM25_VARIABLE, units, /^kg m(\*\*)?-3$/)
  const grid = await packGrid({ ...raw, unitFactor: MICROGRAMS_PER_KILOGRAM })
  return { model: 'cams', runAt, grid }
}
