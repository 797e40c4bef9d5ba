import { defineRoute } from '@/lib/api/route'
import { listSources } from '@/lib/conditions/source-health'

export const GET = defineRoute('live', ({ sql, now }) => listSources(sql, now))
