import { MODEL_IDS } from '@southerly/core'
import { AxiosError } from 'axios'
import { act, renderRouter } from 'expo-router/testing-library'
import { GoogleMapSurface } from '@/device/map/GoogleMapSurface'
import { RuntimeContext } from '@/lib/contexts/RuntimeContext'
import { ServicesContext } from '@/lib/contexts/ServicesContext'
import { loadRuntime } from '@/lib/runtime'
import { buildFire, buildFireConditions } from './fire-builders'
import userDataDocument from './fixtures/user-data-v1.json'
import { buildMapFeatures, buildMapFire, buildMapForecasts } from './map-data'
import { createMemoryCacheFiles, createMemoryKeyValueStorage } from './memory-storage'
import { SAMPLE_GAZETTEER } from './sample-gazetteer'
import { SyncServer } from './sync-server'
import {
  LAST_HOUR,
  NOW,
  buildConditions,
  buildForecast,
  buildMonitor,
  buildSourceHealth,
} from './widget-builders'

jest.mock('react-native-maps', () => require('./react-native-maps-mock'))
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}))
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}))
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: -33.869, longitude: 151.209 },
  })),
}))

const FIRE = buildFire()
const MONITOR = buildMonitor()
const SCORE = { meanError: 4, bias: 0 }

const RESPONSE_BODIES = {
  '/alerts': [
    {
      id: 'alert-1',
      type: 'fire',
      eventId: FIRE.id,
      placeId: 'mum',
      warningLevel: 'advice',
      title: 'Advice near Mum’s',
      body: '5 km away.',
      createdAt: LAST_HOUR,
      sentAt: null,
    },
  ],
  '/conditions': buildConditions({
    fires: buildFireConditions([FIRE]),
    forecasts: MODEL_IDS.map((model) => ({ ...buildForecast(Array(72).fill(30)), model })),
  }),
  '/fires': [FIRE],
  [`/fires/${FIRE.id}`]: {
    ...FIRE,
    timeZone: 'Australia/Sydney',
    revisions: [{ ...FIRE, recordedAt: LAST_HOUR }],
  },
  '/forecasts': [],
  '/gazetteer': SAMPLE_GAZETTEER,
  '/map/features': buildMapFeatures([buildMapFire()]),
  '/map/forecasts': buildMapForecasts(),
  '/model-scores': {
    status: 'scored',
    monitor: MONITOR,
    pairCount: 100,
    models: MODEL_IDS.map((model) => ({ model, score: SCORE })),
    persistence: SCORE,
  },
  '/monitors': [MONITOR],
  '/readings': [{ monitorId: MONITOR.id, ...MONITOR.latest }],
  '/sources': [
    buildSourceHealth({
      name: 'Sample fire feed',
      coverage: 'New South Wales',
      attribution: 'Made up',
      attributionUrl: 'https://example.org/',
      lastFetchedAt: LAST_HOUR,
      lastSuccessAt: LAST_HOUR,
      lastError: null,
      newestItemAt: null,
      rejectedCount: 0,
    }),
  ],
}

function createAdapter() {
  const syncServer = new SyncServer()
  return async (config) => {
    if (/^\/(watches|installation)/.test(config.url)) return syncServer.adapter(config)
    const data = RESPONSE_BODIES[config.url.split('?')[0]]
    if (!data) throw new AxiosError('Network Error')
    return { status: 200, headers: {}, data }
  }
}

/** Each step lets a response render, which may start the next request. */
export async function waitForRenders() {
  for (let step = 0; step < 5; step += 1) await act(() => jest.advanceTimersByTimeAsync(50))
}

/** Mounts every route of the app on in-memory services, with the places of user-data-v1.json. */
export async function launchApp(initialUrl, { changeUserData, tappedPush } = {}) {
  jest.useFakeTimers({ now: NOW })
  const services = {
    apiUrl: '',
    keyValueStorage: createMemoryKeyValueStorage({
      'southerly.userData': JSON.stringify(userDataDocument),
    }),
    cacheFiles: createMemoryCacheFiles(),
    pushChannel: null,
    readDeviceId: async () => 'test-phone',
    widgetHost: { writeSnapshotText: () => {}, reloadWidgets: async () => {} },
    MapSurface: GoogleMapSurface,
    notifications: {
      getPermission: async () => 'granted',
      onTap: (handler) => {
        if (tappedPush) handler(tappedPush)
        return () => {}
      },
    },
    focusView: () => {},
  }
  const runtime = await loadRuntime(services)
  runtime.api.http.defaults.adapter = createAdapter()
  if (changeUserData) await runtime.userData.update(changeUserData)

  renderRouter(`${__dirname}/../app`, {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <RuntimeContext value={runtime}>{children}</RuntimeContext>
      </ServicesContext>
    ),
  })
  await waitForRenders()
  return services
}
