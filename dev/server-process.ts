import { fileURLToPath } from 'node:url'
import { execa } from 'execa'
import { waitUntil } from './wait-until'

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))

export interface ServerProcessOptions {
  /** An executable from node_modules/.bin, and its arguments. */
  command: [string, ...string[]]
  directory: string
  variables: Record<string, string>
  /** The server is ready once a GET of this URL has a 2xx status. */
  readinessUrl: string
}

export interface ServerProcess {
  /** Resolves when the process has exited, for any reason. */
  exited: Promise<unknown>
  stop(): Promise<void>
}

async function isUrlAvailable(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null)
  await response?.arrayBuffer()
  return response?.ok ?? false
}

/** Starts an HTTP server as a child process, and resolves once it responds. It ends with this process. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const [executable, ...commandArguments] = options.command
  const subprocess = execa(executable, commandArguments, {
    cwd: options.directory,
    env: options.variables,
    preferLocal: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    reject: false,
  })
  let hasExited = false
  const exited = subprocess.finally(() => (hasExited = true))

  async function stop(): Promise<void> {
    subprocess.kill()
    await exited
  }

  try {
    await waitUntil(options.readinessUrl, () => {
      if (hasExited) throw new Error(`"${options.command.join(' ')}" exited during start-up`)
      return isUrlAvailable(options.readinessUrl)
    })
  } catch (error) {
    await stop()
    throw error
  }
  return { exited, stop }
}
