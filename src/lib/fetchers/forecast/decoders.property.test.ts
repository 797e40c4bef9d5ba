import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { encodeCamsZip } from '../../../../dev/providers/forecast/cams-file'
import { encodeGeosCfAscii } from '../../../../dev/providers/forecast/geoscf'
import { encodeNetcdf3 } from '../../../../dev/providers/forecast/netcdf3-writer'
import { listSteps, sampleField } from '../../../../dev/providers/forecast/sampling'
import { buildSilamFile } from '../../../../dev/providers/forecast/silam'
import { listHours } from '../../../../test/support/forecasts'
import { findCellIndex, readCell } from '../../forecast/grid'
import { decodeCamsRun } from './cams-decoder'
import { decodeGeosCfAscii } from './geoscf-decoder'
import { decodeSilamGrid } from './silam-decoder'

const RUN_AT = new Date('2027-01-08T00:00:00Z')

/** A trailer carries no data: it is the last line break of a text, or the end record of a zip. */
const FORMATS = [
  {
    model: 'geoscf',
    trailerByteCount: 1,
    encodeGrid: encodeGeosCfAscii,
    decodeGrid: (bytes) => decodeGeosCfAscii(new TextDecoder().decode(bytes)),
  },
  {
    model: 'cams',
    trailerByteCount: 22,
    // Each successful decoding starts a thread.
    exampleCount: 4,
    encodeGrid: (grid) => encodeCamsZip(grid, RUN_AT),
    decodeGrid: async (bytes) => (await decodeCamsRun(bytes)).grid,
  },
  {
    model: 'silam',
    trailerByteCount: 0,
    encodeGrid: (grid) => encodeNetcdf3(buildSilamFile(grid)),
    decodeGrid: decodeSilamGrid,
  },
]

const countArbitrary = fc.integer({ min: 1, max: 4 })
const pm25Arbitrary = fc.option(
  fc.nat(999_999).map((tenths) => tenths / 10),
  { nil: NaN },
)
const gridArbitrary = fc
  .tuple(countArbitrary, countArbitrary, countArbitrary, fc.constantFrom(0.2, 0.25, -0.4))
  .chain(([hourCount, rowCount, columnCount, latStep]) => {
    const valueCount = hourCount * rowCount * columnCount
    return fc
      .array(pm25Arbitrary, { minLength: valueCount, maxLength: valueCount })
      .map((values) => ({
        latitudes: listSteps(-34, -34 + (rowCount - 1) * latStep, latStep),
        longitudes: listSteps(150, 150 + (columnCount - 1) * 0.2, 0.2),
        validTimes: listHours(RUN_AT, hourCount),
        values: Float64Array.from(values),
      }))
  })

const SMALL_GRID = await sampleField(({ lat, lon }) => lat + lon, {
  latitudes: [-34, -33.5, -33],
  longitudes: [150, 150.5, 151],
  validTimes: listHours(RUN_AT, 3),
})

/** Samples a decoded grid at the coordinates of `source`. */
function resampleGrid(grid, source) {
  const readValue = (point, validAt) =>
    readCell(grid.hours.get(validAt.getTime()), findCellIndex(grid, point)) ?? NaN
  return sampleField(readValue, source)
}

describe.each(FORMATS)('$model', (format) => {
  const { encodeGrid, decodeGrid, trailerByteCount, exampleCount = 40 } = format

  test('every value and gap is decoded at its own position and hour', async () => {
    await fc.assert(
      fc.asyncProperty(gridArbitrary, async (source) => {
        const grid = await decodeGrid(await encodeGrid(source))

        expect(await resampleGrid(grid, source)).toEqual(source)
      }),
      { seed: 3, numRuns: exampleCount },
    )
  })

  test('a truncated file is rejected', async () => {
    const bytes = await encodeGrid(SMALL_GRID)

    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - trailerByteCount - 1), async (byteCount) => {
        await expect(decodeGrid(bytes.subarray(0, byteCount))).rejects.toThrow(Error)
      }),
      { seed: 4, numRuns: 100 },
    )
  })

  test('corrupt files neither hang the decoder nor affect a later file', async () => {
    const bytes = await encodeGrid(SMALL_GRID)
    const mutations = fc.sample(fc.noBias(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255))), {
      seed: 5,
      numRuns: 5 * exampleCount,
    })

    for (const [index, value] of mutations) {
      await decodeGrid(bytes.with(index, value)).catch((error) => {
        expect(error).toBeInstanceOf(Error)
      })
    }

    expect(await resampleGrid(await decodeGrid(bytes), SMALL_GRID)).toEqual(SMALL_GRID)
  })
})
