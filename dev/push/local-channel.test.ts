import { expect, test } from 'vitest'
import { createLocalPushChannel } from './local-channel'

async function readFirstPayload(response) {
  for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
    if (text.startsWith('data: ')) return JSON.parse(text.slice('data: '.length))
  }
}

test("a client receives its own token's pushes", async () => {
  const channel = createLocalPushChannel()
  const payload = readFirstPayload(await channel.app.request('/pushes/mine'))

  await channel.send('other', { id: 'first' })
  await channel.send('mine', { id: 'second' })

  expect(await payload).toEqual({ id: 'second' })
})

test('a push sent while no client is connected arrives on the next connection', async () => {
  const channel = createLocalPushChannel()
  await channel.send('mine', { id: 'held' })

  expect(await readFirstPayload(await channel.app.request('/pushes/mine'))).toEqual({ id: 'held' })
})
