import { createMonitorBodyCache } from '@/lib/api/monitor-body-cache'
import { precompressResponses } from '@/lib/api/precompress'
import { defineRoute } from '@/lib/api/route'
import { rejectMethod } from '@/lib/api/unsupported-methods'
import { listActiveMonitors } from '@/lib/conditions/air'
import { buildGazetteer } from '@/lib/gazetteer/gazetteer'

const getBody = createMonitorBodyCache(buildGazetteer)

export const GET = precompressResponses(
  defineRoute('reference', async ({ sql, now }) => getBody(await listActiveMonitors(sql, now))),
)

const rejectWrite = precompressResponses(rejectMethod)
export { rejectWrite as DELETE, rejectWrite as PATCH, rejectWrite as POST, rejectWrite as PUT }
export { OPTIONS } from '@/lib/api/unsupported-methods'
