import { WIDGET_MESSAGES } from '../wording'
import type {
  AirEntry,
  FireEntry,
  PeakEntry,
  Snapshot,
  SnapshotPlace,
  WidgetLabels,
  WidgetMessage,
} from './schema'
import { findEntry } from './timeline'

export interface ConditionsContent {
  kind: 'conditions'
  place: SnapshotPlace
  labels: WidgetLabels
  air: AirEntry
  peaks: PeakEntry[]
  fires: FireEntry
}

export interface MessageContent {
  kind: 'message'
  place?: SnapshotPlace
  message: WidgetMessage
}

export type WidgetContent = ConditionsContent | MessageContent

/** Selects what a widget bound to `placeId` shows at `now`. WidgetContent.swift does the same on iOS. */
export function selectContent(
  snapshot: Snapshot | null,
  placeId: string | undefined,
  now: Date,
): WidgetContent {
  if (snapshot === null) return { kind: 'message', message: WIDGET_MESSAGES.unreadable }
  if (placeId === undefined) return { kind: 'message', message: snapshot.unboundMessage }
  const place = snapshot.places.find(({ id }) => id === placeId)
  if (!place) return { kind: 'message', message: snapshot.removedMessage }
  if (!place.timelines) {
    return { kind: 'message', place, message: place.message ?? WIDGET_MESSAGES.unreadable }
  }
  return {
    kind: 'conditions',
    place,
    labels: snapshot.labels,
    air: findEntry(place.timelines.air, now),
    peaks: place.timelines.peaks.map((timeline) => findEntry(timeline, now)),
    fires: findEntry(place.timelines.fires, now),
  }
}
