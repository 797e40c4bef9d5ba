import type { ServerPushChannel } from '@southerly/core'

/** A `PUSH_CHANNEL_MODULE` that posts each push to the test's push service. */
const channel: ServerPushChannel = {
  async send(token, payload) {
    const body = JSON.stringify({ token, payload })
    const response = await fetch(process.env.PUSH_SERVICE_URL!, { method: 'POST', body })
    if (!response.ok) throw new Error(`The push service refused ${body}`)
  },
}

export default channel
