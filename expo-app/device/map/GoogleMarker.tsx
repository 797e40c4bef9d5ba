import { memo, useEffect, useState, type ReactNode } from 'react'
import { Marker } from 'react-native-maps'
import { MarkerView } from '@/components/map/MarkerView'
import { areMarkerPropsEqual, type SurfaceMarkerProps } from '@/lib/map/surface'

/** A tracked marker is rasterised on every frame, so tracking lasts only until its view has drawn. */
const VIEW_TRACKING_DURATION_MS = 600

const CENTER_ANCHOR = { x: 0.5, y: 0.5 }
const BOTTOM_ANCHOR = { x: 0.5, y: 1 }

export const GoogleMarker = memo(function GoogleMarker({
  marker,
  onPress,
}: SurfaceMarkerProps): ReactNode {
  const appearanceKey = JSON.stringify(marker.appearance)
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState<string | null>(null)

  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearanceKey(appearanceKey), VIEW_TRACKING_DURATION_MS)
    return () => clearTimeout(timer)
  }, [appearanceKey])

  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={{ latitude: marker.lat, longitude: marker.lon }}
      anchor={marker.appearance.shape === 'pin' ? BOTTOM_ANCHOR : CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      stopPropagation
      onPress={() => onPress?.(marker.id)}
    >
      <MarkerView appearance={marker.appearance} />
    </Marker>
  )
}, areMarkerPropsEqual)
