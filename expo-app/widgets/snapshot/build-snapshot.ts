import type { Conditions, CoveredConditions, Place, TimeContext } from '@southerly/core'
import { formatCoordinates } from '@/lib/places/describe-location'
import { WIDGET_LABELS, WIDGET_MESSAGES } from '../wording'
import { buildAirTimeline } from './air-timeline'
import { buildFireTimeline } from './fire-timeline'
import { buildPeakTimeline } from './peak-timeline'
import { SNAPSHOT_VERSION, type PlaceTimelines, type Snapshot, type WidgetMessage } from './schema'

interface DeviceTime extends Pick<TimeContext, 'now' | 'deviceTimeZone'> {
  /** How far the phone's clock, by which widgets select their entries, is behind `now`. */
  clockLagMs?: number
}

interface PlaceConditions {
  place: Place
  /** Null if the place's conditions have never loaded. */
  conditions: Conditions | null
}

/** Returns the coordinates of `place` if another item of `places` has its name, and otherwise null. */
export function getPlaceSubtitle(place: Place, places: Place[]): string | null {
  const hasDuplicateName = places.some(({ id, name }) => id !== place.id && name === place.name)
  return hasDuplicateName ? formatCoordinates(place) : null
}

function shiftTimeline<Entry extends { startsAtMs: number }>(
  timeline: Entry[],
  offsetMs: number,
): Entry[] {
  return timeline.map((entry) => ({ ...entry, startsAtMs: entry.startsAtMs + offsetMs }))
}

function buildTimelines(
  conditions: CoveredConditions,
  { clockLagMs = 0, ...deviceTime }: DeviceTime,
): PlaceTimelines {
  // The last entry of a timeline stays on screen indefinitely, so its times need their dates.
  const time = { ...deviceTime, timeZone: conditions.timeZone, isAbsolute: true }
  return {
    air: shiftTimeline(buildAirTimeline(conditions.air, time), -clockLagMs),
    peaks: conditions.forecasts.map((forecast) =>
      shiftTimeline(buildPeakTimeline(forecast, time), -clockLagMs),
    ),
    fires: shiftTimeline(buildFireTimeline(conditions.fires, time), -clockLagMs),
  }
}

function getPlaceMessage(conditions: Conditions | null): WidgetMessage | null {
  if (conditions === null) return WIDGET_MESSAGES.notLoaded
  return conditions.isCovered ? null : WIDGET_MESSAGES.outsideCoverage
}

export function buildSnapshot(items: PlaceConditions[], deviceTime: DeviceTime): Snapshot {
  const places = items.map(({ place }) => place)
  return {
    version: SNAPSHOT_VERSION,
    labels: WIDGET_LABELS,
    unboundMessage: places.length === 0 ? WIDGET_MESSAGES.noPlaces : WIDGET_MESSAGES.unbound,
    removedMessage: WIDGET_MESSAGES.removed,
    places: items.map(({ place, conditions }) => ({
      id: place.id,
      // The position is read only while the app is open, so a widget's can be days old.
      name: place.isCurrentLocation ? 'Last known location' : place.name,
      subtitle: getPlaceSubtitle(place, places),
      url: `southerly://place/${encodeURIComponent(place.id)}`,
      timelines: conditions?.isCovered ? buildTimelines(conditions, deviceTime) : null,
      message: getPlaceMessage(conditions),
    })),
  }
}
