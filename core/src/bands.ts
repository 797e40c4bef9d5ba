import type { Category } from './schemas/air'

/** The inclusive lower bound of each category, in µg/m³ of 1-hour mean PM2.5. */
export const CATEGORY_LOWER_BOUNDS: Record<Category, number> = {
  good: 0,
  fair: 25,
  poor: 50,
  veryPoor: 100,
  extremelyPoor: 300,
}

/** Values from this bound up to 0 are instrument noise. Lower values are gap markers. */
const MIN_NOISE_PM25 = -15

export function getCategory(pm25: number): Category {
  if (pm25 >= CATEGORY_LOWER_BOUNDS.extremelyPoor) return 'extremelyPoor'
  if (pm25 >= CATEGORY_LOWER_BOUNDS.veryPoor) return 'veryPoor'
  if (pm25 >= CATEGORY_LOWER_BOUNDS.poor) return 'poor'
  if (pm25 >= CATEGORY_LOWER_BOUNDS.fair) return 'fair'
  return 'good'
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10
}

/** Converts a feed's concentration to the value that is stored, shown, banded and alerted on. */
export function normalizePm25(feedValue: number | null): number | null {
  if (feedValue === null || !Number.isFinite(feedValue) || feedValue < MIN_NOISE_PM25) return null
  return roundToTenth(Math.max(0, feedValue))
}
