import { installationInputSchema } from '@southerly/core'
import { removeInstallation, saveInstallation } from '@/lib/alerts/installations'
import { defineInstallationRoute } from '@/lib/api/installation-route'
import { parseBody } from '@/lib/api/request-body'

export const PUT = defineInstallationRoute(async (context) =>
  saveInstallation(context, await parseBody(installationInputSchema, context.request)),
)

export const DELETE = defineInstallationRoute(removeInstallation)

export { GET, OPTIONS, PATCH, POST } from '@/lib/api/unsupported-methods'
