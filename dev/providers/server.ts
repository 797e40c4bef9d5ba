import { getRequestListener, type HttpBindings } from '@hono/node-server'
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response'
import { Hono } from 'hono'
import { readProviderSettings, type ProviderSettings } from '@/lib/config'
import { getSource, SOURCES } from '@/lib/sources/catalog'
import { listenOnLoopback, type RunningServer } from '../listen'
import { writeFault } from './faults'
import type { Scenario } from './scenario'
import type { StandInRegistry } from './types'

/** The key, token or permission reference that every stand-in accepts. */
export const STAND_IN_CREDENTIAL = 'stand-in-credential'

/** Returns the environment variables that point every source at the provider server at `providerUrl`. */
export function buildProviderEnvironment(providerUrl: string): Record<string, string> {
  const variables = SOURCES.flatMap((source) => source.credentialVariable ?? [])
  return {
    PROVIDER_BASE_URL: providerUrl,
    ...Object.fromEntries(variables.map((variable) => [variable, STAND_IN_CREDENTIAL])),
  }
}

/** Returns the worker's `providers` option for the provider server at `providerUrl`. */
export function buildStandInProviders(
  providerUrl: string,
  sourceIds: string[],
): Record<string, ProviderSettings> {
  const environment = buildProviderEnvironment(providerUrl)
  return Object.fromEntries(
    sourceIds.map((sourceId) => [sourceId, readProviderSettings(environment, getSource(sourceId))]),
  )
}

/** Serves each stand-in under `/<source-id>`, after the scenario's faults and raw bodies. */
export function startProviderServer(
  scenario: Scenario,
  standIns: StandInRegistry,
  port: number = 0,
): Promise<RunningServer> {
  const app = new Hono<{ Bindings: HttpBindings }>()
  app.use('/:sourceId/*', async (context, next) => {
    const sourceId = context.req.param('sourceId')
    const fault = scenario.faults.get(sourceId)
    if (fault) {
      writeFault(fault, context.env.outgoing)
      return RESPONSE_ALREADY_SENT
    }
    const rawBody = scenario.rawBodies.get(sourceId)
    return rawBody === undefined ? next() : new Response(rawBody)
  })
  for (const [sourceId, createStandIn] of Object.entries(standIns)) {
    app.route(`/${sourceId}`, createStandIn(scenario))
  }
  return listenOnLoopback(getRequestListener(app.fetch, { overrideGlobalObjects: false }), port)
}
