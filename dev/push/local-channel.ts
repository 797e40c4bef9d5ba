import { EventEmitter } from 'node:events'
import type { PushPayload, ServerPushChannel } from '@southerly/core'
import { Hono } from 'hono'
import { cors } from 'hono/cors'
import { streamSSE } from 'hono/streaming'

export interface SentPush {
  token: string
  payload: PushPayload
}

export interface LocalPushChannel extends ServerPushChannel {
  /** Every push that was sent, oldest first. */
  readonly sentPushes: SentPush[]
  /** Serves `GET /pushes/:token` as server-sent events, each with one payload as JSON. */
  readonly app: Hono
}

/** A stand-in push service. Like a real one, it holds a token's pushes while no client is connected. */
export function createLocalPushChannel(): LocalPushChannel {
  const sentPushes: SentPush[] = []
  const heldPayloads = new Map<string, PushPayload[]>()
  const clients = new EventEmitter()

  const app = new Hono().use(cors()).get('/pushes/:token', (context) =>
    streamSSE(context, async (stream) => {
      const token = context.req.param('token')
      const writePayload = (payload: PushPayload): Promise<void> =>
        stream.writeSSE({ data: JSON.stringify(payload) })
      const disconnected = new Promise<void>((resolve) => stream.onAbort(resolve))

      // A comment flushes the headers, so that the client's connection opens at once.
      await stream.write(': connected\n\n')
      heldPayloads.get(token)?.forEach(writePayload)
      heldPayloads.delete(token)
      clients.on(`push ${token}`, writePayload)
      await disconnected
      clients.off(`push ${token}`, writePayload)
    }),
  )

  return {
    sentPushes,
    app,
    send: async (token, payload) => {
      sentPushes.push({ token, payload })
      const hasClient = clients.emit(`push ${token}`, payload)
      if (!hasClient) heldPayloads.set(token, [...(heldPayloads.get(token) ?? []), payload])
    },
  }
}
