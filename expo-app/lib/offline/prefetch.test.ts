import { MINUTE_MS } from '@southerly/core'
import { AxiosError } from 'axios'
import { KATOOMBA, buildFire, buildFireConditions } from '@/test/fire-builders'
import { createMemoryCacheFiles } from '@/test/memory-storage'
import { ApiClient } from '../api/client'
import { createQueryClient } from '../api/queries'
import { ResponseCache } from '../api/response-cache'
import { listPlaceTargets } from './place-targets'
import { prefetchDetails } from './prefetch'

const PENRITH = { ...KATOOMBA, id: 'penrith', lon: 150.69 }
const READING = {
  monitorId: 'nsw-1',
  observedAt: new Date().toISOString(),
  pm25: 8,
  category: 'good',
}

let clients, bodies, errors, requestedUrls

beforeEach(() => {
  const api = new ApiClient('', () => 'install-id', new ResponseCache(createMemoryCacheFiles()))
  clients = { api, queryClient: createQueryClient() }
  bodies = {
    '/fires': [],
    '/readings': [READING],
    '/sources': [],
    '/model-scores': { status: 'noMonitor' },
  }
  errors = {}
  api.http.defaults.adapter = async ({ url }) => {
    requestedUrls.push(url)
    if (errors[getPath(url)]) throw errors[getPath(url)]
    return { status: 200, data: bodies[getPath(url)], headers: {} }
  }
})

afterEach(() => clients.queryClient.clear())

function getPath(url) {
  return url.split('?')[0]
}

function receiveConditions({ place = KATOOMBA, fires = bodies['/fires'], latest = READING } = {}) {
  const [{ conditionsResource }] = listPlaceTargets({ places: [place], watches: [] })
  const data = {
    isCovered: true,
    air: { monitors: [{ id: 'nsw-1', latest }] },
    fires: buildFireConditions(fires),
  }
  clients.queryClient.setQueryData([conditionsResource.path], { data })
}

/** Returns the paths that one run requests, `minutesLater` from now. */
async function runPrefetch({ minutesLater = 0, signal = new AbortController().signal } = {}) {
  requestedUrls = []
  const targets = listPlaceTargets({ places: [KATOOMBA, PENRITH], watches: [] })
  await prefetchDetails(clients, targets, new Date(Date.now() + minutesLater * MINUTE_MS), signal)
  return requestedUrls.map(getPath)
}

async function fillCache() {
  receiveConditions()
  await runPrefetch()
}

test('nothing is requested for a place without current conditions', async () => {
  expect(await runPrefetch()).toEqual([])
})

test('fires come first, and a monitor shared by two places is requested once', async () => {
  receiveConditions()
  receiveConditions({ place: PENRITH })
  expect(await runPrefetch()).toEqual([
    '/fires',
    '/fires',
    '/readings',
    '/sources',
    '/model-scores',
    '/model-scores',
  ])
})

test('the place with the highest level comes first', async () => {
  receiveConditions()
  receiveConditions({ place: PENRITH, fires: [buildFire()] })
  await runPrefetch()
  expect(requestedUrls[0]).toContain(`lon=${PENRITH.lon}`)
})

test('a relaunch with unchanged conditions requests nothing', async () => {
  await fillCache()
  clients.queryClient.clear()
  receiveConditions()
  expect(await runPrefetch({ minutesLater: 30 })).toEqual([])
})

test('a new fire requests only the fires', async () => {
  await fillCache()
  receiveConditions({ fires: [buildFire()] })
  expect(await runPrefetch()).toEqual(['/fires'])
})

test('a retired fire requests only the fires', async () => {
  bodies['/fires'] = [buildFire()]
  await fillCache()
  receiveConditions({ fires: [] })
  expect(await runPrefetch()).toEqual(['/fires'])
})

test('a new reading requests only the readings', async () => {
  await fillCache()
  receiveConditions({
    latest: { ...READING, observedAt: new Date(Date.now() + MINUTE_MS).toISOString() },
  })
  expect(await runPrefetch()).toEqual(['/readings'])
})

test.each([
  [4, []],
  [6, ['/fires']],
])('%i minutes later, an unchanged warning requests %j', async (minutesLater, expectedPaths) => {
  bodies['/fires'] = [buildFire()]
  await fillCache()
  expect(await runPrefetch({ minutesLater })).toEqual(expectedPaths)
})

test.each([
  [1, []],
  [6, ['/fires']],
])(
  '%i minutes after a server error, the retry requests %j',
  async (minutesLater, expectedPaths) => {
    errors['/fires'] = new AxiosError('Failed', 'ERR_BAD_RESPONSE', undefined, {}, { status: 503 })
    await fillCache()
    expect(await runPrefetch({ minutesLater })).toEqual(expectedPaths)
  },
)

test('a lost connection ends the run after one request for each worker', async () => {
  errors['/fires'] = errors['/readings'] = new AxiosError('Network Error')
  receiveConditions()
  expect(await runPrefetch()).toEqual(['/fires', '/readings'])
})

test('an aborted run requests nothing', async () => {
  const controller = new AbortController()
  controller.abort()
  receiveConditions()
  expect(await runPrefetch({ signal: controller.signal })).toEqual([])
})
