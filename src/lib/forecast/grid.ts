import { HOUR_MS, type Coordinates, type ModelForecast, type ModelId } from '@southerly/core'

/** The packed form of a missing value. It is distinct from a concentration of 0. */
export const MISSING_CELL = -1

/** Evenly spaced cell centres in ascending order, in degrees. */
export type GridAxis = { start: number; step: number; count: number }

export interface ForecastGrid {
  latAxis: GridAxis
  lonAxis: GridAxis
  /**
   * The cells of each hour, keyed by the hour's start in epoch milliseconds, in ascending order.
   * Cells hold tenths of µg/m³ or `MISSING_CELL`, row by row from the south-west corner.
   */
  hours: Map<number, Int32Array>
}

export interface ForecastRun {
  model: ModelId
  runAt: Date
  grid: ForecastGrid
}

function findAxisIndex({ start, step, count }: GridAxis, degrees: number): number | null {
  const index = Math.floor((degrees - start) / step + 0.5)
  return index >= 0 && index < count ? index : null
}

/** Returns the index of the cell nearest to `point`, or null if `point` is outside the grid. */
export function findCellIndex(grid: ForecastGrid, point: Coordinates): number | null {
  const row = findAxisIndex(grid.latAxis, point.lat)
  const column = findAxisIndex(grid.lonAxis, point.lon)
  return row === null || column === null ? null : row * grid.lonAxis.count + column
}

/** Returns a cell's value in µg/m³, or null if it is missing. */
export function readCell(cells: Int32Array, cellIndex: number): number | null {
  const tenths = cells[cellIndex]
  return tenths === MISSING_CELL ? null : tenths / 10
}

/**
 * Returns up to `hourCount` hourly values at `point`, from the hour that starts at `startAt`.
 * Missing hours are null. The series ends at its last value, so it is empty if there is none.
 */
export function readSeries(
  grid: ForecastGrid,
  point: Coordinates,
  startAt: Date,
  hourCount: number,
): (number | null)[] {
  const cellIndex = findCellIndex(grid, point)
  if (cellIndex === null) return []
  const values: (number | null)[] = []
  for (let hourIndex = 0; hourIndex < hourCount; hourIndex++) {
    const cells = grid.hours.get(startAt.getTime() + hourIndex * HOUR_MS)
    values.push(cells ? readCell(cells, cellIndex) : null)
  }
  return values.slice(0, values.findLastIndex((value) => value !== null) + 1)
}

/** Returns every hour that has a value at `point`. */
export function listHoursAtPoint(grid: ForecastGrid, point: Coordinates): ModelForecast['hours'] {
  const cellIndex = findCellIndex(grid, point)
  if (cellIndex === null) return []
  return [...grid.hours].flatMap(([validAtMs, cells]) => {
    const pm25 = readCell(cells, cellIndex)
    return pm25 === null ? [] : { validAt: new Date(validAtMs).toISOString(), pm25 }
  })
}
