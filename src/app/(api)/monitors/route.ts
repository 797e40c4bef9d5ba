import { createMonitorBodyCache } from '@/lib/api/monitor-body-cache'
import { defineRoute } from '@/lib/api/route'
import { listActiveMonitors } from '@/lib/conditions/air'

const getBody = createMonitorBodyCache()

export const GET = defineRoute('hourlyData', async ({ sql, now }) =>
  getBody(await listActiveMonitors(sql, now)),
)

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
