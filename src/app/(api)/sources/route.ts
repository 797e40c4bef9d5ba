import { defineRoute } from '@/lib/api/route'
import { listSources } from '@/lib/conditions/source-health'

export const GET = defineRoute('live', ({ sql, now }) => listSources(sql, now))

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
