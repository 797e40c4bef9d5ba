import { parseInput } from '@/lib/api/errors'
import { CACHE_POLICIES, defineRoute } from '@/lib/api/route'
import { getHeldForecasts } from '@/lib/forecast/held-forecasts'
import { createImageResponse } from '@/lib/map/forecast-images'
import { imageParamsSchema } from '@/lib/map/query-schemas'

export const GET = defineRoute('immutable', async ({ request, sql, params }) =>
  createImageResponse(
    request,
    await getHeldForecasts(sql),
    parseInput(imageParamsSchema, params),
    CACHE_POLICIES.immutable,
  ),
)

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
