import type { ApiErrorBody } from '@southerly/core'
import type { z } from 'zod'
import { logger } from '../logger'
import { describeValidationError } from '../validation'
import { JsonBody } from './json-body'
import { createEncodedResponse } from './response'

/**
 * The codes of socket errors, of the driver's connection and timeout errors, and of the SQLSTATE
 * classes 08 (connection), 53 (insufficient resources) and 57 (shutdown, start-up or cancellation).
 */
const DATABASE_UNAVAILABLE_CODES = [
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/,
  /^(CONNECTION_(CLOSED|ENDED|DESTROYED)|(CONNECT|QUERY)_TIMEOUT)$/,
  /^(08|53|57)\w{3}$/,
]

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message)
  }
}

/** Validates request input. Throws a 400 that names the field. */
export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input)
  if (!result.success)
    throw new ApiError(400, 'invalid_input', describeValidationError(result.error))
  return result.data
}

function isDatabaseUnavailable(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? String(error.code) : ''
  return DATABASE_UNAVAILABLE_CODES.some((pattern) => pattern.test(code))
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  // Node.js throws this from a request body when the client disconnects.
  if (error instanceof Error && error.message === 'aborted') {
    return new ApiError(400, 'invalid_input', 'body: the request was aborted')
  }
  logger.error({ err: error }, 'Request failed')
  return isDatabaseUnavailable(error)
    ? new ApiError(503, 'database_unavailable', 'The server cannot reach its database', {
        'Retry-After': '5',
      })
    : new ApiError(500, 'internal_error', 'The server could not complete the request')
}

export function createErrorResponse(request: Request, cause: unknown): Response {
  const error = toApiError(cause)
  const body: ApiErrorBody = { error: { code: error.code, message: error.message } }
  const headers = { 'Cache-Control': 'no-store', ...error.headers }
  return createEncodedResponse(request, new JsonBody(body), error.status, headers)
}
