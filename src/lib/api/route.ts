import { refreshSnapshot } from '../conditions/database-snapshot'
import type { Database } from '../db/client'
import { getApiDatabase } from './database'
import { ApiError, createErrorResponse } from './errors'
import { createJsonResponse } from './response'

export const CACHE_POLICIES = {
  /** Anything that carries fires or source health. Never served stale. */
  live: 'public, max-age=0, s-maxage=15, must-revalidate',
  hourlyData: 'public, max-age=0, s-maxage=60, must-revalidate',
  reference: 'public, max-age=0, s-maxage=3600',
  immutable: 'public, max-age=31536000, immutable',
  uncached: 'no-store',
  /** An installation's own data, which is read from the database and not from in-process copies. */
  private: 'private, no-store',
} as const

const MAX_PARAMETER_LENGTH = 200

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

function assertWellFormed(parameters: Record<string, string>): void {
  for (const [name, value] of Object.entries(parameters)) {
    if (value.length > MAX_PARAMETER_LENGTH) {
      throw new ApiError(
        400,
        'invalid_input',
        `${name}: must have at most ${MAX_PARAMETER_LENGTH} characters`,
      )
    }
    if (value.includes('\0')) {
      throw new ApiError(400, 'invalid_input', `${name}: must not contain a NUL character`)
    }
  }
}

/**
 * Wraps `handleRequest` with the serialisation, ETags and error format that all routes share.
 * A returned `Response` is passed through. Unless `cachePolicy` is `private`, the in-process copies
 * that the handler reads reflect every transaction committed before the request.
 */
export function defineRoute(
  cachePolicy: keyof typeof CACHE_POLICIES,
  handleRequest: (context: RouteContext) => Promise<unknown>,
): RouteHandler {
  return async (request, segment) => {
    try {
      const query = Object.fromEntries(new URL(request.url).searchParams)
      const params = (await segment?.params) ?? {}
      assertWellFormed(query)
      assertWellFormed(params)

      const isPrivate = cachePolicy === 'private'
      const sql = getApiDatabase(isPrivate ? 'private' : 'public')
      if (!isPrivate) await refreshSnapshot(sql)

      const result = await handleRequest({ request, query, params, sql, now: new Date() })
      return result instanceof Response
        ? result
        : createJsonResponse(request, result, CACHE_POLICIES[cachePolicy])
    } catch (error) {
      return createErrorResponse(request, error)
    }
  }
}
