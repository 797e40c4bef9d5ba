/** The requested area in degrees: the mainland, Tasmania, the Torres Strait and Lord Howe Island. */
export const FORECAST_AREA = { north: -9, south: -44, west: 112, east: 159.2 }

/** The providers cut each subset on demand, which can take minutes. */
export const DOWNLOAD_TIMEOUT_MS = 180_000

/** An inclusive range of hourly steps of a run. */
export interface StepRange {
  first: number
  last: number
}

/** Splits `range` into consecutive ranges of at most `maxStepCount` steps, one per request. */
export function splitStepRange(range: StepRange, maxStepCount: number): StepRange[] {
  const ranges: StepRange[] = []
  for (let first = range.first; first <= range.last; first += maxStepCount) {
    ranges.push({ first, last: Math.min(first + maxStepCount - 1, range.last) })
  }
  return ranges
}
