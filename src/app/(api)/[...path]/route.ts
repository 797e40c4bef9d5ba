import { ApiError, createErrorResponse } from '@/lib/api/errors'

function rejectPath(request: Request): Response {
  return createErrorResponse(request, new ApiError(404, 'not_found', 'The API has no such path'))
}

export {
  rejectPath as DELETE,
  rejectPath as GET,
  rejectPath as PATCH,
  rejectPath as POST,
  rejectPath as PUT,
}
export { OPTIONS } from '@/lib/api/unsupported-methods'
