import type { Position } from '@southerly/core'
import { memo, type ReactNode } from 'react'
import { Polygon, type LatLng } from 'react-native-maps'
import type { MapPolygon, MapSurfaceProps } from '@/lib/map/surface'

interface GooglePolygonsProps {
  polygons: MapPolygon[]
  onPress: MapSurfaceProps['onMarkerPress']
}

function toLatLngs(ring: Position[]): LatLng[] {
  return ring.map(([longitude, latitude]) => ({ latitude, longitude }))
}

/**
 * On iOS a polygon vanishes when it is reordered or its `zIndex` changes. So the order is fixed by
 * id, and a changed polygon, which has a new id, is mounted again.
 */
export const GooglePolygons = memo(function GooglePolygons({
  polygons,
  onPress,
}: GooglePolygonsProps): ReactNode {
  const sortedPolygons = [...polygons].sort((first, second) => (first.id < second.id ? -1 : 1))
  return sortedPolygons.map(({ id, markerId, rings: [exterior, ...holes], ...style }) => (
    <Polygon
      key={id}
      coordinates={toLatLngs(exterior)}
      holes={holes.map(toLatLngs)}
      strokeWidth={2}
      tappable
      onPress={() => onPress?.(markerId)}
      {...style}
    />
  ))
})
