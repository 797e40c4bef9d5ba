import { createMonitorBodyCache } from '@/lib/api/monitor-body-cache'
import { defineRoute } from '@/lib/api/route'
import { listActiveMonitors } from '@/lib/conditions/air'
import { buildGazetteer } from '@/lib/gazetteer/gazetteer'

const getBody = createMonitorBodyCache(buildGazetteer)

export const GET = defineRoute('reference', async ({ sql, now }) =>
  getBody(await listActiveMonitors(sql, now)),
)

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
