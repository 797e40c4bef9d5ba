import { HOUR_MS } from '@southerly/core'
import { describe, expect, test } from 'vitest'
import { MISSING_CELL, findCellIndex, readSeries } from './grid'

const START_AT = new Date('2027-01-08T00:00:00Z')
const SOUTH_WEST_CELL = { lat: -35, lon: 150 }

/** A grid of 2 rows and 3 columns in which all the cells of an hour are equal. */
function buildGrid(tenthsByHour) {
  return {
    latAxis: { start: -35, step: 1, count: 2 },
    lonAxis: { start: 150, step: 0.5, count: 3 },
    hours: new Map(
      Object.entries(tenthsByHour).map(([hour, tenths]) => [
        START_AT.getTime() + hour * HOUR_MS,
        new Int32Array(6).fill(tenths),
      ]),
    ),
  }
}

describe('findCellIndex', () => {
  test.each([
    [-35, 150, 0],
    [-35.49, 149.76, 0],
    [-34.51, 150.24, 0],
    [-34.51, 150.26, 1],
    [-34.49, 150, 3],
    [-33.51, 151.24, 5],
  ])('%f, %f is in cell %i', (lat, lon, expected) => {
    expect(findCellIndex(buildGrid({}), { lat, lon })).toBe(expected)
  })

  test.each([
    [-35.51, 150],
    [-33.49, 150],
    [-35, 149.74],
    [-35, 151.26],
  ])('%f, %f is outside the grid', (lat, lon) => {
    expect(findCellIndex(buildGrid({}), { lat, lon })).toBeNull()
  })
})

describe('readSeries', () => {
  test('a missing cell and an absent hour are null, and 0 is a value', () => {
    const grid = buildGrid({ 0: 123, 1: MISSING_CELL, 3: 0 })

    expect(readSeries(grid, SOUTH_WEST_CELL, START_AT, 4)).toEqual([12.3, null, null, 0])
  })

  test('the series ends at its last value', () => {
    const grid = buildGrid({ 0: 50, 1: MISSING_CELL })

    expect(readSeries(grid, SOUTH_WEST_CELL, START_AT, 48)).toEqual([5])
  })
})
