import { listAlerts } from '@/lib/alerts/history'
import { defineInstallationRoute } from '@/lib/api/installation-route'

export const GET = defineInstallationRoute(listAlerts)

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
