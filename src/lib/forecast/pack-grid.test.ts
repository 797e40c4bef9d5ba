import { HOUR_MS } from '@southerly/core'
import { describe, expect, test } from 'vitest'
import { findCellIndex, readCell } from './grid'
import { mergeGrids, packGrid } from './pack-grid'

function packSmallGrid(overrides) {
  return packGrid({
    latitudes: [-34],
    longitudes: [151],
    validTimesMs: [0],
    hourlyValues: [[1]],
    unitFactor: 1,
    ...overrides,
  })
}

describe('packGrid', () => {
  test.each([
    [0, 0],
    [24.94, 24.9],
    [24.96, 25],
    [7200.04, 7200],
    [100_000, 100_000],
    [100_001, null],
    [1e15, null],
    [-0.01, null],
    [-3e38, null],
    [NaN, null],
    [Infinity, null],
  ])('the value %d is stored as %s', async (value, expected) => {
    const grid = await packSmallGrid({ hourlyValues: [[value]] })

    expect(readCell(grid.hours.get(0), 0)).toBe(expected)
  })

  test('rows that run from north to south keep their latitudes', async () => {
    const grid = await packSmallGrid({ latitudes: [-12, -27, -42], hourlyValues: [[1, 2, 3]] })

    expect(readCell(grid.hours.get(0), findCellIndex(grid, { lat: -42, lon: 151 }))).toBe(3)
  })

  test('float noise in the coordinates is accepted', async () => {
    const grid = await packSmallGrid({
      longitudes: [150.199997, 150.400009, 150.600006],
      hourlyValues: [[1, 2, 3]],
    })

    expect(grid.lonAxis.step).toBeCloseTo(0.2, 4)
  })

  test.each([
    ['uneven coordinates', { longitudes: [150, 151, 155] }, 'evenly spaced longitudes'],
    ['repeated coordinates', { latitudes: [-34, -34] }, 'evenly spaced latitudes'],
    ['a NaN coordinate', { latitudes: [NaN] }, 'evenly spaced latitudes'],
    ['an empty axis', { latitudes: [] }, 'evenly spaced latitudes'],
    ['a time between hours', { validTimesMs: [HOUR_MS / 2] }, 'whole hours'],
    ['a NaN time', { validTimesMs: [NaN] }, 'whole hours'],
    ['a repeated hour', { validTimesMs: [0, 0], hourlyValues: [[1], [2]] }, 'ascending'],
    ['too few hours', { validTimesMs: [0, HOUR_MS] }, 'values for 2 hours'],
    ['too many values', { hourlyValues: [[1, 2]] }, '1 × 1 values'],
  ])('rejects %s', async (_name, overrides, message) => {
    await expect(packSmallGrid(overrides)).rejects.toThrow(message)
  })
})

describe('mergeGrids', () => {
  test('joins the hours of consecutive responses', async () => {
    const grids = [await packSmallGrid({}), await packSmallGrid({ validTimesMs: [HOUR_MS] })]

    expect([...mergeGrids(grids).hours.keys()]).toEqual([0, HOUR_MS])
  })

  test('rejects responses that cover different areas', async () => {
    const grids = [await packSmallGrid({}), await packSmallGrid({ longitudes: [140] })]

    expect(() => mergeGrids(grids)).toThrow('same coordinates')
  })
})
