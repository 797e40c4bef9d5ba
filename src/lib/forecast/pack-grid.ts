import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'
import { HOUR_MS } from '@southerly/core'
import { MISSING_CELL, type ForecastGrid, type GridAxis } from './grid'

export const MICROGRAMS_PER_KILOGRAM = 1e9

/** Higher values are fill values or corrupt. Real smoke can exceed 1,000 µg/m³. */
const MAX_PLAUSIBLE_PM25 = 100_000

/** The deviation from even spacing that is accepted as float noise, as a fraction of the step. */
const SPACING_TOLERANCE = 0.05

/** A single coordinate defines no spacing. */
const SINGLE_CELL_STEP_DEGREES = 0.25

/** A provider's values before conversion. */
export interface RawGrid {
  /** Ascending or descending. */
  latitudes: number[]
  /** Ascending. */
  longitudes: number[]
  /** The start of each hour in epoch milliseconds, ascending. */
  validTimesMs: number[]
  /** One array per hour, row by row in the order of `latitudes`. */
  hourlyValues: ArrayLike<number>[]
  /** Converts a value to µg/m³. */
  unitFactor: number
}

function buildAxis(name: string, coordinates: number[]): GridAxis {
  const count = coordinates.length
  const start = coordinates[0]
  const step =
    count === 1 ? SINGLE_CELL_STEP_DEGREES : (coordinates[count - 1] - start) / (count - 1)
  const isEvenlySpaced = coordinates.every(
    (coordinate, index) => Math.abs(coordinate - start - index * step) <= SPACING_TOLERANCE * step,
  )
  if (!(step > 0 && isEvenlySpaced)) {
    const excerpt = coordinates.slice(0, 4).join(', ')
    throw new Error(`Expected evenly spaced ${name}, received ${count} starting with [${excerpt}]`)
  }
  return { start, step, count }
}

function assertWholeHours(validTimesMs: number[]): void {
  const invalidIndex = validTimesMs.findIndex(
    (timeMs, index) => timeMs % HOUR_MS !== 0 || (index > 0 && timeMs <= validTimesMs[index - 1]),
  )
  if (invalidIndex !== -1) {
    const received = new Date(validTimesMs[invalidIndex]).toJSON()
    throw new Error(`Expected ascending whole hours, received ${received} at index ${invalidIndex}`)
  }
}

/** Rounds to tenths. NaN, negative and implausible values are missing. */
function packValue(pm25: number): number {
  return pm25 >= 0 && pm25 <= MAX_PLAUSIBLE_PM25 ? Math.round(pm25 * 10) : MISSING_CELL
}

function packHour(values: ArrayLike<number>, raw: RawGrid, isNorthFirst: boolean): Int32Array {
  const rowCount = raw.latitudes.length
  const columnCount = raw.longitudes.length
  if (values.length !== rowCount * columnCount) {
    throw new Error(
      `Expected ${rowCount} × ${columnCount} values per hour, received ${values.length}`,
    )
  }
  const cells = new Int32Array(values.length)
  for (let row = 0; row < rowCount; row++) {
    const sourceOffset = (isNorthFirst ? rowCount - 1 - row : row) * columnCount
    for (let column = 0; column < columnCount; column++) {
      cells[row * columnCount + column] = packValue(values[sourceOffset + column] * raw.unitFactor)
    }
  }
  return cells
}

/** Validates and converts a provider's grid. It yields to the event loop after each hour. */
export async function packGrid(raw: RawGrid): Promise<ForecastGrid> {
  const { latitudes, longitudes, validTimesMs, hourlyValues } = raw
  if (hourlyValues.length !== validTimesMs.length) {
    throw new Error(
      `Expected values for ${validTimesMs.length} hours, received ${hourlyValues.length}`,
    )
  }
  assertWholeHours(validTimesMs)
  const isNorthFirst = latitudes[0] > latitudes[latitudes.length - 1]
  const grid: ForecastGrid = {
    latAxis: buildAxis('latitudes', isNorthFirst ? latitudes.toReversed() : latitudes),
    lonAxis: buildAxis('longitudes', longitudes),
    hours: new Map(),
  }
  for (const [hourIndex, values] of hourlyValues.entries()) {
    grid.hours.set(validTimesMs[hourIndex], packHour(values, raw, isNorthFirst))
    await yieldToEventLoop()
  }
  return grid
}

/** Joins the grids of consecutive requests for one run. */
export function mergeGrids(grids: ForecastGrid[]): ForecastGrid {
  if (grids.length === 0) throw new Error('The newest run has no current or future hours')
  const { latAxis, lonAxis } = grids[0]
  if (grids.some((grid) => !isDeepStrictEqual([grid.latAxis, grid.lonAxis], [latAxis, lonAxis]))) {
    throw new Error('Expected the same coordinates in every response of a run')
  }
  return { latAxis, lonAxis, hours: new Map(grids.flatMap((grid) => [...grid.hours])) }
}
