import { once } from 'node:events'
import { connect, createServer, type AddressInfo, type Socket } from 'node:net'
import { pipeline } from 'node:stream'

/** Starts a TCP proxy to the test's database, so that an outage affects no other user of the server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl)
  const clients = new Set<Socket>()
  const state = {
    /** While true, new connections are reset. */
    isRefusing: false,
    /** Called for each chunk that a client sends. */
    onClientData: () => {},
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (state.isRefusing) return client.resetAndDestroy()
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || 5432),
      noDelay: true,
    })
    clients.add(client)
    client.on('data', () => state.onClientData())
    pipeline(client, upstream, client, () => clients.delete(client))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const proxyUrl = new URL(databaseUrl)
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`

  function destroyConnections() {
    for (const client of clients) client.destroy()
  }

  function close() {
    server.close()
    destroyConnections()
  }

  return Object.assign(state, { url: proxyUrl.href, destroyConnections, close })
}
