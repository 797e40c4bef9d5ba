/** One slot of a chart. Slots are consecutive hours, and a missing hour has a null value. */
export interface ChartHour {
  validAt: Date
  pm25: number | null
}

/** Consecutive hours that all have a value, or that all lack one. `endIndex` is exclusive. */
export interface HourRange {
  startIndex: number
  endIndex: number
  hasValues: boolean
}

export function splitIntoRanges(hours: ChartHour[]): HourRange[] {
  const ranges: HourRange[] = []
  hours.forEach(({ pm25 }, index) => {
    const hasValues = pm25 !== null
    const lastRange = ranges.at(-1)
    if (lastRange?.hasValues === hasValues) lastRange.endIndex = index + 1
    else ranges.push({ startIndex: index, endIndex: index + 1, hasValues })
  })
  return ranges
}
