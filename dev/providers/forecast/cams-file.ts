import { randomUUID } from 'node:crypto'
import { differenceInHours } from 'date-fns/differenceInHours'
import { zipSync } from 'fflate'
import type { ResponseBody, SampledGrid } from './sampling'

export interface CamsFileOptions {
  variableName?: string
  units?: string
}

/** Encodes a `netcdf_zip` download: a zip archive that holds one netCDF-4 file. */
export async function encodeCamsZip(
  { latitudes, longitudes, validTimes, values }: SampledGrid,
  runAt: Date,
  { variableName = 'pm2p5', units = 'kg m**-3' }: CamsFileOptions = {},
): Promise<ResponseBody> {
  const dimensions = [
    {
      name: 'forecast_period',
      units: 'hours',
      data: Float64Array.from(validTimes, (validAt) => differenceInHours(validAt, runAt)),
    },
    {
      name: 'forecast_reference_time',
      units: 'seconds since 1970-01-01',
      data: BigInt64Array.of(BigInt(runAt.getTime() / 1000)),
    },
    { name: 'latitude', units: 'degrees_north', data: Float64Array.from(latitudes) },
    { name: 'longitude', units: 'degrees_east', data: Float64Array.from(longitudes) },
  ]

  const h5wasm = await import('h5wasm')
  const { FS } = await h5wasm.ready
  const memoryPath = `${randomUUID()}.nc`
  const file = new h5wasm.File(memoryPath, 'w')
  const variable = file.create_dataset({
    name: variableName,
    data: new Float32Array(values.map((pm25) => pm25 * 1e-9)),
    shape: dimensions.map(({ data }) => data.length),
  })
  variable.create_attribute('units', units)
  for (const [index, dimension] of dimensions.entries()) {
    const scale = file.create_dataset({ name: dimension.name, data: dimension.data })
    scale.create_attribute('units', dimension.units)
    scale.make_scale(dimension.name)
    variable.attach_scale(index, `/${dimension.name}`)
  }
  file.close()
  const bytes = FS.readFile(memoryPath)
  FS.unlink(memoryPath)
  return new Uint8Array(zipSync({ 'data_sfc.nc': bytes }, { level: 1, mtime: runAt }))
}
