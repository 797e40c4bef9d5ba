import type { PushPayload } from './schemas/alert'

/** The transport for pushes. The operator supplies the implementation on both sides. */
export interface PushChannel {
  /** Resolves to the device's token, or null if registration is refused. */
  register(installId: string): Promise<string | null>
  /** Subscribes to pushes that arrive while the app runs. Returns the unsubscribe function. */
  onReceive(handler: (payload: PushPayload) => void): () => void
  /**
   * Resolves once the push service accepts the payload, or to `'invalidToken'` if the token is
   * permanently invalid. Rejects on a failure that a retry may fix.
   */
  send(token: string, payload: PushPayload): Promise<'invalidToken' | void>
}

export type AppPushChannel = Pick<PushChannel, 'register' | 'onReceive'>
export type ServerPushChannel = Pick<PushChannel, 'send'>
