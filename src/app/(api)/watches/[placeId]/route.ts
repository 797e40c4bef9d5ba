import { watchInputSchema } from '@southerly/core'
import { removeWatch, saveWatch } from '@/lib/alerts/watches'
import { defineInstallationRoute, parsePlaceId } from '@/lib/api/installation-route'
import { parseBody } from '@/lib/api/request-body'

export const PUT = defineInstallationRoute(async (context) =>
  saveWatch(context, parsePlaceId(context), await parseBody(watchInputSchema, context.request)),
)

export const DELETE = defineInstallationRoute((context) =>
  removeWatch(context, parsePlaceId(context)),
)

export { GET, OPTIONS, PATCH, POST } from '@/lib/api/unsupported-methods'
