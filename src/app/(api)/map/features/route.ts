import { parseInput } from '@/lib/api/errors'
import { defineRoute } from '@/lib/api/route'
import { getMapFeaturesBody } from '@/lib/map/features'
import { areaQuerySchema } from '@/lib/map/query-schemas'

export const GET = defineRoute('live', ({ sql, query, now }) =>
  getMapFeaturesBody(sql, parseInput(areaQuerySchema, query), now),
)

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
