import { QueryClientProvider, onlineManager } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { GoogleMapSurface } from '@/device/map/GoogleMapSurface'
import { createQueryClient } from '@/lib/api/queries'
import { ClockProvider } from '@/lib/contexts/ClockContext'
import { RuntimeContext } from '@/lib/contexts/RuntimeContext'
import { ServicesContext } from '@/lib/contexts/ServicesContext'
import { loadRuntime } from '@/lib/runtime'
import {
  NOW,
  buildMapFeatures,
  buildMapFire,
  buildMapForecasts,
  buildMapMonitor,
} from '@/test/map-data'
import { createMemoryCacheFiles, createMemoryKeyValueStorage } from '@/test/memory-storage'
import { Marker, Polygon } from '@/test/react-native-maps-mock'
import { MapScreen } from './MapScreen'
import { PinPicker } from './PinPicker'

jest.mock('react-native-maps', () => require('@/test/react-native-maps-mock'))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'))
jest.mock('expo-router/react-navigation', () => ({ useRoute: () => ({}) }))
jest.mock('expo-router', () => ({
  useFocusEffect: () => {},
  useIsFocused: () => true,
  useLocalSearchParams: () => ({}),
  useNavigation: () => ({}),
}))

const RING = [
  [116, -32],
  [117, -32],
  [117, -31],
  [116, -32],
]
const FEATURES = [
  buildMapMonitor(),
  buildMapFire({ warningLevel: 'emergency', polygons: [[RING]] }),
]

function buildResponse(path) {
  if (path.endsWith('.png'))
    return { data: Uint8Array.of(1), headers: { 'content-type': 'image/png' } }
  return {
    data: path === '/map/forecasts' ? buildMapForecasts() : buildMapFeatures(FEATURES),
    headers: {},
  }
}

/** Each step lets a response render, which may start the next request. */
async function advanceTime(durationMs = 200) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50)
    await act(() => jest.advanceTimersByTimeAsync(50))
}

async function renderWithSurface(element, MapSurface) {
  const services = {
    apiUrl: '',
    keyValueStorage: createMemoryKeyValueStorage(),
    cacheFiles: createMemoryCacheFiles(),
    readDeviceId: async () => 'test-phone',
    MapSurface,
  }
  const runtime = await loadRuntime(services)
  const sendRequest = jest.fn(async ({ url }) => ({ status: 200, ...buildResponse(url) }))
  runtime.api.http.defaults.adapter = sendRequest
  render(
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={createQueryClient()}>
          <ClockProvider>{element}</ClockProvider>
        </QueryClientProvider>
      </RuntimeContext>
    </ServicesContext>,
  )
  if (MapSurface) fireEvent(screen.UNSAFE_getByType('MapView'), 'mapReady')
  await advanceTime(1000)
  return sendRequest
}

async function moveSlider(hourOffset) {
  fireEvent(screen.getByLabelText('Forecast hour'), 'valueChange', hourOffset)
  await advanceTime()
}

// The preset's font scale is 2, at which the forecast panel starts collapsed.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }))

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.useRealTimers())

test('moving the slider changes the overlay and re-renders no marker or polygon', async () => {
  await renderWithSurface(<MapScreen />, GoogleMapSurface)
  expect(screen.UNSAFE_getAllByType('Marker')).toHaveLength(2)
  Marker.mockClear()
  Polygon.mockClear()

  for (const hourOffset of [1, 20, 48]) await moveSlider(hourOffset)

  expect(screen.UNSAFE_getByType('Overlay').props.image.uri).toMatch(/48\.png$/)
  expect([Marker.mock.calls.length, Polygon.mock.calls.length]).toEqual([0, 0])
})

test('prefetches the neighbouring hours', async () => {
  const sendRequest = await renderWithSurface(<MapScreen />, GoogleMapSurface)
  sendRequest.mockClear()

  await moveSlider(20)

  expect(sendRequest.mock.calls.map(([{ url }]) => url.split('/').at(-1)).sort()).toEqual(
    [19, 20, 21, 22, 23, 24, 25, 26].map((hour) => `${hour}.png`),
  )
})

test('downloads an hour only once', async () => {
  const sendRequest = await renderWithSurface(<MapScreen />, GoogleMapSurface)
  await moveSlider(20)
  sendRequest.mockClear()

  await moveSlider(0)

  expect(sendRequest).not.toHaveBeenCalled()
})

test("an hour that fails to load removes the previous hour's image and says so", async () => {
  const sendRequest = await renderWithSurface(<MapScreen />, GoogleMapSurface)
  sendRequest.mockRejectedValue(new Error('Network error'))

  await moveSlider(20)

  expect(screen.UNSAFE_queryAllByType('Overlay')).toHaveLength(0)
  expect(screen.getByText('The forecast for this hour could not be loaded')).toBeOnTheScreen()
})

test('a failed hour loads when the connection returns', async () => {
  const sendRequest = await renderWithSurface(<MapScreen />, GoogleMapSurface)
  act(() => onlineManager.setOnline(false))
  sendRequest.mockRejectedValueOnce(new Error('Network error'))
  await moveSlider(20)
  expect(screen.UNSAFE_queryAllByType('Overlay')).toHaveLength(0)

  act(() => onlineManager.setOnline(true))
  await advanceTime()

  expect(screen.UNSAFE_getByType('Overlay').props.image.uri).toMatch(/20\.png$/)
})

test('playback stops at 48 h', async () => {
  await renderWithSurface(<MapScreen />, GoogleMapSurface)
  await moveSlider(46)

  fireEvent.press(screen.getByLabelText('Play forecast'))
  await advanceTime(2000)

  expect(screen.getByText('Forecast in 48 h')).toBeOnTheScreen()
  expect(screen.getByLabelText('Play forecast')).toBeOnTheScreen()
})

describe('without a Maps key', () => {
  test.each([
    ['the screen', <MapScreen />],
    ['the pin picker', <PinPicker value={null} onChange={jest.fn()} />],
  ])('%s says why there is no map', async (_name, element) => {
    await renderWithSurface(element, null)

    expect(screen.getByText(/built without a Google Maps key/)).toBeOnTheScreen()
  })

  test('the screen lists the features, warnings first', async () => {
    await renderWithSurface(<MapScreen />, null)

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Bushfire, Chidlow, Emergency Warning, Going, DFES, 18 min ago',
      'Caversham, Poor, 60 µg/m³, 42 min ago',
    ])
  })
})
