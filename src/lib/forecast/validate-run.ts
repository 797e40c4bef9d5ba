import { DAY_MS, floorToHour, type Coordinates } from '@southerly/core'
import { MISSING_CELL, findCellIndex, type ForecastRun } from './grid'

/** The longest run, SILAM's, has 7 days. */
const MAX_RUN_DURATION_MS = 10 * DAY_MS

/** A usable grid reaches each of these. */
const EXTREME_POINTS: Record<string, Coordinates> = {
  'Cape York': { lat: -10.69, lon: 142.53 },
  'Lord Howe Island': { lat: -31.55, lon: 159.08 },
  'South East Cape': { lat: -43.64, lon: 146.83 },
  'Steep Point': { lat: -26.15, lon: 113.16 },
}

/** Throws if `run` is not fit to replace the held run. */
export function validateRun({ runAt, grid }: ForecastRun, now: Date): void {
  // A held run with a future time would block every real run until that time.
  if (!(runAt <= now)) throw new Error(`Expected a past run time, received ${runAt.toJSON()}`)

  for (const [name, point] of Object.entries(EXTREME_POINTS)) {
    if (findCellIndex(grid, point) === null) throw new Error(`The grid does not reach ${name}`)
  }

  for (const validAtMs of grid.hours.keys()) {
    const leadMs = validAtMs - runAt.getTime()
    if (leadMs < 0 || leadMs > MAX_RUN_DURATION_MS) {
      const validAt = new Date(validAtMs).toJSON()
      throw new Error(`The hour ${validAt} is outside the run of ${runAt.toISOString()}`)
    }
  }

  const currentHourMs = floorToHour(now).getTime()
  const hasUpcomingValue = [...grid.hours].some(
    ([validAtMs, cells]) =>
      validAtMs >= currentHourMs && cells.some((cell) => cell !== MISSING_CELL),
  )
  if (!hasUpcomingValue) {
    throw new Error(`The run of ${runAt.toISOString()} has no value from the current hour on`)
  }
}
