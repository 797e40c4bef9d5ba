import { getRequestListener } from '@hono/node-server'
import { listenOnLoopback } from '../../../dev/listen'
import type { SentPush } from '../../../dev/push/local-channel'

/** Starts the service that worker processes send to. It outlives them, as a real one would. */
export async function startPushService() {
  const service = {
    /** `refuse` responds 503, and `hang` never responds. Neither accepts the push. */
    mode: 'accept' as 'accept' | 'refuse' | 'hang',
    attemptedPushes: [] as SentPush[],
    acceptedPushes: [] as SentPush[],
    /** Returns what the app with `token` shows: the accepted payloads, de-duplicated by id. */
    listShownPayloads(token: string) {
      const pushes = service.acceptedPushes.filter((push) => push.token === token)
      return [...new Map(pushes.map(({ payload }) => [payload.id, payload])).values()]
    },
  }

  async function handleRequest(request: Request): Promise<Response> {
    const push = await request.json()
    service.attemptedPushes.push(push)
    if (service.mode === 'hang') return new Promise(() => {})
    if (service.mode === 'refuse') return new Response(null, { status: 503 })
    service.acceptedPushes.push(push)
    return new Response(null, { status: 204 })
  }

  const listener = getRequestListener(handleRequest, { overrideGlobalObjects: false })
  return Object.assign(service, await listenOnLoopback(listener))
}
