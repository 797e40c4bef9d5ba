import { parseInput } from '@/lib/api/errors'
import { pointQuerySchema } from '@/lib/api/query-schemas'
import { defineRoute } from '@/lib/api/route'
import { getModelScores } from '@/lib/forecast/model-scores'

export const GET = defineRoute('hourlyData', ({ sql, query, now }) =>
  getModelScores(sql, parseInput(pointQuerySchema, query), now),
)

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
