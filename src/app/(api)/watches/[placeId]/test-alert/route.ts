import { enqueueTestAlert } from '@/lib/alerts/test-alert'
import { defineInstallationRoute, parsePlaceId } from '@/lib/api/installation-route'
import { enforceTestAlertLimit } from '@/lib/api/rate-limit'

export const POST = defineInstallationRoute(async (context) => {
  const placeId = parsePlaceId(context)
  await enforceTestAlertLimit(context)
  await enqueueTestAlert(context, placeId)
})

export { DELETE, GET, OPTIONS, PATCH, PUT } from '@/lib/api/unsupported-methods'
