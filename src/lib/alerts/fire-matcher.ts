import { isDeepStrictEqual } from 'node:util'
import { RADII_KM } from '@southerly/core'
import type { MatchableWatch } from '../db/alert-matching'
import { measureDistanceKm, prepareGeometry } from '../geo/distance'
import { expandBounds } from '../geo/sphere'
import type { FireEventChange } from '../ingest/types'
import { hasEscalated, hasNewAction, isEligible } from './fire-rules'
import type { WatchIndex } from './watch-index'

/** False if the change can alert no watch at all, such as an edit of the agency's text. */
export function canAlert({ previous, current }: FireEventChange): boolean {
  if (current.isFinished) return false
  return (
    previous === null ||
    previous.isFinished ||
    previous.kind !== current.kind ||
    hasEscalated(previous, current) ||
    hasNewAction(previous, current) ||
    !isDeepStrictEqual(previous.geometry, current.geometry)
  )
}

/** Returns a test of whether the change is new to a watch that the current version is eligible for and in range of. */
function createNoveltyTest({
  previous,
  current,
}: FireEventChange): (watch: MatchableWatch, distanceKm: number) => boolean {
  if (previous === null || hasEscalated(previous, current)) return () => true
  const previousGeometry = prepareGeometry(previous.geometry)
  const isActionNew = hasNewAction(previous, current)

  return (watch, distanceKm) => {
    if (!isEligible(previous, watch)) return true
    const previousDistanceKm = measureDistanceKm(previousGeometry, watch, watch.radiusKm)
    const isInsideWarning = current.kind === 'warning' && distanceKm === 0
    return isInsideWarning
      ? previousDistanceKm > 0 || isActionNew
      : previousDistanceKm > watch.radiusKm
  }
}

/** Calls `onMatch` once for each watch that `change` alerts. */
export function matchFireChange(
  index: WatchIndex,
  change: FireEventChange,
  onMatch: (watch: MatchableWatch, distanceKm: number) => void,
): void {
  const geometry = prepareGeometry(change.current.geometry)
  const isNewToWatch = createNoveltyTest(change)
  for (const radiusKm of RADII_KM) {
    index.search(radiusKm, expandBounds(geometry.bounds, radiusKm), (watch) => {
      if (!isEligible(change.current, watch)) return
      const distanceKm = measureDistanceKm(geometry, watch, radiusKm)
      if (distanceKm <= radiusKm && isNewToWatch(watch, distanceKm)) onMatch(watch, distanceKm)
    })
  }
}
