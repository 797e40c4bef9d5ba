import { describe, expect, test } from 'vitest'
import { encodeNetcdf3 } from '../../../../dev/providers/forecast/netcdf3-writer'
import {
  buildSilamFile,
  createSilamStandIn,
  formatSilamRunsCatalog,
} from '../../../../dev/providers/forecast/silam'
import { Scenario } from '../../../../dev/providers/scenario'
import { listHours } from '../../../../test/support/forecasts'
import { runFetcherOnStandIn } from '../../../../test/support/stand-in'
import { listHoursAtPoint } from '../../forecast/grid'
import { fetchSilam } from './silam'
import { decodeNewestSilamDataset, decodeNewestSilamRun } from './silam-catalog'
import { decodeSilamGrid } from './silam-decoder'

// Every fixture here is made up. No real SILAM response was available.

describe('the netCDF-3 file', () => {
  const EXPECTED_HOURS = [
    { validAt: '2027-01-08T12:00:00.000Z', pm25: 25 },
    { validAt: '2027-01-08T13:00:00.000Z', pm25: 1200 },
  ]

  /** `variableOverrides` is keyed by variable name. */
  async function decodeHours(variableOverrides = {}, fileOverrides = {}) {
    const file = buildSilamFile({
      latitudes: [-34, -33.8],
      longitudes: [151.2],
      validTimes: listHours('2027-01-08T12:00:00Z', 2),
      values: Float64Array.of(1, 25, 2, 1200),
    })
    const variables = file.variables.map((item) => ({ ...item, ...variableOverrides[item.name] }))
    const grid = await decodeSilamGrid(encodeNetcdf3({ ...file, ...fileOverrides, variables }))
    return listHoursAtPoint(grid, { lat: -33.8, lon: 151.2 })
  }

  test.each([
    ['hours since 2027-01-07 00:00:00.000 UTC', [37, 38]],
    ['Hour since 2027-01-08T00:00:00Z', [13, 14]],
    ['seconds since 2027-01-08 12:00:00 UTC', [3600, 7200]],
  ])('a stamp in "%s" marks the end of its hour', async (units, stamps) => {
    const time = { attributes: { units }, values: Float64Array.from(stamps) }

    expect(await decodeHours({ time })).toEqual(EXPECTED_HOURS)
  })

  test('an unlimited time dimension changes nothing', async () => {
    expect(await decodeHours({}, { unlimitedDimension: 'time' })).toEqual(EXPECTED_HOURS)
  })

  test.each([
    ['cnc_PM2_5', { attributes: { units: 'ug/m3' } }, 'Unexpected units "ug/m3"'],
    ['cnc_PM2_5', { attributes: { units: 'kg/m3', scale_factor: '2' } }, 'scale_factor'],
    ['cnc_PM2_5', { name: 'PM25' }, 'Expected the variable "cnc_PM2_5"'],
    ['cnc_PM2_5', { dimensions: ['time', 'lon', 'lat'] }, 'received "time, lon, lat"'],
    ['time', { attributes: { units: 'days since 2027-01-08 00:00:00' } }, 'Unexpected units'],
    ['time', { attributes: { units: 'hours since 2027-01-08 00:00:00 +02:00' } }, 'units'],
  ])('rejects %s with %j', async (name, override, message) => {
    await expect(decodeHours({ [name]: override })).rejects.toThrow(message)
  })

  test.each(['', '<html>Busy</html>'])('rejects the body "%s"', async (text) => {
    await expect(decodeSilamGrid(Buffer.from(text))).rejects.toThrow('Expected a netCDF-3 file')
  })
})

describe('the catalogues', () => {
  function buildRun(day, hourCount = 168) {
    return { runAt: new Date(Date.UTC(2027, 0, day)), hourCount }
  }

  function decodeRuns(runs) {
    return decodeNewestSilamRun({ body: Buffer.from(formatSilamRunsCatalog('silam', runs)) })
  }

  test('the newest run is chosen whatever the order', () => {
    expect(decodeRuns([buildRun(5), buildRun(7), buildRun(6)])).toEqual(buildRun(7))
  })

  test('a run that is still being written is skipped', () => {
    expect(decodeRuns([buildRun(7, 24), buildRun(6)])).toEqual(buildRun(6))
  })

  test('a catalogue with no run is rejected', () => {
    expect(() => decodeRuns([])).toThrow('at least one run')
  })

  test('dataset versions are compared as numbers', () => {
    const names = 'silam_glob_v6_10_sfc silam_glob_v6_9_sfc silam_glob_v7_0 silam_europe_v8_0_sfc'

    expect(decodeNewestSilamDataset({ body: Buffer.from(names) })).toBe('silam_glob_v6_10_sfc')
  })
})

describe('fetchSilam', () => {
  const RUN_AT = new Date('2027-01-07T00:00:00Z')

  function runOnStandIn(fetcher, dataset) {
    const scenario = new Scenario({ getNow: () => new Date('2027-01-08T12:20:00Z') })
    const standIns = { silam: () => createSilamStandIn(scenario, 12, dataset) }
    return runFetcherOnStandIn('silam', fetcher, standIns, scenario)
  }

  test('downloads nothing if the newest run is the held one', async () => {
    expect(await runOnStandIn((context) => fetchSilam(context, RUN_AT))).toBeNull()
  })

  test('requests no hour beyond the end of an old run', async () => {
    const now = new Date('2027-01-13T20:20:00Z')

    const { grid } = await runOnStandIn((context) => fetchSilam({ ...context, now }, null))

    expect(grid.hours.size).toBe(4)
  })

  test('finds and saves the successor of a withdrawn version', async () => {
    const [run, savedValue] = await runOnStandIn(
      async (context) => [await fetchSilam(context, null), context.checkpoint.value],
      'silam_glob_v6_2_sfc',
    )

    expect(run.runAt).toEqual(RUN_AT)
    expect(savedValue).toEqual({ dataset: 'silam_glob_v6_2_sfc' })
  })

  test('fails if a withdrawn version has no successor', async () => {
    await expect(runOnStandIn((context) => fetchSilam(context, null), 'renamed')).rejects.toThrow(
      'Expected a silam_glob_v*_sfc dataset',
    )
  })
})
