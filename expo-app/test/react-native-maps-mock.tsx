// react-native-maps needs its native module on import. This renders each of its views as a host element.
import { createElement, useImperativeHandle } from 'react'

export const PROVIDER_GOOGLE = 'google'

export const mapMethods = { animateToRegion: jest.fn(), getMapBoundaries: jest.fn() }

export const Marker = jest.fn((props) => createElement('Marker', props))
export const Polygon = jest.fn((props) => createElement('Polygon', props))
export const Circle = 'Circle'
export const Overlay = 'Overlay'

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapMethods)
  return createElement('MapView', props)
}
