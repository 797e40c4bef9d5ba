import { HOUR_MS } from '@southerly/core'
import { incrementDatasetVersion } from '@/lib/db/dataset-versions'
import { replaceForecastRun } from '@/lib/db/forecasts'
import { packGrid } from '@/lib/forecast/pack-grid'
import { listSteps, sampleField } from '../../dev/providers/forecast/sampling'

/** Lists the starts of `hourCount` consecutive hours. */
export function listHours(startAt, hourCount) {
  const startMs = new Date(startAt).getTime()
  return Array.from({ length: hourCount }, (_, index) => new Date(startMs + index * HOUR_MS))
}

/** Builds a made-up run over Australia. `field(point, validAt)` gives µg/m³, or NaN for a gap. */
export async function buildForecastRun({ model, runAt, field, hourCount = 96, stepDegrees = 4 }) {
  const latitudes = listSteps(-44, -8, stepDegrees)
  const longitudes = listSteps(112, 160, stepDegrees)
  const validTimes = listHours(runAt, hourCount)
  const { values } = await sampleField(field, { latitudes, longitudes, validTimes })
  const cellCount = latitudes.length * longitudes.length
  const grid = await packGrid({
    latitudes,
    longitudes,
    validTimesMs: validTimes.map((validAt) => validAt.getTime()),
    hourlyValues: validTimes.map((_, index) =>
      values.subarray(index * cellCount, (index + 1) * cellCount),
    ),
    unitFactor: 1,
  })
  return { model, runAt: new Date(runAt), grid }
}

/** Stores a made-up run as its model's held run. It takes the options of `buildForecastRun`. */
export async function storeForecastRun(sql, options) {
  const run = await buildForecastRun(options)
  await sql.begin(async (transaction) => {
    await replaceForecastRun(transaction, run)
    await incrementDatasetVersion(transaction, 'forecasts')
  })
  return run
}
