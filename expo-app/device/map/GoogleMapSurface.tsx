import { getBoundsCenter, type Bounds } from '@southerly/core'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import MapView, {
  Circle,
  Overlay,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps'
import type { MapCircle, MapImage, MapSurfaceProps } from '@/lib/map/surface'
import { BASE_MAP_STYLE } from './base-map-style'
import { GoogleMarker } from './GoogleMarker'
import { GooglePolygons } from './GooglePolygons'

const CAMERA_ANIMATION_MS = 350

function toRegion(bounds: Bounds): Region {
  const [west, south, east, north] = bounds
  const { lat, lon } = getBoundsCenter(bounds)
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  }
}

function ImageOverlay({ image }: { image: MapImage }): ReactNode {
  const [west, south, east, north] = image.bounds
  // Android reads the corners in exactly this order, and ignores `opacity`.
  return (
    <Overlay
      image={{ uri: image.uri }}
      bounds={[
        [north, east],
        [south, west],
      ]}
    />
  )
}

function RadiusCircle({ circle }: { circle: MapCircle }): ReactNode {
  const { lat, lon, radiusKm, ...style } = circle
  return (
    <Circle
      center={{ latitude: lat, longitude: lon }}
      radius={radiusKm * 1000}
      strokeWidth={1.5}
      {...style}
    />
  )
}

export function GoogleMapSurface({
  cameraBounds,
  markers,
  polygons,
  circle,
  image,
  onMarkerPress,
  onMapPress,
  onViewportChange,
}: MapSurfaceProps): ReactNode {
  const mapRef = useRef<MapView>(null)
  const [initialRegion] = useState(() => toRegion(cameraBounds))
  // Children that mount earlier may never attach on iOS. Unlike `onMapLoaded`, this needs no tiles.
  const [isMapReady, setIsMapReady] = useState(false)
  // Android throws if the camera is fitted to bounds before the map has a size.
  const [hasSize, setHasSize] = useState(false)

  useEffect(() => {
    if (isMapReady && hasSize)
      mapRef.current?.animateToRegion(toRegion(cameraBounds), CAMERA_ANIMATION_MS)
  }, [isMapReady, hasSize, cameraBounds])

  // The event's own region is not used: on iOS its centre is not midway between its edges.
  async function reportViewport(): Promise<void> {
    // The call rejects if the map unmounts first.
    const boundaries = await mapRef.current?.getMapBoundaries().catch(() => null)
    if (!boundaries) return
    const { longitude: west, latitude: south } = boundaries.southWest
    const { longitude: east, latitude: north } = boundaries.northEast
    if (north > south) onViewportChange?.([west, south, east < west ? east + 360 : east, north])
  }

  function reportPress({ latitude, longitude }: LatLng): void {
    onMapPress({ lat: latitude, lon: longitude })
  }

  // Android also sends the presses on markers and polygons to the map, each with its own action.
  function handlePress({ nativeEvent: { action = 'press', coordinate } }: MapPressEvent): void {
    if (action === 'press') reportPress(coordinate)
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={initialRegion}
      customMapStyle={BASE_MAP_STYLE}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHasSize(true)}
      onMapReady={() => setIsMapReady(true)}
      onRegionChangeComplete={reportViewport}
      onPress={handlePress}
      onPoiClick={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
      style={StyleSheet.absoluteFill}
    >
      {isMapReady && (
        <>
          {image && <ImageOverlay key={image.bounds.join()} image={image} />}
          {circle && <RadiusCircle circle={circle} />}
          {polygons && <GooglePolygons polygons={polygons} onPress={onMarkerPress} />}
          {markers.map((marker) => (
            <GoogleMarker
              key={`${marker.id}:${marker.zIndex}`}
              marker={marker}
              onPress={onMarkerPress}
            />
          ))}
        </>
      )}
    </MapView>
  )
}
