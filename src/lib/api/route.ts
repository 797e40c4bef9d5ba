import type { Database } from '../db/client'
import { getApiDatabase } from './database'
import { createErrorResponse } from './errors'
import { createJsonResponse } from './response'

export const CACHE_POLICIES = {
  /** Anything that carries fires or source health. Never served stale. */
  live: 'public, max-age=0, s-maxage=15, must-revalidate',
  hourlyData: 'public, max-age=0, s-maxage=60, must-revalidate',
  reference: 'public, max-age=0, s-maxage=3600',
  immutable: 'public, max-age=31536000, immutable',
  private: 'private, no-store',
} as const

export interface RouteContext {
  request: Request
  /** Unvalidated. Pass it to `parseInput`. */
  query: Record<string, string>
  /** Unvalidated path parameters. Pass them to `parseInput`. */
  params: Record<string, string>
  sql: Database
  now: Date
}

export type RouteHandler = (
  request: Request,
  segment?: { params: Promise<Record<string, string>> },
) => Promise<Response>

/**
 * Wraps `handleRequest` with the serialisation, ETags and error format that all routes share.
 * A returned `Response` is passed through.
 */
export function defineRoute(
  cachePolicy: keyof typeof CACHE_POLICIES,
  handleRequest: (context: RouteContext) => Promise<unknown>,
): RouteHandler {
  return async (request, segment) => {
    try {
      const result = await handleRequest({
        request,
        query: Object.fromEntries(new URL(request.url).searchParams),
        params: (await segment?.params) ?? {},
        sql: getApiDatabase(),
        now: new Date(),
      })
      return result instanceof Response
        ? result
        : createJsonResponse(request, result, CACHE_POLICIES[cachePolicy])
    } catch (error) {
      return createErrorResponse(error)
    }
  }
}
