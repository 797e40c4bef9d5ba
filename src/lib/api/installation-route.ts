import { placeIdSchema } from '@southerly/core'
import { z } from 'zod'
import { hashInstallId, type InstallationScope } from '../alerts/installation-scope'
import { parseInput } from './errors'
import { enforceWriteLimits } from './rate-limit'
import { defineRoute, type RouteContext, type RouteHandler } from './route'

const INSTALL_ID_HEADER = 'X-Install-Id'
const READ_METHODS = ['GET', 'HEAD']

const headersSchema = z.object({ [INSTALL_ID_HEADER]: z.guid('must be a UUID') })
const watchParamsSchema = z.object({ placeId: placeIdSchema })

/** Defines a route that is scoped to the `X-Install-Id` header, never cached, and rate-limited if it writes. */
export function defineInstallationRoute(
  handleRequest: (context: RouteContext & InstallationScope) => Promise<unknown>,
): RouteHandler {
  return defineRoute('private', async (context) => {
    const { headers, method } = context.request
    const input = parseInput(headersSchema, { [INSTALL_ID_HEADER]: headers.get(INSTALL_ID_HEADER) })
    const scope = { ...context, installIdHash: hashInstallId(input[INSTALL_ID_HEADER]) }
    if (!READ_METHODS.includes(method)) await enforceWriteLimits(scope, headers)
    return handleRequest(scope)
  })
}

export function parsePlaceId({ params }: RouteContext): string {
  return parseInput(watchParamsSchema, params).placeId
}
