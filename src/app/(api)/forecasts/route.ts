import { parseInput } from '@/lib/api/errors'
import { pointQuerySchema } from '@/lib/api/query-schemas'
import { defineRoute } from '@/lib/api/route'
import { getModelForecasts } from '@/lib/forecast/point-forecast'

export const GET = defineRoute('hourlyData', ({ sql, query, now }) =>
  getModelForecasts(sql, parseInput(pointQuerySchema, query), now),
)

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
