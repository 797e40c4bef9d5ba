import { act, fireEvent, render, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { createFeatureMarker } from '@/lib/map/markers'
import { createFirePolygons, createRadiusCircle } from '@/lib/map/shapes'
import { NOW, VIEWPORT, buildMapFire, buildMapMonitor } from '@/test/map-data'
import { mapMethods } from '@/test/react-native-maps-mock'
import { getMapSurface } from '.'
import { GoogleMapSurface } from './GoogleMapSurface'

jest.mock('react-native-maps', () => require('@/test/react-native-maps-mock'))
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }))

const EXTERIOR = [
  [116, -32],
  [117, -32],
  [117, -31],
  [116, -32],
]
const HOLE = [
  [116.7, -31.9],
  [116.9, -31.9],
  [116.9, -31.7],
  [116.7, -31.9],
]
const COORDINATE = { latitude: -32, longitude: 116 }

const findAll = (type) => screen.UNSAFE_queryAllByType(type)
const findOne = (type) => screen.UNSAFE_getByType(type)

function buildSurface(props) {
  return <GoogleMapSurface cameraBounds={VIEWPORT} markers={[]} onMapPress={jest.fn()} {...props} />
}

function renderReadySurface(props = {}) {
  render(buildSurface(props))
  fireEvent(findOne('MapView'), 'mapReady')
}

function buildPolygons(overrides = {}) {
  return createFirePolygons(buildMapFire({ polygons: [[EXTERIOR, HOLE]], ...overrides }))
}

function buildMarkers(pm25 = 60) {
  return [createFeatureMarker(buildMapMonitor({ pm25 }), NOW)]
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('uses the Google provider', () => {
  renderReadySurface()

  expect(findOne('MapView').props.provider).toBe('google')
})

test.each([
  [{ ios: true, android: false }, GoogleMapSurface],
  [{ ios: false, android: true }, null],
  [undefined, null],
])('on iOS with keys %o, the surface is %p', (hasMapsKey, expectedSurface) => {
  Constants.expoConfig.extra.hasMapsKey = hasMapsKey

  expect(getMapSurface()).toBe(expectedSurface)
})

describe('polygons', () => {
  test('are not mounted before the map is ready', () => {
    render(buildSurface({ polygons: buildPolygons() }))

    expect(findAll('Polygon')).toHaveLength(0)
  })

  test('pass their holes apart from their exterior', () => {
    const toLatLngs = (ring) => ring.map(([longitude, latitude]) => ({ latitude, longitude }))

    renderReadySurface({ polygons: buildPolygons() })

    expect(findOne('Polygon').props).toMatchObject({
      coordinates: toLatLngs(EXTERIOR),
      holes: [toLatLngs(HOLE)],
    })
  })

  test.each([
    ['a vertex moves', { polygons: [[EXTERIOR.with(1, [117.1, -32]), HOLE]] }],
    ['the level rises', { warningLevel: 'emergency' }],
  ])('are mounted again when %s', (_change, overrides) => {
    renderReadySurface({ polygons: buildPolygons() })
    const previousInstance = findOne('Polygon')

    screen.rerender(buildSurface({ polygons: buildPolygons(overrides) }))

    expect(findOne('Polygon') === previousInstance).toBe(false)
  })

  test('keep their order when the input is reordered', () => {
    const polygons = [...buildPolygons({ id: 'a' }), ...buildPolygons({ id: 'b' })]
    renderReadySurface({ polygons })
    const [previousInstance] = findAll('Polygon')

    screen.rerender(buildSurface({ polygons: polygons.toReversed() }))

    expect(findAll('Polygon')[0] === previousInstance).toBe(true)
  })
})

test('gives the overlay its north-east corner, then its south-west', () => {
  renderReadySurface({ image: { uri: 'file:///hour.png', bounds: [112, -44, 159, -9] } })

  expect(findOne('Overlay').props).toEqual({
    image: { uri: 'file:///hour.png' },
    bounds: [
      [-9, 159],
      [-44, 112],
    ],
  })
})

test('gives the circle its radius in metres', () => {
  renderReadySurface({ circle: createRadiusCircle({ lat: -32, lon: 116 }, 25) })

  expect(findOne('Circle').props).toMatchObject({ center: COORDINATE, radius: 25_000 })
})

describe('view tracking', () => {
  test('stops once a marker has drawn', () => {
    renderReadySurface({ markers: buildMarkers() })

    act(() => jest.advanceTimersByTime(1000))

    expect(findOne('Marker').props.tracksViewChanges).toBe(false)
  })

  test('resumes when its appearance changes', () => {
    renderReadySurface({ markers: buildMarkers(60) })
    act(() => jest.advanceTimersByTime(1000))

    screen.rerender(buildSurface({ markers: buildMarkers(120) }))

    expect(findOne('Marker').props.tracksViewChanges).toBe(true)
  })
})

describe('presses', () => {
  test.each([
    ['Marker', 'monitor:monitor'],
    ['Polygon', 'fire:fire'],
  ])('a %s reports the marker id %s', (type, expectedId) => {
    const onMarkerPress = jest.fn()
    renderReadySurface({ markers: buildMarkers(), polygons: buildPolygons(), onMarkerPress })

    findOne(type).props.onPress()

    expect(onMarkerPress.mock.calls).toEqual([[expectedId]])
  })

  test.each([
    ['press', 1],
    [undefined, 1],
    ['marker-press', 0],
    ['polygon-press', 0],
  ])('a map event with action %s is reported %i times', (action, expectedCount) => {
    const onMapPress = jest.fn()
    renderReadySurface({ onMapPress })

    findOne('MapView').props.onPress({ nativeEvent: { action, coordinate: COORDINATE } })

    expect(onMapPress.mock.calls).toEqual(Array(expectedCount).fill([{ lat: -32, lon: 116 }]))
  })
})

describe('camera', () => {
  test('does not move before the map has a size', () => {
    mapMethods.animateToRegion.mockClear()

    renderReadySurface()

    expect(mapMethods.animateToRegion).not.toHaveBeenCalled()
  })

  test('moves to new bounds', () => {
    renderReadySurface()
    fireEvent(findOne('MapView'), 'layout', { nativeEvent: { layout: { height: 600 } } })

    screen.rerender(buildSurface({ cameraBounds: [150, -35, 152, -31] }))

    expect(mapMethods.animateToRegion.mock.lastCall[0]).toEqual({
      latitude: -33,
      longitude: 151,
      latitudeDelta: 4,
      longitudeDelta: 2,
    })
  })

  test.each([
    [175, [165, -47, 175, -34]],
    [-175, [165, -47, 185, -34]],
  ])('reports a viewport whose east edge is at %i°', async (east, expectedViewport) => {
    const onViewportChange = jest.fn()
    mapMethods.getMapBoundaries.mockResolvedValue({
      southWest: { latitude: -47, longitude: 165 },
      northEast: { latitude: -34, longitude: east },
    })
    renderReadySurface({ onViewportChange })

    await findOne('MapView').props.onRegionChangeComplete()

    expect(onViewportChange).toHaveBeenCalledWith(expectedViewport)
  })
})
