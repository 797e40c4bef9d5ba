import {
  getLevelRank,
  type Bounds,
  type Coordinates,
  type MapFeature,
  type Place,
} from '@southerly/core'
import { PLACE_APPEARANCE, getDisplayedLevel, getFeatureAppearance } from './appearance'
import { describeFeature, formatSpokenLabel } from './feature-text'
import type { MapMarker } from './surface'

/** A warning adds its level's rank, so only a dropped pin or a higher warning can cover it. */
const Z_INDEXES = {
  hotspot: 10,
  finished: 11,
  place: 12,
  plannedBurn: 13,
  monitor: 14,
  smokeNotice: 15,
  incident: 16,
  warning: 17,
  pin: 30,
}

const COMPACT_SCALE = 0.8

/** Markers overlap within this fraction of the viewport's width, about 24 points. */
const OVERLAP_FRACTION = 1 / 16

export function getMarkerId({
  type,
  id,
}: {
  type: MapFeature['type'] | 'place'
  id: string
}): string {
  return `${type}:${id}`
}

function getZIndex(feature: MapFeature): number {
  if (feature.type !== 'fire') return Z_INDEXES[feature.type]
  if (feature.isFinished) return Z_INDEXES.finished
  const levelRank = getLevelRank(getDisplayedLevel(feature))
  return levelRank > 0 ? Z_INDEXES.warning + levelRank : Z_INDEXES[feature.kind]
}

function getMagnitude(feature: MapFeature): number {
  return feature.type === 'monitor' ? feature.latest.pm25 : feature.count
}

/** Orders features as their markers are stacked, from the highest warning down to hotspots. */
export function sortFeatures(features: MapFeature[]): MapFeature[] {
  return [...features].sort(
    (first, second) =>
      getZIndex(second) - getZIndex(first) || getMagnitude(second) - getMagnitude(first),
  )
}

/** Lists the fires and monitors whose markers overlap that of `feature`, and so may be out of reach. */
export function listOverlappingFeatures(
  feature: MapFeature,
  features: MapFeature[],
  [west, , east]: Bounds,
): MapFeature[] {
  const maxDegrees = (east - west) * OVERLAP_FRACTION
  return sortFeatures(
    features.filter(
      (other) =>
        other.type !== 'hotspot' &&
        getMarkerId(other) !== getMarkerId(feature) &&
        Math.hypot(other.lat - feature.lat, other.lon - feature.lon) <= maxDegrees,
    ),
  )
}

export function createFeatureMarker(feature: MapFeature, now: Date): MapMarker {
  return {
    id: getMarkerId(feature),
    lat: feature.lat,
    lon: feature.lon,
    accessibilityLabel: formatSpokenLabel(describeFeature(feature, now)),
    zIndex: getZIndex(feature),
    appearance: getFeatureAppearance(feature, now),
  }
}

export function createPlaceMarker(place: Place, isNamed: boolean): MapMarker {
  return {
    id: getMarkerId({ type: 'place', id: place.id }),
    lat: place.lat,
    lon: place.lon,
    accessibilityLabel: place.isCurrentLocation ? place.name : `${place.name}, saved place`,
    zIndex: Z_INDEXES.place,
    appearance: {
      ...PLACE_APPEARANCE,
      ...(place.isCurrentLocation && { icon: 'navigate' }),
      ...(isNamed && { text: place.name }),
    },
  }
}

/** The marker of a point that the user pressed or located. */
export function createPinMarker({ lat, lon }: Coordinates): MapMarker {
  return {
    id: 'pin',
    lat,
    lon,
    accessibilityLabel: 'Dropped pin',
    zIndex: Z_INDEXES.pin,
    appearance: { ...PLACE_APPEARANCE, size: 28, icon: 'location' },
  }
}

/** For a wide view, in which full-size markers would cover one another. */
export function shrinkMarker(marker: MapMarker): MapMarker {
  const size = Math.round(marker.appearance.size * COMPACT_SCALE)
  return { ...marker, appearance: { ...marker.appearance, size } }
}

export function highlightMarker(marker: MapMarker): MapMarker {
  return { ...marker, appearance: { ...marker.appearance, isSelected: true } }
}
