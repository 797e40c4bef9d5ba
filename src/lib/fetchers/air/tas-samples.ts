import { HOUR_MS, MINUTE_MS } from '@southerly/core'
import { z } from 'zod'

/** An hour has six 10-minute samples. */
const MIN_SAMPLE_COUNT = 4
const RETAINED_HOURS = 3

const sampleSchema = z.object({ stationKey: z.string(), sampledAtMs: z.number(), pm25: z.number() })
export type Sample = z.infer<typeof sampleSchema>

/** An unreadable checkpoint counts as empty, which delays the readings by an hour. */
export const checkpointSchema = z.object({ samples: z.array(sampleSchema) }).catch({ samples: [] })

export interface HourlyMean {
  observedAt: Date
  pm25: number
}

/** Seconds are ignored, so that a sample at 05:00:07 closes the hour that ends at 05:00. */
function getHourEndMs({ sampledAtMs }: Sample): number {
  return Math.ceil((sampledAtMs - (sampledAtMs % MINUTE_MS)) / HOUR_MS) * HOUR_MS
}

/** Removes duplicates and old samples. Hours expire whole, so that a published mean never changes. */
export function retainRecentSamples(samples: Sample[], fileTime: Date): Sample[] {
  const minHourEndMs = fileTime.getTime() - RETAINED_HOURS * HOUR_MS
  const entries = samples
    .filter((sample) => getHourEndMs(sample) > minHourEndMs)
    .map((sample) => [`${sample.stationKey} ${sample.sampledAtMs}`, sample] as const)
  return [...new Map(entries).values()]
}

/** Averages one station's samples over each finished hour that has enough of them. */
export function computeHourlyMeans(stationSamples: Sample[], now: Date): HourlyMean[] {
  const valuesByHourEnd = new Map<number, number[]>()
  for (const sample of stationSamples) {
    const hourEndMs = getHourEndMs(sample)
    valuesByHourEnd.set(hourEndMs, [...(valuesByHourEnd.get(hourEndMs) ?? []), sample.pm25])
  }
  return [...valuesByHourEnd]
    .filter(
      ([hourEndMs, values]) => hourEndMs <= now.getTime() && values.length >= MIN_SAMPLE_COUNT,
    )
    .map(([hourEndMs, values]) => ({
      observedAt: new Date(hourEndMs),
      pm25: values.reduce((sum, value) => sum + value) / values.length,
    }))
}
