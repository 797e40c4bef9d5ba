import {
  MONITOR_RANGE_KM,
  PM25_UNIT,
  describeOutage,
  formatAge,
  formatMonitorLabel,
  getFreshness,
  type CoveredConditions,
  type Source,
  type SourceHealth,
  type TimeContext,
  type WatchSettings,
} from '@southerly/core'
import { DISPLAYED_STATUS_LABELS, formatLastUpdate, getDisplayedStatus } from '../source-status'
import type { WatchStatus } from '../sync/pending-writes'
import type { NotificationPermission } from './notifications'
import { PUSH_FAILURE_CAUSES, type PushStatus } from './push-status'

/** One precondition of an alert, worded for display. */
export interface CoverageCheck {
  label: string
  detail: string
  isPassing: boolean
}

export const WATCH_STATUS_LABELS: Record<WatchStatus['type'], string> = {
  off: 'Off',
  active: 'On',
  pending: 'Not active yet',
  refused: 'Not active yet',
}

export function alertsOnBurns({ fireMode, includePlannedBurns }: WatchSettings): boolean {
  return fireMode === 'all' && includePlannedBurns
}

export function checkWatch(
  status: WatchStatus,
  confirmedAt: string | null,
  now: Date,
): CoverageCheck {
  if (status.type === 'active' && confirmedAt !== null) {
    const detail = `Confirmed by Southerly’s server ${formatAge(confirmedAt, now)}`
    return { label: 'Watch active', detail, isPassing: true }
  }
  const detail =
    status.type === 'refused'
      ? `Southerly’s server refused this watch: ${status.reason}`
      : 'Saved on this phone. Southerly’s server has not confirmed these settings.'
  return { label: WATCH_STATUS_LABELS.pending, detail, isPassing: false }
}

export function checkPermission(permission: NotificationPermission | undefined): CoverageCheck {
  const details = { granted: 'Allowed', prompt: 'Not allowed yet', denied: 'Not allowed' }
  return {
    label: 'Notification permission',
    detail: details[permission ?? 'prompt'],
    isPassing: permission === 'granted',
  }
}

export function checkPush(status: PushStatus): CoverageCheck {
  const isPassing = status === 'registered'
  const detail = isPassing ? 'This phone is registered' : 'This phone is not registered yet'
  return { label: 'Push delivery', detail: PUSH_FAILURE_CAUSES[status] ?? detail, isPassing }
}

/** Checks the `sources` that can alert this watch. `catalog` supplies their names, and may be empty. */
export function checkFireSources(
  sources: SourceHealth[],
  catalog: Pick<Source, 'id' | 'name'>[],
  settings: WatchSettings,
  now: Date,
): (CoverageCheck & { sourceId: string })[] {
  return sources
    .filter(({ kind }) => kind !== 'burns' || alertsOnBurns(settings))
    .map((source) => {
      const status = getDisplayedStatus(source, now)
      return {
        sourceId: source.id,
        label: catalog.find(({ id }) => id === source.id)?.name ?? `${source.state} ${source.kind}`,
        detail: `${DISPLAYED_STATUS_LABELS[status]} · ${formatLastUpdate(source, now)}`,
        isPassing: status === 'ok',
      }
    })
}

/** Names the monitor that PM2.5 alerts use, or says why there is none. */
export function checkMonitor({ air, fires }: CoveredConditions, time: TimeContext): CoverageCheck {
  const monitor = air.nearestFreshMonitor
  if (monitor && getFreshness(monitor.latest.observedAt, time.now) === 'fresh') {
    const { pm25, observedAt } = monitor.latest
    const isSourceDown = monitor.source === air.source.id && !air.source.isAvailable
    const outage = isSourceDown ? describeOutage([air.source], 'air', time) : null
    return {
      label: formatMonitorLabel(monitor),
      detail: outage ?? `PM2.5 monitor · ${pm25} ${PM25_UNIT}, ${formatAge(observedAt, time.now)}`,
      isPassing: outage === null,
    }
  }

  const rangeKm = Math.max(MONITOR_RANGE_KM, fires.radiusKm)
  const hasMonitorInRange = air.monitors.some(({ distanceKm }) => distanceKm <= rangeKm)
  const outage = air.source.isAvailable ? null : describeOutage([air.source], 'air', time)
  return {
    label: outage ?? `No ${hasMonitorInRange ? 'recent reading' : 'monitor'} within ${rangeKm} km`,
    detail: `No PM2.5 alert is sent without a reading from the last 3 hours within ${rangeKm} km.`,
    isPassing: false,
  }
}
