import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { ROOT_DIRECTORY, startServerProcess, type ServerProcess } from './server-process'

const ROUTE_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/app/(api)')

/** These routes also load data files on their first GET. */
const PRELOADED_PATHS = ['/gazetteer', '/conditions?lat=-33.87&lon=151.21&radiusKm=25']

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

/** `next dev` compiles a route on its first request, which can exceed the app's request timeout. */
export async function precompileRoutes(apiUrl: string): Promise<void> {
  const files = await readdir(ROUTE_DIRECTORY, { recursive: true })
  // A dynamic segment's name, such as `[id]`, is a valid value for it, and OPTIONS runs no handler.
  const routePaths = files.filter((file) => path.basename(file) === 'route.ts').map(path.dirname)
  const responses = await Promise.all([
    ...routePaths.map((routePath) => fetch(`${apiUrl}/${routePath}`, { method: 'OPTIONS' })),
    ...PRELOADED_PATHS.map((preloadedPath) => fetch(apiUrl + preloadedPath)),
  ])
  await Promise.all(responses.map((response) => response.arrayBuffer()))
}
