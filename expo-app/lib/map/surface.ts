import type { Bounds, Coordinates, Position } from '@southerly/core'
import type { ComponentType } from 'react'
import type { IconName } from '@/components/Icon'

export interface MarkerAppearance {
  /** A `pin` stands on its coordinates. The other shapes are centred on them. */
  shape: 'circle' | 'square' | 'diamond' | 'pin'
  size: number
  fillColor: string
  borderColor: string
  contentColor: string
  icon?: IconName
  text?: string
  /** The size of a cluster. */
  badge?: string
  isSelected?: boolean
}

export interface MapMarker extends Coordinates {
  id: string
  accessibilityLabel: string
  zIndex: number
  appearance: MarkerAppearance
}

interface ShapeStyle {
  strokeColor: string
  /** Includes its opacity. */
  fillColor: string
}

export interface MapPolygon extends ShapeStyle {
  /** Changes whenever the geometry or the style does. */
  id: string
  /** The marker that a press on the polygon reports. */
  markerId: string
  /** The exterior first, then the holes. */
  rings: Position[][]
  zIndex: number
}

export interface MapCircle extends Coordinates, ShapeStyle {
  radiusKm: number
}

export interface MapImage {
  /** A local image in Web Mercator, with its opacity in its alpha channel. */
  uri: string
  bounds: Bounds
}

/** A surface fills its parent, draws plain data and reports presses and the visible region. */
export interface MapSurfaceProps {
  /** The camera fits these bounds on mount, and again each time a new array is passed. */
  cameraBounds: Bounds
  markers: MapMarker[]
  polygons?: MapPolygon[]
  circle?: MapCircle | null
  image?: MapImage | null
  onMarkerPress?(markerId: string): void
  /** A press that hits no marker or polygon. */
  onMapPress(point: Coordinates): void
  /** Called when the camera comes to rest. `east` exceeds 180 if the view crosses the antimeridian. */
  onViewportChange?(viewport: Bounds): void
}

export type MapSurface = ComponentType<MapSurfaceProps>

export interface SurfaceMarkerProps {
  marker: MapMarker
  onPress: MapSurfaceProps['onMarkerPress']
}

/** Compares markers by value, because the list is rebuilt on every clock tick and refresh. */
export function areMarkerPropsEqual(
  previous: SurfaceMarkerProps,
  next: SurfaceMarkerProps,
): boolean {
  return (
    previous.onPress === next.onPress &&
    (previous.marker === next.marker ||
      JSON.stringify(previous.marker) === JSON.stringify(next.marker))
  )
}
