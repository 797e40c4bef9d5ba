import { parseInput } from '@/lib/api/errors'
import { radiusQuerySchema } from '@/lib/api/query-schemas'
import { defineRoute } from '@/lib/api/route'
import { getConditions } from '@/lib/conditions/point-conditions'

export const GET = defineRoute('live', ({ sql, query, now }) => {
  const { lat, lon, radiusKm } = parseInput(radiusQuerySchema, query)
  return getConditions(sql, { lat, lon }, radiusKm, now)
})

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
