import { parseInput } from '@/lib/api/errors'
import { radiusQuerySchema } from '@/lib/api/query-schemas'
import { defineRoute } from '@/lib/api/route'
import { listNearbyFires } from '@/lib/conditions/nearby-fires'

export const GET = defineRoute('live', ({ sql, query }) => {
  const { lat, lon, radiusKm } = parseInput(radiusQuerySchema, query)
  return listNearbyFires(sql, { lat, lon }, radiusKm)
})

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
