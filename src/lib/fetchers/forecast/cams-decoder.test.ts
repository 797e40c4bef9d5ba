import { zipSync } from 'fflate'
import { expect, test } from 'vitest'
import { encodeCamsZip } from '../../../../dev/providers/forecast/cams-file'
import { listHours } from '../../../../test/support/forecasts'
import { listHoursAtPoint } from '../../forecast/grid'
import { decodeCamsRun } from './cams-decoder'

const RUN_AT = new Date('2027-01-07T12:00:00Z')
const GRID = {
  latitudes: [-33.6, -34],
  longitudes: [151.2],
  validTimes: listHours(RUN_AT, 2),
  values: Float64Array.of(1, 25, 2, 1200),
}

test('values are converted from kg/m³ and dated at the run time plus their lead', async () => {
  const { runAt, grid } = await decodeCamsRun(await encodeCamsZip(GRID, RUN_AT))

  expect(runAt).toEqual(RUN_AT)
  expect(listHoursAtPoint(grid, { lat: -34, lon: 151.2 })).toEqual([
    { validAt: '2027-01-07T12:00:00.000Z', pm25: 25 },
    { validAt: '2027-01-07T13:00:00.000Z', pm25: 1200 },
  ])
})

test.each([
  [{ units: 'kg kg**-1' }, 'Unexpected units "kg kg**-1" of the variable pm2p5'],
  [{ variableName: 'pm10' }, /Expected the variable pm2p5, received .*pm10/],
])('rejects a file with %o', async (options, message) => {
  await expect(decodeCamsRun(await encodeCamsZip(GRID, RUN_AT, options))).rejects.toThrow(message)
})

test('rejects the legacy netCDF-3 format', async () => {
  const zip = zipSync({ 'data.nc': Buffer.from('CDF\x02') })

  await expect(decodeCamsRun(zip)).rejects.toThrow('Expected a netCDF-4 file')
})
