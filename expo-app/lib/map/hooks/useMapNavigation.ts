import {
  DEFAULT_WATCH_SETTINGS,
  MAX_MAP_ZOOM,
  snapToArea,
  type Bounds,
  type Coordinates,
  type MapFeature,
  type Place,
} from '@southerly/core'
import { useState } from 'react'
import type { View } from 'react-native'
import { AUSTRALIA_BOUNDS } from '@/constants/map'
import { WORDING } from '@/constants/wording'
import { useServices } from '../../contexts/ServicesContext'
import { useUserData } from '../../hooks/useUserData'
import { getWatchSettings } from '../../storage/user-data'
import { showToast } from '../../toast'
import { frameCircle, frameCluster, frameGeometry, revealAboveSheet } from '../camera'
import type { MapView } from '../saved-view'
import type { MapFocus, MapSelection } from '../selection'
import { useMapLink } from './useMapLink'
import type { UpdateMapView } from './useMapView'

export interface MapNavigation {
  isListShown: boolean
  cameraBounds: Bounds
  focus: MapFocus
  selection: MapSelection | null
  toggleList(): void
  showAustralia(): void
  showPlace(place: Place): void
  showLocation(position: Coordinates): void
  /** `opener` gets the screen reader's focus back when the sheet closes. */
  openSheet(selection: MapSelection, options: { point?: Coordinates; opener?: View | null }): void
  closeSheet(): void
  /** Zooms in on a cluster, or opens the sheet of a single feature or of a cluster at the highest zoom. */
  openFeature(feature: MapFeature, opener?: View | null): void
}

/** Moves the camera and opens the sheets, in response to presses and links. */
export function useMapNavigation(view: MapView, updateView: UpdateMapView): MapNavigation {
  const { MapSurface, focusView } = useServices()
  const userData = useUserData()
  const [isListShown, setIsListShown] = useState(MapSurface === null)
  const [cameraBounds, setCameraBounds] = useState(view.viewport)
  const [focus, setFocus] = useState<MapFocus>({})
  const [sheet, setSheet] = useState<{ selection: MapSelection; opener?: View | null } | null>(null)

  function moveCamera(bounds: Bounds): void {
    setCameraBounds([...bounds])
    // The list has no surface to report the new viewport.
    if (isListShown) updateView({ viewport: bounds })
  }

  function showBounds(bounds: Bounds, newFocus: MapFocus): void {
    moveCamera(bounds)
    setFocus(newFocus)
    setSheet(null)
  }

  function showPlace(place: Place): void {
    const { radiusKm } = getWatchSettings(userData, place.id)
    showBounds(frameCircle(place, radiusKm), { placeId: place.id })
  }

  const openSheet: MapNavigation['openSheet'] = (selection, { point, opener }) => {
    setSheet({ selection, opener: opener ?? sheet?.opener })
    const revealingBounds = point && !isListShown && revealAboveSheet(view.viewport, point)
    if (revealingBounds) moveCamera(revealingBounds)
  }

  useMapLink(({ place, fire }) => {
    setIsListShown(MapSurface === null)
    if (fire) {
      const layer = fire.kind === 'plannedBurn' ? 'burns' : 'fires'
      if (!view.layers.includes(layer)) updateView({ layers: [...view.layers, layer] })
      if (fire.retiredAt !== null) showToast(WORDING.noLongerListed)
      showBounds(frameGeometry(fire.geometry), { placeId: place?.id, eventId: fire.id })
    } else if (place) showPlace(place)
  })

  return {
    isListShown,
    cameraBounds,
    focus,
    selection: sheet?.selection ?? null,
    showPlace,
    openSheet,
    toggleList: () => {
      showBounds(view.viewport, focus)
      setIsListShown(!isListShown)
    },
    showAustralia: () => showBounds(AUSTRALIA_BOUNDS, {}),
    showLocation: (position) =>
      showBounds(frameCircle(position, DEFAULT_WATCH_SETTINGS.radiusKm), { position }),
    closeSheet: () => {
      if (sheet?.opener) focusView(sheet.opener)
      setSheet(null)
    },
    openFeature: (feature, opener) => {
      const canZoomIn = snapToArea(view.viewport).zoom < MAX_MAP_ZOOM
      if (feature.count > 1 && canZoomIn) showBounds(frameCluster(feature.bounds), focus)
      else openSheet(feature, { point: feature, opener })
    },
  }
}
