import { coordinatesSchema, type Coordinates } from '@southerly/core'

interface Angle {
  /** Negative to the south and west. */
  degrees: number
  /** The axis that a hemisphere letter or a label names. */
  axis: 'lat' | 'lon' | null
  hasDirection: boolean
}

/** The range in which a latitude typed without a sign is probably a southern one. */
const COVERAGE_BOUNDS = { south: -44, north: -9, west: 112, east: 160 }

const NUMBER = String.raw`\d+(?:\.\d+)?`
const LABEL = String.raw`(?:(?:lat|lon) ?)?`
/** Degrees, optionally followed by minutes and seconds. */
const MAGNITUDE = `${NUMBER}(?: ${NUMBER}){0,2}`

/** Each pattern captures the two angles of a normalised text. */
const PAIR_PATTERNS = [
  `(${LABEL}[+-]?${MAGNITUDE} ?[nsew])[ ,]?(${LABEL}[+-]?${MAGNITUDE} ?[nsew])`,
  `(${LABEL}[nsew] ?${MAGNITUDE})[ ,]?(${LABEL}[nsew] ?${MAGNITUDE})`,
  `(${LABEL}[+-]?${MAGNITUDE}),(${LABEL}[+-]?${MAGNITUDE})`,
  `(${LABEL}[+-]?${NUMBER}) (${LABEL}[+-]?${NUMBER})`,
].map((pattern) => new RegExp(`^${pattern}$`))

/** Reduces `text` to signs, numbers, hemisphere letters and labels, separated by one space or comma. */
function normalizeNotation(text: string): string {
  return text
    .toLowerCase()
    .replace(/[−–—-]\s*/g, '-')
    .replace(/latitude/g, 'lat')
    .replace(/longitude|long|lng/g, 'lon')
    .replace(/north|south|east|west/g, (direction) => direction[0])
    .replace(/[\s°º˚'‘’′"“”″:=()[\]]+/g, ' ')
    .trim()
    .replace(/^([+-]?\d+),(\d+)[,;]?[ ;]([+-]?\d+),(\d+)$/, '$1.$2,$3.$4')
    .replace(/ ?[,;/] ?/g, ',')
}

function getAxis(angleText: string, hemisphere: string | undefined): Angle['axis'] {
  if (hemisphere !== undefined) return 'ns'.includes(hemisphere) ? 'lat' : 'lon'
  if (angleText.startsWith('lat')) return 'lat'
  return angleText.startsWith('lon') ? 'lon' : null
}

/** Returns null if the minutes or seconds are 60 or more. */
function parseAngle(angleText: string): Angle | null {
  const numbers = angleText.match(new RegExp(NUMBER, 'g')) ?? []
  const [degrees, minutes = 0, seconds = 0] = numbers.map(Number)
  if (minutes >= 60 || seconds >= 60) return null

  const hemisphere = angleText.replace(/lat|lon/, '').match(/[nsew]/)?.[0]
  const isNegative = angleText.includes('-') || hemisphere === 's' || hemisphere === 'w'
  const magnitude = degrees + minutes / 60 + seconds / 3600
  return {
    degrees: isNegative ? -magnitude : magnitude,
    axis: getAxis(angleText, hemisphere),
    hasDirection: hemisphere !== undefined || /[+-]/.test(angleText),
  }
}

function isLongitudeFirst(first: Angle, second: Angle): boolean {
  if (first.axis !== null) return first.axis === 'lon'
  if (second.axis !== null) return second.axis === 'lat'
  return Math.abs(first.degrees) > 90
}

function isInCoverageBounds({ lat, lon }: Coordinates): boolean {
  const { south, north, west, east } = COVERAGE_BOUNDS
  return lat >= south && lat <= north && lon >= west && lon <= east
}

/**
 * Returns the points that `text` can mean, the most likely first. Returns null if `text` is not
 * written as coordinates, and an empty array if it is but a value is out of range.
 */
export function parseCoordinates(text: string): Coordinates[] | null {
  const notation = normalizeNotation(text)
  const match = PAIR_PATTERNS.map((pattern) => pattern.exec(notation)).find(Boolean)
  if (!match) return null

  const first = parseAngle(match[1])
  const second = parseAngle(match[2])
  if (first === null || second === null) return []
  if (first.axis !== null && first.axis === second.axis) return []

  const [latitude, longitude] = isLongitudeFirst(first, second) ? [second, first] : [first, second]
  const point = { lat: latitude.degrees, lon: longitude.degrees }
  if (!coordinatesSchema.safeParse(point).success) return []

  const southernPoint = { lat: -point.lat, lon: point.lon }
  const isSignAmbiguous = !latitude.hasDirection && isInCoverageBounds(southernPoint)
  return isSignAmbiguous ? [southernPoint, point] : [point]
}
