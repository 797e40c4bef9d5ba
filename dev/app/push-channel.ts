import { pushPayloadSchema, type AppPushChannel, type PushPayload } from '@southerly/core'
import { readScript } from './notifications/script'

/** The app's side of the local channel. It receives the dev worker's pushes unless `pushUrl` is empty. */
export function createBrowserPushChannel(pushUrl: string): AppPushChannel | null {
  if (!readScript().hasPushChannel) return null
  const handlers = new Set<(payload: PushPayload) => void>()
  let events: EventSource | null = null

  globalThis.deliverPush = (payload) => {
    for (const handler of handlers) handler(pushPayloadSchema.parse(payload))
  }

  function connectToWorker(token: string): void {
    const url = `${pushUrl}/pushes/${token}`
    if (events?.url === url && events.readyState !== EventSource.CLOSED) return
    events?.close()
    events = new EventSource(url)
    events.onmessage = ({ data }) => deliverPush(JSON.parse(data))
  }

  return {
    register: async (installId) => {
      const { registration } = readScript()
      if (registration === 'fails') throw new Error('Scripted registration failure')
      if (registration === 'refused') return null
      // Only a prefix, because the server stores the token as it is and the install id is a secret.
      const token = `local-${installId.slice(0, 8)}`
      if (pushUrl) connectToWorker(token)
      return token
    },
    onReceive: (handler) => {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },
  }
}
