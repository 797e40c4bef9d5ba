import type { Bounds, Coordinates, MapFeature } from '@southerly/core'
import { useRef, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { roundCoordinates } from '@/lib/coordinates'
import { useUserData } from '@/lib/hooks/useUserData'
import type { MapNavigation } from '@/lib/map/hooks/useMapNavigation'
import { useMapScene } from '@/lib/map/hooks/useMapScene'
import { useStableCallback } from '@/lib/map/hooks/useStableCallback'
import { getMarkerId } from '@/lib/map/markers'
import type { MapImage, MapSurface } from '@/lib/map/surface'
import { MapButtons } from './MapButtons'

interface MapCanvasProps extends PropsWithChildren {
  MapSurface: MapSurface
  features: MapFeature[]
  image: MapImage | null
  viewport: Bounds
  navigation: MapNavigation
  onViewportChange(viewport: Bounds): void
}

/** The full-bleed map with its buttons. `children` float over its top edge. */
export function MapCanvas({
  MapSurface,
  features,
  image,
  viewport,
  navigation,
  onViewportChange,
  children,
}: MapCanvasProps): ReactNode {
  const insets = useSafeAreaInsets()
  const { places } = useUserData()
  const { selection, focus } = navigation
  const scene = useMapScene(features, viewport, selection, focus)
  // A native marker is a bitmap and cannot take focus, so a sheet returns it to the list button.
  const listButtonRef = useRef<View>(null)

  function openPoint(point: Coordinates): void {
    navigation.openSheet({ type: 'point', point }, { point, opener: listButtonRef.current })
  }

  const handleMarkerPress = useStableCallback((markerId: string) => {
    const opener = listButtonRef.current
    const feature = features.find((candidate) => getMarkerId(candidate) === markerId)
    const place = places.find(({ id }) => getMarkerId({ type: 'place', id }) === markerId)
    if (feature) navigation.openFeature(feature, opener)
    else if (place) navigation.openSheet({ type: 'place', id: place.id }, { point: place, opener })
    else if (focus.position && selection?.type !== 'point') openPoint(focus.position)
  })

  function handleMapPress(point: Coordinates): void {
    if (selection) navigation.closeSheet()
    else openPoint(roundCoordinates(point))
  }

  return (
    <View style={styles.canvas}>
      <MapSurface
        {...scene}
        image={image}
        cameraBounds={navigation.cameraBounds}
        onMarkerPress={handleMarkerPress}
        onMapPress={handleMapPress}
        onViewportChange={onViewportChange}
      />
      <View style={[styles.header, { paddingTop: insets.top }]}>{children}</View>
      <MapButtons navigation={navigation} listButtonRef={listButtonRef} />
    </View>
  )
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  header: { pointerEvents: 'box-none' },
})
