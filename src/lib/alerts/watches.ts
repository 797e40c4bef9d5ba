import { MAX_PLACE_COUNT, computeDistanceKm, type Watch, type WatchInput } from '@southerly/core'
import { ApiError } from '../api/errors'
import { selectLastAlertTimes } from '../db/alert-history'
import { rearmWatches } from '../db/alert-pm25-state'
import type { Transaction } from '../db/client'
import {
  lockInstallation,
  lockOrCreateInstallation,
  selectInstallationId,
} from '../db/installations'
import { dropUnsentMatches } from '../db/outbox'
import {
  deleteWatch,
  insertWatch,
  selectWatches,
  updateWatch,
  type StoredWatch,
  type WatchFields,
} from '../db/watches'
import { findStateAndTimeZone } from '../geo/time-zone'
import { loadActiveWarnings } from './active-warnings'
import type { InstallationScope } from './installation-scope'
import { MatchSet } from './match-set'
import { findMissedWarnings } from './missed-warnings'
import { beginWatchWrite } from './watch-write'

/** A watch that moves further than this is re-armed for PM2.5. */
const REARM_DISTANCE_KM = 10

function toWatch(
  fields: Omit<WatchFields, 'installationId' | 'timeZone'>,
  lastAlertAt: Date | undefined,
): Watch {
  return {
    placeId: fields.placeId,
    name: fields.name,
    lat: fields.lat,
    lon: fields.lon,
    enabled: true,
    fireMode: fields.fireMode,
    includePlannedBurns: fields.includePlannedBurns,
    radiusKm: fields.radiusKm,
    pm25Threshold: fields.pm25Threshold,
    isCurrentLocation: fields.isCurrentLocation,
    savedAt: fields.savedAt.toISOString(),
    lastAlertAt: lastAlertAt?.toISOString() ?? null,
  }
}

function checkWatchLimit(
  watches: StoredWatch[],
  { placeId, isCurrentLocation }: WatchFields,
): void {
  const otherCount = watches.filter(
    (watch) => watch.placeId !== placeId && watch.isCurrentLocation === isCurrentLocation,
  ).length
  if (isCurrentLocation && otherCount > 0) {
    const message = 'isCurrentLocation: another watch already follows the current location'
    throw new ApiError(409, 'too_many_watches', message)
  }
  if (otherCount >= MAX_PLACE_COUNT) {
    throw new ApiError(409, 'too_many_watches', `${MAX_PLACE_COUNT} places maximum`)
  }
}

async function storeWatch(
  transaction: Transaction,
  previous: StoredWatch | undefined,
  fields: WatchFields,
): Promise<StoredWatch> {
  if (!previous) return { ...fields, id: await insertWatch(transaction, fields) }

  await updateWatch(transaction, previous.id, fields)
  const hasMovedFar = computeDistanceKm(previous, fields) > REARM_DISTANCE_KM
  if (hasMovedFar || previous.pm25Threshold !== fields.pm25Threshold) {
    await rearmWatches(transaction, [previous.id])
  }
  return { ...fields, id: previous.id }
}

/** Creates or replaces a watch, or removes it if `input.enabled` is false. Idempotent. */
export async function saveWatch(
  scope: InstallationScope,
  placeId: string,
  input: WatchInput,
): Promise<Watch> {
  const { sql, installIdHash, now } = scope
  const { enabled, savedAt = now, isCurrentLocation = false, ...rest } = input
  const settings = { ...rest, placeId, isCurrentLocation, savedAt: new Date(savedAt) }
  if (!enabled) {
    await removeWatch(scope, placeId)
    return { ...toWatch(settings, undefined), enabled }
  }

  const { timeZone } = findStateAndTimeZone(input)
  const warningsOnArrival = await sql.begin(loadActiveWarnings)
  const watch = await beginWatchWrite(sql, async (transaction) => {
    const installation = await lockOrCreateInstallation(transaction, installIdHash, now)
    const fields = { ...settings, timeZone, installationId: installation.id }
    const watches = await selectWatches(transaction, installation.id)
    checkWatchLimit(watches, fields)

    const previous = watches.find((watch) => watch.placeId === placeId)
    const current = await storeWatch(transaction, previous, fields)
    const warnings = await loadActiveWarnings(transaction)
    const matches = new MatchSet()
    for (const missed of findMissedWarnings({ previous, current, warningsOnArrival, warnings })) {
      matches.add(current, missed.warning.snapshot, missed.distanceKm)
    }
    await matches.enqueue(transaction, now)
    return current
  })
  const lastAlertTimes = await selectLastAlertTimes(sql, watch.installationId)
  return toWatch(watch, lastAlertTimes.get(watch.id))
}

/** Removes a watch and its unsent alerts. Does nothing if there is no such watch. */
export async function removeWatch(
  { sql, installIdHash, now }: InstallationScope,
  placeId: string,
): Promise<void> {
  await beginWatchWrite(sql, async (transaction) => {
    const watch = await lockWatch(transaction, installIdHash, placeId)
    if (!watch) return
    await dropUnsentMatches(transaction, watch.installationId, watch.id)
    await deleteWatch(transaction, watch.id, now)
  })
}

/** Locks the installation and returns its watch of `placeId`. */
export async function lockWatch(
  transaction: Transaction,
  installIdHash: Buffer,
  placeId: string,
): Promise<StoredWatch | undefined> {
  const installation = await lockInstallation(transaction, installIdHash)
  const watches = installation ? await selectWatches(transaction, installation.id) : []
  return watches.find((watch) => watch.placeId === placeId)
}

export async function listWatches({ sql, installIdHash }: InstallationScope): Promise<Watch[]> {
  const installationId = await selectInstallationId(sql, installIdHash)
  if (installationId === null) return []
  const watches = await selectWatches(sql, installationId)
  const lastAlertTimes = await selectLastAlertTimes(sql, installationId)
  return watches.map((watch) => toWatch(watch, lastAlertTimes.get(watch.id)))
}
