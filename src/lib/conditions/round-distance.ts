/** Rounds to whole metres. A positive distance stays positive, because 0 means "inside". */
export function roundDistanceKm(distanceKm: number): number {
  return distanceKm === 0 ? 0 : Math.max(1, Math.round(distanceKm * 1000)) / 1000
}
