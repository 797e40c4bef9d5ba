import { defineRoute } from '@/lib/api/route'
import { getHealth } from '@/lib/health'

export const GET = defineRoute('uncached', async ({ sql, now }) => {
  const health = await getHealth(sql, now)
  if (health.status !== 'failing') return health
  return Response.json(health, { status: 503, headers: { 'Cache-Control': 'no-store' } })
})

export { DELETE, OPTIONS, PATCH, POST, PUT } from '@/lib/api/unsupported-methods'
