import { z } from 'zod'
import { readVariable } from '@/lib/config'
import { listenOnLoopback } from './listen'

const PORT_MESSAGE = 'must be a port number from 1 to 65535'
const portSchema = z.coerce
  .number(PORT_MESSAGE)
  .int(PORT_MESSAGE)
  .min(1, PORT_MESSAGE)
  .max(65_535, PORT_MESSAGE)

export const DEFAULT_PROVIDER_PORT = 4010

/** Reads a port from the variable `name`. Throws an error that states the remedy if it is in use. */
export async function readFreePort(name: string, defaultPort: number): Promise<number> {
  const port = readVariable(process.env, name, portSchema.default(defaultPort))
  const probe = await listenOnLoopback(() => {}, port).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause
    throw new Error(
      `Port ${port} is in use: stop the process that listens on it, or set ${name} to a free port.`,
      { cause },
    )
  })
  await probe.close()
  return port
}
