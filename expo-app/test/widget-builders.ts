import { HOUR_MS, getCategory } from '@southerly/core'
import { createConditionsResource } from '@/lib/api/resources'
import { loadRuntime } from '@/lib/runtime'
import { addPlace } from '@/lib/storage/user-data-changes'
import { NOW, buildSourceHealth } from '../../core/test/builders'
import bindingsDocument from './fixtures/widget-bindings-v1.json'
import { createMemoryCacheFiles, createMemoryKeyValueStorage } from './memory-storage'

export { NOW, buildSourceHealth }

export const KATOOMBA = { id: 'katoomba', name: 'Katoomba', lat: -33.72, lon: 150.31 }

/** 21:00 on a Thursday in Sydney, 40 minutes before `NOW`. */
export const LAST_HOUR = '2027-01-07T10:00:00.000Z'

export function getHourInstant(hourOffset) {
  return new Date(Date.parse(LAST_HOUR) + hourOffset * HOUR_MS).toISOString()
}

export function buildMonitor({ pm25 = 60, observedAt = LAST_HOUR, ...overrides } = {}) {
  return {
    id: 'nsw-penrith',
    name: 'Penrith',
    state: 'NSW',
    source: 'nsw-air',
    lat: -33.75,
    lon: 150.69,
    isIndicative: false,
    distanceKm: 35,
    latest: { pm25, category: getCategory(pm25), observedAt },
    ...overrides,
  }
}

export function buildForecast(values, startAt = LAST_HOUR) {
  return { model: 'cams', runAt: startAt, startAt, values }
}

export function buildConditions({
  air = {},
  fires = {},
  forecasts = [buildForecast(Array(72).fill(8))],
} = {}) {
  return {
    isCovered: true,
    state: 'NSW',
    timeZone: 'Australia/Sydney',
    air: {
      monitors: [buildMonitor()],
      nearestFreshMonitor: null,
      history: [{ observedAt: LAST_HOUR, pm25: 60 }],
      source: buildSourceHealth({ id: 'nsw-air', kind: 'air' }),
      ...air,
    },
    forecasts,
    fires: {
      radiusKm: 25,
      counts: { warning: 0, incident: 0, smokeNotice: 0, plannedBurn: 0 },
      highestLevel: 'none',
      heldSince: null,
      sources: [buildSourceHealth()],
      ...fires,
    },
  }
}

function createMemoryWidgetHost() {
  let snapshotText = null
  return {
    readSnapshotText: () => snapshotText,
    writeSnapshotText: jest.fn((text) => (snapshotText = text)),
    reloadWidgets: jest.fn(async () => {}),
  }
}

/** Creates an offline phone with Katoomba saved, its conditions cached and widget 7 bound to it. */
export async function createWidgetPhone(widgetHost = createMemoryWidgetHost()) {
  const services = {
    apiUrl: '',
    keyValueStorage: createMemoryKeyValueStorage({
      'southerly.widgetBindings': JSON.stringify(bindingsDocument),
    }),
    cacheFiles: createMemoryCacheFiles(),
    pushChannel: null,
    widgetHost,
    readDeviceId: async () => 'test-phone',
  }
  const runtime = await loadRuntime(services)
  await runtime.userData.update((userData) => addPlace(userData, KATOOMBA, NOW))
  runtime.api.cache.writeEntry({
    meta: { key: createConditionsResource(KATOOMBA, 25).path, fetchedAt: LAST_HOUR, etag: null },
    data: buildConditions(),
  })

  const httpGet = jest.spyOn(runtime.api.http, 'get').mockRejectedValue(new Error('Network Error'))
  function serveReading(pm25) {
    const data = buildConditions({ air: { monitors: [buildMonitor({ pm25 })] } })
    httpGet.mockResolvedValue({ status: 200, headers: {}, data })
  }
  return { services, runtime, widgetHost, serveReading }
}
