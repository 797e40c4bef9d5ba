import { ApiError, parseInput } from '@/lib/api/errors'
import { monitorQuerySchema } from '@/lib/api/query-schemas'
import { defineRoute } from '@/lib/api/route'
import { findReadings } from '@/lib/conditions/air'

export const GET = defineRoute('hourlyData', async ({ sql, query, now }) => {
  const { monitorId } = parseInput(monitorQuerySchema, query)
  const readings = await findReadings(sql, monitorId, now)
  if (!readings) throw new ApiError(404, 'not_found', `No monitor has the id "${monitorId}"`)
  return readings
})

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
