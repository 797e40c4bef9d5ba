import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { coordinatesSchema, nearbyFireSchema } from '@southerly/core'
import { z } from 'zod'
import { Scenario } from '../../dev/providers/scenario'
import { buildApi, startStack } from '../../dev/stack'
import { runCommand } from '../../scripts/run-command'

const SOURCE_IDS = ['nsw-fires', 'vic-fires']
const RADIUS_KM = 100
const TOLERANCE_KM = 0.02

const expectedPointSchema = coordinatesSchema.extend({ distancesKm: z.array(z.number()) })
type ExpectedPoint = z.infer<typeof expectedPointSchema>

/** Keyed by `<source-id>/<file>`. */
const expectedFileSchema = z.record(
  z.string(),
  z.object({ near: z.array(expectedPointSchema).optional() }),
)

/** Returns the absolute error of each distance that `GET /fires` gives for `point`. */
async function measurePointErrors(apiUrl: string, point: ExpectedPoint): Promise<number[]> {
  const { lat, lon, distancesKm } = point
  const response = await fetch(`${apiUrl}/fires?lat=${lat}&lon=${lon}&radiusKm=${RADIUS_KM}`)
  const fires = z.array(nearbyFireSchema).parse(await response.json())
  if (fires.length !== distancesKm.length) {
    throw new Error(
      `Expected ${distancesKm.length} fires near ${lat},${lon}, received ${fires.length}`,
    )
  }
  return fires
    .map((fire) => fire.distanceKm)
    .sort((first, second) => first - second)
    .map((distanceKm, index) => Math.abs(distanceKm - distancesKm[index]))
}

/** Serves one capture to a worker on a fresh database, and returns the error of every distance. */
async function measureCaptureErrors(
  sourceId: string,
  capturePath: string,
  points: ExpectedPoint[],
): Promise<number[]> {
  const scenario = new Scenario()
  scenario.rawBodies.set(sourceId, new Uint8Array(await readFile(capturePath)))
  const stack = await startStack({ sourceIds: [sourceId], scenario })
  try {
    return (
      await Promise.all(points.map((point) => measurePointErrors(stack.apiUrl, point)))
    ).flat()
  } finally {
    await stack.stop()
  }
}

await runCommand(async () => {
  const [samplesDirectory] = process.argv.slice(2)
  if (!samplesDirectory) throw new Error('Usage: check-api-distances.ts <samples-directory>')
  const expectedText = await readFile(path.join(samplesDirectory, 'expected.json'), 'utf8')
  const captures = expectedFileSchema.parse(JSON.parse(expectedText))
  await buildApi()

  let distanceCount = 0
  for (const [name, { near }] of Object.entries(captures)) {
    const [sourceId] = name.split('/')
    if (!near || !SOURCE_IDS.includes(sourceId)) continue
    const errorsKm = await measureCaptureErrors(sourceId, path.join(samplesDirectory, name), near)
    const maxErrorKm = Math.max(0, ...errorsKm)
    const summary = `${name}: ${errorsKm.length} distances, largest error ${maxErrorKm.toFixed(4)} km`
    if (maxErrorKm > TOLERANCE_KM) throw new Error(summary)
    console.log(summary)
    distanceCount += errorsKm.length
  }
  if (distanceCount === 0)
    throw new Error(`expected.json has no distance for ${SOURCE_IDS.join(' or ')}`)
  console.log(`All ${distanceCount} distances are within ${TOLERANCE_KM} km.`)
})
