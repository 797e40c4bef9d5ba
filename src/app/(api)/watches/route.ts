import { listWatches } from '@/lib/alerts/watches'
import { defineInstallationRoute } from '@/lib/api/installation-route'

export const GET = defineInstallationRoute(listWatches)

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
