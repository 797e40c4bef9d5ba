import { join } from 'node:path'
import { coordinatesSchema, type FireEvent } from '@southerly/core'
import { z } from 'zod'
import { measureProximity, prepareGeometry, type PreparedGeometry } from '@/lib/geo/distance'
import { getSource } from '@/lib/sources/catalog'
import { readSavedSource } from './read-source'

const NEAR_RADIUS_KM = 100
const TOLERANCE_KM = 0.02

/** Warnings are counted by level, and other events by kind. */
const countNameSchema = z.enum([
  'emergency',
  'watchAndAct',
  'advice',
  'smokeNotice',
  'incident',
  'plannedBurn',
  'hotspot',
])

/** `distancesKm` has the distance to each event within 100 km, in ascending order. */
const nearSchema = coordinatesSchema.extend({ distancesKm: z.array(z.number()) })

export const expectationSchema = z.strictObject({
  counts: z.partialRecord(countNameSchema, z.int()),
  near: z.array(nearSchema).default([]),
})
type Expectation = z.infer<typeof expectationSchema>

type CheckedEvent = Pick<FireEvent, 'kind' | 'warningLevel'>

function getCountName({ kind, warningLevel }: CheckedEvent): string {
  return kind === 'warning' ? warningLevel : kind
}

/** A count that `expectedCounts` omits is expected to be 0. */
function compareCounts(events: CheckedEvent[], expectedCounts: Expectation['counts']): string[] {
  return countNameSchema.options.flatMap((name) => {
    const count = events.filter((event) => getCountName(event) === name).length
    const expectedCount = expectedCounts[name] ?? 0
    return count === expectedCount ? [] : `${name}: expected ${expectedCount}, found ${count}`
  })
}

function compareDistances(
  geometries: PreparedGeometry[],
  { distancesKm: expectedDistancesKm, ...origin }: z.infer<typeof nearSchema>,
): string[] {
  const label = `near ${origin.lat},${origin.lon}`
  const distancesKm = geometries
    .map((geometry) => measureProximity(geometry, origin).distanceKm)
    .filter((distanceKm) => distanceKm <= NEAR_RADIUS_KM)
    .sort((first, second) => first - second)
  if (distancesKm.length !== expectedDistancesKm.length) {
    return [`${label}: expected ${expectedDistancesKm.length} events, found ${distancesKm.length}`]
  }
  return expectedDistancesKm.flatMap((expectedKm, index) =>
    Math.abs(distancesKm[index] - expectedKm) <= TOLERANCE_KM
      ? []
      : `${label}: expected ${expectedKm} km, found ${distancesKm[index].toFixed(3)} km`,
  )
}

/** Returns the differences from `expectation`. The first segment of `capturePath` is the source id. */
export async function checkCapture(
  directory: string,
  capturePath: string,
  expectation: Expectation,
): Promise<string[]> {
  try {
    const source = getSource(capturePath.split('/')[0])
    const output = await readSavedSource(source, [join(directory, capturePath)], null)
    if (!('events' in output)) return [`${source.id} has no events to count`]
    const geometries = output.events.map(({ geometry }) => prepareGeometry(geometry))
    return [
      ...compareCounts(output.events, expectation.counts),
      ...expectation.near.flatMap((near) => compareDistances(geometries, near)),
    ]
  } catch (error) {
    return [(error as Error).message]
  }
}
