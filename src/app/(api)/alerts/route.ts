import { listAlerts } from '@/lib/alerts/history'
import { defineInstallationRoute } from '@/lib/api/installation-route'

export const GET = defineInstallationRoute(listAlerts)
