import { getDeviceTimeZone } from '@/lib/device-time-zone'
import { listPlaceTargets } from '@/lib/offline/place-targets'
import type { Runtime } from '@/lib/runtime'
import type { WidgetHost } from '../host'
import { buildSnapshot } from './build-snapshot'
import { snapshotSchema, type Snapshot } from './schema'

/** Returns null if the file is missing, corrupt or of another version. */
export function readSnapshot(host: WidgetHost): Snapshot | null {
  try {
    const text = host.readSnapshotText()
    return text === null ? null : snapshotSchema.parse(JSON.parse(text))
  } catch {
    return null
  }
}

/** Builds the snapshot from the stored places and their cached conditions, then writes and returns it. */
export function rebuildSnapshot({ userData, api }: Runtime, host: WidgetHost): Snapshot {
  const items = listPlaceTargets(userData.getState()).map(({ place, conditionsResource }) => ({
    place,
    conditions: api.readCachedResource(conditionsResource)?.data ?? null,
  }))
  const snapshot = buildSnapshot(items, {
    now: api.clock.getNow(),
    clockLagMs: api.clock.getLagMs(),
    deviceTimeZone: getDeviceTimeZone(),
  })
  try {
    host.writeSnapshotText(JSON.stringify(snapshot))
  } catch (error) {
    // The previous file stays in place and ages by its own timelines.
    console.warn('Failed to write the widget snapshot', error)
  }
  return snapshot
}
