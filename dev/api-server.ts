import { ROOT_DIRECTORY, startServerProcess, type ServerProcess } from './server-process'

export interface ApiServerOptions {
  /** `start` serves the production build. `dev` compiles on demand and reloads. */
  mode: 'start' | 'dev'
  databaseUrl: string
  port: number
  variables?: Record<string, string>
}

export interface ApiServer extends ServerProcess {
  url: string
}

/** Starts the Next.js API on the loopback interface. */
export async function startApiServer({
  mode,
  databaseUrl,
  port,
  variables,
}: ApiServerOptions): Promise<ApiServer> {
  const url = `http://127.0.0.1:${port}`
  const server = await startServerProcess({
    command: ['next', mode, '--hostname', '127.0.0.1', '--port', String(port)],
    directory: ROOT_DIRECTORY,
    variables: {
      NODE_ENV: mode === 'dev' ? 'development' : 'production',
      NEXT_TELEMETRY_DISABLED: '1',
      DATABASE_URL: databaseUrl,
      ...variables,
    },
    readinessUrl: `${url}/sources`,
  })
  return { ...server, url }
}
