import { listWatches } from '@/lib/alerts/watches'
import { defineInstallationRoute } from '@/lib/api/installation-route'

export const GET = defineInstallationRoute(listWatches)
