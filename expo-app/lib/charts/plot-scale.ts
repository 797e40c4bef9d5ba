/** Converts hours and concentrations to coordinates inside a plot. */
export interface PlotScale {
  width: number
  hourWidth: number
  maxValue: number
  /** Returns the left edge of the slot at `hourIndex`. */
  getX(hourIndex: number): number
  getCenterX(hourIndex: number): number
  getY(pm25: number): number
  /** Returns the index of the slot nearest to `x`, which may be outside the plot. */
  getHourIndex(x: number): number
}

interface PlotDimensions {
  width: number
  /** The y of `maxValue`. */
  top: number
  /** The distance from `maxValue` to 0. */
  height: number
  hourCount: number
  maxValue: number
}

export function createPlotScale({
  width,
  top,
  height,
  hourCount,
  maxValue,
}: PlotDimensions): PlotScale {
  const hourWidth = width / hourCount
  return {
    width,
    hourWidth,
    maxValue,
    getX: (hourIndex) => hourIndex * hourWidth,
    getCenterX: (hourIndex) => (hourIndex + 0.5) * hourWidth,
    getY: (pm25) => top + height * (1 - pm25 / maxValue),
    getHourIndex: (x) => Math.min(hourCount - 1, Math.max(0, Math.floor(x / hourWidth))),
  }
}
