import { randomUUID } from 'node:crypto'
import { DEFAULT_WATCH_SETTINGS } from '@southerly/core'
import * as alertsRoute from '@/app/(api)/alerts/route'
import * as installationRoute from '@/app/(api)/installation/route'
import * as watchRoute from '@/app/(api)/watches/[placeId]/route'
import * as testAlertRoute from '@/app/(api)/watches/[placeId]/test-alert/route'
import * as watchesRoute from '@/app/(api)/watches/route'

export const HOME = { lat: -37, lon: 145 }

export function buildWatchInput(overrides = {}) {
  return { ...DEFAULT_WATCH_SETTINGS, enabled: true, name: 'Home', ...HOME, ...overrides }
}

/** A client of the installation routes. It calls the handlers directly, on the database at `DATABASE_URL`. */
export function createPhone(installId: string = randomUUID()) {
  const token = `token-${randomUUID()}`

  async function callRoute(
    route,
    method,
    { placeId, body, headers }: Record<string, unknown> = {},
  ) {
    const request = new Request('http://localhost/', {
      method,
      headers: { 'X-Install-Id': installId, ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    })
    const params = Promise.resolve(placeId === undefined ? {} : { placeId })
    const response = await route[method](request, { params })
    const json = response.status === 204 ? null : await response.json()
    return { status: response.status, headers: response.headers, body: json }
  }

  return {
    installId,
    token,
    register: (pushToken: string | null = token) =>
      callRoute(installationRoute, 'PUT', { body: { pushToken, platform: 'ios' } }),
    deleteInstallation: (headers = {}) => callRoute(installationRoute, 'DELETE', { headers }),
    putWatch: (placeId = 'home', overrides = {}) =>
      callRoute(watchRoute, 'PUT', { placeId, body: buildWatchInput(overrides) }),
    putRawWatch: (body: string) => callRoute(watchRoute, 'PUT', { placeId: 'home', body }),
    deleteWatch: (placeId = 'home') => callRoute(watchRoute, 'DELETE', { placeId }),
    requestTestAlert: (placeId = 'home') => callRoute(testAlertRoute, 'POST', { placeId }),
    getWatchesResponse: () => callRoute(watchesRoute, 'GET'),
    listWatches: async () => (await callRoute(watchesRoute, 'GET')).body,
    listAlerts: async () => (await callRoute(alertsRoute, 'GET')).body,
  }
}

/** Returns a phone that has a push token and one watch, `home`. */
export async function createWatchingPhone(watchOverrides = {}) {
  const phone = createPhone()
  await phone.register()
  const { status, body } = await phone.putWatch('home', watchOverrides)
  if (status !== 200)
    throw new Error(`PUT /watches/home responded ${status}: ${body.error.message}`)
  return phone
}
