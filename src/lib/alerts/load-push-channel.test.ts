import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, relative } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { loadPushChannel } from './load-push-channel'

async function loadModuleSource(source) {
  const directory = await mkdtemp(join(tmpdir(), 'push-channel-'))
  onTestFinished(() => rm(directory, { recursive: true }))
  const path = join(directory, 'channel.mjs')
  await writeFile(path, source)
  return loadPushChannel({ PUSH_CHANNEL_MODULE: relative(process.cwd(), path) })
}

test('there is no channel if the variable is blank', async () => {
  expect(await loadPushChannel({ PUSH_CHANNEL_MODULE: ' ' })).toBeNull()
})

test('the default export of a path relative to the working directory is the channel', async () => {
  const channel = await loadModuleSource("export default { send: async () => 'invalidToken' }")

  expect(await channel.send('token', {})).toBe('invalidToken')
})

test('a module with no send method is refused', async () => {
  await expect(loadModuleSource('export default {}')).rejects.toThrow(/must have a send/)
})

test('a missing module is refused by the name of the variable', async () => {
  await expect(loadPushChannel({ PUSH_CHANNEL_MODULE: 'missing.mjs' })).rejects.toThrow(
    /PUSH_CHANNEL_MODULE could not be imported/,
  )
})
