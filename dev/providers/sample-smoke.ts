import { HOUR_MS, type Coordinates } from '@southerly/core'

interface Plume {
  origin: Coordinates
  /** The plume's centre oscillates between `origin` and this point. */
  destination: Coordinates
  peakPm25: number
  widthDegrees: number
  periodHours: number
}

/** Made-up plumes that drift from the sample fires over four capitals, the Tasman Sea and the Tanami. */
const PLUMES: Plume[] = [
  {
    origin: { lat: -33.65, lon: 150.3 },
    destination: { lat: -33.85, lon: 151 },
    peakPm25: 135,
    widthDegrees: 0.55,
    periodHours: 31,
  },
  {
    origin: { lat: -31.7, lon: 116.35 },
    destination: { lat: -31.95, lon: 115.9 },
    peakPm25: 70,
    widthDegrees: 0.5,
    periodHours: 19,
  },
  {
    origin: { lat: -37.4, lon: 147.4 },
    destination: { lat: -37.9, lon: 145.9 },
    peakPm25: 330,
    widthDegrees: 0.5,
    periodHours: 43,
  },
  {
    origin: { lat: -13.4, lon: 132.2 },
    destination: { lat: -12.9, lon: 131.3 },
    peakPm25: 55,
    widthDegrees: 0.7,
    periodHours: 37,
  },
  {
    origin: { lat: -38.2, lon: 150.5 },
    destination: { lat: -39.5, lon: 154 },
    peakPm25: 130,
    widthDegrees: 1.3,
    periodHours: 47,
  },
  {
    origin: { lat: -18.5, lon: 131.5 },
    destination: { lat: -20, lon: 136 },
    peakPm25: 110,
    widthDegrees: 1.6,
    periodHours: 53,
  },
]

/** Plumes contribute nothing beyond this many widths from their centre. */
const CUTOFF_WIDTH_COUNT = 4

/** The made-up PM2.5 field in µg/m³. Sample readings and sample forecasts both derive from it. */
export function computeSamplePm25({ lat, lon }: Coordinates, instant: Date): number {
  const hours = instant.getTime() / HOUR_MS
  let pm25 =
    6 + 2 * Math.sin((2 * Math.PI * hours) / 24 + lon) + 1.5 * Math.sin(lat * 3 + hours / 7)
  for (const { origin, destination, peakPm25, widthDegrees, periodHours } of PLUMES) {
    if (Math.abs(lat - origin.lat) > (CUTOFF_WIDTH_COUNT + 1) * widthDegrees) continue
    const phase = (2 * Math.PI * hours) / periodHours
    const progress = (1 + Math.sin(phase)) / 2
    const latOffset = lat - (origin.lat + progress * (destination.lat - origin.lat))
    const lonOffset = lon - (origin.lon + progress * (destination.lon - origin.lon))
    const intensity = 0.6 + 0.45 * Math.cos(phase * 0.9)
    pm25 +=
      peakPm25 * intensity * Math.exp(-(latOffset ** 2 + lonOffset ** 2) / (2 * widthDegrees ** 2))
  }
  return pm25
}
