// A brute-force distance in spherical trigonometry. It shares no code with src/lib/geo, which it checks.
const EARTH_RADIUS_KM = 6371.0088

function toRadians([lon, lat]) {
  return { lon: (lon * Math.PI) / 180, lat: (lat * Math.PI) / 180 }
}

function computeAngle(from, to) {
  const latTerm = Math.sin((to.lat - from.lat) / 2) ** 2
  const lonTerm = Math.sin((to.lon - from.lon) / 2) ** 2
  return 2 * Math.asin(Math.sqrt(latTerm + Math.cos(from.lat) * Math.cos(to.lat) * lonTerm))
}

function computeBearing(from, to) {
  const lonDifference = to.lon - from.lon
  return Math.atan2(
    Math.sin(lonDifference) * Math.cos(to.lat),
    Math.cos(from.lat) * Math.sin(to.lat) -
      Math.sin(from.lat) * Math.cos(to.lat) * Math.cos(lonDifference),
  )
}

/** The cross-track angle if `origin` is alongside the edge, otherwise the angle to the nearer end. */
function computeAngleToEdge(origin, start, end) {
  const angleToStart = computeAngle(start, origin)
  const turn = computeBearing(start, origin) - computeBearing(start, end)
  const alongTrack = Math.atan(Math.tan(angleToStart) * Math.cos(turn))
  return alongTrack > 0 && alongTrack < computeAngle(start, end)
    ? Math.abs(Math.asin(Math.sin(angleToStart) * Math.sin(turn)))
    : Math.min(angleToStart, computeAngle(end, origin))
}

/** True if the edges wind around `origin` an odd number of times. */
function isEnclosed(origin, edges) {
  let totalTurn = 0
  for (const [start, end] of edges) {
    const turn = computeBearing(origin, end) - computeBearing(origin, start)
    totalTurn += Math.atan2(Math.sin(turn), Math.cos(turn))
  }
  return Math.round(totalTurn / (2 * Math.PI)) % 2 !== 0
}

export function computePlainDistanceKm(geometry, place): number {
  if (geometry.type === 'GeometryCollection') {
    return Math.min(...geometry.geometries.map((part) => computePlainDistanceKm(part, place)))
  }
  const origin = toRadians([place.lon, place.lat])
  if (geometry.type === 'Point') {
    return EARTH_RADIUS_KM * computeAngle(origin, toRadians(geometry.coordinates))
  }
  const edges = geometry.coordinates.flatMap((ring) =>
    ring.slice(1).map((end, index) => [toRadians(ring[index]), toRadians(end)]),
  )
  if (isEnclosed(origin, edges)) return 0
  return (
    EARTH_RADIUS_KM *
    Math.min(...edges.map(([start, end]) => computeAngleToEdge(origin, start, end)))
  )
}
