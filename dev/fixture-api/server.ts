import { getRequestListener } from '@hono/node-server'
import {
  activeMonitorSchema,
  conditionsSchema,
  fireDetailSchema,
  gazetteerSchema,
  modelForecastSchema,
  modelScoresSchema,
  nearbyFireSchema,
  readingSchema,
  sourceSchema,
} from '@southerly/core'
import { Hono, type HonoRequest } from 'hono'
import { cors } from 'hono/cors'
import type { z } from 'zod'
import { ApiError, createErrorResponse, parseInput } from '@/lib/api/errors'
import { pointQuerySchema, radiusQuerySchema } from '@/lib/api/query-schemas'
import { createJsonResponse } from '@/lib/api/response'
import { findNearestLocality, listLocalities, listRegions } from '@/lib/gazetteer/localities'
import { isCovered } from '@/lib/geo/coverage'
import { SOURCES } from '@/lib/sources/catalog'
import { listenOnLoopback, type RunningServer } from '../listen'
import { buildDefaultFixtures, type Fixtures } from './fixtures'
import { addInstallationRoutes, type InstallationFixtures } from './installation-routes'
import { addMapRoutes } from './map-routes'
import { buildConditions, buildSource, listFires, listForecasts, listReadings } from './responses'

export interface FixtureApi extends RunningServer {
  fixtures: Fixtures
  installations: InstallationFixtures
  /** By path, or `*` for every path. */
  faults: Map<string, 'hang' | 'serverError'>
  requests: { method: string; path: string; headers: Headers; status: number }[]
}

/** Every response passes through the schema that the real server's response must satisfy. */
function addDataRoutes(app: Hono, fixtures: Fixtures): void {
  function addRoute(
    path: string,
    schema: z.ZodType,
    buildBody: (request: HonoRequest) => unknown,
  ): void {
    app.get(path, ({ req: request }) => {
      const body = buildBody(request)
      if (body === undefined)
        throw new ApiError(404, 'not_found', `No fixture matches ${request.path}`)
      return createJsonResponse(request.raw, schema.parse(body), 'no-store')
    })
  }

  addRoute('/conditions', conditionsSchema, (request) => {
    const query = parseInput(radiusQuerySchema, request.query())
    return isCovered(query) ? buildConditions(fixtures, query.radiusKm) : { isCovered: false }
  })
  addRoute('/fires', nearbyFireSchema.array(), (request) => {
    const query = parseInput(radiusQuerySchema, request.query())
    return isCovered(query) ? listFires(fixtures, query.radiusKm) : []
  })
  addRoute('/fires/:id', fireDetailSchema, (request) => {
    const fire = fixtures.fires.find(({ id }) => id === request.param('id'))
    return (
      fire && { ...fire, timeZone: fixtures.timeZone, revisions: fixtures.revisions[fire.id] ?? [] }
    )
  })
  addRoute('/readings', readingSchema.array(), (request) => {
    const monitor = fixtures.monitors.find(({ id }) => id === request.query('monitorId'))
    return monitor && listReadings(fixtures, monitor)
  })
  addRoute('/forecasts', modelForecastSchema.array(), (request) =>
    listForecasts(fixtures, parseInput(pointQuerySchema, request.query())),
  )
  addRoute('/model-scores', modelScoresSchema, () => fixtures.modelScores)
  addRoute('/monitors', activeMonitorSchema.array(), () => fixtures.monitors)
  addRoute('/sources', sourceSchema.array(), () =>
    SOURCES.map((source) => buildSource(fixtures, source)),
  )
  addRoute('/gazetteer', gazetteerSchema, () => ({
    places: listLocalities(),
    regions: listRegions(),
    monitors: fixtures.monitors.map((monitor) => ({
      ...monitor,
      regionId: findNearestLocality(monitor).regionId,
    })),
  }))
}

/** Starts a stand-in for the alert server that needs no database and answers from editable fixtures. */
export async function startFixtureApi(): Promise<FixtureApi> {
  const fixtures = buildDefaultFixtures()
  const faults: FixtureApi['faults'] = new Map()
  const requests: FixtureApi['requests'] = []

  const app = new Hono()
  app.onError((error, context) => createErrorResponse(context.req.raw, error))
  app.use(cors({ exposeHeaders: ['ETag'], maxAge: 3600 }))
  app.use(async (context, next) => {
    const { method, path, raw } = context.req
    const fault = faults.get(path) ?? faults.get('*')
    if (fault === 'hang') await new Promise(() => {})
    if (fault === 'serverError') throw new ApiError(500, 'internal_error', 'Scripted failure')
    await next()
    requests.push({ method, path, headers: raw.headers, status: context.res.status })
  })
  addDataRoutes(app, fixtures)
  addMapRoutes(app, fixtures)
  const installations = addInstallationRoutes(app)

  const server = await listenOnLoopback(
    getRequestListener(app.fetch, { overrideGlobalObjects: false }),
  )
  return { ...server, fixtures, installations, faults, requests }
}
