import { execa } from 'execa'
import getPort from 'get-port'
import { expect, onTestFinished, test } from 'vitest'
import { listenOnLoopback } from '../../dev/listen'

const getFreePort = async () => String(await getPort({ host: '127.0.0.1' }))

async function runDevCommand(variables) {
  const env = {
    DEV_APP_PORT: await getFreePort(),
    DEV_API_PORT: await getFreePort(),
    DEV_PROVIDER_PORT: await getFreePort(),
    DEV_PUSH_PORT: await getFreePort(),
    ...variables,
  }
  return execa('npm', ['run', '--silent', 'dev'], { env, all: true, reject: false })
}

test('prints one line with the remedy for a port in use', async () => {
  const server = await listenOnLoopback(() => {})
  onTestFinished(server.close)
  const { port } = new URL(server.url)
  expect(await runDevCommand({ DEV_API_PORT: port })).toMatchObject({
    exitCode: 1,
    all: `Port ${port} is in use: stop the process that listens on it, or set DEV_API_PORT to a free port.`,
  })
})

test('prints one line with the remedy for an unreachable database', async () => {
  const databaseUrl = `postgres://postgres@127.0.0.1:${await getFreePort()}/southerly`
  expect(await runDevCommand({ DATABASE_URL: databaseUrl })).toMatchObject({
    exitCode: 1,
    all: expect.stringMatching(/^Cannot reach PostgreSQL at .* start it, or set DATABASE_URL.*$/),
  })
})
