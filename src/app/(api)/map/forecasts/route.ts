import { defineRoute } from '@/lib/api/route'
import { getHeldForecasts } from '@/lib/forecast/held-forecasts'
import { describeForecastImages } from '@/lib/map/forecast-images'

export const GET = defineRoute('hourlyData', async ({ sql, now }) =>
  (await getHeldForecasts(sql)).map((forecast) => describeForecastImages(forecast, now)),
)

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
