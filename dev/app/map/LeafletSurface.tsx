import 'leaflet/dist/leaflet.css'
import './leaflet-overrides.css'
import type { Bounds } from '@southerly/core'
import * as Leaflet from 'leaflet'
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import type { MapSurfaceProps } from '@/lib/map/surface'
import { addBaseMap, toLatLngs } from './base-map'
import { LeafletMarker } from './LeafletMarker'

const MAP_OPTIONS: Leaflet.MapOptions = {
  minZoom: 2,
  maxZoom: 16,
  zoomSnap: 0,
  zoomControl: false,
  attributionControl: false,
  // Leaflet ignores a camera move during a zoom animation, and throws if the map is removed in one.
  zoomAnimation: false,
}

function toLatLngBounds([west, south, east, north]: Bounds): Leaflet.LatLngBounds {
  return Leaflet.latLngBounds([south, west], [north, east])
}

function MapContent({
  map,
  cameraBounds,
  markers,
  polygons,
  circle,
  image,
  onMarkerPress,
  onMapPress,
  onViewportChange,
}: MapSurfaceProps & { map: Leaflet.Map }): ReactNode {
  const reportPolygonPress = useEffectEvent((markerId: string) => onMarkerPress?.(markerId))
  const reportMapPress = useEffectEvent(({ lat, lng }: Leaflet.LatLng) =>
    onMapPress({ lat, lon: lng }),
  )
  const reportViewport = useEffectEvent((bounds: Leaflet.LatLngBounds) =>
    onViewportChange?.([bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()]),
  )

  useEffect(() => {
    const handlers: Leaflet.LeafletEventHandlerFnMap = {
      click: ({ latlng }) => reportMapPress(latlng.wrap()),
      moveend: () => reportViewport(map.getBounds()),
    }
    map.on(handlers)
    return () => void map.off(handlers)
  }, [map])

  useEffect(() => void map.fitBounds(toLatLngBounds(cameraBounds)), [map, cameraBounds])

  useEffect(() => {
    if (!image) return
    const options = { pane: 'tilePane', alt: 'Forecast layer' }
    const layer = Leaflet.imageOverlay(image.uri, toLatLngBounds(image.bounds), options).addTo(map)
    return () => void layer.remove()
  }, [map, image])

  useEffect(() => {
    if (!circle) return
    const layer = Leaflet.circle([circle.lat, circle.lon], {
      className: 'map-circle',
      radius: circle.radiusKm * 1000,
      color: circle.strokeColor,
      fillColor: circle.fillColor,
      fillOpacity: 1,
      weight: 1.5,
      interactive: false,
    }).addTo(map)
    return () => void layer.remove()
  }, [map, circle])

  useEffect(() => {
    const bottomFirst = [...(polygons ?? [])].sort((first, second) => first.zIndex - second.zIndex)
    const layers = bottomFirst.map(({ markerId, rings, strokeColor, fillColor }) =>
      Leaflet.polygon(rings.map(toLatLngs), {
        className: 'map-polygon',
        color: strokeColor,
        fillColor,
        fillOpacity: 1,
        weight: 2,
        bubblingMouseEvents: false,
      }).on('click', () => reportPolygonPress(markerId)),
    )
    const group = Leaflet.layerGroup(layers).addTo(map)
    return () => void group.remove()
  }, [map, polygons])

  return markers.map((marker) => (
    <LeafletMarker key={marker.id} map={map} marker={marker} onPress={onMarkerPress} />
  ))
}

/** Stands in for react-native-maps, which has no browser implementation. */
export function LeafletSurface(props: MapSurfaceProps): ReactNode {
  const [map, setMap] = useState<Leaflet.Map | null>(null)

  const attachMap = useCallback((container: HTMLDivElement) => {
    const createdMap = Leaflet.map(container, MAP_OPTIONS)
    addBaseMap(createdMap)
    // The container has no size before layout, or while its screen is hidden.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return
      createdMap.invalidateSize()
      setMap(createdMap)
    })
    observer.observe(container)
    return () => {
      observer.disconnect()
      createdMap.remove()
    }
  }, [])

  return (
    <>
      <div
        ref={attachMap}
        role="region"
        aria-label="Map"
        style={{ position: 'absolute', inset: 0, zIndex: 0 }}
      />
      {map && <MapContent map={map} {...props} />}
    </>
  )
}
