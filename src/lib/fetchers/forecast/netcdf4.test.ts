import { expect, test } from 'vitest'
import { encodeCamsZip } from '../../../../dev/providers/forecast/cams-file'
import { readNetcdf4Variables } from './netcdf4'
import { extractZipMember } from './zip-member'

const RUN_AT = new Date('2027-01-08T00:00:00Z')

async function buildFile() {
  const grid = {
    latitudes: [-34],
    longitudes: [151],
    validTimes: [RUN_AT],
    values: Float64Array.of(7),
  }
  return Buffer.from(await extractZipMember(await encodeCamsZip(grid, RUN_AT), '.nc'))
}

test('a file that makes HDF5 loop forever fails at the timeout', async () => {
  const file = await buildFile()
  // A global heap object of size 0 stops the heap parser from advancing.
  const firstObjectOffset = file.indexOf('GCOL') + 16
  file.fill(0, firstObjectOffset, firstObjectOffset + 16)

  await expect(readNetcdf4Variables(file, ['pm2p5'], 3000)).rejects.toThrow('timed out after 3 s')
})

test('a truncated file fails with a one-line cause', async () => {
  const file = (await buildFile()).subarray(0, 2000)

  await expect(readNetcdf4Variables(file, ['pm2p5'])).rejects.toThrow(
    /^The netCDF-4 file is truncated or corrupt$/,
  )
})
