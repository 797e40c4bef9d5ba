import { ApiError, parseInput } from '@/lib/api/errors'
import { optionalPointQuerySchema } from '@/lib/api/query-schemas'
import { defineRoute } from '@/lib/api/route'
import { findFireDetail } from '@/lib/conditions/fire-detail'

export const GET = defineRoute('live', async ({ sql, params, query }) => {
  const detail = await findFireDetail(sql, params.id, parseInput(optionalPointQuerySchema, query))
  if (!detail) throw new ApiError(404, 'not_found', `No fire event has the id "${params.id}"`)
  return detail
})

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
