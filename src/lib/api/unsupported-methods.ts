// A route re-exports the methods that it lacks from here, because Next.js's own 405 has no body.
import { ApiError, createErrorResponse } from './errors'

function rejectMethod(request: Request): Response {
  return createErrorResponse(
    request,
    new ApiError(405, 'method_not_allowed', `This path does not support ${request.method}`),
  )
}

export {
  rejectMethod as DELETE,
  rejectMethod as GET,
  rejectMethod as PATCH,
  rejectMethod as POST,
  rejectMethod as PUT,
}

/** Answers a CORS preflight, whose headers next.config.ts adds. The default would list the rejected methods in `Allow`. */
export function OPTIONS(): Response {
  return new Response(null, { status: 204 })
}
