import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { HOUR_MS } from '@southerly/core'
import { unzipSync } from 'fflate'
import type { Dataset, File as Hdf5File } from 'h5wasm'
import type { ForecastRun } from '../../forecast/grid'
import { MICROGRAMS_PER_KILOGRAM, packGrid, type RawGrid } from '../../forecast/pack-grid'
import { MAX_BODY_BYTES } from '../../http/attempt'
import { normalizeTerm } from '../decode'
import { assertSignature, assertUnits } from './binary-checks'

const PM25_VARIABLE = 'pm2p5'
const DIMENSIONS = ['forecast_period', 'forecast_reference_time', 'latitude', 'longitude']

/** One run of one variable, in the file's own units. */
export interface CamsField extends Omit<RawGrid, 'unitFactor'> {
  runAt: Date
  units: string
}

function extractNetcdfFile(zip: Uint8Array): Uint8Array {
  assertSignature(zip, 'PK', 'a zip archive')
  let memberCount = 0
  const members = unzipSync(zip, {
    filter: ({ name, originalSize }) => {
      if (originalSize > MAX_BODY_BYTES) {
        throw new Error(`The zip member of ${originalSize} bytes exceeds the size limit`)
      }
      if (!name.endsWith('.nc')) return false
      memberCount += 1
      return memberCount === 1
    },
  })
  if (memberCount !== 1) {
    throw new Error(`Expected one .nc file in the zip archive, received ${memberCount}`)
  }
  const [bytes] = Object.values(members)
  assertSignature(bytes, '\x89HDF', 'a netCDF-4 file')
  return bytes
}

async function readHdf5File<Result>(
  bytes: Uint8Array,
  readContent: (file: Hdf5File) => Result,
): Promise<Result> {
  // Imported on demand: loading the WebAssembly module would slow every command's start.
  const h5wasm = await import('h5wasm')
  const hdf5 = await h5wasm.ready
  // By default HDF5 prints an error and returns a zero-filled array.
  hdf5.activate_throwing_error_handler()
  const memoryPath = `${randomUUID()}.nc`
  hdf5.FS.writeFile(memoryPath, bytes)
  let file: Hdf5File | undefined
  try {
    file = new h5wasm.File(memoryPath, 'r')
    return readContent(file)
  } finally {
    file?.close()
    hdf5.FS.unlink(memoryPath)
  }
}

function getDataset(file: Hdf5File, name: string): Dataset {
  const entity = file.get(name)
  if (entity === null || !('shape' in entity)) {
    throw new Error(`Expected the variable ${name}, received ${file.keys().join(', ')}`)
  }
  const { shape, size } = entity.metadata
  const byteCount = (shape ?? []).reduce((product, length) => product * length, size)
  if (byteCount > MAX_BODY_BYTES) {
    throw new Error(`The variable ${name} of ${byteCount} bytes exceeds the size limit`)
  }
  return entity
}

function readUnits(dataset: Dataset): string {
  return normalizeTerm(String(dataset.attrs.units?.value ?? ''))
}

function readCoordinates(file: Hdf5File, name: string, unitsPattern: RegExp): number[] {
  const dataset = getDataset(file, name)
  assertUnits(name, readUnits(dataset), unitsPattern)
  return Array.from(dataset.value as ArrayLike<number | bigint>, Number)
}

function readValues(dataset: Dataset, expectedShape: number[]): Float32Array | Float64Array {
  const dimensions = dataset.shape?.map((_, index) =>
    dataset.get_attached_scales(index).join().replace('/', ''),
  )
  if (!isDeepStrictEqual([dimensions, dataset.shape], [DIMENSIONS, expectedShape])) {
    throw new Error(
      `Expected the dimensions ${DIMENSIONS} (${expectedShape}), received ${dimensions} (${dataset.shape})`,
    )
  }
  const values = dataset.value
  const isFloat = values instanceof Float32Array || values instanceof Float64Array
  if (!isFloat || 'scale_factor' in dataset.attrs) {
    throw new Error(`Expected unpacked floating-point values, received the type ${dataset.dtype}`)
  }
  return values
}

/** Reads every run of `variableName` from a `netcdf_zip` download. */
export async function readCamsFields(zip: Uint8Array, variableName: string): Promise<CamsField[]> {
  return readHdf5File(extractNetcdfFile(zip), (file) => {
    const dataset = getDataset(file, variableName)
    const leadHours = readCoordinates(file, 'forecast_period', /^hours$/)
    const runSeconds = readCoordinates(file, 'forecast_reference_time', /^seconds since 1970-01-01/)
    const latitudes = readCoordinates(file, 'latitude', /^degrees_north$/)
    const longitudes = readCoordinates(file, 'longitude', /^degrees_east$/)
    const shape = [leadHours, runSeconds, latitudes, longitudes].map((axis) => axis.length)
    const values = readValues(dataset, shape)
    const cellCount = latitudes.length * longitudes.length

    return runSeconds.map((seconds, runIndex) => ({
      runAt: new Date(seconds * 1000),
      units: readUnits(dataset),
      latitudes,
      longitudes,
      validTimesMs: leadHours.map((hours) => seconds * 1000 + hours * HOUR_MS),
      hourlyValues: leadHours.map((_, leadIndex) => {
        const offset = (leadIndex * runSeconds.length + runIndex) * cellCount
        return values.subarray(offset, offset + cellCount)
      }),
    }))
  })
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
