import { DAY_MS, MINUTE_MS, type Coordinates } from '@southerly/core'
import { createRandom, type Random } from '../../../bench/support/random'
import type { ScenarioFire } from '../scenario'

/** The afternoon and night passes of NOAA-20, in minutes after midnight UTC. */
const PASS_MINUTES = [4 * 60 + 12, 15 * 60 + 24]

const POINT_FIRE_RADIUS_KM = 0.6
const DETECTIONS_PER_RADIUS_KM = 2
const DETECTIONS_PER_SAVANNA_FIRE = 5
const SAVANNA_FIRE_RADIUS_KM = 4

/** Inland discs in the Kimberley, the Top End, the Gulf Country and Cape York. */
const SAVANNA_REGIONS = [
  { center: { lat: -16.8, lon: 126.8 }, radiusKm: 170 },
  { center: { lat: -15.6, lon: 132.4 }, radiusKm: 260 },
  { center: { lat: -13.2, lon: 133.9 }, radiusKm: 110 },
  { center: { lat: -18.6, lon: 138.2 }, radiusKm: 150 },
  { center: { lat: -16, lon: 143.2 }, radiusKm: 150 },
]

export interface SampleDetection extends Coordinates {
  detectedAt: Date
  powerMw: number
}

interface Cluster {
  center: Coordinates
  radiusKm: number
  detectionCount: number
}

export interface DetectionOptions {
  fires: ScenarioFire[]
  savannaFireCount: number
  /** The satellite's lead over NOAA-20. */
  leadMinutes: number
  now: Date
}

function listFireClusters(fires: ScenarioFire[]): Cluster[] {
  return fires
    .filter(({ kind }) => kind !== 'smokeNotice')
    .map((fire) => {
      // A warning area is larger than its fire.
      const radiusKm = fire.areaRadiusKm ? fire.areaRadiusKm / 2 : POINT_FIRE_RADIUS_KM
      const detectionCount = Math.ceil(radiusKm * DETECTIONS_PER_RADIUS_KM)
      return { center: fire, radiusKm, detectionCount }
    })
}

function listSavannaClusters(fireCount: number, random: Random): Cluster[] {
  return Array.from({ length: fireCount }, () => {
    const { center, radiusKm } = random.pickItem(SAVANNA_REGIONS)
    return {
      center: random.pickPointNear(center, radiusKm),
      radiusKm: SAVANNA_FIRE_RADIUS_KM,
      detectionCount: DETECTIONS_PER_SAVANNA_FIRE,
    }
  })
}

function listPassDetections(clusters: Cluster[], detectedAt: Date): SampleDetection[] {
  const random = createRandom(detectedAt.getTime() / MINUTE_MS)
  return clusters.flatMap(({ center, radiusKm, detectionCount }) =>
    Array.from({ length: detectionCount }, () => ({
      ...random.pickPointNear(center, radiusKm),
      detectedAt,
      powerMw: Math.exp(random.nextFloat(0, 5)),
    })),
  )
}

/** Lists one satellite's made-up detections of yesterday and today in UTC. Each pass is repeatable. */
export function listSampleDetections(options: DetectionOptions): SampleDetection[] {
  const { fires, savannaFireCount, leadMinutes, now } = options
  const todayIndex = Math.floor(now.getTime() / DAY_MS)
  return [todayIndex - 1, todayIndex].flatMap((dayIndex) => {
    const clusters = [
      ...listSavannaClusters(savannaFireCount, createRandom(dayIndex)),
      ...listFireClusters(fires),
    ]
    const passTimes = PASS_MINUTES.map(
      (minutes) => new Date(dayIndex * DAY_MS + (minutes - leadMinutes) * MINUTE_MS),
    )
    return passTimes
      .filter((passAt) => passAt <= now)
      .flatMap((passAt) => listPassDetections(clusters, passAt))
  })
}
