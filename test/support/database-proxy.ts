import { once } from 'node:events'
import { connect, createServer } from 'node:net'

/** Starts a TCP proxy to the database at `databaseUrl`, so that a test can fail its own connections. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl)
  const sockets = new Set()
  let isHanging = false

  function trackSocket(socket) {
    sockets.add(socket)
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket))
  }

  const server = createServer((client) => {
    trackSocket(client)
    if (isHanging) return
    const upstream = trackSocket(connect(Number(target.port || 5432), target.hostname))
    client.pipe(upstream).pipe(client)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address()
  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${port}`

  return {
    url: url.href,
    /** Closes the open connections and refuses new ones, as a stopped server does. */
    stop() {
      server.close()
      for (const socket of sockets) socket.destroy()
    },
    /** Stops forwarding, as a lost network does. The open connections never recover. */
    hang() {
      isHanging = true
      for (const socket of sockets) socket.unpipe()
    },
    /** Forwards new connections again. */
    async restore() {
      isHanging = false
      if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening')
    },
  }
}
