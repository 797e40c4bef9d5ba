import {
  alertLogSchema,
  installationInputSchema,
  installationSchema,
  watchInputSchema,
  watchSchema,
  type AlertLog,
  type Watch,
} from '@southerly/core'
import type { Context, Hono } from 'hono'
import { ApiError, parseInput } from '@/lib/api/errors'
import { createJsonResponse } from '@/lib/api/response'

/** The state behind the calls that are scoped to an installation. Tests read and edit it in place. */
export interface InstallationFixtures {
  /** By install id, then by place id. */
  watches: Map<string, Map<string, Watch>>
  /** Returned to every installation, newest first. */
  alerts: AlertLog[]
  isPushChannelConfigured: boolean
  /** By place id: the message of the 409 that answers its PUT. */
  refusals: Map<string, string>
}

function sendJson(context: Context, body?: unknown): Response {
  return createJsonResponse(context.req.raw, body, 'no-store')
}

function getInstallId(context: Context): string {
  const installId = context.req.header('X-Install-Id')
  if (!installId) throw new ApiError(400, 'invalid_input', 'X-Install-Id: must be a UUID')
  return installId
}

export function addInstallationRoutes(app: Hono): InstallationFixtures {
  const fixtures: InstallationFixtures = {
    watches: new Map(),
    alerts: [],
    isPushChannelConfigured: true,
    refusals: new Map(),
  }

  function getWatches(context: Context): Map<string, Watch> {
    return fixtures.watches.get(getInstallId(context)) ?? new Map()
  }

  app.get('/watches', (context) => sendJson(context, [...getWatches(context).values()]))
  app.put('/watches/:placeId', async (context) => {
    const placeId = context.req.param('placeId')
    const input = parseInput(watchInputSchema, await context.req.json())
    const refusal = fixtures.refusals.get(placeId)
    if (refusal) throw new ApiError(409, 'too_many_watches', refusal)
    const defaults = { savedAt: new Date().toISOString(), isCurrentLocation: false }
    const watch = watchSchema.parse({ ...defaults, ...input, placeId, lastAlertAt: null })
    fixtures.watches.set(getInstallId(context), getWatches(context).set(placeId, watch))
    return sendJson(context, watch)
  })
  app.delete('/watches/:placeId', (context) => {
    getWatches(context).delete(context.req.param('placeId'))
    return sendJson(context)
  })
  app.post('/watches/:placeId/test-alert', (context) => {
    if (getWatches(context).has(context.req.param('placeId'))) return sendJson(context)
    throw new ApiError(404, 'not_found', 'placeId: this place has no watch')
  })
  app.put('/installation', async (context) => {
    const installation = installationSchema.parse({
      ...parseInput(installationInputSchema, await context.req.json()),
      createdAt: new Date().toISOString(),
      isPushChannelConfigured: fixtures.isPushChannelConfigured,
    })
    return sendJson(context, installation)
  })
  app.delete('/installation', (context) => {
    fixtures.watches.delete(getInstallId(context))
    return sendJson(context)
  })
  app.get('/alerts', (context) => sendJson(context, alertLogSchema.array().parse(fixtures.alerts)))

  return fixtures
}
