import { snapToArea, type Bounds, type MapFeature } from '@southerly/core'
import { useMemo } from 'react'
import { useTimeContext } from '../../contexts/ClockContext'
import { useUserData } from '../../hooks/useUserData'
import { getWatchSettings } from '../../storage/user-data'
import {
  createFeatureMarker,
  createPinMarker,
  createPlaceMarker,
  getMarkerId,
  highlightMarker,
  shrinkMarker,
} from '../markers'
import type { MapFocus, MapSelection } from '../selection'
import { createFirePolygons, createRadiusCircle } from '../shapes'
import type { MapSurfaceProps } from '../surface'

/** Up to this zoom, markers are smaller and places have no names. */
const MAX_WIDE_VIEW_ZOOM = 5

function getHighlightedMarkerId(
  selection: MapSelection | null,
  { eventId }: MapFocus,
): string | null {
  if (selection && 'id' in selection) return getMarkerId(selection)
  return eventId ? getMarkerId({ type: 'fire', id: eventId }) : null
}

/** Works out what a surface draws. Nothing here depends on the forecast hour. */
export function useMapScene(
  features: MapFeature[],
  viewport: Bounds,
  selection: MapSelection | null,
  focus: MapFocus,
): Pick<MapSurfaceProps, 'markers' | 'polygons' | 'circle'> {
  const { now } = useTimeContext()
  const userData = useUserData()
  const isWideView = snapToArea(viewport).zoom <= MAX_WIDE_VIEW_ZOOM
  const highlightedMarkerId = getHighlightedMarkerId(selection, focus)
  const pin = selection?.type === 'point' ? selection.point : focus.position
  const circlePlaceId = selection?.type === 'place' ? selection.id : focus.placeId

  const markers = useMemo(
    () =>
      [
        ...features.map((feature) => createFeatureMarker(feature, now)),
        ...userData.places.map((place) => createPlaceMarker(place, !isWideView)),
        ...(pin ? [createPinMarker(pin)] : []),
      ]
        .map((marker) => (isWideView ? shrinkMarker(marker) : marker))
        .map((marker) => (marker.id === highlightedMarkerId ? highlightMarker(marker) : marker)),
    [features, now, userData.places, isWideView, pin, highlightedMarkerId],
  )
  const polygons = useMemo(() => features.flatMap(createFirePolygons), [features])
  const circle = useMemo(() => {
    const place = userData.places.find(({ id }) => id === circlePlaceId)
    return place && createRadiusCircle(place, getWatchSettings(userData, place.id).radiusKm)
  }, [userData, circlePlaceId])

  return { markers, polygons, circle }
}
