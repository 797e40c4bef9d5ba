import { doBoundsIntersect, type Coordinates } from '@southerly/core'
import { selectActiveWarningVersions, selectFireEventsVersion } from '../db/alert-matching'
import type { Queryable, Transaction } from '../db/client'
import { selectFireEventsByIds } from '../db/fire-events'
import { measureDistanceKm, prepareGeometry, type PreparedGeometry } from '../geo/distance'
import { computeRadiusBounds } from '../geo/sphere'
import { createFireSnapshot, type FireSnapshot } from './snapshot'

export interface ActiveWarning {
  snapshot: FireSnapshot
  geometry: PreparedGeometry
  contentHash: string
  escalatedAt: Date
}

export interface NearbyWarning {
  warning: ActiveWarning
  distanceKm: number
}

/** The result of the last load by event id, kept so that an unchanged warning is not prepared again. */
let loadedWarnings = new Map<string, ActiveWarning>()

/** The last load, which every caller that sees the same version shares. */
let lastLoad: { version: string; warnings: Promise<ActiveWarning[]> } | null = null

async function loadChangedWarnings(sql: Queryable): Promise<ActiveWarning[]> {
  const warnings = new Map<string, ActiveWarning>()
  const changedIds: string[] = []
  for (const { id, contentHash, escalatedAt } of await selectActiveWarningVersions(sql)) {
    const loaded = loadedWarnings.get(id)
    if (loaded?.contentHash === contentHash) warnings.set(id, { ...loaded, escalatedAt })
    else changedIds.push(id)
  }
  for (const event of await selectFireEventsByIds(sql, changedIds)) {
    warnings.set(event.id, {
      snapshot: createFireSnapshot(event),
      geometry: prepareGeometry(event.geometry),
      contentHash: event.contentHash,
      escalatedAt: new Date(event.escalatedAt),
    })
  }
  loadedWarnings = warnings
  return [...warnings.values()]
}

/**
 * Returns the unfinished fire warnings, including every change committed before the call. It takes a
 * transaction, because a shared load that queued for a connection could wait on its own callers.
 */
export async function loadActiveWarnings(transaction: Transaction): Promise<ActiveWarning[]> {
  const version = await selectFireEventsVersion(transaction)
  if (lastLoad?.version !== version) {
    lastLoad = { version, warnings: loadChangedWarnings(transaction) }
    lastLoad.warnings.catch(() => (lastLoad = null))
  }
  return lastLoad.warnings
}

export function listNearbyWarnings(
  warnings: ActiveWarning[],
  watch: Coordinates & { radiusKm: number },
): NearbyWarning[] {
  const bounds = computeRadiusBounds(watch, watch.radiusKm)
  return warnings
    .filter(({ geometry }) => doBoundsIntersect(geometry.bounds, bounds))
    .map((warning) => ({
      warning,
      distanceKm: measureDistanceKm(warning.geometry, watch, watch.radiusKm),
    }))
    .filter(({ distanceKm }) => distanceKm <= watch.radiusKm)
}
