import { MAX_PM25_THRESHOLD, MIN_PM25_THRESHOLD, watchSettingsSchema } from '@southerly/core'

/** The slider's positions. They are densest at the low values that sensitive people choose. */
export const THRESHOLD_STOPS = [
  5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 125, 150, 175, 200, 225, 250,
]

export function findNearestStopIndex(threshold: number): number {
  const differences = THRESHOLD_STOPS.map((stop) => Math.abs(stop - threshold))
  return differences.indexOf(Math.min(...differences))
}

/** Returns the next whole number in `direction`, within the allowed range. */
export function stepThreshold(threshold: number, direction: 'up' | 'down'): number {
  return direction === 'up'
    ? Math.min(Math.floor(threshold) + 1, MAX_PM25_THRESHOLD)
    : Math.max(Math.ceil(threshold) - 1, MIN_PM25_THRESHOLD)
}

/** Accepts one decimal after a point or, as some keypads have, a comma. Returns null if invalid. */
export function parseThreshold(text: string): number | null {
  const normalized = text.trim().replace(',', '.')
  if (!/^\d+(\.\d?)?$/.test(normalized)) return null
  return watchSettingsSchema.shape.pm25Threshold.safeParse(Number(normalized)).data ?? null
}
