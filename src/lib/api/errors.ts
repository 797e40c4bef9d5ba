import type { ApiErrorBody } from '@southerly/core'
import type { z } from 'zod'
import { logger } from '../logger'
import { describeValidationError } from '../validation'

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

export function createErrorResponse(error: unknown): Response {
  if (!(error instanceof ApiError)) {
    logger.error({ err: error }, 'Request failed')
    return createErrorResponse(
      new ApiError(500, 'internal_error', 'The server could not complete the request'),
    )
  }
  const body: ApiErrorBody = { error: { code: error.code, message: error.message } }
  return Response.json(body, {
    status: error.status,
    headers: { 'Cache-Control': 'no-store', ...error.headers },
  })
}
